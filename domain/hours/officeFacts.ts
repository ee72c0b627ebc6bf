import type { Break, Shift } from '../records';
import type { Instant } from '../time';
import { withScan, withShiftEnd } from './driverFacts';
import { editScan, editShift, type Facts, type ScanCorrections } from './facts';

export interface ShiftEdits {
  clockIn?: Instant;
  clockOut?: Instant;
  breaks?: Break[];
  operatorId?: string;
}

export interface MissedSession {
  operatorId: string;
  vehicleId: string;
  startAt: Instant;
  endAt?: Instant;
}

/** When a new clock-out splits a shift, the office's earlier one still ends what is split off. */
function withEndPassedOn(facts: Facts, shiftId: string, clockOut?: Instant) {
  const [replaced] = facts.shifts.flatMap(({ corrected }) => corrected?.[shiftId]?.clockOut ?? []);
  if (!replaced || !clockOut) return facts;
  const { value: at, receivedAt } = replaced;
  const splits = facts.scans
    .map((scan) => scan.corrected?.startAt ?? scan.at)
    .some((startAt) => clockOut < startAt && startAt <= at);
  return splits ? withShiftEnd(facts, shiftId, { by: 'office', at, receivedAt }) : facts;
}

export function withShiftCorrected(
  facts: Facts,
  shift: Pick<Shift, 'id' | 'clockOut'>,
  { clockIn, clockOut, breaks, operatorId }: ShiftEdits,
  now: Instant,
): Facts {
  const upTo = clockOut ?? shift.clockOut ?? now;
  return editShift(withEndPassedOn(facts, shift.id, clockOut), shift.id, ({ corrected }) => ({
    corrected: {
      ...corrected,
      [shift.id]: {
        ...corrected?.[shift.id],
        ...(clockIn && { clockIn }),
        ...(clockOut && { clockOut: { value: clockOut, receivedAt: now } }),
        ...(breaks && { breaks: { value: breaks, upTo } }),
        ...(operatorId && { operatorId: { value: operatorId, upTo } }),
      },
    },
  }));
}

export function withScanCorrected(facts: Facts, id: string, edits: ScanCorrections): Facts {
  // To say when or what somebody drove is to say that they did drive.
  const confirmed = (edits.startAt ?? edits.endAt ?? edits.vehicleId) && { void: false };
  return editScan(facts, id, ({ corrected }) => ({
    corrected: { ...corrected, ...confirmed, ...edits },
  }));
}

/** Unlike a correction, this end gives way to any earlier one. */
export const withScanEnded = (facts: Facts, id: string, at: Instant) =>
  editScan(facts, id, ({ corrected }) =>
    corrected?.endAt ? { corrected: { ...corrected, endAt: at } } : { officeEndAt: at },
  );

export function withMissedSession(
  facts: Facts,
  { startAt, endAt, ...scan }: MissedSession & { id: string; shiftId: string },
  now: Instant,
): Facts {
  const corrected = { void: false, endAt };
  const given = { method: 'manual', addedByOffice: true, at: startAt, receivedAt: now } as const;
  return withScan(facts, { ...scan, ...given, corrected });
}

/** Left at its date, a scan in the future could not be ended now. */
export const withFutureScansAt = (facts: Facts, now: Instant) =>
  facts.scans
    .filter(({ at, corrected }) => (corrected?.startAt ?? at) > now)
    .reduce(
      (known, { id, corrected }) =>
        editScan(known, id, () => ({ corrected: { ...corrected, startAt: now } })),
      facts,
    );
