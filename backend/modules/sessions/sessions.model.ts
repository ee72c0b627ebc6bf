import type { VehicleSession } from '../../../domain/records';
import type { Scan, SessionEnd } from '../../../domain/sessions';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';
import { latestOdometer } from '../vehicles/vehicles.model';

export type SessionRecord = VehicleSession & { operatorName: string; registration: string };

export const sessions = defineTable<SessionRecord, VehicleSession & { officeEndAt: Instant }>({
  name: 'vehicle_sessions',
  noun: 'session',
  columns: [
    'id',
    'operatorId',
    'vehicleId',
    'shiftId',
    'method',
    'startAt',
    'endAt',
    'endedBy',
    'startOdometer',
    'endOdometer',
  ],
  computed: {
    operatorName: 'select name from operators where id = r.operator_id',
    registration: 'select registration from vehicles where id = r.vehicle_id',
    takenOverBy: `select o.name from vehicle_sessions s join operators o on o.id = s.operator_id
      where s.id = r.taken_over_by`,
    flags: flagsOn('sessions'),
  },
  orderBy: 'start_at',
});

/** Everything that a session's end is derived from, and the end as now stored. */
export interface SessionFacts extends Scan, Pick<VehicleSession, 'endAt' | 'endedBy'> {
  takenOverById: string | null;
  givenEnds: SessionEnd[];
  laterScans: Scan[];
}

const neighbour = (column: string, side: '<' | '>') => {
  const direction = side === '<' ? 'desc' : 'asc';
  return `(select n.id, n.operator_id, n.start_at from vehicle_sessions n
    where n.${column} = s.${column} and (n.start_at, n.id) ${side} (s.start_at, s.id)
    order by n.start_at ${direction}, n.id ${direction} limit 1)`;
};

const neighbours = (side: '<' | '>') =>
  `${neighbour('vehicle_id', side)} union all ${neighbour('operator_id', side)}`;

/** A shift's sessions, and those that any of them may have cut short. */
export const factsAroundShift = (sql: Sql, shiftId: string) =>
  sql.rows<SessionFacts>(
    `select s.id, s.operator_id as "operatorId", s.start_at as "startAt", s.end_at as "endAt",
       s.ended_by as "endedBy", s.taken_over_by as "takenOverById",
       array(
         select json_build_object('at', iso(at), 'cause', cause) from (values
           (s.driver_end_at, 'driver'),
           (s.office_end_at, 'office'),
           ((select min(at) from unnest(shift.driver_ends) at where at >= s.start_at), 'driver'),
           ((select min(at) from unnest(shift.office_ends) at where at >= s.start_at), 'office')
         ) given (at, cause) where at is not null
       ) as "givenEnds",
       array(
         select json_build_object('id', id, 'operatorId', operator_id, 'startAt', iso(start_at))
         from (${neighbours('>')}) later
       ) as "laterScans"
     from vehicle_sessions s join shifts shift on shift.id = s.shift_id
     where s.id = any(array(
       select near.id from vehicle_sessions s,
         lateral (select s.id union all select id from (${neighbours('<')}) earlier) near
       where s.shift_id = $1))`,
    [shiftId],
  );

export const conflictsAmong = (sql: Sql, sessionIds: string[]) =>
  sql.rows<{ id: string; flagged: boolean }>(
    `select id, taken_over_by is not null
       or (select count(*) > 0 from vehicle_sessions where taken_over_by = s.id) as flagged
     from vehicle_sessions s where id = any($1::uuid[])`,
    [sessionIds],
  );

/** Checks a session's readings, and the vehicle's next, which may have arrived before them. */
export const odometerChecks = (sql: Sql, sessionId: string) =>
  sql.rows<{ id: string; flagged: boolean }>(
    `select s.id,
       (s.start_odometer < before or s.end_odometer < coalesce(s.start_odometer, before)) is true
         as flagged
     from vehicle_sessions noted,
       lateral (
         select * from vehicle_sessions
         where vehicle_id = noted.vehicle_id and (start_at, id) >= (noted.start_at, noted.id)
           and coalesce(end_odometer, start_odometer) is not null
         order by start_at, id limit 2
       ) s,
       lateral (
         select (${latestOdometer('s.vehicle_id', '(start_at, id) < (s.start_at, s.id)')})
       ) earlier (before)
     where noted.id = $1`,
    [sessionId],
  );

/** Of two ends from the driver the earlier holds, whichever arrives first. */
export const noteDriverEnd = (sql: Sql, sessionId: string, at: Instant) =>
  sql.rows('update vehicle_sessions set driver_end_at = least(driver_end_at, $2) where id = $1', [
    sessionId,
    at,
  ]);

export async function vehicleHeldBy(sql: Sql, operatorId: string) {
  const [session] = await sql.rows<{ vehicleId: string }>(
    'select vehicle_id as "vehicleId" from vehicle_sessions where operator_id = $1 and end_at is null',
    [operatorId],
  );
  return session?.vehicleId;
}

export async function vehicleLastScannedBy(sql: Sql, operatorId: string, at: Instant) {
  const [session] = await sql.rows<{ vehicleId: string }>(
    `select vehicle_id as "vehicleId" from vehicle_sessions where operator_id = $1 and start_at <= $2
     order by start_at desc, id desc limit 1`,
    [operatorId, at],
  );
  return session?.vehicleId;
}
