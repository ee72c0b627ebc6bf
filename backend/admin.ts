import { parseArgs } from 'node:util';
import { Server } from 'socket.io';

import { createLog } from './config/logger';
import { readDatabaseUrl } from './config/settings';
import { runProgram, StartupError } from './config/startup';
import { createPool, sqlOn, type Sql } from './core/database';
import { createLive, rooms } from './core/live';
import { migrate } from './core/migrate';
import { createRelay } from './core/relay';
import { addCompany, listCompanies, replaceOfficeKey } from './modules/companies/companies.service';

const USAGE =
  'Use: npm run -s admin -- add-company NAME --time-zone ZONE | list-companies | replace-office-key COMPANY_ID';

function readArguments() {
  try {
    return parseArgs({ allowPositionals: true, options: { 'time-zone': { type: 'string' } } });
  } catch {
    throw new StartupError(USAGE);
  }
}

/** Joins the running servers for a moment, to have them drop the old key's sockets. */
async function replaceKeyEverywhere(sql: Sql, databaseUrl: string, companyId: string) {
  const replaced = await replaceOfficeKey(sql, companyId);
  const relay = createRelay(databaseUrl, createLog('error'));
  const io = new Server({ adapter: relay.adapter });
  const live = createLive(io);
  live.disconnect(rooms.office(replaced.companyId));
  live.disconnect(rooms.weighbridges(replaced.companyId));
  await io.sockets.adapter.close();
  await relay.close();
  return replaced;
}

function readCommand(): (sql: Sql, databaseUrl: string) => Promise<unknown> {
  const { positionals, values } = readArguments();
  const [command, ...words] = positionals;
  const subject = words.join(' ');
  const timeZone = values['time-zone'];
  if (command === 'add-company' && subject && timeZone)
    return (sql) => addCompany(sql, subject, timeZone);
  if (command === 'replace-office-key' && subject)
    return (sql, databaseUrl) => replaceKeyEverywhere(sql, databaseUrl, subject);
  if (command === 'list-companies') return listCompanies;
  throw new StartupError(USAGE);
}

runProgram(async () => {
  const command = readCommand();
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl, 1);
  console.log(JSON.stringify(await command(sqlOn(pool), databaseUrl)));
  await pool.end();
});
