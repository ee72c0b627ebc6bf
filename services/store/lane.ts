import { Mutex } from 'async-mutex';
import type { ZodType } from 'zod';

import type { Storage } from '../device/storage/storage';
import { CHUNK_CHARACTERS, listChunks, readChunk } from './chunks';
import { writeJson } from './json';

interface Chunk<T> {
  number: number;
  items: T[];
  /** What is still stored in place of the items, on a phone too full to mend it. */
  damagedText?: string | null;
}

/** Takes a damaged chunk's text into safe keeping, before the chunk is mended. */
export type SetAside = (key: string, text: string) => Promise<void>;

/** An ordered, stored list. Adding to it is one small key write, however long it has grown. */
export class Lane<T extends object> {
  length: number;
  private readonly writing = new Mutex();

  private constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private chunks: Chunk<T>[],
  ) {
    this.length = chunks.reduce((sum, { items }) => sum + items.length, 0);
  }

  static async open<T extends object>(
    storage: Storage,
    prefix: string,
    schema: ZodType,
    setAside: SetAside,
    onMendFailed: (error: unknown) => void,
  ): Promise<Lane<T>> {
    const chunks = await Promise.all(
      (await listChunks(storage, prefix)).map(async (number) => ({
        number,
        ...(await readChunk<T>(storage, prefix + number, schema)),
      })),
    );
    const lane = new Lane<T>(storage, prefix, chunks);
    for (const chunk of chunks) {
      if (chunk.damagedText === null) continue;
      await setAside(prefix + chunk.number, chunk.damagedText)
        .then(() => lane.rewrite(chunk, chunk.items))
        .catch(onMendFailed);
    }
    return lane;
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
      const hasRoom =
        last && !last.damagedText && JSON.stringify(last.items).length < CHUNK_CHARACTERS;
      const chunk = hasRoom ? last : { number: (last?.number ?? 0) + 1, items: [] };
      await this.rewrite(chunk, [...chunk.items, ...items]);
      if (chunk !== last) this.chunks.push(chunk);
    });
  }

  prepend(items: T[]): Promise<void> {
    return this.writing.runExclusive(async () => {
      const chunk = { number: (this.chunks[0]?.number ?? 1) - 1, items: [] };
      await this.rewrite(chunk, items);
      this.chunks.unshift(chunk);
    });
  }

  /** Swaps each item for a copy, so that nobody who took it earlier can remove it. */
  reissue(): Promise<void> {
    return this.writing.runExclusive(() => {
      for (const chunk of this.chunks) chunk.items = chunk.items.map((item) => ({ ...item }));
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
    chunk.damagedText = null;
  }
}
