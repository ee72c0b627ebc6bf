import { toEpochMs } from '../../../domain/time';
import type { LiveState, TrackedSession } from '../../core/trackedSession';
import { isUniqueViolation, type Sql } from '../../core/database';
import type { SentFix } from './positions.validation';

export interface Upload {
  companyId: string;
  session: TrackedSession;
  /** In time order, and at least one. */
  fixes: SentFix[];
  shiftMs: number;
  /** A corrected time later than this is in the server's future. */
  futureMs: number;
}

export type JudgedUpload = Upload & { live: LiveState };

const instantOf = (epochMs: string) => `timestamptz 'epoch' + ${epochMs} * interval '1 ms'`;

/** Another server may have stored newer fixes of the session since this one read it. */
const ifNewer = (column: string) =>
  `${column} = case when p.newest_at > coalesce(excluded.newest_at, '-infinity')
     then p.${column} else excluded.${column} end`;

const COLUMNS = Object.entries<(fix: SentFix, upload: Upload, place: number) => number | null>({
  place: (_fix, _upload, place) => place,
  phone_ms: (fix) => fix.phoneMs,
  ms: (fix, { shiftMs }) => fix.phoneMs + shiftMs,
  future_ms: (_fix, { futureMs }) => futureMs,
  lat: (fix) => fix.lat,
  lng: (fix) => fix.lng,
  speed_kmh: (fix) => fix.speedKmh,
  heading: (fix) => fix.heading,
  accuracy_m: (fix) => fix.accuracyM,
  mocked: (fix) => Number(fix.mocked),
});

const FLOAT8_OID = 701;

/** PostgreSQL's binary form of a float8[column][fix]. Numbers as text cost both ends far more. */
function packFixes(uploads: readonly Upload[]): Buffer {
  const count = uploads.reduce((sum, { fixes }) => sum + fixes.length, 0);
  // Dimensions, "may hold nulls", the type, then each dimension's length and first index.
  const header = [2, 1, FLOAT8_OID, COLUMNS.length, 1, count, 1];
  const bytes = Buffer.allocUnsafe(4 * header.length + 12 * COLUMNS.length * count);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let end = header.reduce((offset, field) => bytes.writeInt32BE(field, offset), 0);
  for (const [, valueOf] of COLUMNS) {
    for (const [index, upload] of uploads.entries()) {
      for (const fix of upload.fixes) {
        const value = valueOf(fix, upload, index + 1);
        view.setInt32(end, value === null ? -1 : 8);
        if (value !== null) view.setFloat64(end + 4, value);
        end += value === null ? 4 : 12;
      }
    }
  }
  return bytes.subarray(0, end);
}

const UNPACKED = COLUMNS.map(([name], row) => `unnest(packed[${row + 1}:${row + 1}]) as ${name}`);

const storing = (onConflict: string) => `
  with fixes as (
    insert into position_fixes
      (session_id, phone_at, at, lat, lng, speed_kmh, heading, accuracy_m, mocked, future)
    select ($1::uuid[])[place::int], ${instantOf('phone_ms')}, ${instantOf('ms')},
      lat, lng, speed_kmh, heading, accuracy_m, mocked = 1, ms > future_ms
    from (select ${UNPACKED} from (select $2::float8[] offset 0) sent (packed)) unpacked
    ${onConflict}
  )
  insert into session_positions as p (session_id, company_id, oldest_at, newest_at, trail, doubted)
  select id, "companyId", ${instantOf('"oldestMs"')}, "newestAt", trail, doubted
  from json_to_recordset($3) s (id uuid, "companyId" uuid, "oldestMs" bigint,
    "newestAt" timestamptz, trail json, doubted boolean)
  order by id
  on conflict (session_id) do update set oldest_at = least(p.oldest_at, excluded.oldest_at),
    ${['newest_at', 'trail', 'doubted'].map(ifNewer)}`;

const STORE_NEW = storing('');
const STORE_ANY = storing('on conflict do nothing');

const summaryOf = ({ session: { id }, companyId, fixes, shiftMs, live }: JudgedUpload) => ({
  id,
  companyId,
  oldestMs: fixes[0]!.phoneMs + shiftMs,
  ...live,
});

/** One for each session, since a statement can change a row only once. */
function summariesOf(uploads: readonly JudgedUpload[]) {
  const byId = new Map<string, ReturnType<typeof summaryOf>>();
  for (const summary of uploads.map(summaryOf)) {
    const other = byId.get(summary.id) ?? summary;
    const newer = (other.newestAt ?? '') > (summary.newestAt ?? '') ? other : summary;
    newer.oldestMs = Math.min(other.oldestMs, summary.oldestMs);
    byId.set(summary.id, newer);
  }
  return [...byId.values()];
}

const seemsNew = ({ session: { newestAt }, fixes, shiftMs }: Upload) =>
  newestAt === null || fixes[0]!.phoneMs + shiftMs > toEpochMs(newestAt);

/**
 * One statement, and so one commit, for any number of uploads. It locks the sessions' rows in
 * order of id before any fix, so two servers cannot deadlock.
 */
export async function storeUploads(sql: Sql, uploads: readonly JudgedUpload[]): Promise<void[]> {
  const values = [
    uploads.map(({ session }) => session.id),
    packFixes(uploads),
    JSON.stringify(summariesOf(uploads)),
  ];
  try {
    // Allowing for repeats nearly doubles PostgreSQL's work, and they are rare.
    await sql.rows(uploads.every(seemsNew) ? STORE_NEW : STORE_ANY, values);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    await sql.rows(STORE_ANY, values);
  }
  return uploads.map(() => undefined);
}
