import type { FleetEntry } from '../../../domain/position/fleet';
import { CLOCK_TOLERANCE, toEpochMs, toInstant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Sql } from '../../core/database';

export type Report = NonNullable<FleetEntry['report']>;

/** The latest report stands in any order of arrival, unless it is dated in the future. */
export function saveReport({ sql, now }: Write, sessionId: string, report: Report) {
  const { at, problem, batteryPercent, batteryRestricted } = report;
  const future = toInstant(toEpochMs(now) + CLOCK_TOLERANCE);
  return sql.rows(
    `insert into tracking_reports as r (session_id, at, problem, battery_percent, battery_restricted)
     values ($1, $2, $3, $4, $5)
     on conflict (session_id) do update
     set (at, problem, battery_percent, battery_restricted) = ($2, $3, $4, $5)
     where r.at <= $2 or r.at > $6`,
    [sessionId, at, problem, batteryPercent, batteryRestricted, future],
  );
}

export const whereaboutsOf = (sql: Sql, sessionIds: string[]) =>
  sql.rows<Pick<FleetEntry, 'position' | 'report'> & { id: string }>(
    `select id,
       (select trail -> -1 from session_positions where session_id = id) as position,
       (select json_build_object('at', iso(at), 'problem', problem,
          'batteryPercent', battery_percent, 'batteryRestricted', battery_restricted)
        from tracking_reports where session_id = id) as report
     from unnest($1::uuid[]) id`,
    [sessionIds],
  );
