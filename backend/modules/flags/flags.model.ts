import { FLAG_MEANINGS, type FlagName } from '../../../domain/flags';
import type { RecordKind } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { tellOffice } from '../../core/officeEvents';
import { defineTable } from '../../core/table';
import { republish } from '../feed/feed.model';

export interface Flag {
  id: string;
  name: FlagName;
  meaning: string;
  recordKind: RecordKind;
  recordId: string;
  raisedAt: Instant;
  seenAt: Instant | null;
  /** Later facts showed that there was nothing wrong. */
  cleared: boolean;
}

export const flags = defineTable<Flag>({
  name: 'flags',
  noun: 'flag',
  columns: ['id', 'name', 'recordKind', 'recordId', 'raisedAt', 'seenAt', 'cleared'],
  orderBy: 'raised_at',
  finish: (flag) => ({ ...flag, meaning: FLAG_MEANINGS[flag.name] }),
});

/** SQL for the names of the flags on the row `r`. */
export const flagsOn = (kind: RecordKind) =>
  `array(select name from flags
    where record_id = r.id and record_kind = '${kind}' and company_id = r.company_id and not cleared
    order by name)`;

export async function raiseFlag(write: Write, kind: RecordKind, recordId: string, name: FlagName) {
  const [raised] = await write.sql.rows<{ id: string }>(
    `insert into flags (company_id, record_kind, record_id, name, raised_at)
     values ($1, $2, $3, $4, $5)
     on conflict (record_id, record_kind, name)
     do update set cleared = false, seen_at = null where flags.cleared
     returning id`,
    [write.companyId, kind, recordId, name, write.now],
  );
  if (!raised) return;
  tellOffice(write, 'flag', raised.id);
  await republish(write, kind, recordId);
}

/** For flags that follow from other records, and so can stop being true. */
export async function setFlags(
  write: Write,
  kind: RecordKind,
  name: FlagName,
  records: { id: string; flagged: boolean }[],
) {
  for (const { id, flagged } of records) if (flagged) await raiseFlag(write, kind, id, name);
  const cleared = await write.sql.rows<{ id: string }>(
    `update flags set cleared = true
     where record_kind = $1 and name = $2 and record_id = any($3::uuid[]) and not cleared
     returning record_id as id`,
    [kind, name, records.filter(({ flagged }) => !flagged).map(({ id }) => id)],
  );
  for (const { id } of cleared) await republish(write, kind, id);
}
