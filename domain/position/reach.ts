import { MINUTE, SECOND } from '../time';
import { distanceM } from './geometry';
import type { CleanReading, Sample } from './reading';

/** Longer than this without a fix is a gap in a track, and makes a live position stale. */
export const SILENCE = 5 * MINUTE;
/** This long in one place is a stop, and slows the cadence. */
export const STANDSTILL = MINUTE;

/** Worse than this comes from phone masts, and cannot tell one street from the next. */
const COARSE_M = 150;
const USUAL_ACCURACY_M = 15;
const TOP_SPEED_MPS = 60;
/** How much faster than it reported at either end a vehicle may have averaged in between. */
const UNSEEN_SPEED_MPS = 35;

export const isCoarse = ({ accuracyM }: CleanReading) => (accuracyM ?? 0) > COARSE_M;

export const isGap = (from: Sample, to: Sample) => to.ms - from.ms > SILENCE;

export const secondsBetween = (a: Sample, b: Sample) => Math.abs(b.ms - a.ms) / SECOND;

export const reportedMps = ({ speedKmh }: CleanReading) => (speedKmh ?? 0) / 3.6;

/** The average speed along a straight line, or 0 where either end is missing. */
export const paceMps = (a: Sample | undefined, b: Sample | undefined) =>
  a && b ? distanceM(a, b) / Math.max(1, secondsBetween(a, b)) : 0;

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

/** Cuts a list wherever two neighbours do not belong together. */
export function splitWhere<T>(items: readonly T[], apart: (a: T, b: T) => boolean): Run<T>[] {
  const runs: Run<T>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !apart(run.last, item)) {
      run.items.push(item);
      run.last = item;
    } else runs.push({ first: item, last: item, items: [item] });
  }
  return runs;
}

export interface Run<T> {
  first: T;
  last: T;
  items: T[];
}
