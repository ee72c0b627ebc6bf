import { HOUR, MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { MONDAY_MORNING } from '../standIn/samples';
import { position } from './phone/gps';
import { notificationCentre } from './phone/notifications';
import { type AndroidFaults, phoneAtWork, type PhoneAtWork } from './phone/phoneAtWork';
import { isAndroid } from './phone/system';

const SHIFT = 10 * HOUR;
/** Each half hour is 20 min of driving north at 36 km/h, and 10 min on a site. */
const [ROUND, DRIVING] = [30 * MINUTE, 20 * MINUTE];
const TUNNEL = { from: 6 * HOUR + 5 * MINUTE, to: 6 * HOUR + 9 * MINUTE };
const NO_SIGNAL = { from: 7 * HOUR + 15 * MINUTE, to: 7 * HOUR + 25 * MINUTE };

const during = ({ from, to }: typeof TUNNEL, time: number) =>
  time - MONDAY_MORNING >= from && time - MONDAY_MORNING < to;
const isDriving = (time: number) => (time - MONDAY_MORNING) % ROUND < DRIVING;

function positionAt(time: number) {
  if (during(TUNNEL, time)) return null;
  const elapsed = time - MONDAY_MORNING;
  const drivenMs = Math.floor(elapsed / ROUND) * DRIVING + Math.min(elapsed % ROUND, DRIVING);
  const latitude = 50 + drivenMs / 100 / 111_200;
  return position(time, { latitude, heading: 0, speed: isDriving(time) ? 10 : 0 });
}

// The longest of these starts the app 7,000 times.
jest.setTimeout(5 * MINUTE);

let phone: PhoneAtWork;
afterEach(() => phone.close());

async function drive(ms: number) {
  for (let driven = 0; driven < ms; driven += SECOND) await phone.tick(positionAt);
}

const fixTimes = async () =>
  (await phone.server.office.fixesOf(phone.sessionId)).map(({ at }) => toEpochMs(at));
const reports = () =>
  [...phone.server.tables.applied.values()].flatMap((change) =>
    change.type === 'tracking.report' ? change.data : [],
  );

async function lockedShift({ killed = false, ...faults }: AndroidFaults & { killed?: boolean }) {
  phone = await phoneAtWork(faults);
  const { clock, server, counts } = phone;
  const uploads: number[] = [];
  // Longer than a headless run outlives its task.
  server.trouble.delay = () => 3 * SECOND;
  server.trouble.fail = (name) => {
    if (during(NO_SIGNAL, clock.now())) return new ApiFailure('unreachable');
    if (name === 'sendFixes') uploads.push(clock.now());
    return false;
  };
  phone.lock();
  if (killed) phone.kill();
  for (let driven = 0; driven < SHIFT; driven += ROUND) {
    await drive(ROUND);
    // Jest keeps every call to a mock, which over one shift comes to nearly 1 GB.
    jest.clearAllMocks();
  }

  /** In seconds, apart from the excuses. A vehicle takes a few seconds to be seen moving off. */
  function longestWaits(times: number[], ...excuses: (typeof TUNNEL)[]) {
    const longest = { driving: 0, parked: 0 };
    for (const [index, from] of times.entries()) {
      const to = times[index + 1] ?? clock.now();
      if (excuses.some((span) => during(span, (from + to) / 2))) continue;
      const kind = isDriving(from - 10 * SECOND) && isDriving(to) ? 'driving' : 'parked';
      longest[kind] = Math.max(longest[kind], (to - from) / SECOND);
    }
    return longest;
  }

  const times = await fixTimes();
  for (const waits of [longestWaits(times, TUNNEL), longestWaits(uploads, TUNNEL, NO_SIGNAL)]) {
    expect(waits.driving).toBeLessThanOrEqual(20);
    expect(waits.parked).toBeLessThanOrEqual(130);
  }
  expect(reports().at(-1)!.problem).toBeNull();
  const requests = server.requests.length + counts.sockets;
  return { ...counts, fixes: times.length, requests, sounds: notificationCentre.sounds() };
}

describe('a locked shift of 10 h, with a tunnel and a dead spot, keeps its cadence and uploads', () => {
  let healthy: Awaited<ReturnType<typeof lockedShift>>;
  beforeAll(async () => {
    healthy = await lockedShift({});
    phone.close();
  });

  async function expectLikeHealthy(faults: Parameters<typeof lockedShift>[0]) {
    const shift = await lockedShift(faults);
    expect(shift.requests).toBeLessThanOrEqual(1.2 * healthy.requests);
    expect(Math.abs(shift.fixes / healthy.fixes - 1)).toBeLessThan(0.05);
    return shift;
  }

  test('though a start from the background throws, and no task waits for an upload', () => {
    expect(healthy.refusedStarts).toBeGreaterThan(0);
    expect(healthy).toMatchObject({ runs: 1, jobMs: 0, sounds: 0 });
  });

  if (!isAndroid) return;

  test.each<[string, AndroidFaults]>([
    ['timers freeze', { timersFreeze: true }],
    ['jobs run out as well', { timersFreeze: true, jobQuota: 300 }],
  ])('when %s', async (_name, faults) => {
    expect(await expectLikeHealthy(faults)).toMatchObject({ runs: 1, sounds: 0 });
  });

  test('when the runtime is torn down after each task, and the driver is told once', async () => {
    const shift = await expectLikeHealthy({ timersFreeze: true, killed: true });
    expect(shift.runs).toBeGreaterThan(5000);
    expect(shift).toMatchObject({ sockets: 1, sounds: 1 });
    expect(notificationCentre.titles()).toEqual(['Proximity alerts have stopped']);
  });
});

if (isAndroid) {
  test.each([
    ['with no Play services', { noPlayServices: true }, false],
    ['whose app was killed', {}, true],
  ])(
    'a locked phone %s tracks, until another driver takes the vehicle',
    async (_name, faults, killed) => {
      phone = await phoneAtWork({ timersFreeze: true, ...faults });
      phone.lock();
      if (killed) phone.kill();
      await drive(10 * MINUTE);
      expect(await fixTimes()).toHaveLength(40);
      await phone.loseVehicle();
      await drive(2 * MINUTE + 10 * SECOND);
      expect(phone.isTracking()).toBe(false);
      await drive(20 * MINUTE);
      expect(notificationCentre.titles()).toEqual([
        expect.stringContaining('Driver Two took over'),
      ]);
    },
  );
}

describe('after a reboot', () => {
  beforeEach(async () => {
    phone = await phoneAtWork({ timersFreeze: true });
    phone.lock();
    await drive(2 * MINUTE);
  });

  test('the driver is told within 6 min, and opening the app resumes tracking', async () => {
    phone.reboot(MINUTE);
    await drive(5 * MINUTE);
    expect([notificationCentre.titles(), notificationCentre.sounds()]).toEqual([
      ['Tracking has stopped'],
      1,
    ]);
    await phone.open();
    await drive(20 * SECOND);
    expect(notificationCentre.titles()).toEqual([]);
    expect(phone.clock.now() - (await fixTimes()).at(-1)!).toBeLessThan(16 * SECOND);
    expect(reports().at(-1)).toMatchObject({ silence: { cause: 'app_closed' } });
  });

  if (!isAndroid) return;

  test('that outlasts the warning, a quiet reminder still comes', async () => {
    phone.reboot(HOUR);
    await drive(10 * MINUTE);
    expect(notificationCentre.titles()).toEqual(['Your vehicle is not being tracked']);
  });

  test('a background run tells the office and the driver that tracking is not running, once', async () => {
    phone.reboot(HOUR);
    for (let run = 0; run < 2; run++) await phone.runBackgroundSync().then(() => drive(MINUTE));
    expect(reports().map(({ problem }) => problem)).toEqual([null, 'app_closed']);
    expect(notificationCentre.sounds()).toBe(1);
  });
});
