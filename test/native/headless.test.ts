import { registerTaskAsync } from 'expo-background-task';

import { MINUTE, SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { createServices } from '../../services/createServices';
import { createPhoneDevice } from '../../services/device/phoneDevice';
import { build } from './phone/build';
import { allowLocation, location, position } from './phone/gps';
import { nfcRadio } from './phone/nfcRadio';
import { installServer } from './phone/server';
import { setAppState } from './phone/system';
import { runTask } from './phone/tasks';

const device = createPhoneDevice(build.extra.apiUrl);

async function scanInAnEarlierRun({
  server,
  driver,
  vehicle,
}: Awaited<ReturnType<typeof installServer>>) {
  const services = createServices({ device, api: server.api, realtime: server.realtime });
  await services.open();
  await services.signIn(driver.email, driver.password);
  const closeScanner = services.scanner.open();
  await jest.advanceTimersByTimeAsync(SECOND);
  nfcRadio.touch(vehicle.nfcTagUid);
  await jest.advanceTimersByTimeAsync(MINUTE);
  closeScanner();
  await services.close();
}

async function queuedTelemetry() {
  const keys = (await device.storage.keys()).filter((key) => key.includes('/telemetry/'));
  return (await Promise.all(keys.map(device.storage.get))).join();
}

// Loading the entry compiles the whole app, which is slow while Jest's cache is empty.
jest.setTimeout(5 * MINUTE);
jest.useFakeTimers();

test('started by the system with no screen, the app stores each fix and uploads it', async () => {
  const company = await installServer();
  const { server, fixes } = company;
  allowLocation();
  await scanInAnEarlierRun(company);
  const [locationTask] = location.startLocationUpdatesAsync.mock.lastCall!;
  const [syncTask] = jest.mocked(registerTaskAsync).mock.lastCall!;
  const deliver = (latitude: number) =>
    runTask(locationTask, { locations: [position(Date.now(), { latitude })] });
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  setAppState('background');

  // The event comes as soon as the bundle has run, before any storage has been read.
  jest.requireActual('../../index');
  await deliver(53.8001);
  expect(fixes()).toMatchObject([{ lat: 53.8001, lng: -1.55, speedKmh: 36 }]);

  server.trouble = { fail: () => new ApiFailure('unreachable') };
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  await deliver(53.8109);
  expect(await queuedTelemetry()).toContain('53.8109');

  // Timers do not run in Android's background, so only the clock moves on.
  server.trouble = {};
  jest.setSystemTime(Date.now() + 15 * MINUTE);
  await runTask(syncTask);
  expect(fixes().map(({ lat }) => lat)).toEqual([53.8001, 53.8109]);
  expect(await queuedTelemetry()).not.toContain('53.8109');
  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
