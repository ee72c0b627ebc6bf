import { MINUTE } from '../../../domain/time';
import type { Context, Scope } from '../../core/context';
import type { Period } from '../../core/period';
import type { Slice } from '../../core/reportRoute';
import { measureTracks } from '../tracks/tracks.measure';
import { DURING, sumBetween, valuesOfDuring } from '../tracks/tracks.model';

export interface VehicleDay {
  date: string;
  registration: string;
  operatorNames: string[];
  distanceM: number;
  movingMinutes: number;
  stoppedMinutes: number;
  untrackedMinutes: number;
  vehicleId: string;
  operatorIds: string[];
}

/** Widens a period to the company's midnights. */
async function wholeDays({ sql, companyId }: Scope, { from, to }: Period) {
  const [days] = await sql.rows<Period & { timeZone: string }>(
    `select time_zone as "timeZone",
       ($2::timestamptz at time zone time_zone)::date::timestamp at time zone time_zone as "from",
       ((($3::timestamptz - interval '1 ms') at time zone time_zone)::date + 1)::timestamp
         at time zone time_zone as "to"
     from companies where id = $1`,
    [companyId, from, to],
  );
  return days!;
}

const measured = (column: string) => `${sumBetween(column, 'held_from', 'held_to')} as ${column}`;
const minutes = (ms: string) => `round(sum(${ms}) / ${MINUTE})`;

const VEHICLE_DAYS = `
  with holds as (
    select s.id, vehicle_id, operator_id, day::date, held_from, held_to,
      dense_rank() over (order by day, registration, vehicle_id) as place
    from vehicle_sessions s join vehicles v on v.id = vehicle_id,
      -- An open session runs until now, or to its newest fix if the phone is a little ahead.
      least($3, coalesce(end_at,
        greatest($6, (select newest_at from session_positions where session_id = s.id)))) until,
      generate_series(date_trunc('day', greatest(start_at, $2) at time zone $5),
        until at time zone $5, '1 day') day,
      greatest(start_at, day at time zone $5) held_from,
      least(until, (day + '1 day') at time zone $5) held_to
    where ${DURING} and held_from < held_to),
  drivers as (
    select place, day, vehicle_id, operator_id, min(held_from) as first_at,
      sum(1000 * date_part('epoch', held_to - held_from)) as held_ms,
      sum(distance_m) as distance_m, sum(moving_ms) as moving_ms,
      sum(moving_ms + stopped_ms) as tracked_ms
    from holds, lateral (
      select ${['distance_m', 'moving_ms', 'stopped_ms'].map(measured)}
      from track_totals t where session_id = holds.id and hour < held_to) totals
    where place > $7::bigint and place <= $7::bigint + $8
    group by place, day, vehicle_id, operator_id)
  select day as date, registration, array_agg(o.name order by first_at) as "operatorNames",
    sum(distance_m) as "distanceM",
    ${minutes('moving_ms')} as "movingMinutes",
    ${minutes('tracked_ms')} - ${minutes('moving_ms')} as "stoppedMinutes",
    greatest(0, ${minutes('held_ms')} - ${minutes('tracked_ms')}) as "untrackedMinutes",
    vehicle_id as "vehicleId", array_agg(o.id order by first_at) as "operatorIds"
  from drivers join vehicles v on v.id = vehicle_id join operators o on o.id = operator_id
  group by place, day, vehicle_id, registration order by place`;

export async function listVehicleDays(
  context: Context,
  scope: Scope,
  search: Period & { vehicleId?: string },
  { offset, limit }: Slice,
) {
  const { timeZone, ...days } = await wholeDays(scope, search);
  const during = valuesOfDuring(scope, { ...search, ...days });
  const sessions = await scope.sql.rows<{ id: string }>(
    `select id from vehicle_sessions s where ${DURING}`,
    during,
  );
  await measureTracks(
    context,
    sessions.map(({ id }) => id),
  );
  return scope.sql.rows<VehicleDay>(VEHICLE_DAYS, [...during, timeZone, scope.now, offset, limit]);
}
