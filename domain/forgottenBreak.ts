import type { Activity } from './activity';
import { distanceM } from './position/geometry';
import { judgeFixes } from './position/track';
import type { PositionFix, Shift } from './records';
import { openBreak } from './shifts';
import { laterOf, MINUTE, type Instant } from './time';

/** A shorter halt is traffic or a bin, so the drive that follows it is the same one. */
const REST = 5 * MINUTE;
const SAME_PLACE_M = 50;
const DRIVEN_OFF_M = 500;

const isFar = (a: PositionFix, b: PositionFix) => distanceM(a, b) >= DRIVEN_OFF_M;

/** When the driver moved off, if they have driven away with a break running. */
export function droveOffAt({ droveOffAt: at }: Activity, shift: Shift | null): Instant | null {
  const rest = shift && openBreak(shift);
  return rest && at && at >= rest.start ? at : null;
}

/** When the vehicle left its resting place, once it is far from there with a break running. */
export function findDeparture(fixes: PositionFix[], breakStart: Instant, activity: Activity) {
  const since = laterOf(breakStart, activity.stayedOnBreakAt ?? breakStart);
  const { samples } = judgeFixes(fixes.filter(({ at }) => at >= since));
  const [first] = samples;
  if (!first) return null;
  // A drive that the driver has called part of the break counts only from its next rest.
  const placeOfBreak = since === breakStart ? first : null;

  let place = first;
  let left: { place: PositionFix; at: Instant } | null = null;
  for (const [index, sample] of samples.slice(0, -1).entries()) {
    if (place === placeOfBreak || sample.ms - place.ms >= REST) left = { place, at: sample.at };
    // One fix alone may be a stray that the next will expose.
    if (left && isFar(left.place, sample) && isFar(left.place, samples[index + 1]!)) return left.at;
    if (distanceM(place, sample) > SAME_PLACE_M) place = sample;
  }
  return null;
}
