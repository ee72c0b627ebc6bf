import type { Change } from './changes';
import { sortedBy } from './collections';
import type { Break, Shift } from './records';
import { DAY, earlierOf, HOUR, laterOf, MINUTE, toEpochMs, toInstant, type Instant } from './time';

const LONG_SHIFT = 15 * HOUR;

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

/** Breaks in order, closed by the clock-out and cut to it. */
export function breaksUpTo(clockOut: Instant | null, breaks: Break[]): Break[] {
  const ordered = sortedBy(breaks, ({ start }) => start);
  if (clockOut === null) return ordered;
  return ordered
    .filter(({ start }) => start <= clockOut)
    .map((each) => ({ ...each, end: earlierOf(each.end ?? clockOut, clockOut) }));
}

export function withBreakStarted(breaks: Break[], id: string, at: Instant): Break[] {
  return breaks.some((each) => each.id === id) ? breaks : [...breaks, { id, start: at, end: null }];
}

export function withBreakEnded(breaks: Break[], id: string, at: Instant): Break[] {
  return breaks.map((each) =>
    each.id === id ? { ...each, end: laterOf(each.start, earlierOf(each.end ?? at, at)) } : each,
  );
}

export const isLongShift = (shift: Pick<Shift, 'clockIn'>, until: number) =>
  until - toEpochMs(shift.clockIn) > LONG_SHIFT;

/**
 * When a driver's End Shift takes effect. A typed true end is a time of day as they remember it, so
 * a wrong phone clock can spoil only its date: that is moved by whole days into the shift.
 */
export function driverEnd(
  { at, data }: Change<'shift.end'>,
  clockIn: Instant,
  lastScanAt: Instant,
): Instant {
  let end = toEpochMs(data.trueEnd ?? at);
  const daysLate = Math.ceil((end - toEpochMs(at)) / DAY);
  if (daysLate > 0) end -= daysLate * DAY;
  const daysEarly = Math.ceil((toEpochMs(clockIn) - end) / DAY);
  if (daysEarly > 0) end += daysEarly * DAY;
  return laterOf(lastScanAt, earlierOf(at, toInstant(end)));
}
