import { SILENCE } from '../../../domain/position/reach';
import { DAY, type Instant, toInstant } from '../../../domain/time';
import type { Context } from '../../core/context';
import { inTransaction, type Sql } from '../../core/database';
import { measureTrack } from './tracks.measure';

/** The office has this long to dispute a driver's end, before the fixes after it are deleted. */
const OVERRUN_KEPT_DAYS = 30;

/** What a session keeps: its positions from this time on, and perhaps only until its end. */
interface Kept {
  id: string;
  from: Instant;
  untilEnd?: boolean;
}

/** Deletes a session's other positions, after taking its totals from them. */
async function keepOnly(sql: Sql, { id, from, untilEnd = false }: Kept) {
  await measureTrack(sql, id);
  // The lock holds back uploads to this session, so that none can slip an old fix past.
  const [session] = await sql.rows<{ endAt: Instant | null }>(
    `select end_at as "endAt" from session_positions p join vehicle_sessions on id = session_id
     where id = $1 for update of p`,
    [id],
  );
  const until = (untilEnd && session?.endAt) || 'infinity';
  await sql.rows(
    `with fixes as (delete from position_fixes where session_id = $1 and at not between $2 and $3),
     lines as (delete from track_lines where session_id = $1 and start_at < $2),
     summary as (
       update track_summaries set
         overruns = overruns and $3 = 'infinity',
         last_fix = case when (last_fix ->> 'at')::timestamptz >= $2 then last_fix end,
         final_until = greatest(final_until, (
           select max(end_at) from track_totals
           where session_id = $1 and start_at < $2 + interval '${SILENCE} ms'))
       where session_id = $1)
     update session_positions set
       oldest_at = coalesce(
         (select min(at) from position_fixes where session_id = $1 and at between $2 and $3),
         'infinity'),
       trail = to_json(array(
         select fix from json_array_elements(trail) fix
         where (fix ->> 'at')::timestamptz between $2 and $3))
     where session_id = $1`,
    [id, from, until],
  );
}

const pastRetention = ({ sql, now }: Context) =>
  sql.rows<Kept>(
    `select session_id as id, "from"
     from companies c,
       lateral (select $1::timestamptz - position_retention_days * interval '24 hours') kept ("from"),
       unnest(array(
         select session_id from session_positions where company_id = c.id and oldest_at < "from"
       )) session_id
     where position_retention_days is not null`,
    [toInstant(now())],
  );

/** The days start again when an end is brought forward, so no phone can erase a past day at once. */
const pastDriversEnd = ({ sql, now }: Context) =>
  sql.rows<Kept>(
    `select id, '-infinity' as "from", true as "untilEnd"
     from track_summaries join vehicle_sessions on id = session_id
     where (overruns or corrected_from is not null)
       and ended_by = 'driver' and not void and end_at < $1
       and (shortened_at > now() - interval '${OVERRUN_KEPT_DAYS} days') is not true`,
    [toInstant(now() - OVERRUN_KEPT_DAYS * DAY)],
  );

export async function forgetOldPositions(context: Context) {
  for (const findDue of [pastRetention, pastDriversEnd]) {
    for (const kept of await findDue(context)) {
      await inTransaction(context.pool, (sql) => keepOnly(sql, kept));
    }
  }
}

/** Deletes every place where a driver was, within the caller's transaction. Totals stay. */
export async function forgetPositionsOf(sql: Sql, operatorId: string) {
  const driven = await sql.rows<{ id: string }>(
    `select id from vehicle_sessions join session_positions on session_id = id
     where operator_id = $1 order by start_at, id`,
    [operatorId],
  );
  for (const { id } of driven) await keepOnly(sql, { id, from: 'infinity' });
}
