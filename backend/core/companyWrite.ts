import { Mutex } from 'async-mutex';
import pg from 'pg';

import { toInstant } from '../../domain/time';
import type { Scope } from './context';
import { inTransaction } from './database';
import type { Live } from './live';

type Announcement = (live: Live) => void | Promise<void>;

export interface Write extends Scope {
  /** Runs once the write has committed. */
  announce(announcement: Announcement): void;
  /** If the step throws, what it did is undone and the rest of the write can go on. */
  attempt<T>(step: () => Promise<T>): Promise<T>;
}

export type CompanyWriter = <T>(
  companyId: string,
  work: (write: Write) => Promise<T>,
) => Promise<T>;

/**
 * One company's records change one transaction at a time, across all servers. That rules out
 * deadlocks and lost updates, and makes the sync feed's order the order of commits. Position
 * fixes do not come this way.
 */
export function createCompanyWriter(pool: pg.Pool, now: () => number, live: Live): CompanyWriter {
  // Queueing here first keeps a busy company from filling the pool with waiting connections.
  const queues = new Map<string, Mutex>();

  return async (companyId, work) => {
    const announcements: Announcement[] = [];
    const queue = queues.get(companyId) ?? new Mutex();
    queues.set(companyId, queue);

    const lock = `select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(companyId)}, 0))`;
    const result = await queue.runExclusive(() =>
      inTransaction(
        pool,
        (sql) =>
          work({
            sql,
            companyId,
            now: toInstant(now()),
            announce: (announcement) => announcements.push(announcement),
            async attempt(step) {
              const announced = announcements.length;
              await sql.rows('savepoint attempt');
              try {
                return await step();
              } catch (error) {
                announcements.length = announced;
                await sql.rows('rollback to savepoint attempt');
                throw error;
              }
            },
          }),
        lock,
      ),
    );
    for (const announcement of announcements) await announcement(live);
    return result;
  };
}
