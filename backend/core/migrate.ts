import path from 'node:path';
import { runner } from 'node-pg-migrate';

import { StartupError } from '../config/startup';
import { createPool } from './database';

const ignore = () => {};

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, onMigration: (name: string) => void = ignore) {
  function info(line: string) {
    const name = /MIGRATION (\S+)/.exec(line)?.[1];
    if (name) onMigration(name);
  }

  const pool = createPool(databaseUrl, 1);
  let client;
  try {
    client = await pool.connect();
  } catch (cause) {
    throw new StartupError(
      'Cannot open the database. Start PostgreSQL, create the database and check DATABASE_URL.',
      cause,
    );
  }
  try {
    await runner({
      dbClient: client,
      dir: path.join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      // A failure is thrown as well, and reported below.
      logger: { info, warn: ignore, error: ignore },
    });
  } catch (cause) {
    throw new StartupError(
      'Cannot update the schema. Use PostgreSQL 14 or later, as the owner of the database.',
      cause,
    );
  } finally {
    client.release();
    await pool.end();
  }
}
