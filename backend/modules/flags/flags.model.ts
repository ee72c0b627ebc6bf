import type { RecordKind } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { arrayOf } from '../../core/database';
import { defineTable } from '../../core/table';

export const FLAG_MEANINGS = {
  manual: 'The vehicle was chosen from a list, not scanned.',
  off_road: 'The vehicle was off the road when the scan reached the server.',
  conflict: 'One driver took the vehicle while another still held it.',
  mocked: 'Some of its positions came from an app that fakes them.',
  odometer_lower: 'The odometer reading is lower than the one before.',
  clock: "The phone's clock was wrong, so its times were shifted.",
  future: "It is dated in the server's future.",
  after_cut_off: 'It was uploaded after the account was deactivated or its password reset.',
  ended_by_office: 'The office ended it.',
  over_15h: 'The shift ran for more than 15 hours.',
  corrected: 'The driver gave an earlier true end.',
  overlap: 'The shift overlaps another of the same operator.',
  reopened: 'A vehicle was scanned in this shift after it had been ended.',
  done_but_cancelled: 'The task was done, though the office cancelled it.',
  done_but_reassigned: 'The task was done from a vehicle that it is not assigned to.',
  finished_twice: 'The task was finished twice. The later outcome stands.',
  proof_missing: 'The task was completed without the photo or signature it needs.',
} as const;

export type FlagName = keyof typeof FLAG_MEANINGS;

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
  await write.sql.rows(
    `insert into flags (company_id, record_kind, record_id, name, raised_at)
     values ($1, $2, $3, $4, $5)
     on conflict (record_id, record_kind, name)
     do update set cleared = false, seen_at = null where flags.cleared`,
    [write.companyId, kind, recordId, name, write.now],
  );
}

/** For flags that follow from other records, and so can stop being true. */
export async function setFlags(
  write: Write,
  kind: RecordKind,
  name: FlagName,
  records: { id: string; flagged: boolean }[],
) {
  for (const { id, flagged } of records) if (flagged) await raiseFlag(write, kind, id, name);
  await write.sql.rows(
    `update flags set cleared = true
     where record_kind = $1 and name = $2 and record_id = any(${arrayOf('uuid', '$3')})`,
    [kind, name, records.filter(({ flagged }) => !flagged).map(({ id }) => id)],
  );
}
