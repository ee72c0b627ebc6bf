import type { Break, Shift } from '../records';
import { toInstant, type Instant } from '../time';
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

export function withShiftCorrected(
  facts: Facts,
  shift: Pick<Shift, 'id' | 'clockOut'>,
  { clockIn, clockOut, breaks, operatorId }: ShiftEdits,
  now: Instant,
): Facts {
  const upTo = clockOut ?? shift.clockOut ?? now;
  return editShift(facts, shift.id, ({ corrected }) => ({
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
  const added = withScan(facts, {
    ...scan,
    method: 'manual',
    at: startAt,
    receivedAt: now,
    corrected,
  });
  if (!endAt || added.shifts.length === facts.shifts.length) return added;
  // No shift ends before a corrected session does, so the new one follows this session's end.
  return withShiftEnd(added, scan.shiftId, { by: 'office', at: toInstant(0), receivedAt: now });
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
