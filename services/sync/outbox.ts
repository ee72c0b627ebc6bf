import { createCredential } from '../account/credential';
import type { Core } from '../core';
import { openRecordQueue, type QueuedChange } from './recordQueue';
import { RetryLoop } from './retryLoop';
import { openTelemetryQueue, type Telemetry } from './telemetryQueue';

export interface OutboxListener {
  onChange(): void;
  /** The server has answered for some records, so a pull would show what it made of them. */
  onRecordsAnswered(): void;
}

const NOBODY: OutboxListener = { onChange() {}, onRecordsAnswered() {} };

/** Everything that one operator has yet to send. It keeps sending after they sign out. */
export async function openOutbox(core: Core, operatorId: string) {
  const credential = createCredential(core.device.secrets, operatorId);
  let listener = NOBODY;
  const onChange = () => listener.onChange();

  const records = await openRecordQueue(core, credential, () => {
    recount();
    void fileLoop.hurry();
    void telemetryLoop.hurry();
    listener.onRecordsAnswered();
  });
  // Kept between changes, so that recording a fix never walks the records lane.
  let unsynced = records.unsynced();
  let unannounced = records.unannounced();
  function recount() {
    unsynced = records.unsynced();
    unannounced = records.unannounced();
    onChange();
  }

  const telemetry = await openTelemetryQueue(core, credential, {
    unannounced: () => unannounced,
    onProgress: onChange,
  });

  const { clock } = core.device;
  const changeLoop = new RetryLoop(clock, records.changes.sendAll, onChange);
  const fileLoop = new RetryLoop(clock, records.files.sendAll, onChange);
  const telemetryLoop = new RetryLoop(clock, telemetry.sender.sendAll, onChange);

  return {
    credential,
    loops: [changeLoop, telemetryLoop, fileLoop],
    listen: (next: OutboxListener) => void (listener = next),
    isEmpty: () => records.lane.isEmpty && telemetry.lane.isEmpty(),
    queued: () => records.lane.take(),
    photoIds: records.photoIds,
    delivered: records.delivered,
    retire: records.retire,

    async addChanges(items: QueuedChange[]) {
      await records.lane.append(items);
      recount();
      void changeLoop.hurry();
    },

    addTelemetry: (items: Telemetry[]) =>
      telemetry.lane.add(items).finally(() => {
        onChange();
        if (items.some(({ sessionId }) => !unannounced.has(sessionId))) void telemetryLoop.nudge();
      }),

    forgetRefusals() {
      for (const { refusals } of [records.changes, records.files, telemetry.sender])
        refusals.clear();
      recount();
    },

    status: () => ({
      unsynced,
      telemetryWaiting: telemetry.lane.count(),
      telemetryRefusal: telemetry.sender.refusals.values().next().value ?? null,
      lastFixSentAt: telemetry.lastFixSentAt(),
    }),
  };
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;
