import type { Action, RecordChangeType, TelemetryType } from '../../domain/changes';
import type { Operator } from '../../domain/records';
import { replayChanges } from '../../domain/replay/replayChanges';
import { shiftedChange } from '../../domain/replay/shiftedChange';
import { MINUTE, toInstant } from '../../domain/time';
import type { SyncPage } from '../../domain/wire';
import { workdayOf } from '../../domain/workday';
import type { SyncTrouble } from '../../stores/syncStore';
import type { Core } from '../core';
import { KEYS } from '../store/format';
import { readOrNull, writeJson } from '../store/json';
import { openSnapshot } from '../store/snapshot';
import { every } from '../time/timers';
import { createLiveLink } from './liveLink';
import { announceNews } from './news';
import type { Outbox } from './outbox';
import type { QueuedChange } from './recordQueue';
import { RetryLoop } from './retryLoop';

/** Catches what a dead socket would have said, such as a takeover while the screen is locked. */
const PULL_AT_LEAST_EVERY = 2 * MINUTE;
const WORST_TROUBLE_FIRST: SyncTrouble[] = ['needs_password', 'phone_storage', 'offline', 'server'];
const SCANS_REMEMBERED = 20;

/** The signed-in operator's records: pulled, overlaid with their queue, and shown in the stores. */
export async function openWorkspace(core: Core, operator: Operator, outbox: Outbox) {
  const { api, device, stores, time } = core;
  const keys = KEYS.of(operator.id);
  const snapshot = await openSnapshot(device.storage, keys.snapshot);
  let scannedHere = (await readOrNull<string[]>(device.storage, keys.scannedHere)) ?? [];
  let records = snapshot.records;
  let lastPullStartedAt = -Infinity;
  let networkIsUp = true;
  let closed = false;
  let storing: Promise<unknown> = Promise.resolve();

  function showRecords(base: typeof records, items: QueuedChange[]) {
    const changes = items.map(({ change, era }) => shiftedChange(change, time.errorOf(era)));
    records = replayChanges(base, changes, operator);
    const day = snapshot.lastPull?.day ?? null;
    if (!closed)
      stores.records.setState({ ...records, day, workday: workdayOf(records, scannedHere) });
  }

  function showStatus() {
    const troubles = [...loops.map((loop) => loop.trouble), networkIsUp ? null : 'offline'];
    const trouble = WORST_TROUBLE_FIRST.find((each) => troubles.includes(each)) ?? null;
    const lastPullAt = snapshot.lastPull?.serverTime ?? null;
    if (!closed) stores.sync.setState({ ...outbox.status(), trouble, lastPullAt });
  }

  async function fetchPages(token: string) {
    let pages: SyncPage[] = [];
    do {
      const cursor = (pages.at(-1) ?? snapshot.lastPull)?.cursor ?? null;
      const page = await time.measuring(() => api.pull(token, cursor));
      pages = page.reset ? [page] : [...pages, page];
    } while (pages.at(-1)!.more);
    return pages;
  }

  async function pull() {
    lastPullStartedAt = device.clock.now();
    // Only what the server had before this pull began is sure to be in it.
    const covered = outbox.delivered();
    const token = await outbox.credential.token();
    // A server in trouble turns sockets away, and each of those would cut the backoff short.
    if (!closed && !pullLoop.trouble) liveLink.connectAs(token);
    const pages = await fetchPages(token);
    if (closed) return;
    liveLink.connectAs(token);
    networkIsUp = true;

    const before = stores.records.getState();
    const stored = snapshot.absorb(pages);
    storing = stored.catch(() => {});
    const pulled = new Set(covered);
    showRecords(
      snapshot.records,
      outbox.queued().filter((item) => !pulled.has(item)),
    );
    announceNews(core, before, stores.records.getState());
    await stored;
    await outbox.retire(covered);
  }

  const pullLoop: RetryLoop = new RetryLoop(device.clock, pull, showStatus);
  const loops = [...outbox.loops, pullLoop];
  const liveLink = createLiveLink(core.realtime, device.clock, () => {
    for (const loop of loops)
      if (loop === pullLoop || loop.trouble === 'offline') void loop.hurry();
  });

  function pullIfDue() {
    if (Math.abs(device.clock.now() - lastPullStartedAt) >= PULL_AT_LEAST_EVERY)
      void pullLoop.nudge();
  }

  outbox.listen({ onChange: showStatus, onRecordsAnswered: () => void pullLoop.hurry() });
  const subscriptions = [
    every(device.clock, PULL_AT_LEAST_EVERY / 4, pullIfDue),
    device.lifecycle.onForeground(liveLink.reconnect),
    device.network.watch((connected) => {
      networkIsUp = connected;
      if (connected) liveLink.reconnect();
      showStatus();
    }),
  ];

  return {
    operator,
    outbox,
    pullLoop,
    pullIfDue,

    show() {
      showRecords(snapshot.records, outbox.queued());
      showStatus();
    },

    /** Resolves once the actions are stored, all or none, by one key write. */
    async commit(...actions: Action<RecordChangeType>[]) {
      const items = actions.map((action) => ({
        change: { id: device.newId(), at: time.stamp(), ...action },
        era: time.era(),
      }));
      await outbox.addChanges(items);
      showRecords(records, items);
    },

    report(action: Action<TelemetryType>) {
      const change = { id: device.newId(), at: toInstant(time.now()), ...action };
      return outbox.addTelemetry([{ sessionId: action.data.sessionId, era: time.era(), change }]);
    },

    /** Called before the scan is committed; an id that never becomes a session does no harm. */
    async noteScannedHere(sessionId: string) {
      const ids = [...scannedHere, sessionId].slice(-SCANS_REMEMBERED);
      await writeJson(device.storage, keys.scannedHere, ids);
      scannedHere = ids;
    },

    /** Resolves once nothing more will be written. */
    async close() {
      closed = true;
      pullLoop.stop();
      liveLink.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await storing;
    },
  };
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;
