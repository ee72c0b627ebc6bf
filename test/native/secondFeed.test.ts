import { SECOND } from '../../domain/time';
import { createPhoneDevice } from '../../services/device/phoneDevice';
import { allowLocation, location, position } from './phone/gps';
import { isAndroid } from './phone/system';
import { geolocationModule, systemGps } from './phone/systemGps';
import { runTask } from './phone/tasks';

const [FROM_SYSTEM, FROM_TASK] = [1, 2];
let phone: ReturnType<typeof createPhoneDevice>['location'];

/** Counts the readings that reach the app from each feed, in 20 s. */
async function readingsWhen({ systemAccuracyM = 5 as number | null, taskWorks = true }) {
  const counts = { system: 0, task: 0 };
  const unsubscribe = phone.onReadings(
    async ([reading]) => void counts[reading.lat === FROM_SYSTEM ? 'system' : 'task']++,
  );
  for (let second = 1; second <= 20; second++) {
    jest.advanceTimersByTime(SECOND);
    if (systemAccuracyM !== null)
      systemGps.emit(position(Date.now(), { latitude: FROM_SYSTEM, accuracy: systemAccuracyM }));
    if (taskWorks && second % 5 === 0)
      await runTask('binnacle.location', {
        locations: [position(Date.now(), { latitude: FROM_TASK })],
      });
  }
  unsubscribe();
  return counts;
}

jest.useFakeTimers();
beforeEach(() => {
  allowLocation();
  phone = createPhoneDevice('https://binnacle.example').location;
});
afterEach(() => phone.stop());

if (isAndroid) {
  test('Android’s own service is asked for every satellite reading, until tracking stops', async () => {
    await phone.start();
    expect(geolocationModule.setConfiguration.mock.lastCall).toMatchObject([
      { locationProvider: 'android', skipPermissionRequests: true },
    ]);
    expect(systemGps.watch()).toEqual({ enableHighAccuracy: true, distanceFilter: 0 });
    await phone.stop();
    expect(systemGps.watch()).toBeNull();
  });

  test('it is not started from the background, where nothing would ever stop it', async () => {
    location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('In the background'));
    await expect(phone.start()).rejects.toThrow('background');
    expect(systemGps.watch()).toBeNull();
  });

  test('one feed reaches the app at a time, however often tracking is started', async () => {
    await Promise.all([phone.start(), phone.start()]);
    expect(await readingsWhen({})).toEqual({ system: 20, task: 0 });
    expect(await readingsWhen({ taskWorks: false })).toEqual({ system: 20, task: 0 });
    expect(await readingsWhen({ systemAccuracyM: null })).toEqual({ system: 0, task: 4 });
    expect(await readingsWhen({ systemAccuracyM: 60 })).toEqual({ system: 0, task: 4 });
    expect(await readingsWhen({ systemAccuracyM: 60, taskWorks: false })).toEqual({
      system: 9,
      task: 0,
    });
  });
} else {
  test('an iPhone tracks from the task alone, without the library that is not linked there', async () => {
    await phone.start();
    expect(await readingsWhen({})).toEqual({ system: 0, task: 4 });
  });
}
