import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, Vibration } from 'react-native';

import { EDDYSTONE_SERVICE } from '../../domain/proximity';
import { MINUTE, SECOND } from '../../domain/time';
import { NO_API_ADDRESS } from '../../services/device/buildSettings/apiAddress';
import { emitBle } from './phone/bleRadio';
import { build } from './phone/build';
import { allowLocation, location, position } from './phone/gps';
import { nfcRadio } from './phone/nfcRadio';
import { installServer } from './phone/server';
import { runTask } from './phone/tasks';

const wait = () => act(() => jest.advanceTimersByTimeAsync(SECOND));

function loadEntry(): ComponentType {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  return register.mock.calls.findLast(([name]) => name === 'main')![1]();
}

async function press(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

// Loading the entry compiles the whole app, which is slow while Jest's cache is empty.
jest.setTimeout(5 * MINUTE);
jest.useFakeTimers();

test('the phone entry refuses an address that is not HTTPS', () => {
  const plain = jest.replaceProperty(build.extra, 'apiUrl', 'http://binnacle.example');
  expect(loadEntry).toThrow(NO_API_ADDRESS);
  plain.restore();
});

test('on the real adapters, a driver signs in, scans, is tracked and is warned', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const { server, driver, vehicle, addressesUsed, fixes } = await installServer();
  const workerTag = { tagId: 'AB'.repeat(16), workerName: 'Yard Worker', active: true };
  await server.office.addWorkerTag(workerTag);
  allowLocation();
  const Root = loadEntry();
  expect(addressesUsed()).toEqual([build.extra.apiUrl, build.extra.apiUrl]);
  render(<Root />);
  await wait();

  fireEvent.changeText(screen.getByLabelText('Company e-mail'), driver.email);
  fireEvent.changeText(screen.getByLabelText('Password'), driver.password);
  await press('button', 'Sign in');
  await wait();
  expect(screen.getByText('Hold your phone to the cab tag')).toBeOnTheScreen();

  nfcRadio.touch(vehicle.nfcTagUid);
  await wait();
  expect([...server.tables.records.sessions.values()]).toMatchObject([
    { operatorId: driver.id, vehicleId: vehicle.id, method: 'nfc' },
  ]);

  const [locationTask] = location.startLocationUpdatesAsync.mock.lastCall!;
  await act(() => runTask(locationTask, { locations: [position(Date.now())] }));
  await wait();
  expect(fixes()).toMatchObject([{ lat: 53.8, lng: -1.55 }]);

  for (const tab of ['Tickets', 'Shift', 'Map']) await press('tab', tab);
  expect(screen.getByTestId('marker')).toHaveProp('coordinate', {
    latitude: 53.8,
    longitude: -1.55,
  });

  // A tab that react-native-screens has frozen can stick.
  await press('tab', 'Tasks');
  expect(screen.UNSAFE_queryAllByProps({ freezeOnBlur: true })).toHaveLength(0);

  const frame = Buffer.from(`00EE${workerTag.tagId}`, 'hex').toString('base64');
  const advert = { id: 'AA', rssi: -50, serviceData: { [EDDYSTONE_SERVICE]: frame } };
  for (let reads = 0; reads < 2; reads++) {
    act(() => emitBle('ScanEvent', [null, advert]));
    await wait();
  }
  expect(screen.getByText(workerTag.workerName)).toBeOnTheScreen();
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});
