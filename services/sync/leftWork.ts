import { z } from 'zod';

import type { LeftWork } from '../../domain/refusedWork';
import type { Credential } from '../account/credential';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import type { Damage } from './damage';
import { openStoredQueue } from './storedQueue';

export const HELD_BACK = {
  code: 'held_back',
  message: 'This belongs to a record that the server did not take.',
};

/** Resolves once the office holds the work, with its photo's file if that can be sent. */
export type Leave = (work: LeftWork) => Promise<void>;

const leftWorkSchema = z.object({
  change: z.object({ type: z.string(), data: z.object() }),
  error: z.object({ code: z.string(), message: z.string() }),
});

const photoIdOf = ({ change: { type, data } }: LeftWork) =>
  type !== 'photo.remove' && 'photoId' in data ? String(data.photoId) : null;
const photoIdsOf = (items: LeftWork[]) => items.flatMap((work) => photoIdOf(work) ?? []);

/** Work that is handed to the office unapplied. After a restore it goes again, but only that way. */
export async function openLeftWork(core: Core, credential: Credential, damage: Damage) {
  const { api, device, errors } = core;
  const keys = KEYS.of(credential.operatorId);
  const stored = await openStoredQueue<LeftWork>(core, {
    waitingKey: keys.leftWork,
    sentKey: keys.sentLeftWork,
    schema: leftWorkSchema,
    setAside: damage.setAside,
    async release(items) {
      for (const photoId of photoIdsOf(items)) await device.photoFiles.remove(photoId);
    },
  });

  async function send(work: LeftWork, token: string) {
    const { code, message } = work.error;
    const post = (jpeg: Uint8Array | null, note = '') =>
      api.leaveWork(token, { ...work, error: { code, message: message + note } }, jpeg);
    const photoId = photoIdOf(work);
    if (!photoId) return post(null);
    const jpeg = await device.photoFiles.read(photoId).catch(errors.noting('leftWork.read'));
    if (!jpeg) return post(null, ' The phone has no readable file for it.');
    await post(jpeg).catch((error: unknown) => {
      if (!(error instanceof ApiFailure && error.kind === 'too_large')) throw error;
      return post(null, ' Its file is too large to send.');
    });
  }

  const leave: Leave = async (work) => {
    await credential.use((token) => send(work, token));
    await stored.retire([work]);
  };

  return {
    stored,
    leave,
    photoIds: async () => photoIdsOf(await stored.all()),

    async sendAll(handOver = leave) {
      for (const work of stored.lane.take()) {
        await handOver(work);
        await stored.lane.remove([work]);
      }
      // Latest first, so that the sign of damage outlasts the photos that it saves from the sweep.
      for (const { key, report } of damage.of(credential.operatorId).reverse()) {
        await handOver(report);
        await damage.remove(key);
      }
    },
  };
}
