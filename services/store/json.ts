import { Refusal } from '../../domain/refusal';
import type { Storage } from '../device/storage/storage';

export async function readJson<T>(storage: Storage, key: string): Promise<T | null> {
  return JSON.parse((await storage.get(key)) ?? 'null');
}

/** For what the app can do without: a value that cannot be read must not stop it from opening. */
export const readOrNull = <T>(storage: Storage, key: string) =>
  readJson<T>(storage, key).catch(() => null);

/** Rejects in words for the driver, since a failed write must always reach the screen. */
export async function writeJson(storage: Storage, key: string, value: unknown) {
  await storage.set(key, JSON.stringify(value)).catch(notSaved);
}

export function notSaved(): never {
  throw new Refusal(
    'not_saved',
    'Not saved: the phone’s storage is full or failing. Free some space and try again.',
  );
}

export async function removeKeys(storage: Storage, isUnwanted: (key: string) => boolean) {
  for (const key of await storage.keys()) if (isUnwanted(key)) await storage.remove(key);
}
