import type { Coordinates } from '../records';
import { type Instant, SECOND, toInstant } from '../time';
import { distanceM } from './geometry';
import { isGap, paceMps, reportedMps, secondsBetween, STANDSTILL } from './reach';
import type { Sample } from './reading';
import type { Rest } from './rests';
import { splitWhere } from './runs';

export interface Stop extends Coordinates {
  start: Instant;
  end: Instant;
}

const LORRY_ACCELERATION_MPS2 = 1;
/** Assumed for a hop so short that no fix caught the vehicle under way. */
const SHUNTING_MPS = 3;

/**
 * A vehicle halts and pulls away between fixes. This is the time between the fix at the edge of a
 * rest and the next one out that was not needed for driving from one to the other.
 */
function unseenWaitMs(edge: Sample, next: Sample | undefined, beyond: Sample | undefined) {
  if (!next || isGap(edge, next)) return 0;
  const metres = distanceM(edge, next);
  const fastest = Math.sqrt(2 * LORRY_ACCELERATION_MPS2 * metres);
  const mps = Math.min(fastest, Math.max(SHUNTING_MPS, reportedMps(next), paceMps(next, beyond)));
  if (mps === 0) return 0;
  const driving = metres / mps + mps / (2 * LORRY_ACCELERATION_MPS2);
  return Math.max(0, Math.floor(secondsBetween(edge, next) - driving)) * SECOND;
}

export function findStops(rests: Rest[], samples: Sample[]): Stop[] {
  const stops: Stop[] = [];
  let lastEnd = -Infinity;
  for (const { from, to, place } of rests) {
    // Nobody knows what a vehicle did during a gap, so no stop spans one.
    for (const { first, last } of splitWhere(samples.slice(from, to), isGap)) {
      let [start, end] = [first.ms, last.ms];
      if (first === samples[from])
        start -= unseenWaitMs(first, samples[from - 1], samples[from - 2]);
      if (last === samples[to - 1]) end += unseenWaitMs(last, samples[to], samples[to + 1]);
      start = Math.max(start, lastEnd);
      if (end - start < STANDSTILL) continue;
      stops.push({ start: toInstant(start), end: toInstant(end), ...place });
      lastEnd = end;
    }
  }
  return stops;
}
