import type { Coordinates } from '../records';
import { MINUTE, SECOND } from '../time';
import { distanceM, partWay } from './geometry';
import { isDriven, PLACE_M, SILENCE } from './reach';
import type { Sample } from './reading';
import type { ScatteredSample } from './scatter';

/** Fixes `from` up to but not including `to`, which their scatter does not let us tell apart. */
export interface Cluster {
  from: number;
  to: number;
  centre: Coordinates;
  firstMs: number;
  lastMs: number;
  scatterM: number;
  /** Every one of them reports a driving speed. */
  driven: boolean;
  /** The first has the slow cadence on both sides, so the phone itself saw no movement. */
  parked: boolean;
}

/** Scatter seldom carries a fix further than this many times its usual size. */
const RARELY = 3;
const STANDARD_ERRORS = 2.3;
const BRIEF = { under: 40 * SECOND, widerM: 10 };
/** In this long, a parked receiver has wandered as far as it ever will. */
const WANDERING = 10 * MINUTE;
const PARKED_DRIFT_M = 45;
/** Strays may lie this many times further off still, so long as the fixes come back. */
const STRAY_FACTOR = 4;
/** The closest join first, so that a fix taken between two bins cannot tie them together. */
const SEPARATIONS = [0.25, 0.5, 0.75, 1];
const SLOW_CADENCE = 110 * SECOND;

const sizeOf = ({ from, to }: Cluster) => to - from;

const stoodMs = ({ firstMs, lastMs }: Cluster) => lastMs - firstMs;

const isSlowCadence = (a?: Sample, b?: Sample) => !a || !b || b.ms - a.ms > SLOW_CADENCE;

/** The distance between two clusters, where 1 is the most that one place could show. */
function separation(a: Cluster, b: Cluster) {
  if (a.driven && b.driven) return Infinity;
  const scatterM = Math.max(a.scatterM, b.scatterM);
  const chanceM =
    STANDARD_ERRORS * Math.sqrt(a.scatterM ** 2 / sizeOf(a) + b.scatterM ** 2 / sizeOf(b));
  // Drift lingers, so this part does not average out over many fixes.
  const wandered = Math.min(1, Math.max(stoodMs(a), stoodMs(b)) / WANDERING) ** 2;
  const driftM = (0.5 + RARELY * wandered) * scatterM;
  // A halt too brief to be a stop of its own is more likely a part of the one beside it.
  const brief = Math.min(stoodMs(a), stoodMs(b)) < BRIEF.under;
  const placeM = PLACE_M + (brief ? Math.min(BRIEF.widerM, 2 * scatterM) : 0);
  const leastM = b.parked ? PARKED_DRIFT_M : placeM;
  return distanceM(a.centre, b.centre) / Math.max(leastM, chanceM + driftM);
}

function joined(a: Cluster, b: Cluster): Cluster {
  const share = sizeOf(b) / (sizeOf(a) + sizeOf(b));
  return {
    ...a,
    to: b.to,
    centre: partWay(a.centre, b.centre, share),
    lastMs: b.lastMs,
    scatterM: a.scatterM + (b.scatterM - a.scatterM) * share,
    driven: a.driven && b.driven,
  };
}

function joinWithin(clusters: Cluster[], mostSeparation: number): Cluster[] {
  const result: Cluster[] = [];
  for (let cluster of clusters) {
    for (let last; (last = result.at(-1)) && separation(last, cluster) <= mostSeparation;) {
      cluster = joined(last, cluster);
      result.pop();
    }
    result.push(cluster);
  }
  return result;
}

/** Where the fixes are back at `home`, if those from `start` until then only strayed from it. */
function returnTo(home: Cluster, clusters: Cluster[], start: number) {
  const furthestM = STRAY_FACTOR * Math.max(PLACE_M, RARELY * home.scatterM);
  const latestMs = (clusters[start]?.firstMs ?? 0) + Math.min(stoodMs(home), SILENCE);
  for (let index = start, away; (away = clusters[index]); index++) {
    const next = clusters[index + 1];
    if (!next || away.lastMs >= latestMs || (away.driven && next.driven)) break;
    if (distanceM(home.centre, away.centre) > furthestM) break;
    if (separation(home, next) <= 1) return { cluster: next, index: index + 1 };
  }
  return null;
}

function joinAcrossStrays(clusters: Cluster[]): Cluster[] {
  const result: Cluster[] = [];
  for (let index = 0, home; (home = clusters[index]); index++) {
    for (let back; (back = returnTo(home, clusters, index + 1)); index = back.index) {
      home = joined(home, back.cluster);
    }
    result.push(home);
  }
  return result;
}

export function findClusters(samples: ScatteredSample[]): Cluster[] {
  const singles = samples.map((sample, from): Cluster => ({
    from,
    to: from + 1,
    centre: sample,
    firstMs: sample.ms,
    lastMs: sample.ms,
    scatterM: sample.scatterM,
    driven: isDriven(samples[from - 1], sample),
    parked: isSlowCadence(samples[from - 1], sample) && isSlowCadence(sample, samples[from + 1]),
  }));
  return joinWithin(joinAcrossStrays(SEPARATIONS.reduce(joinWithin, singles)), 1);
}
