import { createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from '../../services/device/photoFiles/photoFiles';
import type { Hardware } from './hardware';

/** One IndexedDB database, which refuses writes while the phone's storage is full. */
export function openDisk<Value>(name: string, hardware: Hardware) {
  const store = createStore(name, 'values');
  return {
    get: async (key: string) => (await get<Value>(key, store)) ?? null,
    async set(key: string, value: Value) {
      if (hardware.getState().storageFull) throw new Error('database or disk is full');
      await set(key, value, store);
    },
    remove: (key: string) => del(key, store),
    keys: () => keys<string>(store),
  };
}

export function openPhotoFiles(name: string, hardware: Hardware): PhotoFiles {
  const files = openDisk<Uint8Array<ArrayBuffer>>(name, hardware);
  return {
    async keep(photoId, cameraUri) {
      const picture = await fetch(cameraUri);
      await files.set(photoId, new Uint8Array(await picture.arrayBuffer()));
    },
    async uri(photoId) {
      const jpeg = await files.get(photoId);
      return jpeg && URL.createObjectURL(new Blob([jpeg], { type: 'image/jpeg' }));
    },
    read: files.get,
    remove: files.remove,
    list: files.keys,
    hasRoom: async () => !hardware.getState().storageFull,
  };
}
