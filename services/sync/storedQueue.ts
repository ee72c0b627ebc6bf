import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';

import type { Core } from '../core';
import { Lane, type SetAside } from '../store/lane';
import { openSentLog } from '../store/sentLog';

interface QueueSpec<T> {
  waitingKey: string;
  sentKey: string;
  schema: ZodType;
  setAside: SetAside;
  /** Deletes whatever belongs to items of which the phone keeps no copy any more. */
  release?(items: T[]): Promise<void>;
}

/** A lane of items to send, and the log that keeps them afterwards in case the server is restored. */
export async function openStoredQueue<T extends object>(
  { device, errors, time }: Core,
  spec: QueueSpec<T>,
) {
  const { schema, release = async () => {} } = spec;
  const [lane, sent] = await Promise.all([
    Lane.open<T>(
      device.storage,
      spec.waitingKey,
      schema,
      spec.setAside,
      errors.noting('lane.mend'),
    ),
    openSentLog<T>(device.storage, time, spec.sentKey, schema),
  ]);
  // Each move writes before it removes, so a death between the two only sends something twice.
  const moving = new Mutex();

  return {
    lane,
    sent,
    all: () => moving.runExclusive(async () => [...(await sent.all()), ...lane.take()]),

    /** Items leave the lane even when there is no room for their copy. */
    retire: (items: T[]) =>
      moving.runExclusive(async () => {
        if (items.length === 0) return;
        const isCopied = await sent.add(items).then(() => true, errors.noting('sentLog.add'));
        await lane.remove(items);
        if (!isCopied) await release(items);
      }),

    /** Puts all that was sent back at the front of the lane, in its order. */
    requeueSent: () =>
      moving.runExclusive(async () => {
        await lane.reissue();
        await sent.drain((items) => lane.prepend(items));
      }),

    dropExpired: (now: number) => moving.runExclusive(() => sent.dropExpired(now, release)),
  };
}

export type StoredQueue<T extends object> = Awaited<ReturnType<typeof openStoredQueue<T>>>;
