import type { LeftWork } from '../../domain/refusedWork';
import type { Device } from '../device/device';
import { KEYS, ownerOfKey } from '../store/format';
import type { Uplink } from './uplink';

/** Followed by its id, this stands in for the key of a photo that has lost its record. */
const PHOTO = 'photo/';

function reportOf(key: string, text: string): [LeftWork, photoId?: string] {
  const error = (message: string) => ({ code: 'damaged', message });
  if (!key.startsWith(PHOTO)) {
    const change = { type: 'damaged.value', data: { key, text } };
    return [{ change, error: error('Unsent work was damaged on the phone. This was left of it.') }];
  }
  const photoId = key.slice(PHOTO.length);
  const change = { type: 'damaged.photo', data: { photoId } };
  return [
    { change, error: error('The phone lost the record of what this photo is for.') },
    photoId,
  ];
}

/** What is left of damaged work, kept until the office has it. */
export async function openDamage({ storage, photoFiles }: Device) {
  const remains = new Map<string, string>();
  for (const key of await storage.keys()) {
    if (key.startsWith(KEYS.damaged))
      remains.set(key.slice(KEYS.damaged.length), (await storage.get(key)) ?? '');
  }

  /** Whoever can send first hands in what is nobody's. */
  const keysFor = (operatorId: string) =>
    [...remains.keys()].filter((key) => (ownerOfKey(key) ?? operatorId) === operatorId);

  /** It is reported even if this rejects, as on a full phone. */
  function setAside(key: string, text: string) {
    remains.set(key, text);
    return storage.set(KEYS.damaged + key, text);
  }

  return {
    setAside,
    setAsidePhoto: (photoId: string) => setAside(PHOTO + photoId, ''),
    exists: () => remains.size > 0,
    awaits: (operatorId: string) => keysFor(operatorId).length > 0,

    /** Latest first, so that the sign of damage outlasts the photos that it saves from the sweep. */
    async report(uplink: Uplink) {
      for (const key of keysFor(uplink.credential.operatorId).reverse()) {
        if (!remains.has(key)) continue;
        const [work, photoId] = reportOf(key, remains.get(key)!);
        await uplink.leave(work, photoId);
        if (photoId) await photoFiles.remove(photoId);
        await storage.remove(KEYS.damaged + key);
        remains.delete(key);
      }
    },
  };
}

export type Damage = Awaited<ReturnType<typeof openDamage>>;
