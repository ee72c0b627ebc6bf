import type { ZodType } from 'zod';

import { Refusal } from '../../domain/refusal';
import type { Storage } from '../device/storage/storage';

export const NOT_SAVED = 'not_saved';
const PROGRAMMING_ERRORS = [TypeError, RangeError, ReferenceError, SyntaxError];

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null for a value that is missing or damaged. Rejects only if the storage itself fails. */
export async function readStored<T>(storage: Storage, key: string, schema: ZodType<T>) {
  const text = await storage.get(key);
  return text === null ? null : (schema.safeParse(parseJson(text)).data ?? null);
}

/** Rejects in words for the driver, since a failed write must always reach the screen. */
export async function writeJson(storage: Storage, key: string, value: unknown) {
  await storage.set(key, JSON.stringify(value)).catch(notSaved);
}

const storageFailure =
  (message: string) =>
  (cause: unknown): never => {
    if (PROGRAMMING_ERRORS.some((kind) => cause instanceof kind)) throw cause;
    throw new Refusal(NOT_SAVED, message);
  };

export const notSaved = storageFailure(
  'Not saved: the phone’s storage is full or failing. Free some space and try again.',
);
export const notRead = storageFailure('The phone’s storage is locked or failing. Try again.');

export async function removeKeys(storage: Storage, isUnwanted: (key: string) => boolean) {
  for (const key of await storage.keys()) if (isUnwanted(key)) await storage.remove(key);
}
