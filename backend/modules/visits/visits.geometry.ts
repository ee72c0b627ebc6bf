import { distanceM, offsetM } from '../../../domain/position/geometry';
import type { Leg } from '../../../domain/position/legs';
import { CRAWL_MPS, SHORTEST_HALT } from '../../../domain/position/reach';
import { splitWhere } from '../../../domain/position/runs';
import { haltsOf, type Span } from '../../../domain/position/track';
import type { Coordinates } from '../../../domain/records';
import { SECOND, toInstant } from '../../../domain/time';
import { clipLegs, durationOf } from '../tracks/tracks.legs';

export interface Circle extends Coordinates {
  radiusM: number;
}

export interface Stay extends Span {
  stoppedSeconds: number;
  nearestM: number;
}

/** A vehicle has not left until it has driven this far beyond the edge. */
const DRIFT_M = 50;
const METRES_A_DEGREE = 111_000;

/** Boxes that hold all of the track that bears on a circle, on either side of the date line. */
export function boxesAround({ lat, lng, radiusM }: Circle) {
  const north = (radiusM + DRIFT_M) / METRES_A_DEGREE;
  const east = north / Math.cos((Math.min(90, Math.abs(lat) + north) * Math.PI) / 180);
  return [lng - 360, lng, lng + 360].map(
    (middle) => `(${middle - east},${lat - north}),(${middle + east},${lat + north})`,
  );
}

/** Only the ends of a gap or leap are known. With both inside, as under a roof, the visit goes on. */
function knownPartsOf(circle: Circle, leg: Leg): Leg[] {
  const { kind, from, to } = leg;
  if (kind === 'driven' || kind === 'halted') return [leg];
  if (Math.max(distanceM(circle, from), distanceM(circle, to)) > circle.radiusM) {
    return [from, to].map((end) => ({ ...leg, from: end, to: end }));
  }
  const stood = distanceM(from, to) < (CRAWL_MPS * (to.ms - from.ms)) / SECOND;
  return [{ ...leg, kind: stood ? 'halted' : 'driven' }];
}

/** When a leg lay within the circle, and how near it came to the centre. */
function crossingOf(circle: Circle, { from, to }: Leg) {
  const [east, north] = offsetM(circle, from);
  const [toEast, toNorth] = offsetM(circle, to);
  const [stepEast, stepNorth] = [toEast - east, toNorth - north];
  const lengthM = Math.hypot(stepEast, stepNorth);
  const metresAt = (share: number) =>
    Math.hypot(east + share * stepEast, north + share * stepNorth);
  const onLeg = (share: number) => Math.max(0, Math.min(1, share));

  const nearest = lengthM && -(east * stepEast + north * stepNorth) / lengthM ** 2;
  const nearestM = metresAt(onLeg(nearest));
  if (nearestM > circle.radiusM) return null;
  const halfChord = lengthM ? Math.sqrt(circle.radiusM ** 2 - metresAt(nearest) ** 2) / lengthM : 1;
  const msAt = (share: number) => Math.round(from.ms + onLeg(share) * (to.ms - from.ms));
  return {
    inMs: msAt(nearest - (halfChord || 0)),
    outMs: msAt(nearest + (halfChord || 0)),
    nearestM,
  };
}

/** A session's visits between two times. Legs far from the circle may be left out. */
export function staysIn(circle: Circle, legs: Leg[], fromMs: number, toMs: number): Stay[] {
  const known = legs.flatMap((leg) => knownPartsOf(circle, leg));
  const halts = haltsOf(known, SHORTEST_HALT);
  const hasLeft = (a: Leg, b: Leg) =>
    a.to.ms !== b.from.ms ||
    (a.kind !== 'halted' && distanceM(circle, a.to) > circle.radiusM + DRIFT_M);

  return splitWhere(clipLegs(known, fromMs, toMs), hasLeft).flatMap(({ items }) => {
    const crossings = items.map((leg) => crossingOf(circle, leg)).filter((each) => each !== null);
    if (crossings.length === 0) return [];
    const [{ inMs }, { outMs }] = [crossings[0]!, crossings.at(-1)!];
    const stoppedMs = durationOf(clipLegs(halts, inMs, outMs));
    return {
      start: toInstant(inMs),
      end: toInstant(outMs),
      stoppedSeconds: Math.round(stoppedMs / SECOND),
      nearestM: Math.round(
        crossings.reduce((least, { nearestM }) => Math.min(least, nearestM), Infinity),
      ),
    };
  });
}
