import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

import { readDatabaseUrl } from '../../backend/config/settings';
import { StartupError } from '../../backend/config/startup';
import { createPool } from '../../backend/core/database';

/** Where local servers keep their socket, on which the current user needs no password. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function serverUrl(): string {
  const given = process.env.DATABASE_URL?.trim();
  if (given) return readDatabaseUrl(process.env);
  const folder = SOCKET_FOLDERS.find((each) => existsSync(`${each}/.s.PGSQL.5432`));
  return folder && !process.env.PGHOST
    ? `postgres:///postgres?host=${folder}`
    : 'postgres:///postgres';
}

const urlOf = (name: string) => serverUrl().replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${name}`);

async function onServer<T>(work: (pool: pg.Pool) => Promise<T>): Promise<T> {
  const pool = createPool(serverUrl(), 1);
  try {
    return await work(pool);
  } catch (cause) {
    throw new StartupError(
      'Start PostgreSQL, or set DATABASE_URL to a server on which you may create databases.',
      cause,
    );
  } finally {
    await pool.end();
  }
}

/** Makes the database if it is missing, and gives its address. */
export function ensureDatabase(name: string): Promise<string> {
  return onServer(async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await pool.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
      );
    }
    return urlOf(name);
  });
}

export async function dropDatabase(name: string) {
  await onServer((pool) =>
    pool.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export async function createScratchDatabase() {
  const name = `binnacle_scratch_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
