import { Semaphore } from 'async-mutex';

import type { TrackFix } from '../../../domain/position/track';
import { type Instant, MINUTE, SECOND, toEpochMs, toInstant } from '../../../domain/time';
import type { Context } from '../../core/context';
import { inTransaction, type Sql } from '../../core/database';
import type { SessionSpan } from '../positions/positions.model';
import { firstHourTouchedBy, partsFrom } from './tracks.parts';
import { type Stretch, stretchesOf } from './tracks.stretches';

/** The rest of the pool stays free for uploads. */
const AT_ONCE = 3;
const STRETCHES_A_STATEMENT = 100;
/** A track that nobody asks about is measured this long after it changed. */
const MEASURE_AFTER = 30 * MINUTE;
const LONGEST_TURN = 2 * SECOND;

const turns = new Semaphore(AT_ONCE);

interface ChangedTrack extends SessionSpan {
  changedFrom: Instant;
  finalUntil: Instant | null;
  uploads: number | null;
}

/** Takes the session's lock for this transaction. Undefined if its track is as last measured. */
async function lockChangedTrack(sql: Sql, sessionId: string) {
  await sql.rows(
    `insert into track_summaries as t (session_id) values ($1)
     on conflict (session_id) do update set overruns = t.overruns`,
    [sessionId],
  );
  const [track] = await sql.rows<ChangedTrack>(
    `select id, start_at as "startAt", end_at as "endAt", final_until as "finalUntil", uploads,
       greatest(start_at, least(changed_from, corrected_from)) as "changedFrom"
     from track_summaries left join session_positions using (session_id)
       join vehicle_sessions on id = session_id
     where session_id = $1 and least(changed_from, corrected_from) is not null`,
    [sessionId],
  );
  return track;
}

const dropStretches = (sql: Sql, { id, startAt, finalUntil }: ChangedTrack, firstHour: Instant) =>
  sql.rows(
    `with lines as (delete from track_lines where session_id = $1 and hour >= $2 and start_at >= $3)
     delete from track_totals where session_id = $1 and hour >= $2 and start_at >= $3`,
    [id, firstHour > startAt ? firstHour : '-infinity', finalUntil ?? '-infinity'],
  );

const addStretches = (sql: Sql, sessionId: string, stretches: Stretch[]) =>
  sql.rows(
    `with stretches as (
       select * from json_to_recordset($2) stretch (hour timestamptz, "startAt" timestamptz,
         "endAt" timestamptz, "distanceM" float8, "movingMs" int, "stoppedMs" int,
         "isGap" boolean, bounds box, points json)),
     lines as (
       insert into track_lines (session_id, hour, start_at, end_at, bounds, points)
       select $1, hour, "startAt", "endAt", bounds, points from stretches)
     insert into track_totals
       (session_id, hour, start_at, end_at, distance_m, moving_ms, stopped_ms, is_gap)
     select $1, hour, "startAt", "endAt", "distanceM", "movingMs", "stoppedMs", "isGap"
     from stretches`,
    [sessionId, JSON.stringify(stretches)],
  );

/** An upload that came meanwhile leaves the track marked as changed. */
const noteMeasured = (sql: Sql, track: ChangedTrack, firstHour: Instant, last?: TrackFix) =>
  sql.rows(
    `with measured as (
       update session_positions set changed_from = null, changed_at = null
       where session_id = $1 and uploads = $2)
     update track_summaries set corrected_from = null,
       overruns = exists(select from position_fixes where session_id = $1 and at > $4),
       last_fix = coalesce($6,
         case when (last_fix ->> 'at')::timestamptz between $3 and least($4, $5) then last_fix end)
     where session_id = $1`,
    [
      track.id,
      track.uploads,
      track.startAt,
      track.endAt,
      firstHour,
      last && { at: last.at, lat: last.lat, lng: last.lng },
    ],
  );

/** Brings a session's totals and lines up to date, within the caller's transaction. */
export async function measureTrack(sql: Sql, sessionId: string) {
  const track = await lockChangedTrack(sql, sessionId);
  if (!track) return;
  const firstHour = await firstHourTouchedBy(sql, track, track.changedFrom);
  await dropStretches(sql, track, firstHour);

  const stretches: Stretch[] = [];
  let last: TrackFix | undefined;
  for await (const part of partsFrom(sql, track, firstHour)) {
    if (stretches.length >= STRETCHES_A_STATEMENT)
      await addStretches(sql, sessionId, stretches.splice(0));
    stretches.push(...stretchesOf(part, toEpochMs(track.finalUntil ?? track.startAt)));
    last = part.fixes.findLast(({ suspect }) => !suspect) ?? last;
  }
  await addStretches(sql, sessionId, stretches);
  await noteMeasured(sql, track, firstHour, last);
}

/** Asks for one turn at a time, so that a caller with thousands holds up nobody with a few. */
async function measureInTurns({ pool }: Context, waiting: { id: string }[], deadline = Infinity) {
  async function work() {
    for (let next; performance.now() < deadline && (next = waiting.shift());) {
      const { id } = next;
      await turns.runExclusive(() => inTransaction(pool, (sql) => measureTrack(sql, id)));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

/** Every answer calls this first, and so reflects a late upload or a correction at once. */
export async function measureTracks(context: Context, sessionIds: string[]) {
  const changed = await context.sql.rows<{ id: string }>(
    `select session_id as id from session_positions
     where session_id = any($1::uuid[]) and changed_at is not null
     union select session_id from track_summaries
     where session_id = any($1::uuid[]) and corrected_from is not null`,
    [sessionIds],
  );
  await measureInTurns(context, changed);
}

/** A short spell of work ahead of any question, so that an answer finds little left to measure. */
export async function measureDueTracks(context: Context) {
  const due = await context.sql.rows<{ id: string }>(
    `select session_id as id from track_summaries where corrected_from is not null
     union all (select session_id from session_positions where changed_at < $1 order by changed_at desc)
     limit 1000`,
    [toInstant(context.now() - MEASURE_AFTER)],
  );
  await measureInTurns(context, due, performance.now() + LONGEST_TURN);
}
