import type { ChangeData } from '../../../domain/changes';
import type { Outage, OutageSpan } from '../../../domain/outages';
import { SILENCE } from '../../../domain/position/reach';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { nextFixAfter } from '../tracks/tracks.model';

export function saveReport(
  sql: Sql,
  report: ChangeData['tracking.report'] & { at: Instant; silentSince?: Instant },
) {
  const { sessionId, at, problem, batteryPercent, batteryRestricted, silentSince, silence } =
    report;
  return sql.rows(
    `insert into tracking_reports
       (session_id, at, problem, battery_percent, battery_restricted, silent_since, silence_cause)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [sessionId, at, problem, batteryPercent, batteryRestricted, silentSince, silence?.cause],
  );
}

/** A good fix ends a problem, whether or not the phone has said so yet. */
export const reportedOutagesOf = (sql: Sql, sessionIds: string[]) =>
  sql.rows<OutageSpan & { sessionId: string }>(
    `select session_id as "sessionId", cause, start_at as start,
       least(end_at, ${nextFixAfter('o.session_id', 'o.start_at')}) as end
     from reported_outages o where session_id = any($1)`,
    [sessionIds],
  );

/** The last level heard as each outage began, which tells a flat battery from a closed app. */
export async function withBattery(sql: Sql, outages: Omit<Outage, 'batteryPercent'>[]) {
  const levels = await sql.rows<Pick<Outage, 'batteryPercent'>>(
    `select (select battery_percent from tracking_reports r
       where r.session_id = o.session_id and r.at < least(o.end_at, o.start_at + $4 * interval '1 ms')
       order by r.at desc, r.id desc limit 1) as "batteryPercent"
     from unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[])
       with ordinality o (session_id, start_at, end_at, place)
     order by place`,
    [
      outages.map(({ sessionId }) => sessionId),
      outages.map(({ start }) => start),
      outages.map(({ end }) => end),
      SILENCE,
    ],
  );
  return outages.map((outage, index): Outage => ({ ...outage, ...levels[index]! }));
}
