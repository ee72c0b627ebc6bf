import type { Coordinates } from '../records';
import { distanceM, turnAt } from './geometry';
import {
  isDriven,
  isGap,
  isLeap,
  LEAP_M,
  outOfReach,
  paceMps,
  PLACE_M,
  secondsBetween,
  UNDER_WAY_MPS,
  unexplainedM,
} from './reach';
import type { Sample } from './reading';
import { findRests } from './rests';
import { type ScatteredSample, withScatter } from './scatter';

export type Waypoint = Coordinates & { ms: number };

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
/** A receiver may lag for this many fixes, while the vehicle goes this much faster than after. */
const LAG = { fixes: 20, paceFactor: 1.25 };
/** Legs this long may hide a corner: a held position, or a phone that keeps only the cadence. */
const UNSEEN_S = { least: 13, most: 45 };
const SHUNTING_MPS = 3;

/** A rest stands for all its fixes, and a crawl is measured in strides. */
function pathThrough(samples: ScatteredSample[], places: (Coordinates | undefined)[]): Sample[] {
  const path: Sample[] = [];
  for (const [index, sample] of samples.entries()) {
    const [last, place] = [path.at(-1), places[index]];
    const strideM = Math.min(LEAP_M, SCATTERS_A_LEG * sample.scatterM);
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

/** Turns the same way at both ends show a cut corner. It counts as far as the speed allows. */
function cornerM(before: Sample, from: Sample, to: Sample, after: Sample, paceAround: number) {
  const shortestM = Math.min(distanceM(before, from), distanceM(to, after));
  const seconds = secondsBetween(from, to);
  if (seconds < UNSEEN_S.least || seconds > UNSEEN_S.most || shortestM < PLACE_M) return 0;
  const bend = Math.min(2, turnAt(before, from, to) * turnAt(from, to, after));
  const spareM = -unexplainedM(from, to, paceAround);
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

/** The way from each fix to the next, and from the last to itself. `lostMs` makes a leg a gap. */
export function findLegs(samples: Sample[], lostMs: readonly number[] = []): Leg[] {
  const scattered = withScatter(samples);
  const places = findRests(scattered);
  const path = pathThrough(scattered, places);
  const metresAt = new Map(path.map(({ ms }, at) => [ms, metresTo(path, at)]));

  return samples.flatMap((from, at): Leg | Leg[] => {
    const to = samples[at + 1] ?? from;
    const metres = to === from ? 0 : (metresAt.get(to.ms) ?? 0);
    const isLost = isGap(from, to) || lostMs.some((ms) => from.ms <= ms && ms < to.ms);
    if (isLost || outOfReach(from, to)) return { kind: isLost ? 'gap' : 'leap', from, to, metres };
    const [here, there] = [places[at], places[at + 1]];
    const halt: Leg = { kind: 'halted', from, to, metres: 0, place: here ?? there };
    const drive: Leg = { kind: 'driven', from, to, metres };
    if (here === there) return here ? halt : drive;
    // Time that the way into or out of a rest did not need was spent standing there.
    const waitMs = Math.floor(secondsBetween(from, to) - distanceM(from, to) / SHUNTING_MPS) * 1000;
    if (waitMs <= 0) return drive;
    if (here) halt.to = drive.from = { ...from, ms: from.ms + waitMs };
    else drive.to = halt.from = { ...to, ms: to.ms - waitMs };
    return here ? [halt, drive] : [drive, halt];
  });
}
