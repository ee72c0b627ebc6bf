import { registerTaskAsync } from 'expo-background-task';

import { MINUTE, SECOND } from '../../domain/time';
import { createHttpApi } from '../../services/api/httpApi';
import { createSocketRealtime } from '../../services/api/socketRealtime';
import { createServices } from '../../services/createServices';
import { createPhoneDevice } from '../../services/device/phoneDevice';
import { build } from './phone/build';
import { allowLocation, location, position } from './phone/gps';
import { nfcRadio } from './phone/nfcRadio';
import { driver, installServer, password, server, vehicle } from './phone/server';
import { isAndroid } from './phone/system';
import { runTask } from './phone/tasks';

const { apiUrl } = build.extra;
const device = createPhoneDevice(apiUrl);

async function scanInAnEarlierRun() {
  const api = createHttpApi(apiUrl);
  const services = createServices({ device, api, realtime: createSocketRealtime(apiUrl) });
  await services.open();
  await services.signIn(driver.email, password);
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
  installServer();
  allowLocation();
  await scanInAnEarlierRun();
  const [locationTask] = location.startLocationUpdatesAsync.mock.lastCall!;
  const [syncTask] = jest.mocked(registerTaskAsync).mock.lastCall!;
  const deliver = (latitude: number) =>
    runTask(locationTask, { locations: [position(Date.now(), { latitude })] });
  location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);
  if (isAndroid) location.startLocationUpdatesAsync.mockRejectedValue(new Error('In background'));

  // The event comes as soon as the bundle has run, before any storage has been read.
  jest.requireActual('../../index');
  await deliver(53.8001);
  expect(server.fixes).toMatchObject([{ lat: 53.8001, lng: -1.55, speedKmh: 36 }]);

  server.reachable = false;
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  await deliver(53.8109);
  expect(await queuedTelemetry()).toContain('53.8109');

  // Timers do not run in Android's background, so only the clock moves on.
  server.reachable = true;
  jest.setSystemTime(Date.now() + 15 * MINUTE);
  await runTask(syncTask);
  expect(server.fixes.map(({ lat }) => lat)).toEqual([53.8001, 53.8109]);
  expect(await queuedTelemetry()).not.toContain('53.8109');
  expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
