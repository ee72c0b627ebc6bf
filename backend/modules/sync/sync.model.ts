import { STANDBY_VEHICLES } from '../../../domain/holdings';
import type { Operator, RecordKind } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Driver, Scope } from '../../core/context';
import { DATABASE_ID } from '../feed/databaseId';

/** How the database, the company and the driver stand as a pull begins. */
export interface Head {
  databaseId: string;
  /** The sign-in's count of pulls. */
  pulls: number;
  /** The company's latest position in the feed. */
  position: number;
  timeZone: string;
  dayStart: Instant;
  dayEnd: Instant;
  tomorrow: string;
  tomorrowEnd: Instant;
  operator: Operator;
  heldVehicleIds: string[];
}

/**
 * Counts the pull, unless the phone has counted more than the database: then the count stays
 * behind, so that a phone which misses this answer is told of the restore again.
 */
export async function beginPull(
  { sql, now }: Scope,
  driver: Pick<Driver, 'operatorId' | 'signInId'>,
  pullsCounted: number,
) {
  const [head] = await sql.rows<Head>(
    `with counted as (
       update sign_ins set pulls = pulls + (pulls >= $4)::int where id = $3 returning pulls)
     select ${DATABASE_ID} as "databaseId", (table counted) as pulls,
       coalesce((select max(position) from feed where company_id = c.id), 0) as position,
       time_zone as "timeZone",
       midnight at time zone time_zone as "dayStart",
       (midnight + interval '1 day') at time zone time_zone as "dayEnd",
       midnight::date + 1 as tomorrow,
       (midnight + interval '2 days') at time zone time_zone as "tomorrowEnd",
       json_build_object(
         'id', o.id, 'companyId', c.id, 'name', o.name, 'email', email, 'active', active) as operator,
       array(
         select distinct vehicle_id from vehicle_sessions
         where shift_id = any(array(
             select id from shifts where operator_id = $1 and clock_out is null))
           and not void and coalesce(end_at, $2) > $2 - interval '24 hours'
         order by 1) as "heldVehicleIds"
     from operators o join companies c on c.id = o.company_id,
       date_trunc('day', $2::timestamptz at time zone time_zone) midnight
     where o.id = $1`,
    [driver.operatorId, now, driver.signInId, pullsCounted],
  );
  return head!;
}

/** Zero for a sign-in that the database does not have. */
export async function pullsOfEarlierSignIn({ sql }: Scope, operatorId: string, idStart: string) {
  const [signIn] = await sql.rows<{ pulls: number }>(
    'select pulls from sign_ins where operator_id = $1 and starts_with(id::text, $2)',
    [operatorId, idStart],
  );
  return signIn?.pulls ?? 0;
}

/** The vehicle that the office planned for the driver, those last driven, then others. */
export async function chooseStandbyVehicles({ sql, companyId }: Scope, operatorId: string) {
  const candidates = await sql.rows<{ id: string }>(
    `select id from (
       select planned_vehicle_id as id, 1 as rank, 0 as place from operators where id = $2
       union all (
         select vehicle_id, 2, row_number() over (order by start_at desc) from vehicle_sessions
         where operator_id = $2 and not void order by start_at desc limit 200)
       union all (
         select id, 3, row_number() over (order by created_at, id) from vehicles
         where company_id = $1 and not off_road and retired_at is null
         order by created_at, id limit $3)) candidate
     where id is not null order by rank, place`,
    [companyId, operatorId, STANDBY_VEHICLES],
  );
  return [...new Set(candidates.map(({ id }) => id))].slice(0, STANDBY_VEHICLES).sort();
}

export interface FeedEntry {
  audienceId: string;
  kind: RecordKind;
  id: string;
  position: number;
}

export interface FeedQuery {
  /** Entries come in the order of these, and within each by position. */
  streams: { audienceIds: string[]; after: number; standby?: boolean }[];
  /** Since this position, a task that has stopped being on standby may be on the phone. */
  copyPosition: number;
  limit: number;
}

/** Reads past the head too, or a record that has changed again since then would be left out. */
export function readFeed({ sql }: Scope, head: Head, { streams, copyPosition, limit }: FeedQuery) {
  const audiences = streams.flatMap(({ audienceIds, after, standby = false }, stream) =>
    after < head.position ? audienceIds.map((id) => ({ id, stream, after, standby })) : [],
  );
  if (audiences.length === 0) return [];
  return sql.rows<FeedEntry>(
    `select audience.id as "audienceId", entry.*
     from json_to_recordset($1) as audience (id uuid, stream int, after bigint, standby boolean),
       lateral (
         select kind, record_id as id, position from feed
         where audience_id = audience.id and position > after
           and (not standby or earliest_date <= $2 and (position > $3 or (
             select status = 'assigned' and cancelled_at is null
               and assigned_vehicle_id = audience_id and coalesce(scheduled_date, $2) <= $2
             from tasks where id = record_id)))
         order by position limit $4) entry
     order by stream, position limit $4`,
    [JSON.stringify(audiences), head.tomorrow, copyPosition, limit],
  );
}
