import { toInstant, type Instant } from '../../../domain/time';
import type { Context } from '../../core/context';
import { inTransaction, type Sql } from '../../core/database';

const MONTHS_AHEAD = 2;
const SESSIONS_PER_TRANSACTION = 20;

/** False once the company has no fix left from before that time. */
async function forgetSome(sql: Sql, companyId: string, before: Instant) {
  // The row locks hold back uploads to these sessions, so none can slip an old fix past.
  const due = await sql.rows<{ id: string }>(
    `select session_id as id from session_positions where company_id = $1 and oldest_at < $2
     limit ${SESSIONS_PER_TRANSACTION} for update skip locked`,
    [companyId, before],
  );
  if (due.length === 0) return false;
  await sql.rows(
    `with forgotten as (delete from position_fixes where session_id = any($1) and at < $2)
     update session_positions p set
       oldest_at = coalesce(
         (select min(at) from position_fixes where session_id = p.session_id and at >= $2),
         'infinity'),
       trail = jsonb_path_query_array(
         trail::jsonb, '$[*] ? (@.at >= $before)', jsonb_build_object('before', iso($2)))
     where session_id = any($1)`,
    [due.map(({ id }) => id), before],
  );
  return true;
}

async function applyRetention({ pool, sql }: Context, now: Instant) {
  const companies = await sql.rows<{ id: string; before: Instant }>(
    `select id, $1::timestamptz - position_retention_days * interval '24 hours' as before
     from companies where position_retention_days is not null`,
    [now],
  );
  for (const { id, before } of companies) {
    let more = true;
    while (more) more = await inTransaction(pool, (tx) => forgetSome(tx, id, before));
  }
}

/** Months follow the server's clock, never a fix's date. */
const addMonths = (sql: Sql, now: Instant) =>
  sql.rows(
    `select add_position_month(($1::date + ahead * interval '1 month')::date)
     from generate_series(0, ${MONTHS_AHEAD}) ahead`,
    [now],
  );

export async function maintainPositions(context: Context) {
  const now = toInstant(context.now());
  await addMonths(context.sql, now);
  await applyRetention(context, now);
}
