import { Mutex } from 'async-mutex';

import type { Reading } from '../../domain/position/reading';
import { MINUTE } from '../../domain/time';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';
import type { Outbox } from '../sync/outbox';
import { every, timeSince } from '../time/timers';
import { SILENT_AFTER } from './health';
import { type Progress, readProgress, startProgress } from './progress';
import { HEALTH_CHECK_EVERY, type TrackedSession, trackSession } from './trackedSession';
import { createTrail, type Trail } from './trail';
import { cancelWarnings } from './warnings';

/** Each start begins the search afresh, and a cold receiver needs a minute unbroken. */
const TIME_TO_FIND_SATELLITES = 2 * MINUTE;

/** Keeps the stream of readings running during a vehicle session, and at no other time. */
export function createTracker(core: Core, accounts: Accounts) {
  const { errors } = core;
  const { clock, lifecycle, location, notifications } = core.device;
  const { records, tracking } = core.stores;
  const switching = new Mutex();
  const trails = new WeakMap<Outbox, Trail>();
  let active: TrackedSession | null = null;
  let stopChecking: Unsubscribe | undefined;
  let fromLastRun: Progress | null = null;
  let prompted: TrackedSession | null = null;
  let lastStart = { at: 0, failed: false };

  function begin(progress: Progress) {
    const outbox = accounts.outbox()!;
    if (!trails.has(outbox)) trails.set(outbox, createTrail(core, outbox.credential.operatorId));
    const session = trackSession(core, outbox, progress, trails.get(outbox)!);
    active = session;
    stopChecking = every(clock, HEALTH_CHECK_EVERY, () =>
      needsSwitching(session) ? refresh() : session.checkHealth(),
    );
    tracking.setState({ latest: progress.latest, sentUpTo: progress.sentUpTo });
  }

  /** A stream that is not working may only need asking for again. */
  function needsSwitching(session: TrackedSession) {
    const { started, problem } = tracking.getState();
    if (session.isPaused()) return started;
    if (problem !== 'no_readings') return problem !== null || !started || lastStart.failed;
    return timeSince(clock, lastStart.at) >= TIME_TO_FIND_SATELLITES;
  }

  async function start(session: TrackedSession) {
    const onRefusal = lastStart.failed ? () => null : errors.noting('location.start');
    const accepted = await location.start().then(() => true, onRefusal);
    lastStart = { at: clock.now(), failed: !accepted };
    // A refusal leaves a stream that was running as it was.
    if (accepted && session === active) tracking.setState({ started: true });
  }

  async function stop() {
    tracking.setState({ started: false });
    await Promise.all([
      location.stop().catch(errors.noting('location.stop')),
      cancelWarnings(core),
      active?.flush(),
    ]);
  }

  async function promptOnce(session: TrackedSession) {
    if (prompted === session) return;
    prompted = session;
    await notifications.requestAccess();
    if (session === active) tracking.setState({ mayPrompt: true });
  }

  /** A failed start is repeated at the next check, and a failed stop at the next reading. */
  const refresh = (): Promise<void> =>
    switching.runExclusive(async () => {
      const session = active;
      const hasScreen = !lifecycle.isHeadless();
      if (!session || session.isPaused()) await stop();
      else if (hasScreen) await start(session);
      if (!session || session !== active) return;
      if (hasScreen) void Promise.all([promptOnce(session), session.showTrail()]);
      await session.checkHealth();
    });

  function followRecords() {
    const { session } = records.getState().workday;
    if (!accounts.workspace()) tracking.setState({ trail: [] });
    if (session?.id === active?.id) {
      if (active && active.isPaused() !== (tracking.getState().problem === 'paused'))
        void refresh();
      return;
    }
    stopChecking?.();
    void active?.finish();
    active = null;
    tracking.setState({ ...tracking.getInitialState(), trail: tracking.getState().trail });
    if (session)
      begin(fromLastRun?.sessionId === session.id ? fromLastRun : startProgress(core, session));
    fromLastRun = null;
    // A headless run must first hand over the readings that it was started for.
    if (!session || !lifecycle.isHeadless()) void refresh();
  }

  const unsubscribe = records.subscribe(followRecords);

  return {
    refresh,
    session: () => active,

    /** Carries on with a session that was being tracked moments ago. An older one needs the records. */
    async resume() {
      const outbox = accounts.outbox();
      fromLastRun = outbox && (await readProgress(core, outbox.credential.operatorId));
      if (!fromLastRun || fromLastRun.health?.problem === 'paused') return;
      if (timeSince(clock, fromLastRun.checkedAt) <= SILENT_AFTER) begin(fromLastRun);
    },

    async deliver(readings: Reading[]) {
      if (!active || active.isPaused()) return refresh();
      lastStart.failed = false;
      if (!tracking.getState().started) tracking.setState({ started: true });
      await active.record(readings);
    },

    close() {
      unsubscribe();
      stopChecking?.();
      active?.close();
    },
  };
}

export type Tracker = ReturnType<typeof createTracker>;
