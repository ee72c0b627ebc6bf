import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { phoneAlerts } from '../../services/device/alerts/phoneAlerts';
import { onPhoneError } from '../../services/device/errors/phoneErrors';
import { setAppState, flushPromises } from './phone/system';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.useFakeTimers();

const player = { play: jest.fn(), seekTo: jest.fn() };
const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
jest.mocked(createAudioPlayer).mockReturnValue(player as unknown as AudioPlayer);

test('the alarm sounds on a silenced, locked phone, from its start each time', async () => {
  phoneAlerts.alarm();
  await flushPromises();
  phoneAlerts.alarm();
  await flushPromises();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(player.seekTo).toHaveBeenCalledWith(0);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('the alarm still vibrates for seconds when the sound fails', async () => {
  const logged = jest.fn();
  onPhoneError(logged);
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('In a call'));
  phoneAlerts.alarm();
  await flushPromises();

  const pattern = vibrate.mock.lastCall![0] as number[];
  expect(pattern.reduce((total, ms) => total + ms)).toBeGreaterThan(2000);
  expect(logged.mock.calls).toMatchObject([[{ where: 'alerts.give' }]]);
});

test('the chime sounds and buzzes', async () => {
  phoneAlerts.chime();
  await flushPromises();
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test.each([
  ['tap', Haptics.impactAsync, 'light'],
  ['success', Haptics.notificationAsync, 'success'],
  ['error', Haptics.notificationAsync, 'error'],
] as const)('the %s haptic is the system’s own', (kind, call, style) => {
  phoneAlerts.haptic(kind);
  expect(call).toHaveBeenCalledWith(style);
});

test('the screen is held once, afresh on each return to the front, until released', async () => {
  const calls: string[] = [];
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async () => void calls.push('hold'));
  jest.mocked(deactivateKeepAwake).mockImplementation(async () => void calls.push('let go'));

  [false, true, true].forEach((on) => phoneAlerts.keepScreenOn(on));
  setAppState('active');
  await flushPromises();
  phoneAlerts.keepScreenOn(false);
  setAppState('active');
  await flushPromises();
  expect(calls).toEqual(['hold', 'let go', 'hold', 'let go']);
});
