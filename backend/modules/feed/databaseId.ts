import type { Sql } from '../../core/database';

/**
 * SQL for an id that outlives a restart of PostgreSQL, but no event that may have lost commits:
 * `pg_restore` makes the tables anew, and point-in-time recovery or a fail-over starts a timeline.
 */
export const DATABASE_ID = `left(md5(concat_ws(' ',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  'feed'::regclass::oid,
  left(pg_walfile_name(pg_current_wal_lsn()), 8))), 12)`;

export async function readDatabaseId(sql: Sql) {
  const [database] = await sql.rows<{ id: string }>(`select ${DATABASE_ID} as id`);
  return database!.id;
}
