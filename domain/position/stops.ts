import type { Coordinates } from '../records';
import { type Instant, SECOND, toInstant } from '../time';
import { distanceM } from './geometry';
import {
  isGap,
  paceMps,
  reportedMps,
  secondsBetween,
  SILENCE,
  splitWhere,
  STANDSTILL,
} from './reach';
import type { Sample } from './reading';
import type { Rest } from './rests';

export interface Stop extends Coordinates {
  start: Instant;
  end: Instant;
}

const LORRY_ACCELERATION_MPS2 = 1;

/**
 * A vehicle halts and pulls away between fixes. This is the time between the fix at the edge of a
 * rest and the next one out that was not needed for driving from one to the other.
 */
function unseenWaitMs(edge: Sample, next: Sample | undefined, beyond: Sample | undefined) {
  if (!next || Math.abs(next.ms - edge.ms) > SILENCE) return 0;
  const metres = distanceM(edge, next);
  const fastest = Math.sqrt(2 * LORRY_ACCELERATION_MPS2 * metres);
  const mps = Math.min(fastest, Math.max(reportedMps(next), paceMps(next, beyond)));
  if (mps === 0) return 0;
  const driving = metres / mps + mps / (2 * LORRY_ACCELERATION_MPS2);
  return Math.max(0, Math.floor(secondsBetween(edge, next) - driving)) * SECOND;
}

/** Nobody knows what a vehicle did during a gap, so no stop spans one. */
export function stopsDuring({ from, to, place }: Rest, samples: Sample[]): Stop[] {
  const spells = splitWhere(samples.slice(from, to), isGap);
  return spells.flatMap(({ first, last }, index) => {
    let [start, end] = [first.ms, last.ms];
    if (index === 0) start -= unseenWaitMs(first, samples[from - 1], samples[from - 2]);
    if (index === spells.length - 1) end += unseenWaitMs(last, samples[to], samples[to + 1]);
    if (end - start < STANDSTILL) return [];
    return [{ start: toInstant(start), end: toInstant(end), ...place }];
  });
}
