import type { Device } from '../device/device';
import { notRead, notSaved } from './json';

/** Deletes one thing that the phone can do without. */
export type Deletion = () => Promise<void>;

/** The same device, on which a write that fails deletes spare things until it succeeds. */
export function withRoomMaking(device: Device, listSpare: () => Promise<Deletion[]>): Device {
  const { storage, photoFiles } = device;
  const latestWrites = new Map<string, () => Promise<void>>();

  async function makingRoom(write: () => Promise<void>) {
    let spare: Deletion[] | undefined;
    for (;;) {
      try {
        return await write().catch(notSaved);
      } catch (error) {
        const deletion = (spare ??= await listSpare()).shift();
        if (!deletion) throw error;
        await deletion();
      }
    }
  }

  async function set(key: string, value: string) {
    // A second try must not undo a later write to the same key.
    const write = async (): Promise<void> =>
      latestWrites.get(key) === write ? storage.set(key, value) : undefined;
    latestWrites.set(key, write);
    try {
      await makingRoom(write);
    } finally {
      if (latestWrites.get(key) === write) latestWrites.delete(key);
    }
  }

  return {
    ...device,
    storage: {
      set,
      get: (key) => storage.get(key).catch(notRead),
      keys: () => storage.keys().catch(notRead),
      remove(key) {
        latestWrites.delete(key);
        return storage.remove(key).catch(notSaved);
      },
    },
    photoFiles: { ...photoFiles, keep: (id, uri) => makingRoom(() => photoFiles.keep(id, uri)) },
  };
}
