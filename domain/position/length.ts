import type { Coordinates } from '../records';
import { distanceM, turnAt } from './geometry';
import {
  isDriven,
  isGap,
  isLeap,
  outOfReach,
  paceMps,
  PLACE_M,
  reportedMps,
  secondsBetween,
  UNDER_WAY_MPS,
} from './reach';
import type { Sample } from './reading';
import type { Rest } from './rests';
import type { ScatteredSample } from './scatter';

/** Zigzags add about 1% to legs this many times longer than the scatter, and far more to shorter. */
const SCATTERS_A_LEG = 6;
const AMPLE_LEG_M = 50;
/** Times the turns at a leg's ends, the share that it misses: 1/24 on an arc, 1/2 round a corner. */
const CORNER_SHARE = 0.25;
const SHARPEST_BEND = 2;
/** Over a longer time, the turns at a leg's ends say little about the road between them. */
const CORNER_SECONDS = 20;
/** A receiver may lag for this many fixes, while the vehicle goes this much faster than after. */
const LAG = { fixes: 20, paceFactor: 1.25 };

/** A rest stands for all its fixes, and a crawl is measured in strides. */
function pathThrough(samples: ScatteredSample[], rests: Rest[]): Sample[] {
  const places = Array<Coordinates | undefined>(samples.length);
  for (const { place, from, to } of rests) places.fill(place, from, to);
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

/** Turns the same way at both ends show a cut corner. It counts as far as the speed allows. */
function cornerM(before: Sample, from: Sample, to: Sample, after: Sample, paceAround: number) {
  const [straightM, seconds] = [distanceM(from, to), secondsBetween(from, to)];
  const shortestM = Math.min(distanceM(before, from), distanceM(to, after));
  if (seconds > CORNER_SECONDS || shortestM < PLACE_M) return 0;
  const bend = Math.min(SHARPEST_BEND, turnAt(before, from, to) * turnAt(from, to, after));
  const mps = Math.max(reportedMps(from), reportedMps(to)) || paceAround;
  return Math.max(0, Math.min(straightM * CORNER_SHARE * bend, mps * seconds - straightM));
}

/** A receiver that had fallen behind leaps the way the vehicle drives on, by what its pace explains. */
function catchesUp(earlier: Sample[], from: Sample, to: Sample, after: Sample | undefined) {
  const mps = paceMps(to, after);
  if (!after || mps < UNDER_WAY_MPS || Math.cos(turnAt(from, to, after)) < 0.5) return false;
  return earlier.some((sample) => !isGap(sample, to) && paceMps(sample, to) < LAG.paceFactor * mps);
}

function legM(path: Sample[], at: number) {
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

export function drivenM(samples: ScatteredSample[], rests: Rest[]): number {
  const path = pathThrough(samples, rests);
  return path.reduce((sum, _, at) => sum + legM(path, at), 0);
}
