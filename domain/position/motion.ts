import type { Coordinates } from '../records';
import { MINUTE, SECOND } from '../time';
import { distanceM, partWay } from './geometry';
import {
  CRAWL_MPS,
  paceMps,
  PLACE_M,
  reportedMps,
  STANDSTILL,
  UNDER_WAY_MPS,
  WALKING_MPS,
} from './reach';
import type { Sample } from './reading';

/** What the readings so far say about whether the vehicle is going anywhere. */
export interface Motion {
  last: Sample;
  /** The pace at which it reached `last`. */
  paceMps: number;
  /** When it last moved, or was first seen. */
  sinceMs: number;
  hasMoved: boolean;
  /** The mean of the readings since then. */
  centre: Coordinates;
  /** How many readings in a row have reported a walking pace or more. */
  rolling: number;
  /** The speed has been unknown since it was last above 0. */
  lacksSpeed: boolean;
  drift: Drift;
}

/** Drift doubles back on itself and driving does not, so it can be measured during either. */
interface Drift {
  /** How far the position has lately doubled back within two minutes, on average. */
  metres: number;
  marks: Coordinates[];
  markedMs: number;
}

const MARK_INTERVAL = 14 * SECOND;
const MARKS = 8;
const FIRST_DRIFT_M = 15;
const DRIFT_WEIGHT = 0.15;
/** Further than this in a minute is driving, and so is half of it twice running. */
const DRIVEN_M = 110;

/** Given time, drift strays further. The circle widens by this much, from the one time to the other. */
const PARKED = { widerM: 35, from: 90 * SECOND, to: 4 * MINUTE };
/** Readings further apart than this cannot wait for one another's agreement. */
const SPARSE = 8 * SECOND;

/** A parked receiver reports bursts of speed, but not this fast and seldom for this long. */
export const DRIVING_MPS = 4.5;
const ROLLING_READINGS = 3;

export const isMoving = (motion: Motion | null, nowMs: number): boolean =>
  motion !== null && motion.hasMoved && nowMs - motion.sinceMs < STANDSTILL;

/** The first sign of movement, which comes long before `isMoving` is sure and may be false. */
export function mayBeMoving(motion: Motion | null, sample: Sample): boolean {
  if (isMoving(motion, sample.ms) || reportedMps(sample) > CRAWL_MPS) return true;
  if (!motion) return false;
  // With no speed to go by, drift would hide the first metres, so drift itself must count.
  const { centre, drift, lacksSpeed } = motion;
  return (lacksSpeed && drift.metres > 1) || distanceM(centre, sample) > 2 * (drift.metres + 1);
}

export const comesToRest = (last: Sample, sample: Sample) =>
  !!last.speedKmh && reportedMps(last) < UNDER_WAY_MPS && sample.speedKmh === 0;

const isDriving = (sample: Sample) => reportedMps(sample) >= DRIVING_MPS;

function driftWith(drift: Drift, sample: Sample): Drift {
  const { lat, lng, ms } = sample;
  if (ms - drift.markedMs < MARK_INTERVAL) return drift;
  const here = { lat, lng };
  const [first = here, middle = here] = [drift.marks[0], drift.marks[drift.marks.length >> 1]];
  const [outM, onM] = [distanceM(first, middle), distanceM(middle, here)];
  const driven =
    isDriving(sample) || Math.max(outM, onM) > DRIVEN_M || Math.min(outM, onM) > DRIVEN_M / 2;
  let { metres } = drift;
  if (!driven && first !== middle) {
    // Capped, so that one corner or one stray reading teaches it little.
    const backM = Math.min(outM + onM - distanceM(first, here), 3 * (metres + 1));
    metres += (backM - metres) * DRIFT_WEIGHT;
  }
  return { metres, marks: [...drift.marks, here].slice(-MARKS), markedMs: ms };
}

/**
 * A receiver that has been steady is believed over a short hop, from one bin to the next.
 * Speed alone never counts as movement, but it makes a shorter displacement convincing.
 */
function radiusM({ drift, last, sinceMs }: Motion, sample: Sample, speedShows: boolean) {
  const accuracyM = Math.max(sample.accuracyM ?? 0, last.accuracyM ?? 0);
  const parked = (last.ms - sinceMs - PARKED.from) / (PARKED.to - PARKED.from);
  const share = speedShows ? 0.5 : 1;
  return (
    Math.max(1.7 * drift.metres, share * Math.max(PLACE_M, 1.5 * accuracyM)) +
    share * PARKED.widerM * Math.max(0, Math.min(1, parked))
  );
}

function hasLeft(motion: Motion, sample: Sample, hasSpeed: boolean) {
  const { centre, last } = motion;
  const speedShows = hasSpeed && paceMps(last, sample) > reportedMps(sample) / 3;
  const outM = distanceM(centre, sample);
  if (speedShows && isDriving(sample) && isDriving(last) && outM > PLACE_M) return true;
  const circleM = radiusM(motion, sample, speedShows);
  if (outM <= circleM) return false;
  const lastAgrees = distanceM(centre, last) > circleM && distanceM(last, sample) < outM;
  return lastAgrees || isDriving(sample) || sample.ms - last.ms > SPARSE;
}

export function followMotion(motion: Motion | null, sample: Sample): Motion {
  const rolling = reportedMps(sample) >= WALKING_MPS ? (motion?.rolling ?? 0) + 1 : 0;
  const hasSpeed = rolling >= ROLLING_READINGS || isDriving(sample);
  const drift = motion?.drift ?? { metres: FIRST_DRIFT_M, marks: [], markedMs: 0 };
  const next: Motion = {
    last: sample,
    paceMps: paceMps(motion?.last, sample),
    sinceMs: sample.ms,
    hasMoved: motion !== null || hasSpeed,
    centre: { lat: sample.lat, lng: sample.lng },
    rolling,
    lacksSpeed: sample.speedKmh === 0 ? !!motion?.lacksSpeed : sample.speedKmh === null,
    drift: driftWith(drift, sample),
  };
  if (!motion || hasLeft(motion, sample, hasSpeed)) return next;
  const { centre, hasMoved, last, sinceMs } = motion;
  const share = Math.min(0.5, (sample.ms - last.ms) / (sample.ms - sinceMs));
  return { ...next, sinceMs, hasMoved, centre: partWay(centre, sample, share) };
}
