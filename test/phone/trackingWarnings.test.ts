import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { isSendingPositions } from '../../stores/trackingStore';
import { readingAt } from '../standIn/samples';
import { dayBegun, listOf } from './depot';

async function onTheRoad() {
  const day = await dayBegun();
  const { alerts, notifications } = day.phone.hardware;
  const isOurs = (id: string) => id.startsWith('tracking.');
  await day.phone.set({ locked: true });
  await day.phone.drive(20 * MINUTE);
  alerts.length = 0;
  return {
    ...day,
    chimes: () => alerts.filter((kind) => kind === 'chime').length,
    sounds: () => notifications.history().filter(({ silent }) => !silent).length,
    shown: () => notifications.shown().flatMap(({ id, title }) => (isOurs(id) ? title : [])),
    waiting: () => notifications.waiting().filter(isOurs),
    lastReport: () =>
      listOf(day.server.tables.applied).findLast(({ type }) => type === 'tracking.report')!.data,
  };
}

type Road = Awaited<ReturnType<typeof onTheRoad>>;

test('a killed app warns the driver within 6 min, with one sound, and reopening tells the office why', async () => {
  const { phone, pass, startPhone, shown, sounds, lastReport } = await onTheRoad();
  expect(phone.hardware.notifications.history()).toEqual([]);
  await phone.close();
  await pass(6 * MINUTE);
  expect(shown()).toEqual(['Tracking has stopped']);
  await pass(HOUR);
  expect(sounds()).toBe(1);

  await (await startPhone(phone.memory)).drive(5 * SECOND);
  expect(shown()).toEqual([]);
  expect(lastReport()).toMatchObject({ problem: null, silence: { cause: 'app_closed' } });
});

test('an app that dies during another problem still warns the driver', async () => {
  const { phone, pass, shown, sounds } = await onTheRoad();
  await pass(4 * MINUTE);
  expect([phone.tracking().problem, sounds()]).toEqual(['no_readings', 0]);
  await phone.close();
  await pass(6 * MINUTE);
  expect([shown().at(-1), sounds()]).toEqual(['Tracking has stopped', 1]);
});

test.each([
  ['no reading follows', 150 * SECOND, 'granted'],
  ['its permission has lapsed', 2 * HOUR, 'not_asked'],
])('reopening says that the app was closed, though %s', async (_name, closedMs, location) => {
  const { phone, restart, lastReport } = await onTheRoad();
  await phone.close();
  phone.hardware.set({ location });
  await restart(phone, closedMs);
  expect(lastReport().silence.cause).toBe('app_closed');
  expect(lastReport().silence.seconds - closedMs / SECOND).toBeLessThanOrEqual(15);
});

test('a problem while the app is alive gives one chime, however long it lasts or it changes', async () => {
  const { phone, pass, chimes, sounds, shown, lastReport } = await onTheRoad();
  await phone.set({ location: 'location_off' });
  await pass(30 * MINUTE);
  expect(shown()).toEqual(['Location is switched off']);
  expect(lastReport()).toMatchObject({ silence: { cause: 'location_off', seconds: 15 } });
  await phone.set({ location: 'permission_refused' });
  await pass(30 * MINUTE);
  expect([chimes(), sounds(), shown()]).toEqual([1, 0, ['Location is not allowed']]);
  await phone.set({ location: 'granted' });
  await phone.drive(5 * SECOND);
  expect([chimes(), shown()]).toEqual([1, []]);
});

test('a silence that the app slept through is reported when it ends', async () => {
  const { phone, pass, chimes, lastReport } = await onTheRoad();
  await phone.set({ timersStalled: true });
  await pass(4 * MINUTE);
  await phone.drive(5 * SECOND);
  expect(lastReport()).toMatchObject({
    problem: null,
    silence: { cause: 'unknown', seconds: 245 },
  });
  expect(chimes()).toBe(0);
});

test('location refused for 4 min breaks the map’s line, and is not reported twice', async () => {
  const { phone, pass, lastReport } = await onTheRoad();
  const lostAt = phone.tracking().latest!.at;
  await phone.set({ location: 'permission_refused' });
  await pass(4 * MINUTE);
  await phone.set({ location: 'granted' });
  await pass(15 * SECOND);
  await phone.drive(MINUTE);
  expect(lastReport()).not.toHaveProperty('silence');
  expect(new Set(phone.tracking().trail.flatMap((each) => each.lostAt ?? []))).toEqual(
    new Set([lostAt]),
  );
});

test('a start that the system refuses is not called tracking, and is tried again', async () => {
  const { phone, vehicle, pass, chimes, lastReport } = await onTheRoad();
  await phone.shift.leaveVehicle();
  const start = jest.spyOn(phone.device.location, 'start').mockRejectedValue(new Error('Refused'));
  await phone.tapTag(vehicle.nfcTagUid!);
  await pass(MINUTE);
  expect([isSendingPositions(phone.tracking()), chimes()]).toEqual([false, 1]);
  expect(lastReport()).toMatchObject({ problem: 'not_started' });
  start.mockRestore();
  await pass(15 * SECOND);
  expect([isSendingPositions(phone.tracking()), phone.hardware.streaming]).toEqual([true, true]);
});

test('with approximate location, the header says that positions are sent, as they are', async () => {
  const { phone, pass, clock, office, sessionId } = await onTheRoad();
  await phone.set({ location: 'approximate_only' });
  await pass(MINUTE);
  await phone.deliver({ ...readingAt(clock.now(), 12_000, 0), accuracyM: 2000 });
  await pass();
  expect((await office.fixesOf(sessionId)).at(-1)).toMatchObject({ accuracyM: 2000 });
  expect([phone.tracking().problem, isSendingPositions(phone.tracking())]).toEqual([
    'approximate_only',
    true,
  ]);
});

test.each<[string, (road: Road) => Promise<unknown>]>([
  ['leaving the vehicle', ({ phone }) => phone.shift.leaveVehicle()],
  ['signing out', ({ phone }) => phone.shift.signOut()],
  ['a takeover', async ({ atWork, office }) => atWork(await office.addDriver('Driver Two'))],
])('after %s nothing chimes or is left to fire', async (_name, end) => {
  const road = await onTheRoad();
  await end(road);
  await road.pass();
  const chimesOfTheEnd = road.chimes();
  await road.phone.set({ location: 'permission_refused' });
  await road.pass(HOUR);
  expect([road.waiting(), road.shown(), road.chimes()]).toEqual([[], [], chimesOfTheEnd]);
});

test('a forgotten shift pauses without a sound, tells the office, and resumes when confirmed', async () => {
  const { phone, pass, chimes, sounds, waiting, lastReport } = await onTheRoad();
  await phone.drive(15 * HOUR, { kmh: 0, everyMs: MINUTE });
  expect([phone.hardware.streaming, isSendingPositions(phone.tracking())]).toEqual([false, false]);
  expect(lastReport()).toMatchObject({ problem: 'paused' });
  expect([waiting(), chimes(), sounds()]).toEqual([[], 0, 0]);
  await phone.shift.confirmStillWorking();
  await pass();
  expect(phone.hardware.streaming).toBe(true);
  expect(lastReport()).toMatchObject({ problem: null });
});
