import { sortedBy } from '../collections';
import { flagsWhere, type WorkdayFlag } from '../flags/workday';
import type { Shift } from '../records';
import { UNDO_WINDOW } from '../sessions';
import { clockInOrder, isLongShift } from '../shifts';
import { laterOf, toEpochMs } from '../time';
import { breaksWithin, correctedBreaks, isStarted } from './breaks';
import type { ShiftCorrections, ShiftFacts } from './facts';
import type { ShiftPart } from './splits';

export interface DerivedShift extends Required<Omit<Shift, 'corrections'>> {
  flags: WorkdayFlag[];
  facts: ShiftFacts;
}

export const voidShift = (shift: DerivedShift): DerivedShift => ({
  ...shift,
  clockOut: shift.clockIn,
  endedBy: null,
  breaks: [],
  void: true,
  flags: [],
});

export function shiftsOf(facts: ShiftFacts, parts: ShiftPart[]): DerivedShift[] {
  // What the office said of a shift before it was split passes on to the later parts.
  let breaksLeft = facts.breaks.filter(isStarted);
  let driver: ShiftCorrections['operatorId'];

  return parts.map(({ id, scans, corrected, end, givenEnd }) => {
    const counted = scans.filter((scan) => !scan.void);
    const [first, last] = [counted[0] ?? scans[0], counted.at(-1) ?? scans[0]];
    const clockIn = corrected.clockIn ?? first.startAt;
    const clockOut = end ? laterOf(clockIn, end.finish) : null;
    const started = correctedBreaks(breaksLeft, corrected.breaks, facts.breaks);
    const { breaks, flags } = breaksWithin(started, clockIn, clockOut);
    breaksLeft = started.filter(({ start }) => clockOut && start > clockOut);
    driver = corrected.operatorId ?? (driver && first.startAt <= driver.upTo ? driver : undefined);

    const shift: DerivedShift = {
      id,
      operatorId: driver?.value ?? first.operatorId,
      vehicleSessionId: last.id,
      clockIn,
      clockOut,
      endedBy: end ? (end.by === 'driver' ? 'driver' : 'office') : null,
      breaks,
      confirmedAt: facts.confirmedAt && facts.confirmedAt >= clockIn ? facts.confirmedAt : null,
      uncorrectedEndAt: givenEnd?.trueEnd ? givenEnd.at : null,
      clockInReceivedAt: first.receivedAt ?? null,
      clockOutReceivedAt: (givenEnd ?? end)?.receivedAt ?? null,
      splitFrom: id === facts.id ? null : facts.id,
      void: false,
      flags: flags.concat(
        flagsWhere({
          corrected: givenEnd?.trueEnd,
          deactivated: end?.by === 'deactivation',
          over_15h: clockOut && isLongShift({ clockIn }, toEpochMs(clockOut)),
          split: id !== facts.id,
        }),
      ),
      facts,
    };
    // A shift that was worked to its end, or corrected, stands until the office voids its scans.
    const wasWorked =
      end?.by === 'driver' && toEpochMs(end.finish) - toEpochMs(clockIn) > UNDO_WINDOW;
    const isVouchedFor =
      (wasWorked || facts.corrected?.[id]) && scans.some((scan) => !scan.corrected?.void);
    return counted.length > 0 || isVouchedFor ? shift : voidShift(shift);
  });
}

/** A shift left open overlaps only the next, since its hours stop there. */
export function overlapping(shifts: DerivedShift[]): Set<DerivedShift> {
  const ordered = sortedBy(shifts, clockInOrder).filter((shift) => !shift.void);
  const overlaps = ordered.flatMap((shift, index) => {
    const later = ordered.slice(index + 1).filter((it) => it.operatorId === shift.operatorId);
    const { clockOut } = shift;
    const others = clockOut
      ? later.filter((it) => it.clockIn < clockOut && it.clockIn !== it.clockOut)
      : later.slice(0, 1);
    return others.length > 0 ? [shift, ...others] : [];
  });
  return new Set(overlaps);
}
