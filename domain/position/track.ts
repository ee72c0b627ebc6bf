import type { PositionFix } from '../records';
import { type Instant, toEpochMs } from '../time';
import { drivenM } from './length';
import { isCoarse, isGap, outOfReach } from './reach';
import { findRests } from './rests';
import { splitWhere } from './runs';
import { withScatter } from './scatter';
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
  const scattered = withScatter(samples);
  const rests = findRests(scattered);
  const gaps = samples.flatMap((sample, index) => {
    const next = samples[index + 1];
    return next && isGap(sample, next) ? [{ start: sample.fix.at, end: next.fix.at }] : [];
  });
  const distanceM = Math.round(drivenM(scattered, rests));
  return { distanceM, fixes, stops: findStops(rests, samples), gaps };
}

/** The stretches of a track that can be drawn as roads. */
export const trackLines = (track: Track): TrackFix[][] =>
  splitWhere(plausibleSamples(track.fixes), (a, b) => isGap(a, b) || outOfReach(a, b)).map(
    ({ items }) => items.map(({ fix }) => fix),
  );
