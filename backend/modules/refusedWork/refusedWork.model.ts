import { REFUSED_WORK_LIMITS, type LeftWork } from '../../../domain/refusedWork';
import { toInstant, type Instant } from '../../../domain/time';
import type { WireError } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Context } from '../../core/context';
import { defineTable } from '../../core/table';

export interface RefusedWork {
  id: string;
  operatorId: string;
  receivedAt: Instant;
  change: unknown;
  error: WireError;
  leftAt: Instant | null;
  fileUrl: string | null;
  madeBy: LeftWork['madeBy'] | null;
}

export interface RefusedRow {
  changeId: string;
  change: string;
  error: WireError;
}

export const refusedWork = defineTable<RefusedWork>({
  name: 'refused_work',
  noun: 'refused work',
  columns: ['id', 'operatorId', 'receivedAt', 'change', 'error', 'leftAt', 'madeBy'],
  computed: {
    fileUrl: "case when r.file is not null then '/v1/office/refused-work/' || r.id || '/file' end",
  },
  orderBy: 'received_at',
  finish: (row) => ({ ...row, change: JSON.parse(String(row.change)) }),
});

export const refusedFiles = defineTable<{ id: string; file: Buffer | null }>({
  name: 'refused_work',
  noun: 'file',
  columns: ['id', 'file'],
  orderBy: 'received_at',
});

/** SQL for the operator who made the row `r`, which a colleague may have handed in. */
export const REFUSED_WORK_AUTHOR = "coalesce((r.made_by ->> 'id')::uuid, r.operator_id)";

/**
 * SQL for a row `r` whose change went through at a later try, or before a colleague handed it in.
 * A photo that a colleague hands in never counts, since its file may be all that is missing.
 */
export const APPLIED_SINCE = `(r.left_at is null or r.made_by is not null and r.change not like '%"photo.add"%')
  and exists(select from applied_changes where id = r.change_id
    and operator_id = ${REFUSED_WORK_AUTHOR})`;

/** SQL for what is held of the operator `$1`. */
const HELD = `select count(*) as items,
    coalesce(sum(octet_length(change) + coalesce(octet_length(file), 0)), 0) as bytes
  from refused_work where operator_id = $1`;

/** Gives the ids of those that there was room for. Nothing is ever pushed out to make room. */
export function storeRefused(write: Write, operatorId: string, rows: RefusedRow[], isLeft = false) {
  const { items, bytes } = REFUSED_WORK_LIMITS;
  return write.sql.rows<{ id: string }>(
    `insert into refused_work as r
       (operator_id, company_id, received_at, left_at, change_id, change, error)
     select $1, $2, $3, $4, change_id, change, error
     from unnest($5::uuid[], $6::text[], $7::json[])
       with ordinality sent (change_id, change, error, place), (${HELD}) held
     where held.items + place <= ${items} and held.bytes < ${bytes}
       or exists(select from refused_work where operator_id = $1 and change_id = sent.change_id)
     on conflict (operator_id, change_id) do update
       set error = excluded.error, left_at = coalesce(r.left_at, excluded.left_at)
     returning id`,
    [
      operatorId,
      write.companyId,
      write.now,
      isLeft ? write.now : null,
      rows.map(({ changeId }) => changeId),
      rows.map(({ change }) => change),
      rows.map(({ error }) => JSON.stringify(error)),
    ],
  );
}

/** False if there is no room for it. As with any proof, the first file stands. */
export async function storeFile({ sql }: Write, operatorId: string, id: string, file: Buffer) {
  const stored = await sql.rows(
    `update refused_work set file = coalesce(file, $3) from (${HELD}) held
     where operator_id = $1 and id = $2
       and (file is not null or held.bytes + octet_length($3::bytea) <= ${REFUSED_WORK_LIMITS.bytes})
     returning id`,
    [operatorId, id, file],
  );
  return stored.length > 0;
}

export const trimRefusedWork = ({ sql, now }: Context) =>
  sql.rows(
    `delete from refused_work r where coalesce(left_at, received_at) < $1 or ${APPLIED_SINCE}`,
    [toInstant(now() - REFUSED_WORK_LIMITS.keptFor)],
  );
