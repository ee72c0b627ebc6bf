import type { Coordinates, PositionFix } from '../records';
import { type Instant, toEpochMs } from '../time';
import { pathLengthM } from './geometry';
import { isCoarse, isGap, outOfReach } from './reach';
import { findRests } from './rests';
import { splitWhere } from './runs';
import { type Stop, findStops } from './stops';
import { withoutJumps } from './suspects';

export const SUSPECT_REASONS = ['future', 'inaccurate', 'jump'] as const;

export interface TrackFix extends PositionFix {
  suspect: (typeof SUSPECT_REASONS)[number] | null;
}

export interface Track {
  distanceM: number;
  fixes: TrackFix[];
  stops: Stop[];
  gaps: { start: Instant; end: Instant }[];
}

type GivenFix = PositionFix & Partial<TrackFix>;

const plausibleSamples = (fixes: TrackFix[]) =>
  fixes
    .filter((fix) => !fix.suspect)
    .map((fix) => {
      const { lat, lng, speedKmh, heading, accuracyM } = fix;
      return { lat, lng, speedKmh, heading, accuracyM, ms: toEpochMs(fix.at), fix };
    });

/** Puts fixes in time order and gives each implausible one its reason. */
export function judgeFixes(given: readonly GivenFix[]) {
  const fixes = given
    .map((fix): TrackFix => ({
      ...fix,
      suspect: fix.suspect ?? (isCoarse(fix) ? 'inaccurate' : null),
    }))
    .sort((a, b) => (a.at < b.at ? -1 : 1));
  const candidates = plausibleSamples(fixes);
  const samples = withoutJumps(candidates);
  const kept = new Set(samples);
  for (const sample of candidates) if (!kept.has(sample)) sample.fix.suspect = 'jump';
  return { fixes, samples };
}

export function buildTrack(given: readonly GivenFix[]): Track {
  const { fixes, samples } = judgeFixes(given);
  let distanceM = 0;
  const stops: Stop[] = [];
  // Where both sides of an impossible leg are believed, the leg itself was still never driven.
  for (const { items } of splitWhere(samples, outOfReach)) {
    const path: Coordinates[] = [...items];
    const rests = findRests(items);
    for (const { place, from, to } of rests) path.fill(place, from, to);
    stops.push(...findStops(rests, items));
    distanceM += pathLengthM(path);
  }
  const gaps = samples.flatMap((sample, index) => {
    const next = samples[index + 1];
    return next && isGap(sample, next) ? [{ start: sample.fix.at, end: next.fix.at }] : [];
  });
  return { distanceM: Math.round(distanceM), fixes, stops, gaps };
}

/** The stretches of a track that can be drawn as roads. */
export const trackLines = (track: Track): TrackFix[][] =>
  splitWhere(plausibleSamples(track.fixes), (a, b) => isGap(a, b) || outOfReach(a, b)).map(
    ({ items }) => items.map(({ fix }) => fix),
  );
