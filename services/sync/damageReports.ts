import { z } from 'zod';

import type { LeftWork } from '../../domain/refusedWork';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { openSentLog } from '../store/sentLog';
import { photoIdIn, type Damage } from './damage';
import type { Uplink } from './uplink';

const remainsSchema = z.object({ key: z.string(), text: z.string() });
type Remains = z.infer<typeof remainsSchema>;

function reportOf(remains: Remains): LeftWork {
  const photoId = photoIdIn(remains.key);
  const [type, data, message] = photoId
    ? ['damaged.photo', { photoId }, 'The phone lost the record of what this photo is for.']
    : ['damaged.value', remains, 'Unsent work was damaged on the phone. This was left of it.'];
  return { change: { type, data }, error: { code: 'damaged', message } };
}

const photoIdsOf = (items: Remains[]) => items.flatMap(({ key }) => photoIdIn(key) ?? []);

/** Hands one operator's damaged work to the office, and keeps a copy as of any other sent work. */
export async function openDamageReports(core: Core, uplink: Uplink, damage: Damage) {
  const { storage, photoFiles } = core.device;
  const { operatorId } = uplink.credential;
  const sent = await openSentLog<Remains>(storage, KEYS.of(operatorId).sentDamage, remainsSchema);

  return {
    sent,
    photoIds: async () => photoIdsOf(await sent.all()),

    /** Latest first, so that the sign of damage outlasts the photos that it saves from the sweep. */
    async sendAll() {
      for (const remains of damage.of(operatorId).reverse()) {
        await uplink.leave(reportOf(remains), photoIdIn(remains.key));
        await sent.add([remains], core.time.now()).catch(core.errors.noting('sentLog.add'));
        await damage.remove(remains.key);
      }
    },

    requeueSent: () =>
      sent.drain(async (items) => {
        for (const { key, text } of items) await damage.setAside(key, text);
      }),

    dropExpired: (now: number) =>
      sent.dropExpired(now, async (items) => {
        for (const photoId of photoIdsOf(items)) await photoFiles.remove(photoId);
      }),
  };
}
