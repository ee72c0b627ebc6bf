import { parseArgs } from 'node:util';
import type pg from 'pg';
import { Server } from 'socket.io';

import { createLog } from './config/logger';
import { readDatabaseUrl } from './config/settings';
import { runProgram, StartupError } from './config/startup';
import { createPool, inTransaction, type Sql } from './core/database';
import { createLive, rooms } from './core/live';
import { migrate } from './core/migrate';
import { createRelay } from './core/relay';
import { addCompany, listCompanies, replaceOfficeKey } from './modules/companies/companies.service';
import { eraseDriver } from './modules/driverData/driverData.erase';
import { exportDriver } from './modules/driverData/driverData.export';

const USAGE = `Use: npm run -s admin -- ${[
  'add-company NAME --time-zone ZONE',
  'list-companies',
  'replace-office-key COMPANY_ID',
  'export-driver EMAIL --to FOLDER',
  'erase-driver EMAIL',
].join(' | ')}`;

type Command = (pool: pg.Pool, databaseUrl: string) => Promise<unknown>;

function readArguments() {
  try {
    return parseArgs({
      allowPositionals: true,
      options: { 'time-zone': { type: 'string' }, to: { type: 'string' } },
    });
  } catch {
    throw new StartupError(USAGE);
  }
}

const allOrNothing =
  (work: (sql: Sql) => Promise<unknown>): Command =>
  (pool) =>
    inTransaction(pool, work);

/** Joins the running servers for a moment, to have them drop the old keys' sockets. */
const replaceKeyEverywhere =
  (companyId: string): Command =>
  async (pool, databaseUrl) => {
    const replaced = await inTransaction(pool, (sql) => replaceOfficeKey(sql, companyId));
    const relay = createRelay(databaseUrl, createLog('error'));
    const io = new Server({ adapter: relay.adapter });
    const live = createLive(io);
    live.disconnect(rooms.office(replaced.companyId));
    live.disconnect(rooms.weighbridges(replaced.companyId));
    await io.sockets.adapter.close();
    await relay.close();
    return replaced;
  };

function readCommand(): Command {
  const { positionals, values } = readArguments();
  const [command, ...words] = positionals;
  const subject = words.join(' ');
  const { 'time-zone': timeZone, to: folder } = values;
  if (command === 'add-company' && subject && timeZone)
    return allOrNothing((sql) => addCompany(sql, subject, timeZone));
  if (command === 'list-companies') return allOrNothing(listCompanies);
  if (command === 'replace-office-key' && subject) return replaceKeyEverywhere(subject);
  if (command === 'export-driver' && subject && folder)
    return allOrNothing((sql) => exportDriver(sql, subject, folder));
  if (command === 'erase-driver' && subject)
    return allOrNothing((sql) => eraseDriver(sql, subject));
  throw new StartupError(USAGE);
}

runProgram(async () => {
  const command = readCommand();
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl, 1);
  console.log(JSON.stringify(await command(pool, databaseUrl)));
  await pool.end();
});
