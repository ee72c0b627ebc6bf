import { sortedBy, where } from './collections';
import type { Shift } from './records';
import { DAY, HOUR, laterOf, MINUTE, toEpochMs, type Instant } from './time';

export const LONG_SHIFT = 15 * HOUR;
/** How far back a driver sees their hours. */
export const HOURS_SHOWN_FOR = 14 * DAY;

export type ShiftTimes = Pick<Shift, 'clockIn' | 'clockOut' | 'breaks'>;
type MinuteSpan = [from: number, to: number];

// Cutting each instant to its minute first makes the times on screen add up.
const minuteOf = (instant: Instant) => Math.floor(toEpochMs(instant) / MINUTE);
const total = (spans: MinuteSpan[]) => spans.reduce((sum, [from, to]) => sum + to - from, 0);

function without(spans: MinuteSpan[], [cutFrom, cutTo]: MinuteSpan): MinuteSpan[] {
  return spans
    .flatMap(([from, to]): MinuteSpan[] => [
      [from, Math.min(to, cutFrom)],
      [Math.max(from, cutTo), to],
    ])
    .filter(([from, to]) => to > from);
}

function spanOf(start: Instant, end: Instant | null, now: Instant): MinuteSpan {
  return [minuteOf(start), minuteOf(laterOf(start, end ?? now))];
}

function workSpans(shift: ShiftTimes, now: Instant): MinuteSpan[] {
  return shift.breaks
    .map(({ start, end }) => spanOf(start, end ?? shift.clockOut, now))
    .reduce(without, [spanOf(shift.clockIn, shift.clockOut, now)]);
}

/** An open shift or break counts up to `now`. Minutes in `earlierShifts` are not counted twice. */
export function workedMinutes(shift: ShiftTimes, now: Instant, earlierShifts: ShiftTimes[] = []) {
  const alreadyCounted = earlierShifts.flatMap((earlier) => workSpans(earlier, now));
  return total(alreadyCounted.reduce(without, workSpans(shift, now)));
}

export const minutesBetween = (start: Instant, end: Instant) => total([spanOf(start, end, end)]);

export const breakMinutes = (shift: ShiftTimes, now: Instant) =>
  minutesBetween(shift.clockIn, shift.clockOut ?? now) - workedMinutes(shift, now);

export const openBreak = (shift: ShiftTimes) => shift.breaks.find(({ end }) => end === null);

export const isLongShift = (shift: Pick<Shift, 'clockIn'>, until: number) =>
  until - toEpochMs(shift.clockIn) > LONG_SHIFT;

export interface Hours {
  workedMinutes: number;
  breakMinutes: number;
}

export type ShiftHours = Shift & Hours;
export type TimedShift = ShiftTimes & Pick<Shift, 'id' | 'flags'>;

export const clockInOrder = ({ clockIn, id }: Pick<Shift, 'clockIn' | 'id'>) => clockIn + id;

const isOfficeTimed = ({ flags }: TimedShift) =>
  flags.includes('corrected_by_office') || flags.includes('added_by_office');

const precedence = (shift: TimedShift) => (isOfficeTimed(shift) ? 0 : 1) + clockInOrder(shift);

/**
 * A shift's hours among its driver's others. Where two overlap, one that the office timed has the
 * last word, breaks included, and otherwise the earlier gets the minutes. One left open counts only
 * until the next begins, or it would take all later hours.
 */
export function hoursOf(shift: TimedShift, others: TimedShift[], now: Instant): Hours {
  const ordered = sortedBy(others, clockInOrder);
  const countedFirst = ordered
    .filter((it) => it.clockOut && (!shift.clockOut || precedence(it) < precedence(shift)))
    .map((it) => (isOfficeTimed(it) ? { ...it, breaks: [] } : it));
  const until = ordered.find((it) => clockInOrder(it) > clockInOrder(shift))?.clockIn ?? now;
  return {
    workedMinutes: workedMinutes(shift, until, countedFirst),
    breakMinutes: breakMinutes(shift, until),
  };
}

/** One driver's shifts of the last 14 days, newest first. */
export function recentShifts(shifts: ReadonlyMap<string, Shift>, now: Instant): ShiftHours[] {
  const real = where(shifts, (shift) => !shift.void);
  return sortedBy(real, clockInOrder)
    .filter(({ clockOut }) => toEpochMs(now) - toEpochMs(clockOut ?? now) <= HOURS_SHOWN_FOR)
    .map((shift) => ({ ...shift, ...hoursOf(shift, real, now) }))
    .reverse();
}
