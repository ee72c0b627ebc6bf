import { LIVE_WINDOW } from '../../../domain/position/livePosition';
import { COARSE_M } from '../../../domain/position/reach';
import type { TrackFix } from '../../../domain/position/track';
import type { PositionFix, VehicleSession } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { trackedSession, type TrackedSession } from '../../core/trackedSession';

export type SessionSpan = Pick<VehicleSession, 'id' | 'startAt' | 'endAt'>;

export type StoredFix = TrackFix & { clockShiftMs: number };

export async function findTrackedSession(sql: Sql, operatorId: string, id: string) {
  const [found] = await sql.rows<{ session: TrackedSession | null }>(
    `select ${trackedSession('s.id = $1 and $2 in (s.operator_id, s.scanned_by)')} as session`,
    [id, operatorId],
  );
  return found!.session;
}

const FIX = `iso(f.at) as at, lat, lng, speed_kmh as "speedKmh", heading,
  accuracy_m as "accuracyM", mocked`;

/** Every read of fixes goes through this, so none from outside its session is ever shown. */
const WITHIN_SESSION = `position_fixes f where session_id = $1
  and f.at between $2 and coalesce($3::timestamptz, 'infinity')`;

/** SQL for whether the fix `f` may be believed, before it is compared with its neighbours. */
export const PRECISE = `not f.future and coalesce(f.accuracy_m, 0) <= ${COARSE_M}`;

export const fixesFrom = (sql: Sql, { id, endAt }: SessionSpan, from: Instant, limit: number) =>
  sql.rows<StoredFix>(
    `select distinct on (f.at) ${FIX}, case when future then 'future' end as suspect,
       round(1000 * date_part('epoch', f.at - phone_at)) as "clockShiftMs"
     from ${WITHIN_SESSION} order by f.at limit $4`,
    [id, from, endAt, limit],
  );

/** The time of the precise fix that lies so many before `before`, or else the session's start. */
export async function timeOfFixBefore(
  sql: Sql,
  session: SessionSpan,
  before: Instant,
  count: number,
) {
  const { id, startAt, endAt } = session;
  if (before <= startAt) return startAt;
  const [fix] = await sql.rows<{ at: Instant }>(
    `select at from ${WITHIN_SESSION} and at < $4 and ${PRECISE} order by at desc offset $5 limit 1`,
    [id, startAt, endAt, before, count - 1],
  );
  return fix?.at ?? startAt;
}

export const newestFixesOf = (sql: Sql, { id, startAt, endAt }: SessionSpan) =>
  sql.rows<PositionFix>(
    `select ${FIX} from ${WITHIN_SESSION} and not future order by f.at desc limit ${LIVE_WINDOW}`,
    [id, startAt, endAt],
  );
