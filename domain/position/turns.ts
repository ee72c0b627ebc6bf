import { sortedBy } from '../collections';
import { SECOND } from '../time';
import { distanceM, offsetM, partWay } from './geometry';
import { ACCELERATION_MPS2, secondsBetween } from './reach';
import type { Sample } from './reading';

/** At 5 m a mountain road uses up its allowance of fixes, and is then followed less well. */
const MISS_M = 6;
const READINGS_HELD = 20;

/** How far a line misses a reading. A second counts as a metre, so that a halt is a corner too. */
function missM(from: Sample, to: Sample, sample: Sample) {
  const offsetOf = (each: Sample) => [...offsetM(from, each), secondsBetween(from, each)];
  const [line, point] = [offsetOf(to), offsetOf(sample)];
  const along = line.reduce((sum, metres, axis) => sum + metres * point[axis]!, 0);
  const share = Math.max(0, Math.min(1, along / Math.hypot(...line) ** 2));
  return Math.hypot(...point.map((metres, axis) => metres - share * line[axis]!));
}

/** How much further a reading lies from between its neighbours than any driving explains. */
function jitterM(before: Sample, sample: Sample, after: Sample) {
  const [sinceS, untilS] = [secondsBetween(before, sample), secondsBetween(sample, after)];
  const expected = partWay(before, after, sinceS / (sinceS + untilS));
  return distanceM(expected, sample) - (ACCELERATION_MPS2 * sinceS * untilS) / 2;
}

/** Adds a reading to those held since the last fix, which are thinned to about one a second. */
export function lineWith([fix, ...since]: Sample[], sample: Sample): Sample[] {
  const crowded = sample.ms - (since.at(-2)?.ms ?? 0) < SECOND;
  return [fix ?? sample, ...since.slice(1 - READINGS_HELD, crowded ? -1 : undefined), sample];
}

/** Of the readings from one fix to the next, those that the line would otherwise miss the most. */
export function turnsAndHalts(line: Sample[], most: number): Sample[] {
  let kept = [line[0]!, line.at(-1)!];
  const noise = line.slice(2).map((after, at) => 3 * jitterM(line[at]!, line[at + 1]!, after));
  const excessM = (sample: Sample) => {
    const next = kept.findIndex(({ ms }) => ms > sample.ms);
    const allowedM = Math.max(MISS_M, sample.accuracyM ?? 0, ...noise);
    return next > 0 ? missM(kept[next - 1]!, kept[next]!, sample) - allowedM : 0;
  };
  while (kept.length - 2 < most) {
    const worst = line.reduce((a, b) => (excessM(b) > excessM(a) ? b : a));
    if (excessM(worst) <= 0) break;
    kept = sortedBy([...kept, worst], ({ ms }) => ms);
  }
  return kept.slice(1, -1);
}
