import { SILENCE } from '../../../domain/position/reach';
import type { Coordinates } from '../../../domain/records';
import { type Instant, toInstant } from '../../../domain/time';
import type { Context } from '../../core/context';
import { measureTracks } from './tracks.measure';
import { sumBetween } from './tracks.model';

export interface LastKnown extends Coordinates {
  at: Instant;
  operatorId: string;
}

export interface Silence {
  sessionId: string;
  start: Instant;
  /** Null while an open session is still silent. */
  end: Instant | null;
}

export async function withDistances<T extends { id: string }>(context: Context, sessions: T[]) {
  const ids = sessions.map(({ id }) => id);
  await measureTracks(context, ids);
  const totals = await context.sql.rows<{ id: string; metres: number }>(
    `select id, (
       select ${sumBetween('distance_m', 's.start_at', "coalesce(s.end_at, 'infinity')")}
       from track_totals t where session_id = s.id) as metres
     from vehicle_sessions s where id = any($1::uuid[])`,
    [ids],
  );
  const metresOf = new Map(totals.map(({ id, metres }) => [id, metres]));
  return sessions.map((session) => ({ ...session, distanceM: metresOf.get(session.id)! }));
}

/** The gaps of these sessions, and any time as long before the first fix or after the last. */
export async function silencesOf(context: Context, sessionIds: string[]) {
  await measureTracks(context, sessionIds);
  return context.sql.rows<Silence>(
    `select s.id as "sessionId", silence.*
     from vehicle_sessions s,
       lateral (select min(start_at), max(end_at) from track_totals where session_id = s.id)
         tracked (first_at, last_at),
       lateral (
         select start_at, end_at from track_totals where session_id = s.id and is_gap
         union all select s.start_at, first_at
         union all select last_at, null where last_at is not null) quiet,
       lateral (select greatest(quiet.start_at, s.start_at), least(quiet.end_at, s.end_at))
         silence (start, "end")
     where s.id = any($1::uuid[]) and coalesce("end", $2) - start > interval '${SILENCE} ms'
     order by start, s.id`,
    [sessionIds, toInstant(context.now())],
  );
}

/** For each vehicle, its latest session that has a position, or may have once it is measured. */
const latestSeen = ({ sql }: Context, vehicleIds: string[], measuredIds: string[]) =>
  sql.rows<{ id: string; vehicleId: string; operatorId: string; changed: boolean; fix: LastKnown }>(
    `select latest.* from unnest($1::uuid[]) vehicle (id), lateral (
       select s.id, vehicle_id as "vehicleId", operator_id as "operatorId", seen.*
       from vehicle_sessions s, lateral (
         select case when s.end_at is null then trail -> -1 else last_fix end as fix,
           s.end_at is not null and s.id <> all($2::uuid[])
             and least(changed_from, corrected_from) is not null as changed
         from session_positions left join track_summaries using (session_id)
         where session_id = s.id limit 1) seen
       where vehicle_id = vehicle.id and start_at is distinct from end_at
         and (changed or (fix ->> 'at')::timestamptz >= start_at)
       order by start_at desc, s.id desc limit 1) latest`,
    [vehicleIds, measuredIds],
  );

/** By vehicle. That of a vehicle which is held and has sent a fix is its live position. */
export async function lastKnownOf(
  context: Context,
  vehicleIds: string[],
  measuredIds: string[] = [],
): Promise<Map<string, LastKnown>> {
  const latest = await latestSeen(context, vehicleIds, measuredIds);
  const changedIds = latest.filter(({ changed }) => changed).map(({ id }) => id);
  if (changedIds.length > 0) {
    await measureTracks(context, changedIds);
    return lastKnownOf(context, vehicleIds, [...measuredIds, ...changedIds]);
  }
  return new Map(
    latest.map(({ vehicleId, operatorId, fix: { at, lat, lng } }) => [
      vehicleId,
      { at, lat, lng, operatorId },
    ]),
  );
}
