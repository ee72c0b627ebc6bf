import type { Coordinates } from '../records';
import { type Cluster, findClusters } from './clusters';
import { distanceM, median, middleOf, pathLengthM } from './geometry';
import { paceMps, PLACE_M, reportedMps, UNDER_WAY_MPS } from './reach';
import type { Sample } from './reading';
import type { ScatteredSample } from './scatter';

/** Fixes `from` up to but not including `to` were all taken in one place. */
export interface Rest {
  from: number;
  to: number;
  place: Coordinates;
}

const HALTED_M = 7;
const CRAWL_MPS = 0.3;
const STRAIGHT = 0.9;

/** Drift doubles back on itself; a vehicle at walking pace keeps going one way. */
function isCrawl(samples: Sample[]) {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || paceMps(first, last) < CRAWL_MPS) return false;
  if (samples.every((sample) => reportedMps(sample) > CRAWL_MPS)) return true;
  const leastM = Math.min(PLACE_M, HALTED_M * (samples.length - 1));
  return distanceM(first, last) > Math.max(leastM, STRAIGHT * pathLengthM(samples));
}

/** Leaves out the fixes at either end that were taken while drawing up or pulling away. */
function restWithin(samples: Sample[], { from, to, scatterM }: Cluster): Rest[] {
  // A session starts on the slow cadence, so its first halt may have only one fix.
  const fewest = from === 0 && samples[0] && reportedMps(samples[0]) < UNDER_WAY_MPS ? 1 : 2;
  if (to - from < fewest) return [];
  const members = samples.slice(from, to);
  const place = middleOf(members);
  const spreadM = Math.max(scatterM, median(members.map((fix) => distanceM(place, fix))));
  const radiusM = Math.max(HALTED_M, 4 * spreadM);
  const ends = [samples[0], samples.at(-1)];
  const halted = members.map((fix) => ends.includes(fix) || distanceM(place, fix) <= radiusM);
  const rest = {
    from: from + halted.indexOf(true),
    to: from + halted.lastIndexOf(true) + 1,
    place,
  };
  return rest.to - rest.from >= fewest && !isCrawl(samples.slice(rest.from, rest.to)) ? [rest] : [];
}

/** Every place where the vehicle stood, however briefly. */
export const findRests = (samples: ScatteredSample[]): Rest[] =>
  findClusters(samples).flatMap((cluster) => restWithin(samples, cluster));
