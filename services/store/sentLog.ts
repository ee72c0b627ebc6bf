import { z, type ZodType } from 'zod';

import { HOUR } from '../../domain/time';
import type { Storage } from '../device/storage/storage';
import type { StampClock } from '../time/stampClock';
import { CHUNK_CHARACTERS, listChunks, readChunk } from './chunks';
import { writeJson } from './json';
import type { Deletion } from './makeRoom';

export const SENT_WORK_KEPT_FOR = 48 * HOUR;
/** A chunk expires whole, so it takes new items for only this long. */
const CHUNK_SPAN = HOUR;

interface Entry<T> {
  sentAt: number;
  /** Of the clock that gave `sentAt`, which may since have proved wrong. */
  era?: number;
  item: T;
}

/** Items that the server has acknowledged, oldest first. They are stored, and never held in memory. */
export async function openSentLog<T>(
  storage: Storage,
  time: StampClock,
  prefix: string,
  schema: ZodType,
) {
  const entrySchema = z.object({ sentAt: z.number(), era: z.number().optional(), item: schema });
  const numbers = new Set(await listChunks(storage, prefix));

  // Unless it is restored, the server has all of this, so damage here is not worth reporting.
  const read = async (number: number) =>
    (await readChunk<Entry<T>>(storage, prefix + number, entrySchema)).items;
  const itemsOf = (entries: Entry<T>[]) => entries.map(({ item }) => item);

  async function remove(number: number) {
    await storage.remove(prefix + number);
    numbers.delete(number);
  }

  return {
    isEmpty: () => numbers.size === 0,
    all: async () => itemsOf((await Promise.all([...numbers].map(read))).flat()),
    deletions: (): Deletion[] => [...numbers].map((number) => () => remove(number)),

    async add(items: T[]) {
      const [sentAt, era] = [time.now(), time.era()];
      const last = Math.max(0, ...numbers);
      const earlier = await read(last);
      const isRecent = Math.abs(sentAt - (earlier[0]?.sentAt ?? Infinity)) < CHUNK_SPAN;
      let number = last;
      let room = isRecent ? CHUNK_CHARACTERS - JSON.stringify(earlier).length : 0;
      const changed = new Map<number, Entry<T>[]>();
      for (const entry of items.map((item) => ({ sentAt, era, item }))) {
        if (room <= 0) [number, room] = [number + 1, CHUNK_CHARACTERS];
        changed.set(number, [...(changed.get(number) ?? (number === last ? earlier : [])), entry]);
        room -= JSON.stringify(entry).length;
      }
      for (const [each, entries] of changed) {
        await writeJson(storage, prefix + each, entries);
        numbers.add(each);
      }
    },

    /** Hands over a chunk at a time, newest first, and drops each once it has been taken. */
    async drain(take: (items: T[]) => Promise<void>) {
      for (const number of [...numbers].reverse()) {
        await take(itemsOf(await read(number)));
        await remove(number);
      }
    },

    async dropExpired(now: number, beforeDrop: (items: T[]) => Promise<void>) {
      const isKept = ({ sentAt, era = 0 }: Entry<T>) =>
        Math.abs(now - sentAt - time.errorOf(era)) <= SENT_WORK_KEPT_FOR;
      for (const number of [...numbers]) {
        const entries = await read(number);
        if (entries.some(isKept)) return;
        await beforeDrop(itemsOf(entries));
        await remove(number);
      }
    },
  };
}
