import { linksOf, type Change } from '../../domain/changes';
import type { UnsyncedRecord } from '../../stores/syncStore';
import type { Credential } from '../account/credential';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { Lane } from '../store/lane';
import { createBatchSender } from './batchSender';

/** Well under the server's limit, so that each batch is answered quickly. */
const CHANGES_PER_REQUEST = 100;
const FILE_IS_GONE = {
  code: 'file_missing',
  message: 'The photo’s file is no longer on this phone.',
};

export interface QueuedChange {
  change: Change;
  era: number;
}

const photoIdOf = ({ change }: QueuedChange) =>
  change.type === 'photo.add' ? change.data.photoId : null;

/** The items, which must share an era, in one request. */
export async function sendChanges(
  { api, time }: Core,
  credential: Credential,
  items: QueuedChange[],
) {
  const token = await credential.token();
  const request = {
    sentAt: await time.sendingTime(items[0]!.era),
    changes: items.map(({ change }) => change),
  };
  return (await api.sendChanges(token, request)).results.map(({ error }) => error);
}

/**
 * The records lane, and the photo-file lane that rides on it: a photo's entry also stands for its
 * file, so one write commits both. Progress is kept only in memory, since sending twice is safe.
 */
export async function openRecordQueue(core: Core, credential: Credential, onProgress: () => void) {
  const { storage, photoFiles } = core.device;
  const lane = await Lane.open<QueuedChange>(storage, KEYS.of(credential.operatorId).changes);
  const acknowledged = new WeakSet<QueuedChange>();
  const fileSent = new WeakSet<QueuedChange>();
  const isDelivered = (item: QueuedChange) =>
    acknowledged.has(item) && (!photoIdOf(item) || fileSent.has(item));

  const markAll = (marks: WeakSet<QueuedChange>) => async (items: QueuedChange[]) => {
    items.forEach((item) => marks.add(item));
    onProgress();
  };

  function nextChanges(limit: number): QueuedChange[] {
    const heldBack = new Set<string | null>();
    const ready = lane.take(limit, (item) => {
      if (acknowledged.has(item)) return false;
      const { creates, needs } = linksOf(item.change);
      const mustWait = changes.refusals.has(item) || needs.some((id) => heldBack.has(id));
      if (mustWait) creates.forEach((id) => heldBack.add(id));
      else creates.forEach((id) => heldBack.delete(id));
      return !mustWait;
    });
    const nextEra = ready.findIndex(({ era }) => era !== ready[0]!.era);
    return nextEra === -1 ? ready : ready.slice(0, nextEra);
  }

  const changes = createBatchSender<QueuedChange>({
    largest: CHANGES_PER_REQUEST,
    next: nextChanges,
    send: (batch) => sendChanges(core, credential, batch),
    delivered: markAll(acknowledged),
  });

  const files = createBatchSender<QueuedChange>({
    largest: 1,
    next: (): QueuedChange[] =>
      lane.take(
        1,
        (item) => acknowledged.has(item) && !isDelivered(item) && !files.refusals.has(item),
      ),
    async send([item]) {
      const photoId = photoIdOf(item!)!;
      const jpeg = await photoFiles.read(photoId);
      if (!jpeg) return [FILE_IS_GONE];
      await core.api.sendPhotoFile(await credential.token(), photoId, jpeg);
      return [];
    },
    delivered: markAll(fileSent),
  });

  return {
    lane,
    changes,
    files,
    delivered: () => lane.take(Infinity, isDelivered),
    photoIds: () => lane.take().flatMap((item) => photoIdOf(item) ?? []),

    /** Records that exist only on this phone so far. */
    unannounced: () =>
      new Set(
        lane
          .take(Infinity, (item) => !acknowledged.has(item))
          .flatMap(({ change }) => linksOf(change).creates),
      ),

    /** Entries go before files: a stray file is swept up later, but a stray entry would fail. */
    async retire(items: QueuedChange[]) {
      await lane.remove(items);
      for (const photoId of items.map(photoIdOf)) if (photoId) await photoFiles.remove(photoId);
    },

    unsynced(): UnsyncedRecord[] {
      const records = new Map<string, UnsyncedRecord>();
      for (const item of lane.take(Infinity, (each) => !isDelivered(each))) {
        const { id } = linksOf(item.change);
        const refusal = changes.refusals.get(item) ?? files.refusals.get(item) ?? null;
        if (!records.get(id)?.refusal) records.set(id, { id, change: item.change, refusal });
      }
      return [...records.values()];
    },
  };
}
