import { MINUTE } from '../../domain/time';
import type { SyncTrouble } from '../../stores/syncStore';
import type { Accounts } from '../account/accounts';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';

const AT_MOST_EVERY = MINUTE;
const GETS_THROUGH: (SyncTrouble | null)[] = [
  null,
  'phone_storage',
  'app_fault',
  'update_required',
];

/** Sends a changed log after an upload or a pull, when the radio is awake anyway. */
export function uploadErrors({ api, device, errors, stores }: Core, accounts: Accounts) {
  let triedAt = -Infinity;

  return stores.sync.subscribe(async ({ trouble }) => {
    const [unsent, outbox] = [errors.unsent(), accounts.outbox()];
    if (!unsent || !outbox || !GETS_THROUGH.includes(trouble)) return;
    if (Math.abs(device.clock.now() - triedAt) < AT_MOST_EVERY) return;
    triedAt = device.clock.now();
    try {
      await outbox.credential.use((token) => api.sendErrors(token, unsent));
      await errors.markSent(unsent);
    } catch (error) {
      // Only a damaged log is refused. After any other failure it goes with a later request.
      if (error instanceof ApiFailure && error.kind === 'refused') await errors.clear();
    }
  });
}
