import { SILENCE } from '../../../domain/position/reach';
import type { VehicleSession } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Scope } from '../../core/context';
import type { Sql } from '../../core/database';
import type { Period } from '../../core/period';
import { PRECISE, type SessionSpan } from '../positions/positions.model';

export interface NamedSession
  extends SessionSpan, Pick<VehicleSession, 'vehicleId' | 'operatorId'> {
  operatorName: string;
  registration: string;
}

export type SessionSearch = Partial<Period> & { vehicleId?: string };

/** SQL for the sessions `s` that ran in a period. A void scan runs for no time, so it is in none. */
export const DURING = `s.company_id = $1 and tstzrange(s.start_at, s.end_at) && tstzrange($2, $3)
  and ($4::uuid is null or s.vehicle_id = $4)`;

export const valuesOfDuring = ({ companyId }: Scope, { from, to, vehicleId }: SessionSearch) => [
  companyId,
  from,
  to,
  vehicleId,
];

export const sessionsDuring = (scope: Scope, search: SessionSearch) =>
  scope.sql.rows<NamedSession>(
    `select s.id, s.vehicle_id as "vehicleId", registration, s.operator_id as "operatorId",
       o.name as "operatorName", iso(start_at) as "startAt", iso(end_at) as "endAt"
     from vehicle_sessions s
       join vehicles v on v.id = s.vehicle_id join operators o on o.id = s.operator_id
     where ${DURING} order by start_at, s.id`,
    valuesOfDuring(scope, search),
  );

/** The phone could not use its location at this time, so the track has a gap there, however short. */
export const noteLoss = (sql: Sql, sessionId: string, at: Instant) =>
  sql.rows(
    `insert into track_summaries as t (session_id, corrected_from, lost_at)
     values ($1, $2::timestamptz, array[$2::timestamptz])
     on conflict (session_id) do update
     set corrected_from = least(t.corrected_from, $2), lost_at = t.lost_at || excluded.lost_at`,
    [sessionId, at],
  );

export async function lossesOf(sql: Sql, sessionId: string) {
  const losses = await sql.rows<{ at: Instant }>(
    'select unnest(lost_at) as at from track_summaries where session_id = $1',
    [sessionId],
  );
  return losses.map(({ at }) => at);
}

/** SQL for the time of a session's next good fix. Once that is deleted, the totals bound it. */
export const nextFixAfter = (sessionId: string, moment: string) => `least(
  (select min(f.at) from position_fixes f
   where f.session_id = ${sessionId} and f.at > ${moment} and ${PRECISE}),
  (select min(case
     when t.start_at > ${moment} then t.start_at
     when is_gap then t.end_at
     else least(t.end_at, ${moment} + interval '${SILENCE} ms') end)
   from track_totals t join track_summaries using (session_id)
   where t.session_id = ${sessionId} and t.end_at > ${moment} and final_until > ${moment}))`;

/** SQL for the sum of a column of the `track_totals` rows `t`, up to a moment. */
const sumUntil = (column: string, moment: string) =>
  `coalesce(sum(t.${column} * share_passed(t.start_at, t.end_at, ${moment})), 0)`;

/** The same between two moments. Each end is rounded, so that periods add up exactly. */
export const sumBetween = (column: string, from: string, to: string) =>
  `round(${sumUntil(column, to)}) - round(${sumUntil(column, from)})`;
