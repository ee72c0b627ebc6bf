import type { FleetEntry, FleetTracking } from '../../../domain/position/fleet';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Sql } from '../../core/database';

export interface Whereabouts extends Pick<FleetEntry, 'position' | 'report'> {
  /** The vehicle's. */
  id: string;
  /** Null with no driver. */
  heldSince: Instant | null;
  announced: Omit<FleetTracking, 'vehicleId'>;
}

const IS_HELD = 's.end_at is null and not s.void';

export const whereaboutsOf = (sql: Sql, vehicleIds: string[]) =>
  sql.rows<Whereabouts>(
    `select v.id, s.start_at as "heldSince",
       (select trail -> -1 from session_positions
        where session_id = s.id and (trail -> -1 ->> 'at')::timestamptz >= s.start_at) as position,
       (select json_build_object('at', iso(at), 'problem', problem,
          'batteryPercent', battery_percent, 'batteryRestricted', battery_restricted)
        from tracking_reports r where session_id = s.id order by at desc, r.id desc limit 1) as report,
       json_build_object('tracking', coalesce(a.tracking, 'off'), 'cause', a.cause) as announced
     from unnest($1::uuid[]) v (id)
     left join vehicle_sessions s on s.vehicle_id = v.id and ${IS_HELD}
     left join announced_tracking a on a.vehicle_id = v.id`,
    [vehicleIds],
  );

/** Of each company, by its index. It leaves out the many that were live, and seen since that time. */
export const vehiclesInDoubt = (sql: Sql, seenSince: Instant) =>
  sql.rows<{ companyId: string; vehicleIds: string[] }>(
    `select company_id as "companyId", array_agg(vehicle_id) as "vehicleIds"
     from announced_tracking a
     full join (
       select s.company_id, s.vehicle_id, (p.trail -> -1 ->> 'at')::timestamptz as seen_at
       from vehicle_sessions s left join session_positions p on p.session_id = s.id
       where s.company_id = any(array(select id from companies)) and ${IS_HELD}
     ) held using (company_id, vehicle_id)
     where (a.tracking = 'live' and seen_at >= $1) is not true
     group by company_id`,
    [seenSince],
  );

export async function saveAnnounced({ sql, companyId }: Write, news: FleetTracking[]) {
  await sql.rows('delete from announced_tracking where vehicle_id = any($1)', [
    news.map(({ vehicleId }) => vehicleId),
  ]);
  await sql.rows(
    `insert into announced_tracking (vehicle_id, company_id, tracking, cause)
     select "vehicleId", $1, tracking, cause
     from json_to_recordset($2) news ("vehicleId" uuid, tracking text, cause text)
     where tracking <> 'off' or cause is not null`,
    [companyId, JSON.stringify(news)],
  );
}
