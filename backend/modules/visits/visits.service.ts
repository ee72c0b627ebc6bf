import { sortedBy } from '../../../domain/collections';
import { laterOf, toEpochMs } from '../../../domain/time';
import type { Context, Scope } from '../../core/context';
import type { Period } from '../../core/period';
import { fromStoredLine, type StoredLine } from '../tracks/tracks.legs';
import { measureTracks } from '../tracks/tracks.measure';
import { type NamedSession, sessionsDuring } from '../tracks/tracks.model';
import { boxesAround, type Circle, type Stay, staysIn } from './visits.geometry';

export type VisitFilters = Circle & { vehicleId?: string };

export interface Visit extends Stay, Omit<NamedSession, 'id' | 'startAt' | 'endAt'> {
  sessionId: string;
}

/** A wide circle takes in whole tracks, so only a few are held at a time. */
const SESSIONS_AT_ONCE = 25;

async function visitsIn({ sql }: Scope, sessions: NamedSession[], search: Circle & Period) {
  const lines = await sql.rows<{ sessionId: string; startMs: number; points: StoredLine }>(
    `select session_id as "sessionId", round(1000 * date_part('epoch', start_at)) as "startMs", points
     from track_lines
     where session_id = any($1::uuid[])
       -- A little more than the period, so that a halt across its end is seen to be long enough.
       and end_at + interval '1 min' > $2 and start_at - interval '1 min' < $3
       and bounds && any($4::text[]::box[])
     order by start_at`,
    [sessions.map(({ id }) => id), search.from, search.to, boxesAround(search)],
  );
  return sessions.flatMap(({ id: sessionId, startAt, endAt, ...names }) => {
    const legs = lines
      .filter((line) => line.sessionId === sessionId)
      .flatMap(({ points, startMs }) => fromStoredLine(points, startMs));
    const fromMs = toEpochMs(laterOf(startAt, search.from));
    // A session includes the instant of its end, and a period does not.
    const toMs = Math.min(toEpochMs(endAt ?? search.to) + 1, toEpochMs(search.to));
    return staysIn(search, legs, fromMs, toMs).map((stay): Visit => ({
      ...names,
      sessionId,
      ...stay,
    }));
  });
}

export async function findVisits(context: Context, scope: Scope, search: VisitFilters & Period) {
  const sessions = await sessionsDuring(scope, search);
  await measureTracks(
    context,
    sessions.map(({ id }) => id),
  );
  const visits: Visit[][] = [];
  while (sessions.length > 0) {
    visits.push(await visitsIn(scope, sessions.splice(0, SESSIONS_AT_ONCE), search));
  }
  return sortedBy(visits.flat(), ({ start }) => start);
}
