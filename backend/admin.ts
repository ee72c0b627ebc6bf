import { parseArgs } from 'node:util';

import { readDatabaseUrl } from './config/settings';
import { runProgram, StartupError } from './config/startup';
import { createPool, sqlOn, type Sql } from './core/database';
import { migrate } from './core/migrate';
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

function readCommand(): (sql: Sql) => Promise<unknown> {
  const { positionals, values } = readArguments();
  const [command, ...words] = positionals;
  const subject = words.join(' ');
  const timeZone = values['time-zone'];
  if (command === 'add-company' && subject && timeZone)
    return (sql) => addCompany(sql, subject, timeZone);
  if (command === 'replace-office-key' && subject) return (sql) => replaceOfficeKey(sql, subject);
  if (command === 'list-companies') return listCompanies;
  throw new StartupError(USAGE);
}

runProgram(async () => {
  const command = readCommand();
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);
  const pool = createPool(databaseUrl, 1);
  console.log(JSON.stringify(await command(sqlOn(pool))));
  await pool.end();
});
