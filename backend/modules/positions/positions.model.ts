import { LIVE_WINDOW } from '../../../domain/position/livePosition';
import type { PositionFix, VehicleSession } from '../../../domain/records';
import type { TrackedSession } from '../../core/context';
import type { Sql } from '../../core/database';
import type { StoredFix } from './positions.validation';

type Span = Pick<VehicleSession, 'id' | 'startAt' | 'endAt'>;

/** SQL for the `TrackedSession` whose row `s` meets a condition, or null. */
export const trackedSession = (condition: string) => `(
  select to_json(tracked) from (
    select s.id, vehicle_id as "vehicleId", iso(start_at) as "startAt", iso(end_at) as "endAt",
      iso(newest_at) as "newestAt", coalesce(trail, '[]') as trail, doubted is true as doubted
    from vehicle_sessions s
    left join lateral (select * from session_positions where session_id = s.id limit 1) p on true
    where ${condition} limit 1) tracked)`;

export async function findTrackedSession(sql: Sql, operatorId: string, id: string) {
  const [found] = await sql.rows<{ session: TrackedSession | null }>(
    `select ${trackedSession('s.id = $1 and s.operator_id = $2')} as session`,
    [id, operatorId],
  );
  return found!.session;
}

const FIX = `iso(f.at) as at, lat, lng, speed_kmh as "speedKmh", heading,
  accuracy_m as "accuracyM", mocked`;

/** Every read of fixes goes through this, so none from outside its session is ever shown. */
const WITHIN_SESSION = `position_fixes f where session_id = $1
  and f.at between $2 and coalesce($3::timestamptz, 'infinity')`;

export const fixesOf = (sql: Sql, { id, startAt, endAt }: Span) =>
  sql.rows<StoredFix>(
    `select ${FIX}, case when future then 'future' end as suspect,
       (1000 * extract(epoch from f.at - phone_at))::bigint as "clockShiftMs"
     from ${WITHIN_SESSION}`,
    [id, startAt, endAt],
  );

export const newestFixesOf = (sql: Sql, { id, startAt, endAt }: Span) =>
  sql.rows<PositionFix>(
    `select ${FIX} from ${WITHIN_SESSION} and not future order by f.at desc limit ${LIVE_WINDOW}`,
    [id, startAt, endAt],
  );
