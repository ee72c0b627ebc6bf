import { once } from 'node:events';
import type { Server, ServerOptions } from 'node:http';
import type { AddressInfo } from 'node:net';

import { HOUR, MINUTE, SECOND } from '../domain/time';
import type { Log } from './config/logger';
import { StartupError } from './config/startup';
import { createCompanyWriter } from './core/companyWrite';
import type { Context } from './core/context';
import { createPool, PLAN_ONCE, QUERY_LIMIT, sqlOn } from './core/database';
import { createHttpApp, type HttpOptions } from './core/httpApp';
import { createLive } from './core/live';
import { messageClassesFor } from './core/messageClasses';
import { migrate } from './core/migrate';
import { createRelay } from './core/relay';
import { repeat } from './core/repeat';
import { createSocketServer } from './core/socketServer';
import { createIdentify } from './modules/auth/auth.identity';
import { reviewTracking, TRACKING_REVIEW_INTERVAL } from './modules/fleet/fleet.events';
import { frequentJobs, housekeeping, routes } from './modules/registry';
import { admitSockets } from './modules/sockets/sockets.service';

/** Each company that is writing holds one, and reads and fixes need the rest. */
const POOL_SIZE = 20;
/** Only a backstop: a revocation or a move reaches its sockets at once. */
const SOCKET_REVIEW_INTERVAL = 2 * MINUTE;
const DRAIN_LIMIT = 20 * SECOND;
/** Longer than the 2 min between parked fixes, so a phone pays for one TLS handshake, not many. */
const KEEP_ALIVE = 150 * SECOND;

export interface BackendOptions extends HttpOptions {
  /** The entry point decides whether it speaks TLS. */
  createServer(options: ServerOptions): Server;
  host: string;
  port: number;
  databaseUrl: string;
  poolSize?: number;
  now(): number;
  log: Log;
}

/** Migrates, then serves the API and sockets. */
export async function startBackend(options: BackendOptions) {
  const { host, port, databaseUrl, poolSize = POOL_SIZE, now, log } = options;
  await migrate(databaseUrl, (migration) => log.info('Updating the schema', { migration }));

  const pool = createPool(databaseUrl, poolSize, QUERY_LIMIT);
  // Every request checks a token, and planning that query takes longer than running it.
  const tokenPool = createPool(databaseUrl, 1, QUERY_LIMIT, PLAN_ONCE);
  const relay = createRelay(databaseUrl, log);
  const io = createSocketServer(relay, options);
  const live = createLive(io);
  const write = createCompanyWriter(pool, now, live);
  const [sql, preparedSql] = [sqlOn(pool), sqlOn(pool, { prepared: true })];
  const context: Context = { pool, sql, preparedSql, now, log, live, write };
  const identify = createIdentify({ ...context, sql: sqlOn(tokenPool, { prepared: true }) });
  const reviewSockets = admitSockets(io, context, identify);
  await relay.ready;
  // Makes up for the revocations, moves and events that other servers sent meanwhile.
  relay.onListening(() => void reviewSockets({ eventsMissed: true }));

  const app = createHttpApp(context, routes(context), identify, options);
  const server = options.createServer({ ...messageClassesFor(app), keepAliveTimeout: KEEP_ALIVE });
  server.on('request', app);
  io.attach(server);
  const jobs = [
    repeat(SOCKET_REVIEW_INTERVAL, log, reviewSockets),
    repeat(TRACKING_REVIEW_INTERVAL, log, () => reviewTracking(context)),
    ...frequentJobs.map((job) => repeat(5 * SECOND, log, () => job(context))),
    ...housekeeping.map((job) => repeat(HOUR, log, () => job(context))),
  ];

  /** Lets requests that are under way finish first. */
  async function close() {
    // A kept-alive connection would otherwise hold the server open, or bring it new work.
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const sweep = setInterval(() => server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_LIMIT);
    for (const stop of jobs) stop();
    await io.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await Promise.all([pool.end(), tokenPool.end()]);
    await relay.close();
  }

  try {
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (cause) {
    await close();
    throw new StartupError(`Cannot listen on ${host}:${port}. Set another HOST or PORT.`, cause);
  }
  return { context, port: (server.address() as AddressInfo).port, close };
}
