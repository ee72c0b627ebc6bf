import { DAY, HOUR, MINUTE, SECOND, toEpochMs, toInstant } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { readingAt } from '../standIn/samples';
import { dayBegun, listOf, standInDepot } from './depot';

type Day = Awaited<ReturnType<typeof dayBegun>>;

const reportsIn = ({ server }: Day) =>
  listOf(server.tables.applied).flatMap((each) =>
    each.type === 'tracking.report' ? each.data : [],
  );

describe('fixes', () => {
  test('come every 15 s moving and 2 min parked, whatever the rate of readings', async () => {
    const { phone, office, sessionId } = await dayBegun();
    const lastGaps = async () => {
      const times = (await office.fixesOf(sessionId)).slice(-4).map(({ at }) => toEpochMs(at));
      return times.slice(1).map((time, index) => Math.round((time - times[index]) / SECOND));
    };
    await phone.drive(2 * MINUTE, { everyMs: SECOND });
    expect(await lastGaps()).toEqual([15, 15, 15]);
    await phone.drive(10 * MINUTE, { everyMs: SECOND, kmh: 0 });
    expect(await lastGaps()).toEqual([120, 120, 120]);
    expect(phone.status().lastFixSentAt).toBe((await office.fixesOf(sessionId)).at(-1)!.at);
  });

  test('last night’s cached reading is not in this session', async () => {
    const { phone, clock, server } = await dayBegun();
    await phone.deliver(readingAt(clock.now() - 12 * HOUR, 30_000, 0));
    expect([server.tables.fixes.size, phone.tracking().latest]).toEqual([0, null]);
  });

  test('are stored before they are sent, and a slow upload does not hold the task open', async () => {
    const { phone, clock, server, pass } = await dayBegun();
    server.trouble.delay = () => MINUTE;
    await pass(SECOND);
    const ended = jest.fn();
    void phone.deliver(readingAt(clock.now(), 0, 0)).then(ended);
    await pass();
    expect(ended).toHaveBeenCalled();
    expect([...phone.hardware.stored.keys()].join()).toContain('/telemetry/');
  });

  test('a week offline fits in 10 MB of small values, and goes in a few batches', async () => {
    const { signedIn, vehicle, server, pass, restart } = await standInDepot();
    const phone = await signedIn();
    await phone.set({ online: false, timersStalled: true });
    for (let day = 1; day <= 7; day += 1) {
      await phone.tapTag(vehicle.nfcTagUid);
      await phone.drive(10 * HOUR, { everyMs: 15 * SECOND, kmh: 20 });
      await phone.shift.endShift({ typed: `${day}000` });
      await pass(14 * HOUR);
    }
    const values = [...phone.hardware.stored.values()];
    expect(values.join('').length).toBeLessThan(10_000_000);
    expect(Math.max(...values.map(({ length }) => length))).toBeLessThan(10_000);
    expect(phone.tracking().trail.length).toBeLessThan(DAY / (15 * SECOND));

    const reopened = await restart(phone);
    await reopened.set({ online: true });
    expect([server.tables.fixes.size, reopened.status().telemetryWaiting]).toEqual([7 * 2400, 0]);
    expect(server.requests.filter((name) => name === 'sendFixes').length).toBeLessThan(30);
  });
});

describe('the stream', () => {
  test('records nothing before a scan, and one left running is stopped', async () => {
    const { signedIn } = await standInDepot();
    const phone = await signedIn();
    expect(phone.hardware.streaming).toBe(false);
    phone.hardware.streaming = true;
    await phone.set({ online: false });
    await phone.drive(MINUTE);
    expect([phone.hardware.streaming, phone.status().telemetryWaiting]).toEqual([false, 0]);
  });

  test('resumes after a restart with no signal, with the trail so far', async () => {
    const { phone, restart, office, sessionId } = await dayBegun();
    await phone.set({ online: false });
    await phone.drive(MINUTE);
    const { trail } = phone.tracking();
    phone.hardware.streaming = false;
    const reopened = await restart(phone, 10 * MINUTE);
    expect(reopened.tracking().trail).toEqual(trail);
    await reopened.drive(MINUTE);
    await reopened.set({ online: true });
    // The one more is the last reading before the app died.
    expect(await office.fixesOf(sessionId)).toHaveLength(2 * trail.length + 1);
  });

  test.each<[string, (day: Day) => Promise<unknown>]>([
    ['Leave vehicle', ({ phone }) => phone.shift.leaveVehicle()],
    ['End Shift', ({ phone }) => phone.shift.endShift({ typed: '1' })],
    ['sign-out', ({ phone }) => phone.shift.signOut()],
  ])('stops for certain at %s, even if the first stop fails', async (_name, end) => {
    const day = await dayBegun();
    const { phone, office, sessionId, clock } = day;
    await phone.drive(MINUTE);
    const endedAt = toInstant(clock.now());
    jest.spyOn(phone.device.location, 'stop').mockRejectedValueOnce(new Error('Busy'));
    await end(day);
    await phone.drive(MINUTE);
    expect(phone.hardware.streaming).toBe(false);
    expect((await office.fixesOf(sessionId)).at(-1)!.at).toBe(endedAt);
  });

  test('a start still under way when the session ends is undone', async () => {
    const { phone, clock, pass } = await dayBegun();
    const { start } = phone.device.location;
    phone.device.location.start = () => clock.sleep(SECOND).then(start);
    await phone.comeToFront();
    await phone.shift.leaveVehicle();
    await pass(2 * SECOND);
    expect([phone.hardware.streaming, phone.tracking().started]).toEqual([false, false]);
  });

  test('with timers stalled, readings alone retry the upload and notice a takeover', async () => {
    const { phone, server, office, atWork } = await dayBegun();
    await phone.set({ timersStalled: true });
    const [token] = phone.hardware.secrets.values();
    server.trouble.fail = (_name, [caller]) => caller === token && new ApiFailure('unreachable');
    await phone.drive(5 * MINUTE);
    await atWork(await office.addDriver('Driver Two'));
    server.trouble = {};
    await phone.drive(3 * MINUTE);
    expect([phone.hardware.streaming, phone.status().telemetryWaiting]).toEqual([false, 0]);
  });
});

describe('a full phone', () => {
  test('warns the driver, holds the fixes, and stores them when there is room', async () => {
    const { phone, restart, server } = await dayBegun();
    await phone.set({ online: false, storageFull: true });
    await phone.drive(5 * MINUTE, { everyMs: 15 * SECOND });
    expect(phone.tracking().cannotSave).toBe(true);
    await phone.set({ storageFull: false });
    await phone.drive(MINUTE, { everyMs: 15 * SECOND });
    expect(phone.tracking().cannotSave).toBe(false);
    await (await restart(phone)).set({ online: true });
    expect(server.tables.fixes.size).toBe(24);
  });

  test('still sends its backlog and its live position', async () => {
    const { phone, server } = await dayBegun();
    await phone.set({ online: false, battery: { percent: 9, restricted: false } });
    await phone.drive(30 * MINUTE, { everyMs: 15 * SECOND });
    await phone.set({ online: true, storageFull: true });
    await phone.drive(MINUTE, { everyMs: 15 * SECOND });
    expect([server.tables.fixes.size, phone.status().telemetryWaiting]).toEqual([124, 0]);
    expect([...phone.hardware.stored.keys()].join()).not.toContain('/telemetry/');
  });
});

describe('health', () => {
  test('permission lost mid-shift is told to both, once, while the hours run on', async () => {
    const day = await dayBegun();
    const { phone, pass } = day;
    await phone.set({ location: 'permission_refused' });
    await pass(10 * MINUTE);
    expect([phone.tracking().problem, phone.workday().shift!.clockOut]).toEqual([
      'permission_refused',
      null,
    ]);
    await phone.set({ location: 'granted' });
    await phone.drive(MINUTE);
    expect(reportsIn(day).map(({ problem }) => problem)).toEqual([
      null,
      'permission_refused',
      null,
    ]);
  });

  test('silence is told to both, and the stream is restarted, but not so often that it cannot lock on', async () => {
    const day = await dayBegun();
    const { phone, pass } = day;
    const start = jest.spyOn(phone.device.location, 'start');
    await pass(7 * MINUTE);
    expect([phone.tracking().problem, reportsIn(day).at(-1)!.problem]).toEqual([
      'no_readings',
      'no_readings',
    ]);
    expect(start).toHaveBeenCalledTimes(2);
    await phone.comeToFront();
    expect(start).toHaveBeenCalledTimes(3);
    await phone.drive(5 * SECOND);
    expect([phone.tracking().problem, reportsIn(day).at(-1)!.problem]).toEqual([null, null]);
  });

  test('the battery is reported in steps of ten, in the background too', async () => {
    const day = await dayBegun();
    for (const percent of [79, 75, 71, 70, 65]) {
      await day.phone.set({ timersStalled: true, battery: { percent, restricted: false } });
      await day.phone.drive(30 * SECOND);
    }
    expect(reportsIn(day).map(({ batteryPercent }) => batteryPercent)).toEqual([80, 70]);
  });
});
