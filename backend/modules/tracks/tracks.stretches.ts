import type { Leg } from '../../../domain/position/legs';
import { splitWhere } from '../../../domain/position/runs';
import { metresOf } from '../../../domain/position/track';
import type { Coordinates } from '../../../domain/records';
import { MINUTE, toInstant } from '../../../domain/time';
import { clipLegs, durationOf, toStoredLine } from './tracks.legs';
import type { TrackPart } from './tracks.parts';

const QUARTER = 15 * MINUTE;

const quarterOf = ({ from }: Leg) => Math.floor(from.ms / QUARTER);

/** Only a gap is long enough to cross two quarters, and a gap is stored whole. */
function cutAtQuarter(leg: Leg): Leg[] {
  const cutMs = (quarterOf(leg) + 1) * QUARTER;
  if (leg.kind === 'gap' || leg.to.ms <= cutMs) return [leg];
  return [...clipLegs([leg], -Infinity, cutMs), ...clipLegs([leg], cutMs, Infinity)];
}

/** As PostgreSQL writes a box. One that crosses the date line goes round the world. */
function boundsOf(points: Coordinates[]) {
  const [lats, lngs] = [points.map(({ lat }) => lat), points.map(({ lng }) => lng)];
  if (Math.max(...lngs) - Math.min(...lngs) > 180) lngs.push(-180, 180);
  return [Math.min, Math.max].map((pick) => `(${pick(...lngs)},${pick(...lats)})`).join();
}

/** The rows of `track_totals` and `track_lines` for what a part holds from this time on. */
export function stretchesOf({ hour, legs, stops }: TrackPart, fromMs: number) {
  const pieces = clipLegs(legs, fromMs, Infinity).flatMap(cutAtQuarter);
  const areApart = (a: Leg, b: Leg) =>
    a.kind === 'gap' || b.kind === 'gap' || quarterOf(a) !== quarterOf(b);

  return splitWhere(pieces, areApart).map(({ first: { from, kind }, last: { to }, items }) => {
    const stoppedMs = durationOf(clipLegs(stops, from.ms, to.ms));
    return {
      hour,
      startAt: toInstant(from.ms),
      endAt: toInstant(to.ms),
      distanceM: metresOf(items),
      movingMs: kind === 'gap' ? 0 : to.ms - from.ms - stoppedMs,
      stoppedMs,
      isGap: kind === 'gap',
      bounds: boundsOf([from, ...items.map((leg) => leg.to)]),
      points: toStoredLine(items),
    };
  });
}

export type Stretch = ReturnType<typeof stretchesOf>[number];
