import type { PositionFix } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import type { LiveState } from '../../core/trackedSession';

export interface ReceivedFix extends Required<PositionFix> {
  sessionId: string;
  /** As sent, where `at` is corrected for a wrong clock. */
  phoneAt: Instant;
  future: boolean;
}

export interface Upload extends LiveState {
  companyId: string;
  sessionId: string;
  receivedAt: Instant;
  /** In time order, and at least one. */
  fixes: ReceivedFix[];
}

/** Another server may have stored newer fixes of the session since this one read it. */
const ifNewer = (column: string) =>
  `${column} = case when p.newest_at > coalesce(excluded.newest_at, '-infinity')
     then p.${column} else excluded.${column} end`;

const STORE = `
  with fixes as (
    insert into position_fixes
      (session_id, phone_at, at, lat, lng, speed_kmh, heading, accuracy_m, mocked, future)
    select * from json_to_recordset($1) fix ("sessionId" uuid, "phoneAt" timestamptz,
      at timestamptz, lat float8, lng float8, "speedKmh" float8, heading float8,
      "accuracyM" float8, mocked boolean, future boolean)
    on conflict do nothing
  )
  insert into session_positions as p
    (session_id, company_id, oldest_at, changed_from, changed_at, newest_at, trail, doubted)
  select distinct on ("sessionId") "sessionId", "companyId", min("oldestAt") over session,
    min("oldestAt") over session, "receivedAt", "newestAt", trail, doubted
  from json_to_recordset($2) upload ("sessionId" uuid, "companyId" uuid, "oldestAt" timestamptz,
    "receivedAt" timestamptz, "newestAt" timestamptz, trail json, doubted boolean)
  window session as (partition by "sessionId")
  order by "sessionId", "newestAt" desc nulls last
  on conflict (session_id) do update set
    uploads = p.uploads + 1,
    oldest_at = least(p.oldest_at, excluded.oldest_at),
    changed_from = least(p.changed_from, excluded.changed_from),
    changed_at = least(p.changed_at, excluded.changed_at),
    ${['newest_at', 'trail', 'doubted'].map(ifNewer)}`;

/**
 * One statement, and so one commit, for any number of uploads. It locks the sessions' rows in
 * order of id before any fix, so two servers cannot deadlock.
 */
export async function storeUploads(sql: Sql, uploads: readonly Upload[]): Promise<void[]> {
  const summaries = uploads.map(({ fixes, ...upload }) => ({ ...upload, oldestAt: fixes[0]!.at }));
  await sql.rows(STORE, [
    JSON.stringify(uploads.flatMap(({ fixes }) => fixes)),
    JSON.stringify(summaries),
  ]);
  return uploads.map(() => undefined);
}
