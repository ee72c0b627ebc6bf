import { MINUTE, SECOND } from '../time';
import { distanceM } from './geometry';
import type { CleanReading, Sample } from './reading';

/** Longer than this without a fix is a gap in a track, and makes a live position stale. */
export const SILENCE = 5 * MINUTE;
/** This long in one place is a stop, and slows the cadence. */
export const STANDSTILL = MINUTE;
/** Anything shorter is not counted as standing. */
export const SHORTEST_HALT = 20 * SECOND;
/** However steady the receiver, positions closer than this are one place. */
export const PLACE_M = 15;
export const CRAWL_MPS = 0.3;
export const WALKING_MPS = 1;
export const UNDER_WAY_MPS = 2;
/** Reflections between tall buildings throw readings about by less than this. */
export const LEAP_M = 100;

/** Worse than this comes from phone masts, and cannot tell one street from the next. */
export const COARSE_M = 150;
const USUAL_ACCURACY_M = 15;
const TOP_SPEED_MPS = 60;
/** How much faster than it reported at either end a vehicle may have averaged in between. */
const UNSEEN_SPEED_MPS = 40;
export const ACCELERATION_MPS2 = 2.5;
const SURGE_MPS = 20;

export const isCoarse = ({ accuracyM }: CleanReading) => (accuracyM ?? 0) > COARSE_M;

export const isGap = (a: Sample, b: Sample) => Math.abs(b.ms - a.ms) > SILENCE;

export const isRepeat = (a: Sample, b: Sample) => a.lat === b.lat && a.lng === b.lng;

export const secondsBetween = (a: Sample, b: Sample) => Math.abs(b.ms - a.ms) / SECOND;

export const reportedMps = ({ speedKmh }: CleanReading) => (speedKmh ?? 0) / 3.6;

/** The average speed along a straight line, or 0 where either end is missing. */
export const paceMps = (a: Sample | undefined, b: Sample | undefined) =>
  a && b ? distanceM(a, b) / Math.max(1, secondsBetween(a, b)) : 0;

/** A reported speed is believed if the position changed at least as a tight turn would change it. */
export const isDriven = (before: Sample | undefined, sample: Sample) =>
  reportedMps(sample) > UNDER_WAY_MPS && paceMps(before, sample) > reportedMps(sample) / 8;

/** How far apart two readings of one place may be. */
export const errorBetweenM = (a: CleanReading, b: CleanReading) =>
  Math.max(a.accuracyM ?? 0, USUAL_ACCURACY_M) + Math.max(b.accuracyM ?? 0, USUAL_ACCURACY_M);

/** Whether a road vehicle could have been at both. */
export function withinReach(a: Sample, b: Sample): boolean {
  const reported = Math.max(reportedMps(a), reportedMps(b)) + UNSEEN_SPEED_MPS;
  const bothReport = a.speedKmh !== null && b.speedKmh !== null;
  const topMps = bothReport ? reported : Math.max(reported, TOP_SPEED_MPS);
  return distanceM(a, b) <= topMps * secondsBetween(a, b) + errorBetweenM(a, b);
}

export const outOfReach = (a: Sample, b: Sample) => !withinReach(a, b);

/** The part of a leg that neither this pace nor the reported speeds account for. */
export const unexplainedM = (a: Sample, b: Sample, mps: number) =>
  distanceM(a, b) - Math.max(mps, reportedMps(a), reportedMps(b)) * secondsBetween(a, b);

/** How much further than its pace explains a vehicle can get by speeding up and slowing again. */
export function surgeM(a: Sample, b: Sample): number {
  const seconds = secondsBetween(a, b);
  return Math.min((ACCELERATION_MPS2 * seconds) / 4, SURGE_MPS) * seconds + errorBetweenM(a, b);
}

/** Whether a vehicle going at this pace got further than it could have, noise allowed for. */
export const isLeap = (a: Sample, b: Sample, mps: number) =>
  unexplainedM(a, b, mps) > surgeM(a, b) + LEAP_M;
