import http from 'node:http';

import { createLog } from '../../backend/config/logger';
import { addCompany } from '../../backend/modules/companies/companies.service';
import { startBackend, type BackendOptions } from '../../backend/startBackend';
import { createScratchDatabase } from './databases';

type Options = Partial<
  Pick<
    BackendOptions,
    'port' | 'allowedOrigins' | 'now' | 'log' | 'requestsPerMinute' | 'oldestAppVersion'
  >
>;

/** The real backend over plain HTTP, which is safe only because it listens on loopback. */
export async function startLoopbackBackend(options: Options & { databaseUrl: string }) {
  const { port = 0, allowedOrigins = [], now = Date.now, log = createLog('error') } = options;
  const backend = await startBackend({
    ...options,
    port,
    allowedOrigins,
    now,
    log,
    createServer: http.createServer,
    // Tests run many of these at once, within PostgreSQL's usual 100 connections.
    poolSize: 10,
    host: '127.0.0.1',
    isSecure: () => true,
  });
  return {
    ...backend,
    url: `http://127.0.0.1:${backend.port}`,
    addCompany: (name: string, timeZone: string) => addCompany(backend.context.sql, name, timeZone),
  };
}

export type LoopbackBackend = Awaited<ReturnType<typeof startLoopbackBackend>>;

/** A backend on a database of its own, which closing drops. */
export async function startScratchBackend(options: Options = {}) {
  const database = await createScratchDatabase();
  const backend = await startLoopbackBackend({ ...options, databaseUrl: database.url }).catch(
    async (error: unknown) => {
      await database.drop();
      throw error;
    },
  );
  return {
    ...backend,
    databaseUrl: database.url,
    close: () => backend.close().finally(database.drop),
  };
}
