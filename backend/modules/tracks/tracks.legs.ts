import { partWay } from '../../../domain/position/geometry';
import type { Leg, Waypoint } from '../../../domain/position/legs';

export const durationOf = (legs: readonly Leg[]) =>
  legs.reduce((sum, { from, to }) => sum + to.ms - from.ms, 0);

function clipLeg(leg: Leg, fromMs: number, toMs: number): Leg {
  const { from, to } = leg;
  if (from.ms >= fromMs && to.ms <= toMs) return leg;
  const shareAt = (ms: number) => (ms - from.ms) / (to.ms - from.ms);
  const pointAt = (ms: number): Waypoint => ({ ...partWay(from, to, shareAt(ms)), ms });
  const start = from.ms < fromMs ? pointAt(fromMs) : from;
  const end = to.ms > toMs ? pointAt(toMs) : to;
  return {
    ...leg,
    from: start,
    to: end,
    metres: leg.metres * (shareAt(end.ms) - shareAt(start.ms)),
  };
}

/** What lies from the one time until just before the other, each leg taken at an even pace. */
export const clipLegs = (legs: readonly Leg[], fromMs: number, toMs: number): Leg[] =>
  legs
    .filter(({ from, to }) => from.ms < toMs && (to.ms > fromMs || from.ms === fromMs))
    .map((leg) => clipLeg(leg, fromMs, toMs));

/** Stored lines name a kind by its place in this list. */
const STORED_KINDS: Leg['kind'][] = ['driven', 'halted', 'gap', 'leap'];

/** Each point but the first has the kind of the leg that ends there. */
export type StoredLine = [msFromStart: number, lat: number, lng: number, kind?: number][];

export function toStoredLine(legs: readonly Leg[]): StoredLine {
  const { ms, lat, lng } = legs[0]!.from;
  const ends: StoredLine = legs.map(({ to, kind }) => [
    to.ms - ms,
    to.lat,
    to.lng,
    STORED_KINDS.indexOf(kind),
  ]);
  return [[0, lat, lng], ...ends];
}

/** Lengths are in the totals, so these legs have none. */
export function fromStoredLine(line: StoredLine, startMs: number): Leg[] {
  const points = line.map(([ms, lat, lng]) => ({ ms: startMs + ms, lat, lng }));
  return line.slice(1).map(([, , , kind], index) => ({
    kind: STORED_KINDS[kind!]!,
    from: points[index]!,
    to: points[index + 1]!,
    metres: 0,
  }));
}
