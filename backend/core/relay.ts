import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';

import { loggable, type Log } from '../config/logger';
import { createPool, QUERY_LIMIT } from './database';

/** Carries socket events between server processes, through PostgreSQL. */
export function createRelay(databaseUrl: string, log: Log) {
  // One connection publishes, which keeps events in order.
  const publisher = createPool(databaseUrl, 1, QUERY_LIMIT);
  const listeners = createPool(databaseUrl, 1);
  const state = new EventEmitter();
  let closed = false;

  // The adapter never hands back a listening connection that dies, and cannot be closed while it
  // is opening one. So it only borrows the connection, and once closed is left waiting for good.
  async function connect() {
    const client = closed ? undefined : await listeners.connect();
    if (closed || !client) return new Promise(() => client?.release(true));
    const release = () => {
      state.off('close', release);
      client.removeAllListeners('end').release(true);
    };
    state.once('close', release);
    client.once('end', release);
    return {
      on: client.on.bind(client),
      query: (listen: string) => client.query(listen).then(() => state.emit('listening')),
      removeAllListeners() {},
      release() {},
    };
  }

  const pool = { connect, query: publisher.query.bind(publisher) } as pg.Pool;
  return {
    adapter: createAdapter(pool, {
      errorHandler: (error) => log.warn('An event did not pass between servers', loggable(error)),
    }),
    ready: once(state, 'listening'),
    /** Events that other servers sent before this moment may never have arrived. */
    onListening: (listener: () => void) => void state.on('listening', listener),
    async close() {
      closed = true;
      state.emit('close');
      // Queues behind the events that are still to go, which ending the pool would drop.
      await publisher.query('select').catch(() => {});
      await Promise.all([publisher.end(), listeners.end()]);
    },
  };
}

export type Relay = ReturnType<typeof createRelay>;
