import type { RecordKind } from '../../../domain/records';
import { DAY, toEpochMs, toInstant, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import type { Context, Scope } from '../../core/context';
import { rooms } from '../../core/live';

/** Longer than a cursor lasts, so that no phone can miss a record's last state. */
export const FINISHED_RECORD_LIFE = 2 * DAY;

interface Audience {
  /** Only this operator's phones get the record. */
  operatorId?: string;
  /** The record stays in the feed as long as this one does. */
  rootId?: string;
  /** Phones need the record for only this much longer. */
  keepFor?: number;
}

/** Puts a record's present state in the next pull of the phones that keep it. */
export async function publish(write: Write, kind: RecordKind, id: string, audience: Audience = {}) {
  const { operatorId, rootId = id, keepFor } = audience;
  const retireAt = keepFor && toInstant(toEpochMs(write.now) + keepFor);
  await write.sql.rows(
    `insert into feed (kind, record_id, company_id, operator_id, root_id, retire_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (record_id, kind)
     do update set position = excluded.position, retire_at = excluded.retire_at`,
    [kind, id, write.companyId, operatorId, rootId, retireAt],
  );
}

/** Publishes a record that every phone of the company should have at once. */
export async function publishToCompany<T extends { id: string }>(
  write: Write,
  kind: RecordKind,
  record: T,
) {
  await publish(write, kind, record.id);
  write.announce((live) => live.hintCrowd(rooms.company(write.companyId)));
  return record;
}

export async function isPublished({ sql }: Scope, id: string) {
  return (await sql.rows('select from feed where record_id = $1', [id])).length > 0;
}

interface FeedHead {
  /** Changes whenever positions may have been reused, as after a restore or a fail-over. */
  epoch: string;
  position: number;
  dayStart: Instant;
  dayEnd: Instant;
}

export async function readFeedHead({ sql, companyId, now }: Scope) {
  const [head] = await sql.rows<FeedHead>(
    `select
       left(md5(concat('feed'::regclass::oid, iso(pg_postmaster_start_time()), time_zone)), 8) as epoch,
       coalesce((select max(position) from feed where company_id = $1), 0) as position,
       midnight at time zone time_zone as "dayStart",
       (midnight + interval '1 day') at time zone time_zone as "dayEnd"
     from companies, date_trunc('day', $2::timestamptz at time zone time_zone) midnight
     where id = $1`,
    [companyId, now],
  );
  return head!;
}

/** Entries of one kind, with each record's position beside its id. */
export interface FeedLot {
  kind: RecordKind;
  ids: string[];
  positions: number[];
}

export const readFeed = (
  { sql, companyId }: Scope,
  operatorId: string,
  { after, upTo, limit }: { after: number; upTo: number; limit: number },
) =>
  sql.rows<FeedLot>(
    `select kind, json_agg(record_id) as ids, json_agg(position) as positions from (
       select * from feed
       where company_id = $1 and position > $3 and position <= $4
         and (operator_id is null or operator_id = $2)
       order by position limit $5) page
     group by kind`,
    [companyId, operatorId, after, upTo, limit],
  );

export const trimFeed = ({ sql, now }: Context) =>
  sql.rows(
    `delete from feed where (record_id, kind, position) in (
       select record_id, kind, position from feed f
       where not exists (
         select from feed root
         where root.record_id = f.root_id and (root.retire_at is null or root.retire_at > $1))
       for update skip locked)`,
    [toInstant(now())],
  );
