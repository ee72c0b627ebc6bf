import type { Change, TelemetryType } from '../../domain/changes';
import { LIMITS } from '../../domain/limits';
import type { PositionFix } from '../../domain/records';
import { toEpochMs, toInstant, type Instant } from '../../domain/time';
import type { Credential } from '../account/credential';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { createBatchSender } from './batchSender';
import { sendChanges } from './recordQueue';
import { openTelemetryStore } from './telemetryStore';

export type Telemetry = { sessionId: string; era: number } & (
  { fix: PositionFix; change?: never } | { change: Change<TelemetryType>; fix?: never }
);

const travelTogether = (a: Telemetry, b: Telemetry) =>
  a.sessionId === b.sessionId && a.era === b.era && !a.fix === !b.fix;

interface Neighbours {
  /** Sessions that the server has not heard of yet, whose telemetry must wait. */
  unannounced(): Set<string>;
  onProgress(): void;
}

/** The lane for position fixes, proximity events and tracking reports. */
export async function openTelemetryQueue(
  core: Core,
  credential: Credential,
  neighbours: Neighbours,
) {
  const lane = await openTelemetryStore<Telemetry>(
    core.device.storage,
    KEYS.of(credential.operatorId).telemetry,
  );
  let lastFixSent: Telemetry | undefined;

  async function sendFixes(batch: Telemetry[]) {
    const { sessionId, era } = batch[0]!;
    const { refused } = await core.api.sendFixes(await credential.token(), {
      vehicleSessionId: sessionId,
      sentAt: await core.time.sendingTime(era),
      fixes: batch.map(({ fix }) => fix!),
    });
    const errors = new Map(refused.map(({ index, error }) => [index, error]));
    return batch.map((_, index) => errors.get(index));
  }

  const sender = createBatchSender<Telemetry>({
    largest: LIMITS.fixesPerBatch,
    next(limit): Telemetry[] {
      const waiting = neighbours.unannounced();
      const ready = lane.take(
        limit,
        (item) => !waiting.has(item.sessionId) && !sender.refusals.has(item),
      );
      const batch = ready.filter((item) => travelTogether(item, ready[0]!));
      return batch[0]?.fix ? batch : batch.slice(0, LIMITS.changesPerBatch);
    },
    send: (batch) =>
      batch[0]!.fix
        ? sendFixes(batch)
        : sendChanges(
            core,
            credential,
            batch.map(({ change, era }) => ({ change: change!, era })),
          ),
    async delivered(items) {
      if (items[0]?.fix) lastFixSent = items.at(-1);
      await lane.remove(items);
      neighbours.onProgress();
    },
  });

  const lastFixSentAt = (): Instant | null =>
    lastFixSent?.fix
      ? toInstant(toEpochMs(lastFixSent.fix.at) + core.time.errorOf(lastFixSent.era))
      : null;

  return { lane, sender, lastFixSentAt };
}
