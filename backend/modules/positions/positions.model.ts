import { LIVE_WINDOW } from '../../../domain/position/livePosition';
import type { PositionFix, VehicleSession } from '../../../domain/records';
import type { Sql } from '../../core/database';
import { trackedSession, type TrackedSession } from '../../core/trackedSession';
import type { StoredFix } from './positions.validation';

type Span = Pick<VehicleSession, 'id' | 'startAt' | 'endAt'>;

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
