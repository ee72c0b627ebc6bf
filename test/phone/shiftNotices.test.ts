import { setImmediate as nextTurn } from 'node:timers/promises';

import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { pastShifts } from '../../domain/pastShifts';
import { DAY, HOUR, MINUTE, toEpochMs, toInstant } from '../../domain/time';
import { correctionLines } from '../../utils/correctionWords';
import { createFormat } from '../../utils/format';
import { interruptionOf } from '../../utils/sessionWords';
import { createRealServer } from '../contract/realServer';
import { createEmitter } from '../standIn/emitter';
import { MONDAY_MORNING } from '../standIn/samples';
import { keptLog } from '../support/keptLog';
import { openDepot } from './depot';

const clock = createVirtualClock(MONDAY_MORNING);
let backend: Awaited<ReturnType<typeof startScratchBackend>>;
beforeAll(async () => {
  backend = await startScratchBackend({ now: clock.now, log: keptLog() });
});
afterAll(() => backend.close());

async function tenMinutesIn() {
  const server = { ...(await createRealServer(backend)), ...createEmitter(() => 'anyone') };
  const depot = await openDepot(clock, server, async (phones) => {
    await nextTurn();
    await Promise.all(phones.map(({ sync }) => sync.idle()));
  });
  const phone = await depot.restart(await depot.atWork(), 10 * MINUTE);
  const { shift, session } = phone.workday();
  return { ...depot, client: server.client, phone, shift, session };
}
type Day = Awaited<ReturnType<typeof tenMinutesIn>>;

test.each<[RegExp, (day: Day) => Promise<unknown>]>([
  [
    /ended your session in YX24/,
    ({ client, session }) => client.post(`/sessions/${session.id}/end`),
  ],
  [/ended your shift/, ({ client, shift }) => client.post(`/shifts/${shift.id}/end`)],
  [
    /cancelled your clock-in/,
    ({ client, session }) =>
      client.patch(`/sessions/${session.id}`, { reason: 'Off sick', void: true }),
  ],
])('a locked phone is told once that the office %s, until the next scan', async (words, act) => {
  const day = await tenMinutesIn();
  const { hardware } = day.phone;
  const shown = () => hardware.notifications.shown().map(({ title }) => title);
  await day.phone.set({ locked: true });
  hardware.alerts.length = 0;
  await act(day);
  await day.phone.sync.runNow();
  await day.pass();
  expect(shown()).toEqual([expect.stringMatching(words)]);

  hardware.set({ locked: false });
  const phone = await day.restart(day.phone, MINUTE);
  expect(interruptionOf(phone.records())?.cause).toMatch(words);
  expect(hardware.alerts).toEqual(['chime']);
  await phone.tapTag(day.vehicle.nfcTagUid);
  expect([interruptionOf(phone.records()), shown()]).toEqual([null, []]);
});

test('a driver whose shift is given to another is told so', async () => {
  const { client, office, phone, shift } = await tenMinutesIn();
  const { id: operatorId } = await office.addDriver('Driver Two');
  await client.patch(`/shifts/${shift.id}`, { reason: 'Wrong sign-in', operatorId });
  await phone.sync.runNow();
  expect(phone.toast()).toMatch(/moved your shift to another driver/);
});

test('corrections of an ended shift are no interruption, and can be read 13 days on', async () => {
  const { client, phone, shift, session, restart, pass } = await tenMinutesIn();
  await phone.shift.endShift({ typed: '1,547,540' });
  await pass();
  const later = await restart(phone, 13 * DAY);
  const day = toEpochMs(shift.clockIn);
  const clockOut = toInstant(day + HOUR);
  await client.patch(`/shifts/${shift.id}`, { reason: 'Washed down', clockOut });
  await client.patch(`/sessions/${session.id}`, { reason: 'A slip', endOdometer: 154_754 });
  await later.sync.runNow();

  const { shifts, vehicles } = later.records();
  const [{ workedMinutes, corrections }] = pastShifts(shifts, later.now());
  const format = createFormat(later.device.locale());
  expect([workedMinutes, interruptionOf(later.records())]).toEqual([60, null]);
  expect(corrections.flatMap((each) => correctionLines(each, { format, vehicles, day }))).toEqual([
    expect.stringContaining(`Clock-out: ${format.when(clockOut, day)} (was `),
    'End reading: 154,754 (was 1,547,540)',
  ]);
});

describe('after a shift that the driver ended', () => {
  async function threeHoursLater(act: (day: Day) => Promise<unknown>) {
    const day = await tenMinutesIn();
    await day.phone.shift.endShift({ typed: '100' });
    await day.pass();
    const phone = await day.restart(day.phone, 3 * HOUR);
    await act(day);
    await phone.sync.runNow();
    return {
      toast: phone.toast(),
      notice: interruptionOf(phone.records())?.cause ?? null,
      listed: pastShifts(phone.records().shifts, phone.now()),
    };
  }
  const hoursAgo = (hours: number) => toInstant(clock.now() - hours * HOUR);
  const reason = 'Gate log';

  test('a longer session is only a correction', async () => {
    const seen = await threeHoursLater(({ client, session }) =>
      client.patch(`/sessions/${session.id}`, { reason, endAt: hoursAgo(2) }),
    );
    expect(seen).toMatchObject({ notice: null, listed: [{ workedMinutes: 70 }] });
  });

  test('a cancelled one stays in the list, with its reason', async () => {
    const seen = await threeHoursLater(({ client, session }) =>
      client.patch(`/sessions/${session.id}`, { reason, void: true }),
    );
    expect(seen).toMatchObject({
      notice: null,
      listed: [{ void: true, workedMinutes: 0, corrections: [{ reason }] }],
    });
  });

  test('one given to another driver is announced', async () => {
    const seen = await threeHoursLater(async ({ client, office, shift }) =>
      client.patch(`/shifts/${shift.id}`, { reason, operatorId: (await office.addDriver()).id }),
    );
    expect(seen.toast).toBe('The office moved your shift of 3 h ago to another driver.');
  });

  test.each([
    [false, expect.stringMatching(/^The office put you in YX24/)],
    [true, null],
  ])(
    'a session that the office adds is not called a scan (finished: %s)',
    async (isOver, notice) => {
      const seen = await threeHoursLater(({ client, driver, vehicle }) =>
        client.post('/sessions', {
          reason,
          operatorId: driver.id,
          vehicleId: vehicle.id,
          startAt: hoursAgo(2),
          endAt: isOver ? hoursAgo(1) : undefined,
        }),
      );
      expect(seen.notice).toEqual(notice);
    },
  );
});
