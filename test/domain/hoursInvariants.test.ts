import fc from 'fast-check';

import { sortedBy } from '../../domain/collections';
import { shareVehicles } from '../../domain/hours/claims';
import { deriveWorkdays } from '../../domain/hours/deriveWorkdays';
import { splitShiftId, type Facts } from '../../domain/hours/facts';
import { MINUTE, toInstant } from '../../domain/time';

// Any facts at all, even those that the API would refuse. A result that broke one of the database's
// constraints would leave a phone's change failing for ever.

const uuid = (kind: number, index: number) =>
  `${kind}00000${10 + index}-0000-4000-8000-000000000000`;
const idOf = (kind: number, count: number) => fc.nat(count - 1).map((index) => uuid(kind, index));
const time = fc.nat(25).map((minute) => toInstant(minute * MINUTE));
const rarely = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, value);
const [driver, vehicle, shiftId] = [idOf(1, 2), idOf(2, 2), idOf(3, 3)];

const scan = fc.record({
  operatorId: driver,
  vehicleId: vehicle,
  shiftId,
  at: time,
  leftAt: rarely(time),
  undoneAt: rarely(time),
  officeEndAt: rarely(time),
  cutOffAt: rarely(time),
  corrected: fc.record({ startAt: rarely(time), endAt: rarely(time), void: rarely(fc.boolean()) }),
});

const shift = fc.record({
  ends: fc.array(
    fc.record({
      by: fc.constantFrom('driver', 'office', 'deactivation'),
      at: time,
      trueEnd: rarely(time),
    }),
    { maxLength: 2 },
  ),
  corrected: fc.dictionary(
    fc.oneof(shiftId, idOf(4, 8).map(splitShiftId)),
    fc.record({
      clockIn: rarely(time),
      clockOut: rarely(fc.record({ value: time })),
      operatorId: rarely(fc.record({ value: driver, upTo: time })),
    }),
    { maxKeys: 5 },
  ),
});

const anyFacts = fc
  .tuple(fc.array(scan, { minLength: 2, maxLength: 8 }), fc.tuple(shift, shift, shift))
  .map(([scans, shifts]) => ({
    scans: scans.map((each, index) => ({ ...each, id: uuid(4, index) })),
    shifts: shifts.map((each, index) => ({ ...each, id: uuid(3, index), breaks: [] })),
  }));

function derive(facts: Facts) {
  const { shifts, sessions } = deriveWorkdays(facts);
  return {
    shifts: sortedBy(shifts, ({ id }) => id).map(({ facts: _facts, ...rest }) => rest),
    sessions: shareVehicles(sessions.map(({ claim }) => claim)),
  };
}

test('whatever was said, in whatever order, nothing overlaps or ends before it starts', () => {
  const property = fc.property(fc.noBias(anyFacts), (facts) => {
    const { shifts, sessions } = derive(facts);
    const held = sessions.filter(({ startAt, endAt }) => startAt !== endAt);
    const overlapping = held.filter((a) =>
      held
        .filter((b) => a !== b && (a.vehicleId === b.vehicleId || a.operatorId === b.operatorId))
        .some((b) => a.startAt <= b.startAt && (!a.endAt || b.startAt < a.endAt)),
    );
    expect(overlapping).toEqual([]);
    expect(sessions.filter(({ startAt, endAt }) => endAt && endAt < startAt)).toEqual([]);
    expect(shifts.filter(({ clockIn, clockOut }) => clockOut && clockOut < clockIn)).toEqual([]);
    expect(new Set(shifts.map(({ id }) => id)).size).toBe(shifts.length);

    const backwards = {
      scans: facts.scans.toReversed(),
      shifts: facts.shifts.map((each) => ({ ...each, ends: each.ends.toReversed() })).reverse(),
    };
    expect(derive(backwards)).toEqual({ shifts, sessions });
  });
  fc.assert(property, { seed: 530, numRuns: 1500 });
});
