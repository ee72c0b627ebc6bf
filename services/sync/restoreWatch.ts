import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { MINUTE, toEpochMs, type Instant } from '../../domain/time';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';

const EXPIRY_CHECKED_EVERY = 10 * MINUTE;

/** What a pull, or a reading of the server's time, says about its database. */
export interface DatabaseSighting {
  databaseId: string;
  serverTime: Instant;
  /** The server can tell that it has gone back, though its database has kept its id. */
  restored?: boolean;
}

interface SentWork {
  requeue(): Promise<void>;
  afterRequeue(): void;
  dropExpired(now: number): Promise<void>;
}

/** Notices that the server's database is no longer the one that acknowledged this operator's work. */
export async function openRestoreWatch(
  { device: { storage }, errors }: Core,
  operatorId: string,
  sent: SentWork,
) {
  const key = KEYS.of(operatorId).databaseId;
  const checking = new Mutex();
  let knownId = (await readStored(storage, key, z.string())) ?? undefined;
  let isRequeueing = false;
  let expiryCheckedAt = -Infinity;

  async function requeue(databaseId: string) {
    isRequeueing = true;
    await sent.requeue();
    [knownId, isRequeueing] = [databaseId, false];
    sent.afterRequeue();
    // Without this write, the next start merely sends everything once more.
    await writeJson(storage, key, databaseId).catch(errors.noting('databaseId.save'));
  }

  return {
    databaseId: () => knownId,
    isRequeueing: () => isRequeueing,

    /** Copies expire only here, so a phone that was off for a week still has them for a restore. */
    check: ({ databaseId, serverTime, restored }: DatabaseSighting) =>
      checking.runExclusive(async () => {
        if (restored || isRequeueing || databaseId !== knownId) return requeue(databaseId);
        const now = toEpochMs(serverTime);
        if (Math.abs(now - expiryCheckedAt) < EXPIRY_CHECKED_EVERY) return;
        expiryCheckedAt = now;
        await sent.dropExpired(now);
      }),
  };
}
