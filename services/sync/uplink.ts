import type { Change } from '../../domain/changes';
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
  };
}

export type Uplink = ReturnType<typeof createUplink>;
