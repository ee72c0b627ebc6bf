import type { RecordKind } from '../../../domain/records';
import { DAY, toEpochMs, toInstant } from '../../../domain/time';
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
