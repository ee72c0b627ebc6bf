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
const SLOW_CADENCE = 110 * SECOND;

const sizeOf = ({ from, to }: Cluster) => to - from;

const stoodMs = ({ firstMs, lastMs }: Cluster) => lastMs - firstMs;

const isSlowCadence = (a?: Sample, b?: Sample) => !a || !b || b.ms - a.ms > SLOW_CADENCE;

/** The distance between two clusters, where 1 is the most that one place could show. */
function separation(a: Cluster, b: Cluster | undefined) {
  if (!b || (a.driven && b.driven)) return Infinity;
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

/** The closest pairs join first, so that a fix taken between two bins cannot tie them together. */
function joinClosest(clusters: Cluster[]): Cluster[] {
  const separations = clusters.map((cluster, index) => separation(cluster, clusters[index + 1]));
  const after = (index: number) => separations[index] ?? Infinity;
  const result: Cluster[] = [];
  for (let index = 0, cluster; (cluster = clusters[index]); index++) {
    const closest = after(index) <= Math.min(1, after(index - 1), after(index + 1));
    const partner = closest && clusters[++index];
    result.push(partner ? joined(cluster, partner) : cluster);
  }
  return result;
}

/** How many clusters from `start` only strayed from `home` before the fixes came back to it. */
function straysFrom(home: Cluster, clusters: Cluster[], start: number) {
  const furthestM = STRAY_FACTOR * Math.max(PLACE_M, RARELY * home.scatterM);
  const latestMs = (clusters[start]?.firstMs ?? 0) + Math.min(stoodMs(home), SILENCE);
  for (let index = start, away; (away = clusters[index]); index++) {
    const next = clusters[index + 1];
    if (away.lastMs >= latestMs || (away.driven && next?.driven)) break;
    if (distanceM(home.centre, away.centre) > furthestM) break;
    if (separation(home, next) <= 1) return index + 1 - start;
  }
  return 0;
}

function joinAcrossStrays(clusters: Cluster[]): Cluster[] {
  const result: Cluster[] = [];
  for (let index = 0, home; (home = clusters[index]); index++) {
    const strays = straysFrom(home, clusters, index + 1);
    const back = strays > 0 && clusters[(index += strays + 1)];
    result.push(back ? joined(home, back) : home);
  }
  return result;
}

export function findClusters(samples: ScatteredSample[]): Cluster[] {
  let clusters = samples.map((sample, from): Cluster => ({
    from,
    to: from + 1,
    centre: sample,
    firstMs: sample.ms,
    lastMs: sample.ms,
    scatterM: sample.scatterM,
    driven: isDriven(samples[from - 1], sample),
    parked: isSlowCadence(samples[from - 1], sample) && isSlowCadence(sample, samples[from + 1]),
  }));
  for (let count = Infinity; clusters.length < count;) {
    count = clusters.length;
    clusters = joinClosest(clusters);
    if (clusters.length === count) clusters = joinAcrossStrays(clusters);
  }
  return clusters;
}
