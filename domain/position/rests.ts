import type { Coordinates } from '../records';
import { findClusters } from './clusters';
import { distanceM, median, middleOf, pathLengthM } from './geometry';
import { CRAWL_MPS, paceMps, PLACE_M, reportedMps, SHORTEST_HALT, UNDER_WAY_MPS } from './reach';
import type { Sample } from './reading';
import type { ScatteredSample } from './scatter';

const HALTED_M = 7;
const STRAIGHT = 0.9;

/** Drift doubles back on itself; a vehicle at walking pace keeps going one way. */
function isCrawl(samples: Sample[]) {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || paceMps(first, last) < CRAWL_MPS) return false;
  if (samples.every((sample) => reportedMps(sample) > CRAWL_MPS)) return true;
  const leastM = Math.min(PLACE_M, HALTED_M * (samples.length - 1));
  return distanceM(first, last) > Math.max(leastM, STRAIGHT * pathLengthM(samples));
}

const staysPinned = (a: Sample, b = a) => a.speedKmh === 0 && b.ms - a.ms >= SHORTEST_HALT;

/** For each fix, the place where the vehicle then stood, however briefly, if it did. */
export function findRests(samples: ScatteredSample[]) {
  const places = Array<Coordinates | undefined>(samples.length);
  const ends = [samples[0], samples.at(-1)];
  for (const { from, to, scatterM } of findClusters(samples)) {
    const members = samples.slice(from, to);
    // A pinned position is sent once, and a session starts on the slow cadence: one fix may do.
    const isPinned = members.some((fix, at) => staysPinned(fix, samples[from + at + 1]));
    const fewest = isPinned || (from === 0 && reportedMps(members[0]!) < UNDER_WAY_MPS) ? 1 : 2;
    if (members.length < fewest) continue;
    const place = middleOf(members);
    const spreadM = Math.max(scatterM, median(members.map((fix) => distanceM(place, fix))));
    // Fixes at either end that lie further out were taken while drawing up or pulling away.
    const radiusM = Math.max(HALTED_M, 4 * spreadM);
    const halted = members.map((fix) => ends.includes(fix) || distanceM(place, fix) <= radiusM);
    const [start, end] = [from + halted.indexOf(true), from + halted.lastIndexOf(true) + 1];
    const stood = end - start >= fewest && (isPinned || !isCrawl(samples.slice(start, end)));
    if (stood) places.fill(place, start, end);
  }
  return places;
}
