import { toInstant, type Instant } from '../../../domain/time';
import type { Context } from '../../core/context';
import type { Sql } from '../../core/database';
import { PLACED_RECORDS } from './retention.places';

const ROWS_PER_STATEMENT = 500;

/** `due` is SQL on a company's id, `$1`, and the time before which it keeps nothing, `$2`. */
interface Expiry {
  table: string;
  due: string;
  forget: string;
}

const EXPIRIES: Record<string, Expiry[]> = {
  position_retention_days: [
    ...PLACED_RECORDS.map(({ table, time, placed, forget }) => ({
      table,
      due: `company_id = $1 and ${time} < $2 and ${placed}`,
      forget,
    })),
    {
      table: 'applied_changes',
      due: `operator_id in (select id from operators where company_id = $1)
        and least(phone_at, received_at) < $2 and data is not null`,
      forget: 'data = null',
    },
  ],
  photo_retention_days: [
    {
      table: 'photos',
      due: 'company_id = $1 and taken_at < $2 and file_deleted_at is null',
      forget: 'file = null, file_deleted_at = now()',
    },
    {
      table: 'refused_work',
      due: 'company_id = $1 and received_at < $2 and file is not null',
      forget: 'file = null',
    },
  ],
};

/** A few at a time, since a retention that has just been set may have years to clear. */
async function expire(sql: Sql, { table, due, forget }: Expiry, values: [string, Instant]) {
  const statement = `update ${table} set ${forget} where ctid = any(array(
      select ctid from ${table} where ${due} limit ${ROWS_PER_STATEMENT} for update skip locked))
    returning true`;
  while ((await sql.rows(statement, values)).length > 0);
}

export async function applyRetention({ sql, now }: Context) {
  for (const [setting, expiries] of Object.entries(EXPIRIES)) {
    const companies = await sql.rows<{ id: string; keptFrom: Instant }>(
      `select id, $1::timestamptz - ${setting} * interval '24 hours' as "keptFrom"
       from companies where ${setting} is not null`,
      [toInstant(now())],
    );
    for (const { id, keptFrom } of companies) {
      for (const expiry of expiries) await expire(sql, expiry, [id, keptFrom]);
    }
  }
}
