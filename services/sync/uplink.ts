import type { Change } from '../../domain/changes';
import type { LeftWork } from '../../domain/refusedWork';
import type { Credential } from '../account/credential';
import type { Core } from '../core';

/** The requests that one operator's lanes share. */
export function createUplink({ api, device, time }: Core, credential: Credential) {
  return {
    credential,
    clock: device.clock,

    isWorking: () =>
      credential
        .use((token) => api.sendChanges(token, { changes: [] }))
        .then(
          () => true,
          () => false,
        ),

    sendChanges: (changes: Change[], era: number, databaseId?: string) =>
      credential.use(async (token) => {
        const sentAt = await time.sendingTime(era);
        const clockUnchecked = time.isUnchecked(era) || undefined;
        const request = { sentAt, clockUnchecked, databaseId, changes };
        return (await api.sendChanges(token, request)).results;
      }),

    /** Resolves once the office holds the work, with the photo's file if the phone has it. */
    leave: ({ change, error: { code, message } }: LeftWork, photoId?: string | null) =>
      credential.use(async (token) => {
        const jpeg = photoId ? await device.photoFiles.read(photoId) : null;
        await api.leaveWork(token, { change, error: { code, message } }, jpeg);
      }),
  };
}

export type Uplink = ReturnType<typeof createUplink>;

export const HELD_BACK = {
  code: 'held_back',
  message: 'This belongs to a record that the server did not take.',
};
