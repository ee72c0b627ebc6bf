import type { Coordinates } from '../records';
import { distanceM, median, middleOf, partWay } from './geometry';
import { paceMps, SILENCE } from './reach';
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
const HALTED_M = 6;
const CRAWL_MPS = 0.3;
const STRAIGHT = 0.7;

const radiusM = ({ accuracyM }: Sample) => Math.max(PLACE_M, 2 * (accuracyM ?? 0));

/** Where the fixes that stay around the one at `from` come to an end. */
function endOfCluster(samples: Sample[], from: number, first: Sample) {
  let centre: Coordinates = first;
  let count = 1;
  let to = from + 1;
  let leftMs: number | null = null;
  for (let index = to, sample; (sample = samples[index]); index++) {
    const radii = distanceM(centre, sample) / Math.max(radiusM(sample), radiusM(first) / count);
    if (radii <= 1) {
      centre = partWay(centre, sample, 1 / ++count);
      to = index + 1;
      leftMs = null;
    } else {
      leftMs ??= sample.ms;
      if (radii > DRIFT_FACTOR || sample.ms - leftMs > SILENCE) break;
    }
  }
  return to;
}

export function pathLengthM(points: readonly Coordinates[]): number {
  return points.reduce(
    (sum, point, index) => sum + distanceM(points[index - 1] ?? point, point),
    0,
  );
}

/** Drift doubles back on itself; a vehicle at walking pace keeps going one way. */
function isCrawl(samples: Sample[]) {
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last || paceMps(first, last) < CRAWL_MPS) return false;
  return distanceM(first, last) > STRAIGHT * pathLengthM(samples);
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
    from = rest?.to ?? from + 1;
  }
  return rests;
}
