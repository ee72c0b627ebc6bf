import { Mutex } from 'async-mutex';

import type { StoredQueue } from './storedQueue';

const ITEMS_PER_WRITE = 100;

/**
 * A queue that carries on in memory while the phone's storage is full, so that the office still
 * sees the vehicle, and sending can make room.
 */
export function createTelemetryStore<T extends object>(queue: StoredQueue<T>) {
  const { lane, retire, requeueSent } = queue;
  const writing = new Mutex();
  let unsaved: T[] = [];
  /** Sent, but still stored. After a restart they go again, which is safe. */
  let leftOver = new Set<T>();

  return {
    count: () => lane.length - leftOver.size + unsaved.length,
    isEmpty: () => lane.isEmpty && unsaved.length === 0 && !writing.isLocked(),

    take: (limit: number, test: (item: T) => boolean) =>
      lane
        .take(limit, (item) => !leftOver.has(item) && test(item))
        .concat(unsaved.filter(test))
        .slice(0, limit),

    /** Rejects if they could not be stored. They are still sent, or stored with the next ones. */
    add: (items: T[]) =>
      writing.runExclusive(async () => {
        unsaved = unsaved.concat(items);
        while (unsaved.length > 0) {
          await lane.append(unsaved.slice(0, ITEMS_PER_WRITE));
          unsaved = unsaved.slice(ITEMS_PER_WRITE);
        }
      }),

    retire: (items: T[], { keepCopy } = { keepCopy: true }) =>
      writing.runExclusive(async () => {
        const leaving = new Set([...leftOver, ...items]);
        unsaved = unsaved.filter((item) => !leaving.has(item));
        const removal = keepCopy ? retire([...leaving]) : lane.remove([...leaving]);
        const stillStored = await removal.then(
          () => [],
          () => lane.take(leaving.size, (item) => leaving.has(item)),
        );
        leftOver = new Set(stillStored);
      }),

    requeueSent: () =>
      writing.runExclusive(() => {
        leftOver = new Set();
        return requeueSent();
      }),
  };
}
