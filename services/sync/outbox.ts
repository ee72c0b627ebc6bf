import { toEpochMs } from '../../domain/time';
import type { Credential } from '../account/credential';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';
import { ownerOfKey } from '../store/format';
import type { Deletion } from '../store/makeRoom';
import { isWorthWaitingFor, refusalOf } from './batchSender';
import type { Damage } from './damage';
import { openLeftWork, type Leave } from './leftWork';
import type { QueuedChange } from './queuedChange';
import { openRecordQueue } from './recordQueue';
import { openRestoreWatch } from './restoreWatch';
import { RetryLoop, type Job } from './retryLoop';
import { openTelemetryQueue, type Telemetry } from './telemetryQueue';
import { createUplink } from './uplink';

export interface OutboxListener {
  onChange(): void;
  /** The server has answered for some records, so a pull would show what it made of them. */
  onRecordsAnswered(): void;
}

const NOBODY: OutboxListener = { onChange() {}, onRecordsAnswered() {} };

/** Everything that one operator has yet to send. It keeps sending after they sign out. */
export async function openOutbox(core: Core, credential: Credential, damage: Damage) {
  const { clock } = core.device;
  const { operatorId } = credential;
  const uplink = createUplink(core, credential);
  let listener = NOBODY;
  let handingOver = 0;
  const onChange = () => listener.onChange();

  const watch = await openRestoreWatch(core, operatorId, {
    async requeue() {
      records.forgetProgress();
      telemetry.sender.reset();
      await records.stored.requeueSent();
      await telemetry.lane.requeueSent();
      await left.stored.requeueSent();
    },
    afterRequeue() {
      recount();
      for (const loop of loops) void loop.runNow();
    },
    async dropExpired(now) {
      for (const keeper of keepers) await keeper.dropExpired(now);
      await records.leaveRoomForCamera();
    },
  });
  const shared = {
    setAside: damage.setAside,
    isPaused: () => watch.isRequeueing() || handingOver > 0,
  };
  const left = await openLeftWork(core, credential, damage);

  const records = await openRecordQueue(core, uplink, {
    ...shared,
    leave: left.leave,
    databaseId: watch.databaseId,
    onProgress() {
      recount();
      void fileLoop.runNow();
      void telemetryLoop.runNow();
      listener.onRecordsAnswered();
    },
  });
  // Kept between changes, so that recording a fix never walks the records lane.
  let unsynced = records.unsynced();
  let unannounced = records.unannounced();
  function recount() {
    unsynced = records.unsynced();
    unannounced = records.unannounced();
    onChange();
  }

  const telemetry = await openTelemetryQueue(core, uplink, {
    ...shared,
    unannounced: () => unannounced,
    onProgress: onChange,
  });

  const keepers = [records.stored, telemetry.stored, left.stored];

  const sendChanges = () =>
    records.changes.sendAll().catch(async (error: unknown) => {
      if (!(error instanceof ApiFailure && error.kind === 'restored')) throw error;
      await watch.check(await core.api.readTime());
    });
  const loopFor = (name: string, job: Job) =>
    new RetryLoop(clock, job, onChange, core.errors.noting(`send.${name}`));
  const changeLoop = loopFor('changes', sendChanges);
  const fileLoop = loopFor('files', records.files.sendAll);
  const telemetryLoop = loopFor('telemetry', telemetry.sender.sendAll);
  const leftWorkLoop = loopFor('leftWork', left.sendAll);
  const loops = [changeLoop, telemetryLoop, fileLoop, leftWorkLoop];
  const senders = [records.changes, records.files, telemetry.sender];

  const ageOf = (item: QueuedChange | Telemetry) =>
    core.time.now() - toEpochMs((item.change ?? item.fix).at) - core.time.errorOf(item.era);

  /** Sending pauses meanwhile, so that nothing is both applied and left. */
  async function handOver(which: 'failed' | 'all', leave: Leave) {
    const stuck = records.stuckRecords();
    handingOver += 1;
    try {
      await telemetry.handOver((sessionId) => which === 'all' || stuck.has(sessionId), leave);
      await records.handOver(which, leave);
      if (which === 'all') await left.sendAll(leave);
      senders.forEach((sender) => sender.reset());
    } finally {
      handingOver -= 1;
      for (const loop of loops) void loop.restart();
    }
  }

  return {
    credential,
    loops,
    changeLoop,
    listen: (next: OutboxListener) => void (listener = next),
    isEmpty: () =>
      records.stored.lane.isEmpty &&
      telemetry.lane.isEmpty() &&
      left.stored.lane.isEmpty &&
      damage.of(operatorId).length === 0 &&
      !watch.isRequeueing(),
    countToLeave: () =>
      left.stored.lane.length + damage.of(operatorId).filter(({ key }) => ownerOfKey(key)).length,
    keepsSentWork: () => keepers.some(({ sent }) => !sent.isEmpty()),
    queued: () => records.stored.lane.take(),
    photoIds: async () => [...(await records.photoIds()), ...(await left.photoIds())],
    scannedSessionIds: records.scannedSessionIds,
    delivered: records.delivered,
    retire: records.retire,
    checkDatabase: watch.check,

    async addChanges(items: QueuedChange[]) {
      await records.stored.lane.append(items);
      recount();
      void changeLoop.runNow();
    },

    addTelemetry: (items: Telemetry[]) =>
      telemetry.lane.add(items).finally(() => {
        onChange();
        if (items.some(({ sessionId }) => !unannounced.has(sessionId)))
          void telemetryLoop.schedule();
      }),

    forgetFailures() {
      for (const { failures } of senders) failures.clear();
      recount();
    },

    /** Some items have failed, and there is no point in waiting for any of them. */
    isAtDeadEnd() {
      const failed = [
        ...records.changes.failures,
        ...records.files.failures,
        ...telemetry.sender.failures,
      ];
      return (
        failed.length > 0 && !failed.some(([item, error]) => isWorthWaitingFor(error, ageOf(item)))
      );
    },

    /** Hands the office all that has failed, with what depends on it, and stops sending it. */
    leaveFailed: () => handOver('failed', left.leave),
    /** For a queue whose own token is no use: `leave` is that of another outbox. */
    leaveAll: (leave: Leave) => handOver('all', leave),
    leave: left.leave,

    /** What a full phone can delete, in the order in which it can best be spared. */
    async listSpare(): Promise<Deletion[][]> {
      const unlessNeeded = (deletions: Deletion[]) =>
        deletions.map((deletion) => async () => (watch.isRequeueing() ? undefined : deletion()));
      const copies = [telemetry, records].map(({ stored }) => stored.sent.deletions());
      return [await records.uploadedPhotoDeletions(), ...copies].map(unlessNeeded);
    },

    status: () => ({
      unsynced,
      telemetryWaiting: telemetry.lane.count(),
      telemetryRefusal: refusalOf(telemetry.sender.failures.values().next().value),
      lastFixSentAt: telemetry.lastFixSentAt(),
      tokenProblem: credential.problem(),
    }),
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
