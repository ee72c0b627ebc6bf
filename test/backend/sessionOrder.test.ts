import fc from 'fast-check';

import { sortedBy, where } from '../../domain/collections';
import { shareVehicles } from '../../domain/hours/claims';
import { deriveWorkdays } from '../../domain/hours/deriveWorkdays';
import { factsOf } from '../../domain/hours/facts';
import { doubtfulReadings } from '../../domain/hours/odometer';
import { NO_RECORDS, withRecords, type RecordSet } from '../../domain/replay/recordSet';
import { replayChanges } from '../../domain/replay/replayChanges';
import { recentShifts } from '../../domain/shifts';
import { apiClient } from '../support/apiClient';
import type { WireDriver } from '../support/wireDriver';
import { expectedSessions, expectedShifts } from './sessionOracle';
import { actOut, instantOf, minuteOf, phonePlan, several, type Drawn } from './sessionPlans';
import { backendForTests } from './testBackend';

const backend = backendForTests();
const RUNS = { seed: 530, numRuns: Number(process.env.ORDER_RUNS ?? 8), endOnFailure: true };

const ORACLE_KNOWS = ['void', 'count', 'vehicle', 'firstClockOut'] as const;
const ALL_CORRECTIONS = [
  ...ORACLE_KNOWS,
  ...(['startAt', 'endAt', 'clockIn', 'clockOut', 'breaks', 'driver', 'missed'] as const),
];

/** Some of a phone's queue arrives, with repeats. Then the office corrects something that it sees. */
const turnOf = (corrections: readonly (typeof ALL_CORRECTIONS)[number][]) =>
  fc.record({
    phone: fc.nat(59),
    fresh: fc.nat(3),
    repeated: fc.nat(2),
    correction: fc.option(fc.constantFrom(...corrections), { freq: 2 }),
    target: fc.nat(99),
    other: fc.nat(2),
    minutes: fc.nat(9),
  });

const dayWith = (corrections: Parameters<typeof turnOf>[0]) =>
  fc.noBias(
    fc.record({
      plans: fc.array(phonePlan, { minLength: 3, maxLength: 5 }),
      turns: fc.array(turnOf(corrections), { minLength: 8, maxLength: 25 }),
    }),
  );

const pulledBy = async (drivers: WireDriver[]) =>
  withRecords(NO_RECORDS, await Promise.all(drivers.map(async (it) => (await it.pull()).changed)));

async function playOut({ plans, turns }: Drawn<ReturnType<typeof dayWith>>) {
  const { office, http, ...company } = await backend.addCompany();
  const drivers = await several(3, () => company.signedInDriver());
  const vehicles = await several(3, () => company.addVehicle());
  const { phones, day } = actOut(plans, drivers, vehicles);

  async function correct({ correction, target, other, minutes }: (typeof turns)[number]) {
    const sessions = await office.list('/sessions');
    if (!correction || sessions.length === 0) return;
    const session = sessions[target % sessions.length];
    const scan = day.scans.find(({ id }) => id === session.id);
    const [vehicleId, operatorId] = [vehicles[other].id, drivers[other].id];
    const [near, later] = [minutes - 4, minutes].map((by) =>
      instantOf(minuteOf(session.startAt) + by),
    );
    const [ofSession, ofShift] = [`sessions/${session.id}`, `shifts/${session.shiftId}`];
    const [path, body] = {
      void: [ofSession, { void: true }],
      count: [ofSession, { void: false }],
      vehicle: [ofSession, { vehicleId, void: false }],
      startAt: [ofSession, { startAt: near }],
      endAt: [ofSession, { endAt: later }],
      firstClockOut: [`shifts/${(scan ?? session).shiftId}`, { clockOut: later }],
      clockIn: [ofShift, { clockIn: near }],
      clockOut: [ofShift, { clockOut: later }],
      breaks: [ofShift, { breaks: [{ start: session.startAt, end: later }] }],
      driver: [ofShift, { operatorId }],
      missed: [
        'sessions',
        { operatorId, vehicleId: session.vehicleId, startAt: near, endAt: later },
      ],
    }[correction];

    const method = correction === 'missed' ? 'post' : 'patch';
    const { status, data } = await http[method](`/v1/office/${path}`, { reason: 'Drawn', ...body });
    if (status === 400 || status === 409) return;
    expect(data).toMatchObject(body);
    if (!scan) return;
    if (correction === 'firstClockOut') day.officeEnds.set(scan.shiftId, minuteOf(later));
    else if (ORACLE_KNOWS.includes(correction)) Object.assign(scan, body);
  }

  for (const turn of turns) {
    const sender = phones[turn.phone % phones.length];
    const from = Math.max(0, sender.sent - turn.repeated);
    sender.sent += turn.fresh;
    await sender.driver.upload(sender.queue.slice(from, sender.sent));
    await correct(turn);
  }

  const replayed = (records: RecordSet, senders: typeof phones) =>
    senders.reduceRight(
      (shown, { driver, queue }) =>
        replayChanges(shown, queue, { id: driver.id, name: 'Driver One' }),
      records,
    );
  const onOnePhone = replayed(await pulledBy(drivers), phones);
  const onOwnPhones = await several(3, async (index) =>
    replayed(
      await pulledBy([drivers[index]]),
      phones.filter(({ driver }) => driver === drivers[index]),
    ),
  );

  // Then every phone sends everything, to both servers at once.
  const servers = [backend, await backend.secondServer()];
  const answers = await Promise.all(
    phones.flatMap(({ driver, queue }) =>
      servers.map((server) =>
        apiClient(server, driver.token).post('/v1/changes', { changes: queue }),
      ),
    ),
  );
  expect(answers.flatMap(({ data }) => data.results ?? data).filter((it) => it.error)).toEqual([]);

  const [sessions, shifts] = [await office.list('/sessions'), await office.list('/shifts')];
  return { day, drivers, vehicles, sessions, shifts, onOnePhone, onOwnPhones };
}

const fieldsOf = (names: string[]) => (records: Iterable<{ id: string }>) =>
  sortedBy(records, ({ id }) => id).map((record) =>
    Object.fromEntries(['id', 'operatorId', ...names].map((name) => [name, record[name]])),
  );
const whoDrove = fieldsOf(['vehicleId', 'shiftId', 'startAt', 'endAt', 'void', 'endOdometer']);
const times = fieldsOf(['clockIn', 'clockOut', 'breaks']);
const hours = fieldsOf(['clockIn', 'clockOut', 'breaks', 'workedMinutes', 'breakMinutes']);

test('any order of uploads, voids and corrections ends in the day that was worked', async () => {
  const property = fc.asyncProperty(dayWith(ORACLE_KNOWS), async (drawn) => {
    const { day, sessions, shifts } = await playOut(drawn);
    expect(
      sessions.map((it) => ({ ...it, start: minuteOf(it.startAt), end: minuteOf(it.endAt) })),
    ).toMatchObject(expectedSessions(day));

    const expected = expectedShifts(day);
    expect(shifts).toHaveLength(Object.keys(expected).length);
    expect(
      shifts.map((it) => ({ ...it, start: minuteOf(it.clockIn), end: minuteOf(it.clockOut) })),
    ).toMatchObject(shifts.map(({ vehicleSessionId }) => expected[vehicleSessionId]));
  });
  await fc.assert(property, RUNS);
});

test('phones, the server and one derivation of all the facts agree on sessions and minutes', async () => {
  const property = fc.asyncProperty(dayWith(ALL_CORRECTIONS), async (drawn) => {
    const { drivers, vehicles, sessions, shifts, onOnePhone, onOwnPhones } = await playOut(drawn);
    const shown = onOwnPhones.flatMap((records) => recentShifts(records.shifts, backend.instant()));
    // A phone no longer holds a shift that has gone to another driver, though it may add to it.
    if (!drawn.turns.some(({ correction }) => correction === 'driver'))
      expect(hours(shown)).toEqual(hours(shifts));
    expect(times(where(onOnePhone.shifts, (shift) => !shift.void))).toEqual(times(shifts));
    expect(whoDrove(onOnePhone.sessions.values())).toEqual(whoDrove(sessions));

    // The server derives only what lies near each change, which must come to the same.
    const pulled = await pulledBy(drivers);
    const whole = deriveWorkdays(factsOf(pulled.sessions.values(), pulled.shifts.values()));
    const outcomes = shareVehicles(whole.sessions.map(({ claim }) => claim)).map((outcome) => ({
      ...whole.sessions.find(({ id }) => id === outcome.id),
      ...outcome,
      void: outcome.void ?? false,
    }));
    expect(whoDrove(outcomes)).toEqual(whoDrove(sessions));

    const idsOf = (records: { id: string }[]) => new Set(records.map(({ id }) => id));
    const flagged = (records: { id: string; flags: string[] }[], name: string) =>
      idsOf(records.filter(({ flags }) => flags.some((flag) => flag.startsWith(name))));
    expect(flagged(sessions, 'conflict')).toEqual(idsOf(outcomes.filter((it) => it.conflict)));
    for (const name of ['overlap', 'split', 'break_'])
      expect([name, flagged(shifts, name)]).toEqual([name, flagged(whole.shifts, name)]);
    const doubts = vehicles.flatMap(({ id }) =>
      doubtfulReadings(
        sessions.filter((it) => it.vehicleId === id),
        'km',
        backend.instant(),
      ),
    );
    expect(flagged(sessions, 'odometer')).toEqual(new Set(doubts.map((it) => it.sessionId)));
  });
  await fc.assert(property, RUNS);
});
