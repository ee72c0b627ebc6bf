import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { PhoneCamera } from '../../services/device/views/PhoneCamera';
import type { CameraHandle } from '../../services/device/views/views';
import { APP_PAGE, openedPage } from './phone/settingsPage';
import { setAppState } from './phone/system';

const mockPrompt = jest.fn();
const mockCheck = jest.fn();

jest.mock('expo-camera', () => ({
  CameraView: jest.requireActual('./phone/nativeViews').nativeView('viewfinder', {
    takePictureAsync: async () => ({ uri: 'file:///cache/picture.jpg' }),
  }),
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    requestMethod: () => mockPrompt(),
    getMethod: () => mockCheck(),
  }),
}));

async function openCamera({ granted }: { granted: boolean }) {
  const ref = createRef<CameraHandle>();
  const states: string[] = [];
  mockPrompt.mockResolvedValue({ granted });
  render(<PhoneCamera ref={ref} onStateChange={(state) => states.push(state)} />);
  await act(async () => {});
  return { ref, states };
}

test('it asks for permission, and takes a picture only once the camera is ready', async () => {
  const { ref, states } = await openCamera({ granted: true });
  await expect(ref.current!.capture()).rejects.toThrow('not ready');

  fireEvent(screen.getByTestId('viewfinder'), 'cameraReady');
  expect(states).toEqual(['starting', 'ready']);
  expect(await ref.current!.capture()).toBe('file:///cache/picture.jpg');
});

test('after a refusal, it starts when the driver comes back from allowing it', async () => {
  const { ref, states } = await openCamera({ granted: false });
  expect(screen.queryByTestId('viewfinder')).toBeNull();
  await ref.current!.openSettings();
  expect(openedPage()).toBe(APP_PAGE);

  mockCheck.mockResolvedValue({ granted: true });
  await act(async () => setAppState('active'));
  fireEvent(screen.getByTestId('viewfinder'), 'cameraReady');
  expect(states).toEqual(['starting', 'permission_refused', 'starting', 'ready']);
  expect(mockPrompt).toHaveBeenCalledTimes(1);
});

test('a camera that will not start is reported', async () => {
  const { states } = await openCamera({ granted: true });
  fireEvent(screen.getByTestId('viewfinder'), 'mountError', { message: 'In use' });
  expect(states).toEqual(['starting', 'failed']);
});
