import { Mutex } from 'async-mutex';

import type { Storage } from '../device/storage/storage';
import { KEYS } from './format';
import { writeJson } from './json';

/** Small, because adding an item rewrites its chunk. */
const CHUNK_CHARACTERS = 8000;

interface Chunk<T> {
  number: number;
  items: T[];
}

/** A damaged chunk is set aside, so that it is neither lost nor keeps the rest from being sent. */
async function readChunk<T>(storage: Storage, key: string): Promise<T[]> {
  const text = (await storage.get(key)) ?? '[]';
  try {
    return JSON.parse(text);
  } catch {
    await storage.set(KEYS.damaged + key, text);
    await storage.remove(key);
    return [];
  }
}

/** An ordered, stored list. Adding to it is one small key write, however long it has grown. */
export class Lane<T extends object> {
  private readonly writing = new Mutex();

  private constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private chunks: Chunk<T>[],
    public length: number,
  ) {}

  static async open<T extends object>(storage: Storage, prefix: string): Promise<Lane<T>> {
    const numbers = (await storage.keys())
      .filter((key) => key.startsWith(prefix))
      .map((key) => Number(key.slice(prefix.length)))
      .sort((a, b) => a - b);
    const chunks = await Promise.all(
      numbers.map(async (number) => ({
        number,
        items: await readChunk<T>(storage, prefix + number),
      })),
    );
    return new Lane(
      storage,
      prefix,
      chunks,
      chunks.reduce((sum, { items }) => sum + items.length, 0),
    );
  }

  /** Nothing is stored, and nothing is about to be. */
  get isEmpty() {
    return this.length === 0 && !this.writing.isLocked();
  }

  /** The oldest items that pass the test. */
  take(limit = Infinity, test: (item: T) => boolean = () => true): T[] {
    const taken: T[] = [];
    for (const { items } of this.chunks) {
      for (const item of items) if (test(item) && taken.push(item) >= limit) return taken;
    }
    return taken;
  }

  /** All of the items are stored, or none is. */
  append(items: T[]): Promise<void> {
    return this.writing.runExclusive(async () => {
      const last = this.chunks.at(-1);
      const hasRoom = last && JSON.stringify(last.items).length < CHUNK_CHARACTERS;
      const chunk = hasRoom ? last : { number: (last?.number ?? 0) + 1, items: [] };
      await this.rewrite(chunk, [...chunk.items, ...items]);
      if (chunk !== last) this.chunks.push(chunk);
    });
  }

  /** Whole chunks go first: that takes no room, and makes some for rewriting the others. */
  remove(items: T[]): Promise<void> {
    const leaving = new Set(items);
    return this.writing.runExclusive(async () => {
      const thinned = new Map<Chunk<T>, T[]>();
      for (const chunk of this.chunks) {
        if (leaving.size === 0) break;
        const staying = chunk.items.filter((item) => !leaving.delete(item));
        if (staying.length === 0) await this.rewrite(chunk, []);
        else if (staying.length < chunk.items.length) thinned.set(chunk, staying);
      }
      this.chunks = this.chunks.filter((chunk) => chunk.items.length > 0);
      for (const [chunk, staying] of thinned) await this.rewrite(chunk, staying);
    });
  }

  private async rewrite(chunk: Chunk<T>, items: T[]) {
    const key = this.prefix + chunk.number;
    await (items.length > 0 ? writeJson(this.storage, key, items) : this.storage.remove(key));
    this.length += items.length - chunk.items.length;
    chunk.items = items;
  }
}
