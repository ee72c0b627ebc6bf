import type { MemoryDevice } from '../../dev/node/memoryDevice';
import type { Ledger } from './ledger';
import type { World } from './world';

export const QUEUE = /\/(changes|telemetry|leftWork)\//;
const COPY = /\/sent\w+\//;

/** Damages a phone's stored values, and writes down exactly what that and a lack of room may cost. */
export function badDisk(world: World, ledger: Ledger, { device, hardware }: MemoryDevice) {
  const { stored } = hardware;
  const { storage } = device;
  const copiesMatter = world.hazards.includes('restore');
  /** What each value held before it was damaged. */
  const lastSound = new Map<string, string>();
  let clockIsLost = false;

  function noteLoss(key: string, whatIsLeft: string, whole = lastSound.get(key) ?? '[]') {
    if (key.startsWith('damaged:') || !(QUEUE.test(key) || (copiesMatter && COPY.test(key))))
      return;
    for (const entry of JSON.parse(whole)) {
      if (whatIsLeft.includes(JSON.stringify(entry))) continue;
      ledger.destroyed.push(entry.item ?? entry);
      const photoId = entry.item?.change?.data.photoId;
      if (photoId) ledger.photosGivenUp.add(photoId);
    }
  }

  return {
    clockIsLost: () => clockIsLost,

    damageOneValue() {
      const keys = [...stored.keys()];
      const queues = keys.filter((each) => QUEUE.test(each));
      const key = world.pick(queues.length > 0 && world.happens(0.4) ? queues : keys);
      if (!key) return;
      const text = stored.get(key)!;
      const left = world.pick(['{}', text.slice(0, text.length / 2), text.slice(0, -2)]);
      world.count('values damaged');
      clockIsLost ||= key === 'clock';
      noteLoss(key, left);
      stored.set(key, left);
    },

    /** Goes around the phone's own storage, to see a removal while it is still full. */
    watching: (inner: Pick<typeof device, 'storage' | 'photoFiles'>) => ({
      storage: {
        ...inner.storage,
        remove(key: string) {
          if (hardware.get().storageFull && COPY.test(key)) noteLoss(key, '');
          return inner.storage.remove(key);
        },
      },
      photoFiles: {
        ...inner.photoFiles,
        remove(photoId: string) {
          if (hardware.get().storageFull && copiesMatter) ledger.photosGivenUp.add(photoId);
          return inner.photoFiles.remove(photoId);
        },
      },
    }),

    storage: {
      ...storage,
      async set(key: string, text: string) {
        if (hardware.get().storageFull && COPY.test(key)) noteLoss(key, '', text);
        await storage.set(key, text);
        lastSound.set(key, text);
      },
    },
  };
}
