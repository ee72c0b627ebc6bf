import type { Operator } from '../../domain/records';
import type { LockOut } from '../../stores/accountStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { removeKeys } from '../store/json';
import { openDamage } from '../sync/damage';
import { openOutbox, type Outbox } from '../sync/outbox';
import { createCredential } from './credential';
import { openStoredAccounts } from './storedAccounts';

/** The outbox of everyone who has work on this phone, and the note of which of them is signed in. */
export async function openPhoneQueues(core: Core, onLockedOut: () => void) {
  const { storage, secrets, photoFiles } = core.device;
  const [stored, damage] = await Promise.all([openStoredAccounts(core), openDamage(storage)]);
  const outboxes = new Map<string, Outbox>();

  async function outboxOf(operatorId: string) {
    if (!outboxes.has(operatorId)) {
      const credential = createCredential(secrets, operatorId, onLockedOut);
      outboxes.set(operatorId, await openOutbox(core, credential, damage));
    }
    return outboxes.get(operatorId)!;
  }
  for (const operatorId of stored.get().operatorIds) await outboxOf(operatorId);

  /** Files that no queue, copy of sent work or ticket draft has a use for. */
  async function findStrayPhotos() {
    let strays = await photoFiles.list();
    for (const [operatorId, outbox] of outboxes) {
      if (strays.length === 0) break;
      // Searched as text, so that even a torn draft keeps its photos.
      const draft = await storage.get(KEYS.of(operatorId).ticketDraft);
      const held = new Set(await outbox.photoIds());
      strays = strays.filter((id) => !held.has(id) && !draft?.includes(id));
    }
    return strays;
  }

  // After damage, a stray photo may be unsent proof, so it goes to the office and is never swept.
  const mayHaveLostRecords = damage.exists() || (!stored.wasFound && outboxes.size === 0);
  for (const photoId of mayHaveLostRecords ? await findStrayPhotos() : [])
    await damage.setAsidePhoto(photoId).catch(core.errors.noting('damage.setAside'));

  const save = (change: { signedIn?: Operator | null; lockOut?: LockOut | null } = {}) =>
    stored.update({ ...change, operatorIds: [...outboxes.keys()] });

  return {
    stored: stored.get,
    save,
    outboxOf,
    outboxes: () => [...outboxes.values()],
    foundDamage: damage.exists(),

    /** Run at start, when no form is open: clears files that were kept but never attached. */
    async sweepPhotos() {
      if (mayHaveLostRecords || core.device.lifecycle.isHeadless()) return;
      for (const photoId of await findStrayPhotos()) await photoFiles.remove(photoId);
    },

    /** Clears an operator off the phone. */
    async remove(operatorId: string) {
      await removeKeys(storage, (key) => key.startsWith(KEYS.of(operatorId).all));
      outboxes.get(operatorId)?.loops.forEach((loop) => loop.stop());
      outboxes.delete(operatorId);
      // An operator who is still listed is found to have nothing at the next start.
      await save().catch(core.errors.noting('accounts.remove'));
    },

    /** Everyone's uploaded photos first, then their sent fixes, and last their sent records. */
    async listSpare() {
      const lists = await Promise.all([...outboxes.values()].map((outbox) => outbox.listSpare()));
      return (lists[0] ?? []).flatMap((_, kind) => lists.flatMap((list) => list[kind]!));
    },
  };
}

export type PhoneQueues = Awaited<ReturnType<typeof openPhoneQueues>>;
