import type { Context } from '../../core/context';
import type { LiveState, TrackedSession } from './positions.model';
import type { SentFix } from './positions.validation';

export interface Upload {
  session: TrackedSession;
  /** In time order, and at least one. */
  fixes: SentFix[];
  shiftMs: number;
  /** A corrected time later than this is in the server's future. */
  futureMs: number;
}

export type JudgedUpload = Upload & { live: LiveState };

const instantOf = (epochMs: string) => `timestamptz 'epoch' + (${epochMs}) * interval '1 ms'`;

/** Another server may have stored newer fixes of the session since this one read it. */
const ifNewer = (column: string) =>
  `${column} = case when p.newest_at > coalesce(excluded.newest_at, '-infinity')
     then p.${column} else excluded.${column} end`;

const STORE = `
  with fixes as (
    insert into position_fixes
      (session_id, phone_at, at, lat, lng, speed_kmh, heading, accuracy_m, mocked, future)
    select ($1::uuid[])[upload], ${instantOf('ms')}, ${instantOf('ms + ($2::bigint[])[upload]')},
      lat, lng, speed_kmh, heading, accuracy_m, mocked,
      ms + ($2::bigint[])[upload] > ($3::bigint[])[upload]
    from unnest($4::int[], $5::bigint[], $6::float8[], $7::float8[], $8::float8[], $9::float8[],
      $10::float8[], $11::boolean[]) f (upload, ms, lat, lng, speed_kmh, heading, accuracy_m, mocked)
    on conflict do nothing
  )
  insert into session_positions as p (session_id, company_id, oldest_at, newest_at, trail, doubted)
  select distinct on (id) id, "companyId", ${instantOf('min("oldestMs") over (partition by id)')},
    "newestAt", trail, doubted
  from json_to_recordset($12) s (id uuid, "companyId" uuid, "oldestMs" bigint,
    "newestAt" timestamptz, trail jsonb, doubted boolean)
  order by id, "newestAt" desc nulls last
  on conflict (session_id) do update set oldest_at = least(p.oldest_at, excluded.oldest_at),
    ${['newest_at', 'trail', 'doubted'].map(ifNewer)}`;

const FIX_FIELDS = ['phoneMs', 'lat', 'lng', 'speedKmh', 'heading', 'accuracyM', 'mocked'] as const;

/** For these values JSON and PostgreSQL agree, and this is far quicker than pg's own quoting. */
const arrayLiteral = (values: (number | boolean | null)[]) =>
  `{${JSON.stringify(values).slice(1, -1)}}`;

/**
 * One statement, and so one commit, for any number of uploads. It locks the sessions' rows in
 * order of id before any fix, so two servers cannot deadlock.
 */
export async function storeUploads({ pool }: Context, uploads: JudgedUpload[]): Promise<void[]> {
  const fixes: SentFix[] = [];
  const uploadNumbers: number[] = [];
  for (const [index, upload] of uploads.entries()) {
    for (const fix of upload.fixes) {
      fixes.push(fix);
      uploadNumbers.push(index + 1);
    }
  }
  const summaries = uploads.map(
    ({ session: { id, companyId }, fixes: [oldest], shiftMs, live }) => ({
      id,
      companyId,
      oldestMs: oldest!.phoneMs + shiftMs,
      ...live,
    }),
  );
  await pool.query({
    name: 'store-fixes',
    text: STORE,
    values: [
      uploads.map(({ session }) => session.id),
      uploads.map(({ shiftMs }) => shiftMs),
      uploads.map(({ futureMs }) => futureMs),
      arrayLiteral(uploadNumbers),
      ...FIX_FIELDS.map((field) => arrayLiteral(fixes.map((fix) => fix[field]))),
      JSON.stringify(summaries),
    ],
  });
  return [];
}
