import { z } from 'zod';

import type { Change, TelemetryType } from '../../domain/changes';
import { LIMITS } from '../../domain/limits';
import type { PositionFix } from '../../domain/records';
import { toEpochMs, toInstant, type Instant } from '../../domain/time';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import type { SetAside } from '../store/lane';
import { createBatchSender } from './batchSender';
import { HELD_BACK, type Leave } from './leftWork';
import { changeSchema } from './queuedChange';
import { openStoredQueue } from './storedQueue';
import { createTelemetryStore } from './telemetryStore';
import type { Uplink } from './uplink';

const FIXES_PER_LEFT_ITEM = 500;

export type Telemetry = { sessionId: string; era: number } & (
  { fix: PositionFix; change?: never } | { change: Change<TelemetryType>; fix?: never }
);

const inSession = z.object({ sessionId: z.string(), era: z.number() });
const telemetrySchema = z.union([
  inSession.extend({ fix: z.object({ at: z.iso.datetime() }) }),
  inSession.extend({ change: changeSchema }),
]);

/** The first item, and those that can share its request. */
function firstGroupOf(items: Telemetry[]) {
  const [first] = items;
  return items.filter(
    ({ sessionId, era, fix }) =>
      sessionId === first?.sessionId && era === first.era && !fix === !first.fix,
  );
}

interface Surroundings {
  setAside: SetAside;
  /** Sessions that the server has not heard of yet, whose telemetry must wait. */
  unannounced(): Set<string>;
  isPaused(): boolean;
  onProgress(): void;
}

/** The lane for position fixes, proximity events and tracking reports. */
export async function openTelemetryQueue(core: Core, uplink: Uplink, around: Surroundings) {
  const keys = KEYS.of(uplink.credential.operatorId);
  const stored = await openStoredQueue<Telemetry>(core, {
    waitingKey: keys.telemetry,
    sentKey: keys.sentTelemetry,
    schema: telemetrySchema,
    setAside: around.setAside,
  });
  const lane = createTelemetryStore(stored);
  let lastFixSent: Telemetry | undefined;

  const fixesRequest = async (batch: Telemetry[]) => ({
    vehicleSessionId: batch[0]!.sessionId,
    sentAt: await core.time.sendingTime(batch[0]!.era),
    fixes: batch.map(({ fix }) => fix!),
  });

  async function sendFixes(batch: Telemetry[]) {
    const { refused } = await uplink.credential.use(async (token) =>
      core.api.sendFixes(token, await fixesRequest(batch)),
    );
    const errors = new Map(refused.map(({ index, error }) => [index, error]));
    return batch.map((_, index) => errors.get(index));
  }

  async function sendEvents(batch: Telemetry[]) {
    const changes = batch.map(({ change }) => change!);
    const results = await uplink.sendChanges(changes, batch[0]!.era);
    return batch.map((_, index) => results[index]!.error);
  }

  async function retire(items: Telemetry[], options?: { keepCopy: boolean }) {
    await lane.retire(items, options);
    around.onProgress();
  }

  const sender = createBatchSender<Telemetry>(uplink, {
    largest: LIMITS.fixesPerBatch,
    next(limit): Telemetry[] {
      if (around.isPaused()) return [];
      const waiting = around.unannounced();
      const batch = firstGroupOf(
        lane.take(limit, (item) => !waiting.has(item.sessionId) && !sender.isSetApart(item)),
      );
      return batch[0]?.fix ? batch : batch.slice(0, LIMITS.changesPerBatch);
    },
    send: (batch) => (batch[0]!.fix ? sendFixes(batch) : sendEvents(batch)),
    delivered(items) {
      if (items[0]?.fix) lastFixSent = items.at(-1);
      return retire(items);
    },
  });

  /** Hands over what has failed, and all that waits for a session which passes the test. */
  async function handOver(isLost: (sessionId: string) => boolean, leave: Leave) {
    const isStuck = (item: Telemetry) => sender.failures.has(item) || isLost(item.sessionId);
    const next = () => firstGroupOf(lane.take(FIXES_PER_LEFT_ITEM, isStuck));
    for (let group = next(); group[0]; group = next()) {
      const [first] = group;
      const items = first.fix ? group : [first];
      const change = first.change ?? { type: 'fixes', data: await fixesRequest(items) };
      await leave({ change, error: sender.failures.get(first) ?? HELD_BACK });
      items.forEach((item) => sender.failures.delete(item));
      await retire(items, { keepCopy: false });
    }
  }

  const lastFixSentAt = (): Instant | null =>
    lastFixSent?.fix
      ? toInstant(toEpochMs(lastFixSent.fix.at) + core.time.errorOf(lastFixSent.era))
      : null;

  return { stored, lane, sender, handOver, lastFixSentAt };
}
