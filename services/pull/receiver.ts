import type { Operator } from '../../domain/records';
import { MINUTE } from '../../domain/time';
import type { SyncPage } from '../../domain/wire';
import type { Core } from '../core';
import { announceNews } from '../sync/news';
import type { Outbox } from '../sync/outbox';
import { RetryLoop } from '../sync/retryLoop';
import { every, resultWithin } from '../time/timers';
import { createLiveLink } from './liveLink';
import type { Snapshot } from './snapshot';

/** Catches what a dead socket would have said, such as a takeover while the screen is locked. */
const PULL_AT_LEAST_EVERY = 2 * MINUTE;
export const WAIT_FOR_OWN_UPLOAD_MS = 100;

interface ReceiverListener {
  /** The snapshot has a new page, and these queued changes may not be in it. */
  onPage(queued: ReturnType<Outbox['queued']>): void;
  onOperator(operator: Operator): void;
  /** A pull has ended, well or badly. */
  onPullEnded(): void;
}

/** Keeps the snapshot up to date, by pulls that the socket, the outbox and a timer prompt. */
export function createReceiver(
  core: Core,
  outbox: Outbox,
  snapshot: Snapshot,
  listener: ReceiverListener,
) {
  const { api, device, errors, stores, time } = core;
  let lastPullStartedAt = -Infinity;
  let pullsStarted = 0;
  let closed = false;

  /** A run with no screen may last only seconds, which would not repay a socket. */
  async function listen() {
    const token = await outbox.credential.token();
    if (!closed && !device.lifecycle.isHeadless()) liveLink.connectAs(token);
  }

  async function fetchPage() {
    const cursor = snapshot.read().lastPull?.cursor ?? null;
    return outbox.credential.use((token) => time.measuring(() => api.pull(token, cursor)));
  }

  /** Each page is shown and stored as it comes, so a weak signal never has to start again. */
  async function pull() {
    lastPullStartedAt = device.clock.now();
    pullsStarted += 1;
    // Only what the server had before this pull began is sure to be in it, and only by its end.
    const delivered = outbox.delivered();
    // A server in trouble turns sockets away, and each of those would cut the backoff short.
    if (!pullLoop.trouble) await listen();

    let page: SyncPage;
    do {
      page = await fetchPage();
      // After a restore this puts sent work back in the queue, before a page without it is shown.
      await outbox.checkDatabase(page);
      await listen();
      if (closed) return;
      const before = stores.records.getState();
      const stored = snapshot.absorb(page);
      const pulled = new Set(page.more ? [] : delivered);
      if (page.operator) listener.onOperator(page.operator);
      listener.onPage(outbox.queued().filter((item) => !pulled.has(item)));
      announceNews(core, before, stores.records.getState());
      // A full phone must still show the other pages. Storing the last tries them all again.
      await (page.more ? stored.catch(errors.noting('pull.page')) : stored);
    } while (page.more);
    await outbox.retire(delivered);
  }

  const pullLoop: RetryLoop = new RetryLoop(
    device.clock,
    pull,
    listener.onPullEnded,
    errors.noting('pull'),
  );
  const liveLink = createLiveLink(core.realtime, device.clock, async () => {
    for (const loop of outbox.loops) if (loop.trouble === 'no_answer') void loop.runNow();
    // Most events are echoes of this phone's own upload, whose answer starts a pull anyway.
    const pullsBefore = pullsStarted;
    await resultWithin(device.clock, WAIT_FOR_OWN_UPLOAD_MS, outbox.changeLoop.idle);
    if (pullsStarted === pullsBefore) void pullLoop.runNow();
  });

  function pullIfDue() {
    if (Math.abs(device.clock.now() - lastPullStartedAt) >= PULL_AT_LEAST_EVERY)
      void pullLoop.schedule();
  }

  const subscriptions = [
    every(device.clock, PULL_AT_LEAST_EVERY / 4, pullIfDue),
    device.lifecycle.onForeground(liveLink.reconnect),
    device.network.watch((connected) => void (connected && liveLink.reconnect())),
  ];

  return {
    pullLoop,
    close() {
      closed = true;
      pullLoop.stop();
      liveLink.close();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
