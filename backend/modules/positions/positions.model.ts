import { LIVE_WINDOW, type LiveTrail } from '../../../domain/position/livePosition';
import type { PositionFix, VehicleSession } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import type { StoredFix } from './positions.validation';

type Span = Pick<VehicleSession, 'id' | 'startAt' | 'endAt'>;

export interface LiveState extends LiveTrail {
  /** The time of the newest fix that has been judged, plausible or not. */
  newestAt: Instant | null;
}

export interface TrackedSession extends Span, LiveState {
  companyId: string;
  operatorId: string;
  vehicleId: string;
}

/** In the order asked, with undefined for an id that is unknown. */
export async function findTrackedSessions(sql: Sql, ids: string[]) {
  const rows = await sql.rows<TrackedSession>(
    `select s.id, s.company_id as "companyId", operator_id as "operatorId",
        vehicle_id as "vehicleId", iso(start_at) as "startAt", iso(end_at) as "endAt",
        iso(newest_at) as "newestAt", coalesce(trail, '[]') as trail, doubted is true as doubted
      from vehicle_sessions s left join session_positions on session_id = s.id
      where s.id = any($1)`,
    [ids],
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.map((id) => byId.get(id));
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
