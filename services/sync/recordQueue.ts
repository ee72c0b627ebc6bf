import { linksOf } from '../../domain/changes';
import type { UnsyncedRecord } from '../../stores/syncStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import type { SetAside } from '../store/lane';
import { createBatchSender, refusalOf } from './batchSender';
import { HELD_BACK, type Leave } from './leftWork';
import {
  photoIdOf,
  photoIdsOf,
  queuedChangeSchema,
  withDependents,
  type QueuedChange,
} from './queuedChange';
import { openStoredQueue } from './storedQueue';
import type { Uplink } from './uplink';

const FILE_IS_GONE = {
  code: 'file_missing',
  message: 'This photo was never uploaded.',
};

interface Surroundings {
  setAside: SetAside;
  leave: Leave;
  /** The database that has acknowledged all that was sent so far. */
  databaseId(): string | undefined;
  /** True while sent work is being put back, which nothing may overtake. */
  isPaused(): boolean;
  onProgress(): void;
}

/**
 * The records lane, and the photo-file lane that rides on it: a photo's entry also stands for its
 * file, so one write commits both. Progress is kept only in memory, since sending twice is safe.
 */
export async function openRecordQueue(core: Core, uplink: Uplink, around: Surroundings) {
  const { photoFiles } = core.device;
  const keys = KEYS.of(uplink.credential.operatorId);
  const stored = await openStoredQueue<QueuedChange>(core, {
    waitingKey: keys.changes,
    sentKey: keys.sentChanges,
    schema: queuedChangeSchema,
    setAside: around.setAside,
    async release(items) {
      for (const photoId of photoIdsOf(items)) await removeUnlessUnsent(photoId);
    },
  });
  const { lane } = stored;

  let acknowledged = new WeakSet<QueuedChange>();
  let fileSent = new WeakSet<QueuedChange>();
  const isDelivered = (item: QueuedChange) =>
    acknowledged.has(item) && (!photoIdOf(item) || fileSent.has(item));
  const delivered = () => lane.take(Infinity, isDelivered);
  const undelivered = () => lane.take(Infinity, (item) => !isDelivered(item));
  const unacknowledged = () => lane.take(Infinity, (item) => !acknowledged.has(item));

  async function removeUnlessUnsent(photoId: string): Promise<void> {
    if (!photoIdsOf(undelivered()).includes(photoId)) await photoFiles.remove(photoId);
  }

  async function uploadedPhotoDeletions() {
    const onPhone = new Set(await photoFiles.list());
    return photoIdsOf([...(await stored.sent.all()), ...delivered()])
      .filter((photoId) => onPhone.has(photoId))
      .map((photoId) => () => removeUnlessUnsent(photoId));
  }

  async function mark(items: QueuedChange[], ...progress: WeakSet<QueuedChange>[]) {
    for (const marks of progress) items.forEach((item) => marks.add(item));
    around.onProgress();
  }

  const changes = createBatchSender<QueuedChange>(uplink, {
    // Well under the server's limit, so that each batch is answered quickly.
    largest: 100,
    next(limit): QueuedChange[] {
      const waiting = around.isPaused() ? [] : unacknowledged();
      const stuck = new Set(withDependents(waiting, changes.isSetApart));
      const ready = waiting.filter((item) => !stuck.has(item)).slice(0, limit);
      const nextEra = ready.findIndex(({ era }) => era !== ready[0]!.era);
      return nextEra === -1 ? ready : ready.slice(0, nextEra);
    },
    async send(batch) {
      const sent = batch.map(({ change }) => change);
      const results = await uplink.sendChanges(sent, batch[0]!.era, around.databaseId());
      results.forEach(({ hasFile }, index) => hasFile && fileSent.add(batch[index]!));
      return batch.map((_, index) => results[index]!.error);
    },
    delivered: (items) => mark(items, acknowledged),
  });

  const files = createBatchSender<QueuedChange>(uplink, {
    largest: 1,
    next: (): QueuedChange[] =>
      lane.take(
        1,
        (item) => acknowledged.has(item) && !isDelivered(item) && !files.isSetApart(item),
      ),
    async send([item]) {
      const photoId = photoIdOf(item!)!;
      const jpeg = await photoFiles.read(photoId);
      if (jpeg)
        await uplink.credential.use((token) => core.api.sendPhotoFile(token, photoId, jpeg));
      else await around.leave({ change: item!.change, error: FILE_IS_GONE });
      return [];
    },
    delivered: (items) => mark(items, fileSent),
  });

  const failureOf = (item: QueuedChange) => changes.failures.get(item) ?? files.failures.get(item);
  const stuck = () => withDependents(undelivered(), (item) => !!failureOf(item));
  const createdBy = (items: QueuedChange[]) =>
    new Set(items.flatMap(({ change }) => linksOf(change).creates));

  return {
    stored,
    changes,
    files,
    delivered,
    /** Records that exist only on this phone so far. */
    unannounced: () => createdBy(unacknowledged()),
    stuckRecords: () => createdBy(stuck()),
    retire: (items: QueuedChange[]) => stored.retire(items.filter(isDelivered)),

    forgetProgress() {
      [acknowledged, fileSent] = [new WeakSet(), new WeakSet()];
      changes.reset();
      files.reset();
    },

    photoIds: async () => photoIdsOf(await stored.all()),
    scannedSessionIds: async () =>
      (await stored.all()).flatMap(({ change }) =>
        change.type === 'session.start' ? change.data.sessionId : [],
      ),
    uploadedPhotoDeletions,

    /** The camera writes for itself, so its failure would never make room as ours do. */
    async leaveRoomForCamera() {
      if (await photoFiles.hasRoom()) return;
      for (const deletion of await uploadedPhotoDeletions())
        if (!(await photoFiles.hasRoom())) await deletion();
    },

    /** They leave the queue together: a scan that outlasted its own end would start tracking again. */
    async handOver(which: 'failed' | 'all', leave: Leave) {
      const items = which === 'all' ? undelivered() : stuck();
      for (const item of items)
        await leave({ change: item.change, error: failureOf(item) ?? HELD_BACK });
      await lane.remove(items.filter((item) => !acknowledged.has(item)));
      for (const { failures } of [changes, files]) items.forEach((item) => failures.delete(item));
      await mark(items, fileSent);
    },

    unsynced(): UnsyncedRecord[] {
      const records = new Map<string, UnsyncedRecord>();
      for (const item of undelivered()) {
        const { id } = linksOf(item.change);
        const refusal = refusalOf(failureOf(item));
        if (!records.get(id)?.refusal) records.set(id, { id, change: item.change, refusal });
      }
      return [...records.values()];
    },
  };
}
