import type { IncomingMessage } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';

import { loggable, type Log } from '../config/logger';
import { createPool } from './database';

/** Clients send nothing but their token. */
const LARGEST_MESSAGE = 4096;

interface SocketOptions {
  databaseUrl: string;
  allowedOrigins: string[];
  isSecure(request: IncomingMessage): boolean;
  log: Log;
}

export function createSocketServer({ databaseUrl, allowedOrigins, isSecure, log }: SocketOptions) {
  // One connection listens and one publishes, which keeps events in order.
  const pool = createPool(databaseUrl, 2);
  // The adapter never hands back a listening connection that dies, which would drain the pool.
  const lent = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => client.on('end', () => lent.has(client) && client.release(true)));

  const io = new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => log.warn('An event did not pass between servers', loggable(error)),
    }),
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE,
    cors: { origin: allowedOrigins },
    allowRequest: (request, answer) => answer('TLS is required', isSecure(request)),
  });
  const listening = new Promise((resolve) => pool.once('acquire', resolve));

  return {
    io,
    /** Closing the adapter before it listens would leave its connection open. */
    ready: listening.then(() => [...lent][0]?.query('select 1')),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
