import type { Coordinates } from '../records';
import { distanceM, partWay } from './geometry';
import { paceMps, PARKED_DRIFT_M, reportedMps, STANDSTILL } from './reach';
import type { Sample } from './reading';

/** What the readings so far say about whether the vehicle is going anywhere. */
export interface Motion {
  last: Sample;
  /** The pace at which it reached `last`. */
  paceMps: number;
  /** The reading before `last`, if the vehicle has not moved since. */
  beforeLast: Sample | null;
  /** Where and when it last moved, or was first seen. */
  anchor: Sample;
  hasMoved: boolean;
  /** The mean of the readings since then. */
  centre: Coordinates;
  /** How far readings scatter while it stands, whatever accuracy they claim. */
  jitterM: number;
  /** How far from `centre` they have lately been while it stands. */
  wanderM: number;
  /** How many readings in a row have reported some speed. */
  rolling: number;
  /** Until this receiver has shown a speed, its 0 may only mean "unknown". */
  knowsSpeed: boolean;
}

const LEAST_DRIFT_M = 20;
/** Any wider, and a walking pace would not leave the circle within a minute. */
const MOVING_DRIFT_M = 25;
const ROLLING_MPS = 0.4;
/** A parked receiver reports bursts of speed, but not this fast and not for this long. */
const DRIVING_MPS = 5.5;
const ROLLING_READINGS = 4;
const FIRST_JITTER_M = 7;
const JITTER_WEIGHT = 0.05;
const FIRST_WANDER_M = 5;
const WANDER_MEMORY = 2 * STANDSTILL;
const SETTLING = STANDSTILL / 3;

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
  return jitterM + (Math.min(offLineM, PARKED_DRIFT_M) - jitterM) * JITTER_WEIGHT;
}

function wanderWith({ anchor, centre, last, wanderM }: Motion, sample: Sample) {
  if (sample.ms - anchor.ms < SETTLING) return wanderM;
  const weight = Math.min(0.2, (sample.ms - last.ms) / WANDER_MEMORY);
  return wanderM + (distanceM(centre, sample) - wanderM) * weight;
}

/** A receiver that has been steady is believed over a short hop, from one bin to the next. */
function driftM(motion: Motion, sample: Sample) {
  const { jitterM, knowsSpeed, last, wanderM } = motion;
  const standing = knowsSpeed && sample.speedKmh !== null && reportedMps(sample) < ROLLING_MPS;
  const widestM = isMoving(motion, last.ms) && !standing ? MOVING_DRIFT_M : PARKED_DRIFT_M;
  const accuracyM = Math.max(sample.accuracyM ?? 0, last.accuracyM ?? 0);
  return Math.max(LEAST_DRIFT_M, Math.min(widestM, 6 * wanderM), 2.5 * accuracyM, 3.5 * jitterM);
}

/** Speed alone never counts as movement, but it makes a shorter displacement convincing. */
function hasLeft(motion: Motion, sample: Sample, hasSpeed: boolean) {
  const from = isMoving(motion, motion.last.ms) ? motion.anchor : motion.centre;
  const speedShows = hasSpeed && paceMps(motion.last, sample) > reportedMps(sample) / 3;
  return distanceM(from, sample) > driftM(motion, sample) / (speedShows ? 2 : 1);
}

export function followMotion(motion: Motion | null, sample: Sample): Motion {
  const rolling = reportedMps(sample) >= ROLLING_MPS ? (motion?.rolling ?? 0) + 1 : 0;
  const hasSpeed = rolling >= ROLLING_READINGS || reportedMps(sample) >= DRIVING_MPS;
  const speed = {
    rolling,
    paceMps: paceMps(motion?.last, sample),
    knowsSpeed: hasSpeed || (motion?.knowsSpeed ?? false),
  };
  if (!motion) {
    return {
      ...anchoredAt(sample),
      ...speed,
      hasMoved: hasSpeed,
      jitterM: FIRST_JITTER_M,
      wanderM: FIRST_WANDER_M,
    };
  }
  if (hasLeft(motion, sample, hasSpeed)) {
    return { ...motion, ...anchoredAt(sample), ...speed, hasMoved: true };
  }
  const share = (sample.ms - motion.last.ms) / (sample.ms - motion.anchor.ms);
  return {
    ...motion,
    last: sample,
    beforeLast: motion.last,
    centre: partWay(motion.centre, sample, Math.min(share, 0.5)),
    jitterM: jitterWith(motion, sample),
    wanderM: wanderWith(motion, sample),
    ...speed,
  };
}
