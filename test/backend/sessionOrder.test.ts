import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { MINUTE, toEpochMs, toInstant } from '../../domain/time';
import { apiClient } from '../support/apiClient';
import { change, newScan, signInDriver, type WireDriver } from '../support/wireDriver';
import { expectedSessions, expectedShifts, type Scan, type ShiftEnd } from './sessionOracle';
import { backendForTests, today } from './testBackend';

const backend = backendForTests();
const several = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const AN_HOUR_AGO = toEpochMs(today('17:00'));
const instantOf = (minute: number) => toInstant(AN_HOUR_AGO + minute * MINUTE);
const minuteOf = (instant: string | null) => instant && (toEpochMs(instant) - AN_HOUR_AGO) / MINUTE;

const step = fc.record({
  action: fc.constantFrom('scan', 'scan', 'scan', 'leave', 'leave', 'endShift'),
  // Waits this short make ties common, and the rank decides who wins them.
  wait: fc.nat(2),
  rank: fc.nat(9),
  vehicle: fc.nat(2),
  manual: fc.boolean(),
  odometer: fc.nat(5),
});
const phone = fc.record({
  driver: fc.nat(2),
  adoptsShift: fc.boolean(),
  steps: fc.array(step, { minLength: 2, maxLength: 7 }),
});
const upload = fc.record({ phone: fc.nat(), fresh: fc.nat(3), repeated: fc.nat(2) });
type PhonePlan = typeof phone extends fc.Arbitrary<infer Plan> ? Plan : never;

/** Each phone acts on its own view alone, as one does with no signal. */
function actOut(plans: PhonePlan[], drivers: WireDriver[], vehicles: { id: string }[]) {
  const scans: Scan[] = [];
  const shiftEnds: ShiftEnd[] = [];
  const sharedShifts = drivers.map(() => randomUUID());

  const phones = plans.map((plan) => {
    const driver = drivers[plan.driver];
    const queue = [];
    let shiftId = plan.adoptsShift ? sharedShifts[plan.driver] : randomUUID();
    let held: Scan | undefined;
    let minute = 0;
    for (const { action, wait, rank, vehicle, manual, odometer } of plan.steps) {
      minute += wait;
      const at = instantOf(minute);
      if (action === 'leave' && held && !held.left) {
        held.left = { minute, odometer };
        queue.push(change('session.end', { sessionId: held.id, endOdometer: odometer }, at));
      } else if (action === 'endShift' && held) {
        shiftEnds.push({ shiftId, minute });
        queue.push(change('shift.end', { shiftId }, at));
        [held, shiftId] = [undefined, randomUUID()];
      } else {
        const id = `${rank}${100 + scans.length}${randomUUID().slice(4)}`;
        const [vehicleId, method] = [vehicles[vehicle].id, manual ? 'manual' : 'nfc'];
        held = { id, shiftId, operatorId: driver.id, vehicleId, minute, manual };
        scans.push(held);
        queue.push(change('session.start', { sessionId: id, shiftId, vehicleId, method }, at));
      }
    }
    return { driver, queue, sent: 0 };
  });
  return { phones, scans, shiftEnds };
}

test('any order of uploads, with repeats, ends in the same sessions, shifts and flags', async () => {
  const second = await backend.secondServer();
  const property = fc.asyncProperty(
    fc.array(phone, { minLength: 3, maxLength: 5 }),
    fc.array(upload, { maxLength: 20, size: 'max' }),
    async (plans, uploads) => {
      const { office, ...company } = await backend.addCompany();
      const drivers = await several(3, () => company.signedInDriver());
      const vehicles = await several(3, () => company.addVehicle());
      const { phones, scans, shiftEnds } = actOut(plans, drivers, vehicles);

      for (const { phone: index, fresh, repeated } of uploads) {
        const sender = phones[index % phones.length];
        const from = Math.max(0, sender.sent - repeated);
        sender.sent += fresh;
        await sender.driver.upload(sender.queue.slice(from, sender.sent));
      }
      // Then every phone sends everything, to both servers at once.
      const lastAnswers = await Promise.all(
        phones.flatMap(({ driver, queue }) =>
          [backend, second].map((server) =>
            apiClient(server, driver.token).post('/v1/changes', { changes: queue }),
          ),
        ),
      );
      expect(lastAnswers.flatMap(({ data }) => data.results).filter((r) => r.error)).toEqual([]);

      const sessions = (await office.list('/sessions')).map((session) => ({
        ...session,
        start: minuteOf(session.startAt),
        end: minuteOf(session.endAt),
      }));
      const shifts = (await office.list('/shifts')).map((shift) => ({
        ...shift,
        start: minuteOf(shift.clockIn),
        end: minuteOf(shift.clockOut),
      }));
      expect(sessions).toMatchObject(expectedSessions(scans, shiftEnds));
      expect(shifts).toMatchObject(expectedShifts(scans, shiftEnds));

      const overlapping = sessions.filter((a, index) =>
        sessions
          .slice(index + 1)
          .filter((b) => a.vehicleId === b.vehicleId || a.operatorId === b.operatorId)
          .some((b) => b.start < (a.end ?? Infinity)),
      );
      expect(overlapping).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 530, numRuns: 15, endOnFailure: true });
});

test('50 drivers scanning one vehicle at once, on two servers, leave one open session', async () => {
  const company = await backend.addCompany();
  const servers = [backend, await backend.secondServer()];
  const vehicle = await company.addVehicle();
  const drivers = await several(50, async (index) =>
    signInDriver(servers[index % 2], await company.addLogin()),
  );

  const scans = await Promise.all(drivers.map((driver) => driver.scans(vehicle, today('05:30'))));

  const sessions = await company.office.list('/sessions', { vehicleId: vehicle.id });
  const highestId = scans.map(({ sessionId }) => sessionId).sort()[49];
  expect(sessions.map(({ flags }) => flags)).toEqual(Array(50).fill(['conflict']));
  expect(sessions.filter(({ endAt }) => endAt === null)).toMatchObject([{ id: highestId }]);
});

test('PostgreSQL itself refuses a second driver in a vehicle, and a second vehicle', async () => {
  const company = await backend.addCompany();
  const [ada, ben] = await several(2, () => company.signedInDriver());
  const [lorry, spare] = await several(2, () => company.addVehicle());
  const { shiftId } = await ada.scans(lorry, today('06:00'));
  const insertSession = (driver: WireDriver, vehicle: { id: string }) =>
    backend.sql(
      `insert into vehicle_sessions (id, company_id, operator_id, vehicle_id, shift_id, method, start_at)
       values (gen_random_uuid(), $1, $2, $3, $4, 'nfc', $5)`,
      [company.companyId, driver.id, vehicle.id, shiftId, today('07:00')],
    );

  await expect(insertSession(ben, lorry)).rejects.toThrow('one_driver_per_vehicle');
  await expect(insertSession(ada, spare)).rejects.toThrow('one_vehicle_per_driver');
  await expect(insertSession(ben, spare)).resolves.toEqual([]);
});

test('a refused change leaves nothing behind, stops no other, and can be sent again', async () => {
  const company = await backend.addCompany();
  const driver = await company.signedInDriver();
  const scan = newScan(await company.addVehicle());
  const start = change('session.start', scan, today('06:00'));
  const end = change('session.end', { sessionId: scan.sessionId }, today('07:00'));
  const sameSession = change('session.start', { ...scan, shiftId: randomUUID() }, today('06:30'));

  const results = await driver.upload([end, 'rubbish', start, sameSession, start, end]);

  expect(results.map(({ status }) => status).join(' ')).toBe(
    'refused refused applied refused duplicate applied',
  );
  expect(await company.office.list('/shifts')).toMatchObject([{ id: scan.shiftId }]);
  expect(await company.office.list('/sessions')).toMatchObject([{ endAt: today('07:00') }]);
});
