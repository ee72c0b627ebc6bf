import { sortedBy, where } from './collections';
import type { Shift } from './records';
import { HOURS_SHOWN_FOR, recentShifts, type ShiftHours } from './shifts';
import { toEpochMs, toInstant } from './time';

/** A driver's finished shifts of 14 days, newest first, with those that the office cancelled. */
export function pastShifts(shifts: ReadonlyMap<string, Shift>, now: number): ShiftHours[] {
  const finished = recentShifts(shifts, toInstant(now)).filter(({ clockOut }) => clockOut);
  const cancelled = where(shifts, ({ clockIn }) => now - toEpochMs(clockIn) <= HOURS_SHOWN_FOR)
    .filter((shift) => shift.void && shift.corrections?.some(({ after }) => after.void))
    .map((shift) => ({ ...shift, workedMinutes: 0, breakMinutes: 0 }));
  return sortedBy([...finished, ...cancelled], ({ clockIn }) => clockIn).reverse();
}
