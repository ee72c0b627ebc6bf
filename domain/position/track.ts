import { sortedBy } from '../collections';
import type { Coordinates, PositionFix } from '../records';
import { type Instant, toEpochMs, toInstant } from '../time';
import { findLegs, type Leg } from './legs';
import { isCoarse, outOfReach, STANDSTILL } from './reach';
import { splitWhere } from './runs';
import { withoutJumps } from './suspects';

export const SUSPECT_REASONS = ['future', 'inaccurate', 'jump'] as const;

export interface TrackFix extends PositionFix {
  suspect: (typeof SUSPECT_REASONS)[number] | null;
}

export interface Span {
  start: Instant;
  end: Instant;
}

export type Stop = Span & Coordinates;

export interface Track {
  distanceM: number;
  fixes: TrackFix[];
  stops: Stop[];
  gaps: Span[];
}

type GivenFix = PositionFix & Partial<TrackFix>;

const plausibleSamples = (fixes: TrackFix[]) =>
  fixes.filter((fix) => !fix.suspect).map((fix) => ({ ms: toEpochMs(fix.at), fix, ...fix }));

/** Puts fixes in time order and gives each implausible one its reason. */
export function judgeFixes(given: readonly GivenFix[]) {
  const fixes = sortedBy(given, ({ at }) => at).map((fix): TrackFix => ({ suspect: null, ...fix }));
  for (const fix of fixes) if (isCoarse(fix)) fix.suspect ??= 'inaccurate';
  const candidates = plausibleSamples(fixes);
  const samples = withoutJumps(candidates);
  const kept = new Set(samples);
  for (const sample of candidates) if (!kept.has(sample)) sample.fix.suspect = 'jump';
  return { fixes, samples };
}

/** Makes one leg of each halt, and one of each drive between them. */
export const joinLegs = (legs: readonly Leg[]): Leg[] =>
  splitWhere(legs, (a, b) => a.kind !== b.kind || a.kind === 'gap' || a.to.ms !== b.from.ms).map(
    ({ first, last, items }) => ({ ...first, to: last.to, metres: metresOf(items) }),
  );

export const metresOf = (legs: readonly Leg[]) => legs.reduce((sum, { metres }) => sum + metres, 0);

const spanOf = ({ from, to }: Leg): Span => ({ start: toInstant(from.ms), end: toInstant(to.ms) });

export const haltsOf = (legs: readonly Leg[], leastMs = STANDSTILL) =>
  joinLegs(legs).filter(({ kind, from, to }) => kind === 'halted' && to.ms - from.ms >= leastMs);

export const summarise = (legs: readonly Leg[]): Omit<Track, 'fixes'> => ({
  distanceM: Math.round(metresOf(legs)),
  stops: haltsOf(legs).map((halt) => ({ ...spanOf(halt), ...halt.place! })),
  gaps: legs.filter(({ kind }) => kind === 'gap').map(spanOf),
});

/** `lostAt` is each time that the phone said it could not use its location. */
export function buildTrack(given: readonly GivenFix[], lostAt: readonly Instant[] = []): Track {
  const { fixes, samples } = judgeFixes(given);
  return { fixes, ...summarise(findLegs(samples, lostAt.map(toEpochMs))) };
}

/** The stretches of a track that can be drawn as roads. */
export const trackLines = ({ fixes, gaps }: Track): TrackFix[][] =>
  splitWhere(
    plausibleSamples(fixes),
    (a, b) => gaps.some(({ start }) => start === a.fix.at) || outOfReach(a, b),
  ).map(({ items }) => items.map(({ fix }) => fix));
