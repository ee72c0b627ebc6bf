import type { Coordinates } from '../records';
import { distanceM, partWay } from './geometry';
import { paceMps, reportedMps, STANDSTILL } from './reach';
import type { Sample } from './reading';

/** What the readings so far say about whether the vehicle is going anywhere. */
export interface Motion {
  last: Sample;
  /** The reading before `last`, if the vehicle has not moved since. */
  beforeLast: Sample | null;
  /** Where and when it last moved, or was first seen. */
  anchor: Sample;
  hasMoved: boolean;
  /** The mean of the readings since then. */
  centre: Coordinates;
  /** How far readings scatter while it stands, whatever accuracy they claim. */
  jitterM: number;
  /** How many readings in a row have reported some speed. */
  rolling: number;
}

const DRIFT_M = 25;
const ROLLING_MPS = 0.7;
/** A parked receiver reports bursts of speed, but not this fast and not for this long. */
const DRIVING_MPS = 5.5;
const ROLLING_READINGS = 3;
const FIRST_JITTER_M = 10;
const JITTER_WEIGHT = 0.05;

export const isMoving = (motion: Motion | null, nowMs: number): boolean =>
  motion !== null && motion.hasMoved && nowMs - motion.anchor.ms < STANDSTILL;

const anchoredAt = (sample: Sample) => ({
  last: sample,
  beforeLast: null,
  anchor: sample,
  centre: { lat: sample.lat, lng: sample.lng },
});

/** Measured from the line between a reading's neighbours, so that a steady crawl adds nothing. */
function jitterWith({ beforeLast, last, jitterM }: Motion, sample: Sample) {
  if (!beforeLast) return jitterM;
  const share = (last.ms - beforeLast.ms) / (sample.ms - beforeLast.ms);
  const offLineM = distanceM(last, partWay(beforeLast, sample, share));
  return jitterM + (offLineM - jitterM) * JITTER_WEIGHT;
}

/** Speed alone never counts as movement, but it makes a shorter displacement convincing. */
function hasLeft(motion: Motion, sample: Sample, rolling: number) {
  const from = isMoving(motion, motion.last.ms) ? motion.anchor : motion.centre;
  const accuracyM = Math.max(sample.accuracyM ?? 0, motion.last.accuracyM ?? 0);
  const doubtM = Math.max(DRIFT_M, 2.5 * accuracyM, 3.5 * motion.jitterM);
  const hasSpeed = rolling >= ROLLING_READINGS || reportedMps(sample) >= DRIVING_MPS;
  if (distanceM(from, sample) > doubtM) return true;
  const speedShows = paceMps(motion.last, sample) > reportedMps(sample) / 3;
  return hasSpeed && speedShows && distanceM(from, sample) > doubtM * 0.6;
}

export function followMotion(motion: Motion | null, sample: Sample): Motion {
  const rolling = reportedMps(sample) >= ROLLING_MPS ? (motion?.rolling ?? 0) + 1 : 0;
  if (!motion) {
    const hasMoved = reportedMps(sample) >= DRIVING_MPS;
    return { ...anchoredAt(sample), hasMoved, jitterM: FIRST_JITTER_M, rolling };
  }
  if (hasLeft(motion, sample, rolling)) {
    return { ...anchoredAt(sample), hasMoved: true, jitterM: motion.jitterM, rolling };
  }
  const share = (sample.ms - motion.last.ms) / (sample.ms - motion.anchor.ms);
  return {
    ...motion,
    last: sample,
    beforeLast: motion.last,
    centre: partWay(motion.centre, sample, Math.min(share, 0.5)),
    jitterM: jitterWith(motion, sample),
    rolling,
  };
}
