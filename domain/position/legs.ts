import type { Coordinates } from '../records';
import { SECOND } from '../time';
import { distanceM, turnAt } from './geometry';
import {
  isDriven,
  isGap,
  isLeap,
  outOfReach,
  paceMps,
  PLACE_M,
  secondsBetween,
  STANDSTILL,
  UNDER_WAY_MPS,
  unexplainedM,
} from './reach';
import type { Sample } from './reading';
import { findRests } from './rests';
import { type ScatteredSample, withScatter } from './scatter';

export interface Waypoint extends Coordinates {
  ms: number;
}

/** A straight piece of a track. No vehicle could have made a `leap`. */
export interface Leg {
  kind: 'driven' | 'halted' | 'gap' | 'leap';
  from: Waypoint;
  to: Waypoint;
  metres: number;
  /** Where it stood, if halted. */
  place?: Coordinates;
}

/** Zigzags add about 1% to legs this many times longer than the scatter, and far more to shorter. */
const SCATTERS_A_LEG = 6;
const AMPLE_LEG_M = 50;
/** A receiver may lag for this many fixes, while the vehicle goes this much faster than after. */
const LAG = { fixes: 20, paceFactor: 1.25 };

/** A rest stands for all its fixes, and a crawl is measured in strides. */
function pathThrough(samples: ScatteredSample[], places: (Coordinates | undefined)[]): Sample[] {
  const path: Sample[] = [];
  for (const [index, sample] of samples.entries()) {
    const [last, place] = [path.at(-1), places[index]];
    const strideM = Math.min(AMPLE_LEG_M, SCATTERS_A_LEG * sample.scatterM);
    const needed = !last || sample === samples.at(-1) || isDriven(last, sample);
    if (place) path.push({ ...sample, ...place });
    else if (needed || distanceM(last, sample) > strideM) path.push(sample);
  }
  return path;
}

/** A receiver that had fallen behind leaps the way the vehicle drives on, by what its pace explains. */
function catchesUp(earlier: Sample[], from: Sample, to: Sample, after: Sample | undefined) {
  const mps = paceMps(to, after);
  if (!after || mps < UNDER_WAY_MPS || Math.cos(turnAt(from, to, after)) < 0.5) return false;
  return earlier.some((sample) => !isGap(sample, to) && paceMps(sample, to) < LAG.paceFactor * mps);
}

/** Where no turn was recorded, turns the same way at both ends of a leg show a cut corner. */
function cornerM(before: Sample, from: Sample, to: Sample, after: Sample, paceAround: number) {
  const shortestM = Math.min(distanceM(before, from), distanceM(to, after));
  if (to.ms - from.ms >= STANDSTILL || shortestM < PLACE_M) return 0;
  const bend = Math.min(2, turnAt(before, from, to) * turnAt(from, to, after));
  const spareM = -unexplainedM(from, to, from.speedKmh || to.speedKmh ? 0 : paceAround);
  return Math.max(0, Math.min((distanceM(from, to) * bend) / 4, spareM));
}

function metresTo(path: Sample[], at: number) {
  const [before, from, to, after] = [path[at - 2], path[at - 1], path[at], path[at + 1]];
  if (!from || !to) return 0;
  const paceAround = Math.max(paceMps(before, from), paceMps(to, after));
  const impossible = outOfReach(from, to);
  if (impossible || (before && after && isLeap(from, to, paceAround))) {
    const earlier = path.slice(Math.max(0, at - LAG.fixes), at);
    if (catchesUp(earlier, from, to, after)) return distanceM(from, to);
    return impossible ? 0 : paceAround * secondsBetween(from, to);
  }
  return distanceM(from, to) + (before && after ? cornerM(before, from, to, after, paceAround) : 0);
}

/** For each fix, the way to the next. That of the last has no length. */
export function findLegs(samples: Sample[]): Leg[][] {
  const scattered = withScatter(samples);
  const places = Array<Coordinates | undefined>(samples.length);
  for (const { place, from, to } of findRests(scattered)) places.fill(place, from, to);
  const path = pathThrough(scattered, places);
  const metresAt = new Map(path.map(({ ms }, at) => [ms, metresTo(path, at)]));

  return samples.map((from, at): Leg[] => {
    const to = samples[at + 1] ?? from;
    const leg = { from, to, metres: to === from ? 0 : (metresAt.get(to.ms) ?? 0) };
    const place = places[at] ?? places[at + 1];
    if (isGap(from, to)) return [{ kind: 'gap', ...leg }];
    if (place && places[at] === places[at + 1]) return [{ kind: 'halted', ...leg, place }];
    // Time that the way to or from a rest did not need was spent standing there.
    const waitMs = Math.floor((to.ms - from.ms) * (1 - paceMps(from, to) / UNDER_WAY_MPS));
    if (!place || waitMs <= 0) return [{ kind: outOfReach(from, to) ? 'leap' : 'driven', ...leg }];
    const halt = { kind: 'halted', ...leg, metres: 0, place } as const;
    const drive = { kind: 'driven', ...leg } as const;
    const [first, then] = places[at] ? [halt, drive] : [drive, halt];
    const edge = places[at] ? { ...from, ms: from.ms + waitMs } : { ...to, ms: to.ms - waitMs };
    return [
      { ...first, to: edge },
      { ...then, from: edge },
    ];
  });
}
