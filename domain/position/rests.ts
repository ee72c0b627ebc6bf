import type { Coordinates } from '../records';
import { SECOND } from '../time';
import { distanceM, median, middleOf, partWay, pathLengthM } from './geometry';
import { paceMps, PARKED_DRIFT_M, reportedMps, SILENCE } from './reach';
import type { Sample } from './reading';

/** Fixes `from` up to but not including `to` were all taken in one place. */
export interface Rest {
  from: number;
  to: number;
  place: Coordinates;
}

const PLACE_M = 20;
/** Drift may carry fixes this many times a place's radius away, so long as they come back. */
const DRIFT_FACTOR = 3;
const SLOW_CADENCE = 110 * SECOND;
const HALTED_M = 6;
const CRAWL_MPS = 0.3;
const STRAIGHT = 0.7;

const isSlowCadence = (a?: Sample, b?: Sample) => !a || !b || b.ms - a.ms > SLOW_CADENCE;

/** The slow cadence on both sides of a fix means that the phone itself saw no movement. */
function radiusM(samples: Sample[], index: number) {
  const sample = samples[index];
  const parked =
    isSlowCadence(samples[index - 1], sample) && isSlowCadence(sample, samples[index + 1]);
  return Math.max(parked ? PARKED_DRIFT_M : PLACE_M, 2 * (sample?.accuracyM ?? 0));
}

/** Where the fixes that stay around the one at `from` come to an end. */
function endOfCluster(samples: Sample[], from: number, first: Sample) {
  let centre: Coordinates = first;
  let count = 1;
  let to = from + 1;
  let stoodMs = 0;
  let leftMs: number | null = null;
  for (let index = to, sample; (sample = samples[index]); index++) {
    const radii =
      distanceM(centre, sample) / Math.max(radiusM(samples, index), radiusM(samples, from) / count);
    if (radii <= 1) {
      centre = partWay(centre, sample, 1 / ++count);
      to = index + 1;
      stoodMs = sample.ms - first.ms;
      leftMs = null;
    } else {
      leftMs ??= sample.ms;
      if (radii > DRIFT_FACTOR || sample.ms - leftMs > Math.min(stoodMs, SILENCE)) break;
    }
  }
  return to;
}

/** Drift doubles back on itself; a vehicle at walking pace keeps going one way. */
function isCrawl(samples: Sample[]) {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || paceMps(first, last) < CRAWL_MPS) return false;
  if (samples.every((sample) => reportedMps(sample) > CRAWL_MPS)) return true;
  const leastM = Math.min(PLACE_M, HALTED_M * (samples.length - 1));
  return distanceM(first, last) > Math.max(leastM, STRAIGHT * pathLengthM(samples));
}

/** Leaves out the fixes at either end that were taken while drawing up or pulling away. */
function restWithin(samples: Sample[], from: number, to: number): Rest | null {
  const cluster = samples.slice(from, to);
  const place = middleOf(cluster);
  const offsets = cluster.map((sample) => distanceM(place, sample));
  const scatterM = Math.max(HALTED_M, DRIFT_FACTOR * median(offsets));
  const halted = offsets.map((offset) => offset <= scatterM);
  const rest = {
    from: from + halted.indexOf(true),
    to: from + halted.lastIndexOf(true) + 1,
    place,
  };
  return rest.to - rest.from > 1 && !isCrawl(samples.slice(rest.from, rest.to)) ? rest : null;
}

/** Every place where the vehicle stood for two fixes or more, however briefly. */
export function findRests(samples: Sample[]): Rest[] {
  const rests: Rest[] = [];
  for (let from = 0, first; (first = samples[from]);) {
    const to = endOfCluster(samples, from, first);
    const rest = to - from > 1 ? restWithin(samples, from, to) : null;
    if (rest) rests.push(rest);
    from = rest?.to ?? from + Math.ceil((to - from) / 4);
  }
  return rests;
}
