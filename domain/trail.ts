import { buildTrack, type Track } from './position/track';
import type { PositionFix, VehicleSession } from './records';
import type { Instant } from './time';

/** A fix in the phone's own copy of its day. */
export interface TrailFix {
  sessionId: string;
  era: number;
  fix: PositionFix;
  /** Tracking was lost at this time, and had come back by this fix. */
  lostAt?: Instant;
}

/** One track for each session, of the fixes that lie within it, as the office has them. */
export function tracksOf(
  trail: TrailFix[],
  sessions: ReadonlyMap<string, VehicleSession>,
): Track[] {
  return [...new Set(trail.map(({ sessionId }) => sessionId))].map((id) => {
    const { startAt, endAt } = sessions.get(id) ?? {};
    const own = trail.filter(
      ({ sessionId, fix: { at } }) =>
        sessionId === id && at >= (startAt ?? at) && at <= (endAt ?? at),
    );
    return buildTrack(
      own.map(({ fix }) => fix),
      own.flatMap(({ lostAt }) => lostAt ?? []),
    );
  });
}
