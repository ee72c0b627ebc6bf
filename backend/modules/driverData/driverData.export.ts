import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Sql } from '../../core/database';
import { invalid } from '../../core/errors';
import { REFUSED_WORK_AUTHOR } from '../refusedWork/refusedWork.model';
import {
  CORRECTIONS_ON_DRIVER,
  findDriver,
  SESSIONS,
  SESSIONS_AND_SHIFTS,
} from './driverData.model';

const OWN = 'operator_id = $1';
const OF_OWN_SESSION = `session_id in (${SESSIONS})`;
const OWN_RECORDS = [
  SESSIONS_AND_SHIFTS,
  'select id from tasks where finished_by = $1',
  ...['bin_scans', 'photos', 'signatures', 'weigh_requests', 'tickets'].map(
    (table) => `select id from ${table} where ${OWN}`,
  ),
].join(' union all ');

/** For each table that holds anything on a driver, SQL for the rows that concern the driver `$1`. */
export const ROWS_ON_DRIVER = {
  operators: 'id = $1',
  sign_ins: OWN,
  shifts: OWN,
  vehicle_sessions: OWN,
  corrections: CORRECTIONS_ON_DRIVER,
  position_fixes: OF_OWN_SESSION,
  track_totals: OF_OWN_SESSION,
  tracking_reports: OF_OWN_SESSION,
  proximity_events: `vehicle_${OF_OWN_SESSION}`,
  unknown_tags: OWN,
  tasks: `finished_by = $1 or id in (select task_id from task_steps where ${OWN})`,
  task_steps: OWN,
  bin_scans: OWN,
  photos: OWN,
  signatures: OWN,
  weigh_requests: OWN,
  tickets: OWN,
  ticket_messages: `ticket_id in (select id from tickets where ${OWN})`,
  flags: `record_id in (${OWN_RECORDS})`,
  applied_changes: OWN,
  refused_work: `${REFUSED_WORK_AUTHOR} = $1`,
};

const LEFT_OUT = "array['password_hash', 'token_hash', 'device_hash', 'file']";

/** Years of fixes and photos do not fit in memory. */
async function* inBatches<Row>(sql: Sql, query: string, driverId: string, atOnce: number) {
  await sql.rows(`declare exported cursor for ${query}`, [driverId]);
  let rows: Row[];
  while ((rows = await sql.rows<Row>(`fetch ${atOnce} exported`)).length > 0) yield rows;
  await sql.rows('close exported');
}

async function* jsonLines(sql: Sql, rows: string, driverId: string) {
  const query = `select (to_jsonb(r) - ${LEFT_OUT})::text as line from ${rows}`;
  for await (const batch of inBatches<{ line: string }>(sql, query, driverId, 2000)) {
    yield batch.map(({ line }) => `${line}\n`).join('');
  }
}

const PHOTO_FILES = `
  select id || case media_type when 'image/png' then '.png' else '.jpg' end as name, file
  from photos where ${OWN} and file is not null
  union all select id || '.jpg', file from refused_work r
  where ${ROWS_ON_DRIVER.refused_work} and file is not null`;

/** Writes all that is held on a driver to a new folder, from within a transaction. */
export async function exportDriver(sql: Sql, idOrEmail: string, folder: string) {
  await sql.rows("set transaction isolation level repeatable read; set local timezone = 'UTC'");
  const { id } = await findDriver(sql, idOrEmail);
  await mkdir(folder, { mode: 0o700 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw invalid(
      `Cannot make the folder "${folder}". Name one that does not exist yet. (${code})`,
    );
  });
  for (const [table, condition] of Object.entries(ROWS_ON_DRIVER)) {
    await writeFile(
      path.join(folder, `${table}.jsonl`),
      jsonLines(sql, `${table} r where ${condition}`, id),
    );
  }
  await mkdir(path.join(folder, 'photos'));
  for await (const batch of inBatches<{ name: string; file: Buffer }>(sql, PHOTO_FILES, id, 5)) {
    for (const { name, file } of batch) await writeFile(path.join(folder, 'photos', name), file);
  }
  return { operatorId: id, folder: path.resolve(folder) };
}
