import { setImmediate as nextTurn } from 'node:timers/promises';

import { createMemoryDevice } from '../../dev/node/memoryDevice';
import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import type { FleetEntry } from '../../domain/position/fleet';
import type { Shift } from '../../domain/records';
import { DAY, HOUR, MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { createRealServer } from '../contract/realServer';
import { MONDAY_MORNING, readingAt } from '../standIn/samples';
import { openDepot, type TestPhone } from './depot';

let clock = createVirtualClock(MONDAY_MORNING);
let backend: Awaited<ReturnType<typeof startScratchBackend>>;

beforeAll(async () => void (backend = await startScratchBackend({ now: () => clock.now() })));
afterAll(() => backend.close());

const READING_EVERY = 15 * SECOND;
const ERRORS = [
  ['3 h fast', 3 * HOUR + 7],
  ['3 h slow', -3 * HOUR - 7],
  ['a year fast', 365 * DAY],
  ['a year slow', -365 * DAY],
] as const;

async function realDepot() {
  clock = createVirtualClock(MONDAY_MORNING);
  return openDepot(clock, await createRealServer(backend), async (phones) => {
    await nextTurn();
    for (const phone of phones) await phone.sync.idle();
  });
}

/** A shift begun at 07:00 on the real backend, and what the office should find of it. */
async function clockIn(clockErrorMs = 0) {
  const depot = await realDepot();
  const memory = createMemoryDevice(clock);
  memory.hardware.set({ clockErrorMs });
  const phone = await depot.atWork(depot.driver, memory);
  const { shiftId } = phone.workday().session!;
  const { client } = depot.server;
  const trueTimeAt = new Map<number, number>();

  return {
    ...depot,
    phone,
    async driveAMinute(app: TestPhone) {
      for (let fix = 0; fix < 4; fix += 1) {
        await app.drive(READING_EVERY, { everyMs: READING_EVERY });
        trueTimeAt.set(app.hardware.lastReading!.lat, clock.now());
      }
    },
    async expectLive(app: TestPhone) {
      await depot.pass();
      const [{ position, tracking }] = await client.list<FleetEntry>('/fleet');
      expect([tracking, position?.lat]).toEqual(['live', app.tracking().trail.at(-1)!.fix.lat]);
    },
    async expectTrueRecords(clockOut: number) {
      const shift = await client.get<Shift>(`/shifts/${shiftId}`);
      const sessions = await client.list<{ id: string }>('/sessions');
      const fixes = (await Promise.all(sessions.map(({ id }) => depot.office.fixesOf(id)))).flat();
      const recorded = [shift.clockIn, ...fixes.map(({ at }) => at), shift.clockOut!];
      const actual = [MONDAY_MORNING, ...fixes.map(({ lat }) => trueTimeAt.get(lat)!), clockOut];
      // Setting a clock back hides the time since the last reading, and so the fix that was due.
      const errors = recorded.map((at, index) => Math.abs(toEpochMs(at) - actual[index]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(READING_EVERY);
      expect(fixes.length).toBeGreaterThanOrEqual(trueTimeAt.size - 1);
      expect(fixes).toMatchObject(fixes.map(() => ({ suspect: null })));
      return shift;
    },
  };
}

describe.each(ERRORS)('a clock %s', (_name, clockErrorMs) => {
  test('from before sign-in gives true times, offline and restarted, with no flag', async () => {
    const day = await clockIn(clockErrorMs);
    await day.phone.set({ online: false });
    await day.driveAMinute(day.phone);
    const phone = await day.restart(day.phone, 8 * HOUR);
    await day.driveAMinute(phone);
    await phone.shift.endShift({ typed: '1' });
    await phone.set({ online: true });
    expect((await day.expectTrueRecords(clock.now())).flags).toEqual([]);
  });

  test('for a while mid-shift never stalls the live position', async () => {
    const { phone, ...day } = await clockIn();
    for (const error of [0, clockErrorMs, 0]) {
      await phone.set({ clockErrorMs: error });
      await day.driveAMinute(phone);
      await day.expectLive(phone);
    }
    await phone.shift.endShift({ typed: '1' });
    await day.pass();
    await day.expectTrueRecords(clock.now());
  });

  test.each([
    ['and left so', clockErrorMs],
    ['and put right', 0],
  ])(
    'from part-way through a day offline, %s, moves only the times it dated',
    async (_how, later) => {
      const day = await clockIn();
      await day.phone.set({ online: false });
      await day.driveAMinute(day.phone);
      const phone = await day.restart(day.phone, 4 * HOUR);
      for (const error of [0, clockErrorMs, later]) {
        await phone.set({ clockErrorMs: error });
        await day.driveAMinute(phone);
      }
      await phone.shift.endShift({ typed: '1' });
      const clockOut = clock.now();
      await (await day.restart(phone, 12 * HOUR)).set({ online: true });
      await day.expectTrueRecords(clockOut);
    },
  );

  test('after a flat battery still gives true times', async () => {
    const day = await clockIn();
    await day.phone.set({ online: false });
    await day.driveAMinute(day.phone);
    await day.phone.close();
    day.phone.hardware.set({ clockErrorMs });
    const phone = await day.restart(day.phone, HOUR);
    await phone.shift.confirmStillWorking();
    // A phone that takes it for a new day asks for a new scan.
    if (!phone.workday().session) await phone.tapTag(day.vehicle.nfcTagUid);
    await day.driveAMinute(phone);
    await phone.set({ online: true });
    await day.driveAMinute(phone);
    await day.expectLive(phone);
    await phone.shift.endShift({ typed: '1' });
    await day.pass();
    expect((await day.expectTrueRecords(clock.now())).flags).toEqual(['clock']);
  });
});

describe('with no signal, a clock that is put right before the phone reconnects', () => {
  async function workedOffline(
    errorAtScan: number,
    errorAtEnd: number,
    workedMs: number,
    closedMs: number,
  ) {
    const depot = await realDepot();
    let phone = await depot.signedIn();
    await phone.set({ online: false });
    // The clock is set while the app is closed, so that it sees as little as it can.
    async function reopen(afterMs: number, clockErrorMs: number) {
      await phone.close();
      phone.hardware.set({ clockErrorMs });
      phone = await depot.restart(phone, afterMs);
    }

    await reopen(closedMs, errorAtScan);
    await phone.tapTag(depot.vehicle.nfcTagUid);
    await reopen(workedMs, errorAtEnd);
    await phone.shift.endShift({ typed: '1' });
    if (errorAtEnd) await reopen(closedMs, 0);
    await phone.set({ online: true });
    return (await depot.server.client.list<Shift>('/shifts'))[0];
  }

  test.each([
    ['400 days back for the scan', -400 * DAY, 0, 12 * MINUTE],
    ['1 h slow for the scan', -HOUR, 0, 12 * MINUTE],
    ['3 h back for the scan', -3 * HOUR, 0, 8 * HOUR],
    ['3 h on for End Shift', 0, 3 * HOUR, 8 * HOUR],
  ])('is flagged, if it was %s', async (_name, atScan, atEnd, workedMs) => {
    // Closed for just as long as the clock was moved, the app sees no step at all.
    for (const closedMs of [12 * HOUR, Math.min(Math.abs(atScan + atEnd), DAY)]) {
      const { flags } = await workedOffline(atScan, atEnd, workedMs, closedMs);
      expect(flags).toContain('clock_unchecked');
    }
  });

  test('is not suspected of a start with no signal that the app watched until there was', async () => {
    const depot = await realDepot();
    const lastNight = await depot.signedIn();
    await lastNight.set({ online: false });
    const phone = await depot.restart(lastNight, 12 * HOUR);
    await phone.tapTag(depot.vehicle.nfcTagUid);
    await phone.drive(20 * MINUTE, { everyMs: MINUTE });
    await phone.set({ online: true });
    expect(await depot.server.client.list('/shifts')).toMatchObject([
      { workedMinutes: 20, flags: [] },
    ]);
  });
});

test.each([4 * MINUTE, -4 * MINUTE])(
  'a small jump of %i ms never turns stamps back',
  async (clockErrorMs) => {
    const { phone, expectLive } = await clockIn();
    await phone.set({ clockErrorMs });
    let before = phone.now();
    for (let round = 0; round < 15; round += 1) {
      await phone.drive(3 * MINUTE, { everyMs: MINUTE });
      await expectLive(phone);
      expect(phone.now()).toBeGreaterThan(before);
      before = phone.now();
    }
    expect(Math.abs(phone.now() - clock.now())).toBeLessThan(2 * SECOND);
  },
);

test('one reading dated tomorrow does not hold up those after it', async () => {
  const { phone, ...day } = await clockIn();
  await phone.deliver(readingAt(clock.now() + DAY, 0, 36));
  await day.driveAMinute(phone);
  await day.expectLive(phone);
  expect(phone.tracking().trail.length).toBeGreaterThanOrEqual(4);
});
