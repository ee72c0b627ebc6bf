import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { MINUTE, toEpochMs, toInstant } from '../../domain/time';
import { change, type WireDriver } from '../support/wireDriver';
import type { Day, Scan } from './sessionOracle';
import { today } from './testBackend';

const AN_HOUR_AGO = toEpochMs(today('17:00'));
export const instantOf = (minute: number) => toInstant(AN_HOUR_AGO + minute * MINUTE);
export const minuteOf = (instant: string | null) =>
  instant && (toEpochMs(instant) - AN_HOUR_AGO) / MINUTE;

export type Drawn<A> = A extends fc.Arbitrary<infer Value> ? Value : never;

const step = fc.record({
  action: fc.constantFrom('scan', 'scan', 'scan', 'leave', 'undo', 'break', 'end', 'trueEnd'),
  // Waits this short make mis-taps and ties common, and the rank decides who wins a tie.
  wait: fc.nat(4),
  rank: fc.nat(9),
  vehicle: fc.nat(2),
  minutesBack: fc.nat(9),
});

export const phonePlan = fc.record({
  driver: fc.nat(2),
  adoptsShift: fc.boolean(),
  steps: fc.array(step, { minLength: 4, maxLength: 11 }),
});

/** Each phone acts on its own view alone, as one does with no signal. */
export function actOut(
  plans: Drawn<typeof phonePlan>[],
  drivers: WireDriver[],
  vehicles: { id: string }[],
) {
  const day: Day = { scans: [], breaks: [], ends: [], officeEnds: new Map() };
  const sharedShifts = drivers.map(() => randomUUID());

  const phones = plans.map((plan) => {
    const driver = drivers[plan.driver];
    let shiftId = plan.adoptsShift ? sharedShifts[plan.driver] : randomUUID();
    let held: Scan | undefined;
    let rest: (Day['breaks'][number] & { breakId: string }) | undefined;
    let minute = 0;

    const queue = plan.steps.map(({ action, wait, rank, vehicle, minutesBack }) => {
      minute += wait;
      const at = instantOf(minute);
      if (held && held.leftAt === undefined && (action === 'leave' || action === 'undo')) {
        Object.assign(held, { leftAt: minute, undone: action === 'undo' });
        return action === 'undo'
          ? change('session.undo', { sessionId: held.id }, at)
          : change('session.end', { sessionId: held.id, endOdometer: 60 * rank }, at);
      }
      if (held && action === 'break') {
        if (rest && rest.until === undefined) rest.until = minute;
        else day.breaks.push((rest = { shiftId, breakId: randomUUID(), from: minute }));
        const type = rest.until === undefined ? 'break.start' : 'break.end';
        return change(type, { shiftId, breakId: rest.breakId }, at);
      }
      if (held && (action === 'end' || action === 'trueEnd')) {
        const finish = action === 'end' ? minute : minute - minutesBack;
        day.ends.push({ shiftId, pressedAt: minute, finish });
        const data = { shiftId, trueEnd: action === 'end' ? undefined : instantOf(finish) };
        [held, rest, shiftId] = [undefined, undefined, randomUUID()];
        return change('shift.end', { ...data, endOdometer: 60 * rank }, at);
      }
      const id = `${rank}${100 + day.scans.length}${randomUUID().slice(4)}`;
      const vehicleId = vehicles[vehicle].id;
      day.scans.push((held = { id, shiftId, operatorId: driver.id, vehicleId, minute }));
      return change('session.start', { sessionId: id, shiftId, vehicleId, method: 'nfc' }, at);
    });
    return { driver, queue, sent: 0 };
  });
  return { phones, day };
}

export const several = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
