import type { ZodType } from 'zod';

import type { Storage } from '../device/storage/storage';
import { parseJson } from './json';

/** Small, because adding an item rewrites its chunk. */
export const CHUNK_CHARACTERS = 8000;

export const listChunks = async (storage: Storage, prefix: string) =>
  (await storage.keys())
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);

/** The items of a torn list, up to the tear. */
function salvage(text: string): unknown[] {
  for (let end = text.lastIndexOf('}'); end > 0; end = text.lastIndexOf('}', end - 1)) {
    const start = parseJson(`${text.slice(0, end + 1)}]`);
    if (Array.isArray(start)) return start;
  }
  return [];
}

/** A chunk's sound items, and its text if any of it is not sound. */
export async function readChunk<T>(storage: Storage, key: string, schema: ZodType) {
  const text = (await storage.get(key)) ?? '';
  const whole = parseJson(text);
  const found: unknown[] = Array.isArray(whole) ? whole : salvage(text);
  const items = found.filter((item): item is T => schema.safeParse(item).success);
  return { items, damagedText: found === whole && items.length === found.length ? null : text };
}
