import type { LeftWork } from '../../domain/refusedWork';
import type { Storage } from '../device/storage/storage';
import { KEYS, ownerOfKey } from '../store/format';

/** Followed by its id, this stands in for the key of a photo that has lost its record. */
const PHOTO = 'photo/';

function reportOf(key: string, text: string): LeftWork {
  const [type, data, message] = key.startsWith(PHOTO)
    ? ['damaged.photo', { photoId: key.slice(PHOTO.length) }, 'This photo has lost its record.']
    : ['damaged.value', { key, text }, 'This is what damage left of some unsent work.'];
  return { change: { type, data }, error: { code: 'damaged', message } };
}

/** What is left of damaged work, kept until the office has it. */
export async function openDamage(storage: Storage) {
  const remains = new Map<string, string>();
  for (const key of await storage.keys()) {
    if (key.startsWith(KEYS.damaged))
      remains.set(key.slice(KEYS.damaged.length), (await storage.get(key)) ?? '');
  }

  /** It is reported even if this rejects, as on a full phone. */
  function setAside(key: string, text: string) {
    remains.set(key, text);
    return storage.set(KEYS.damaged + key, text);
  }

  return {
    setAside,
    setAsidePhoto: (photoId: string) => setAside(PHOTO + photoId, ''),
    exists: () => remains.size > 0,

    /** With what is nobody's, which whoever can send first hands in. */
    of: (operatorId: string) =>
      [...remains]
        .map(([key, text]) => ({ key, report: reportOf(key, text) }))
        .filter(({ key }) => (ownerOfKey(key) ?? operatorId) === operatorId),

    async remove(key: string) {
      await storage.remove(KEYS.damaged + key);
      remains.delete(key);
    },
  };
}

export type Damage = Awaited<ReturnType<typeof openDamage>>;
