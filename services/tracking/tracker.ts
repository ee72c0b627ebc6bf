import { Mutex } from 'async-mutex';

import type { Reading } from '../../domain/position/reading';
import type { VehicleSession } from '../../domain/records';
import { needsSettling } from '../../domain/workday';
import { MINUTE } from '../../domain/time';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import type { Workspace } from '../sync/workspace';
import { every } from '../time/timers';
import { HEALTH_CHECK_EVERY, watchHealth } from './health';
import { createSessionRecorder } from './sessionRecorder';
import { openTrail, type Trail } from './trail';

/** Each start begins the search afresh, and a cold receiver needs a minute unbroken. */
const TIME_TO_FIND_SATELLITES = 2 * MINUTE;

/** Keeps the stream of readings running during a vehicle session, and at no other time. */
export function createTracker(core: Core, accounts: Accounts) {
  const { location, clock } = core.device;
  const { records, tracking } = core.stores;
  const switching = new Mutex();
  const trails = new WeakMap<Workspace, Promise<Trail | null>>();
  let active: ReturnType<typeof begin> | null = null;
  let lastAskedAt = 0;
  let lastAskFailed = false;

  function begin(session: VehicleSession) {
    const workspace = accounts.signedIn();
    // Tracking never depends on the map's trail.
    if (!trails.has(workspace))
      trails.set(
        workspace,
        openTrail(core, workspace.operator.id).catch(() => null),
      );
    const health = watchHealth(core, workspace, session.id);
    return {
      sessionId: session.id,
      health,
      recorder: createSessionRecorder(core, workspace, session, trails.get(workspace)!),
      stopChecking: every(clock, HEALTH_CHECK_EVERY, () =>
        isWorthRestarting() ? refresh() : health.checkNow(),
      ),
    };
  }

  /** A stream that is not working may only need asking for again. */
  function isWorthRestarting() {
    const { started, problem } = tracking.getState();
    if (problem !== 'no_readings') return problem !== null || !started || lastAskFailed;
    return Math.abs(clock.now() - lastAskedAt) >= TIME_TO_FIND_SATELLITES;
  }

  /** A session forgotten overnight must not start tracking again at the driver's home. */
  function isUnsettled() {
    const { workday } = records.getState();
    return active && !tracking.getState().started && needsSettling(workday, core.time.now());
  }

  /** A failed start is repeated at the next check, and a failed stop at the next reading. */
  const refresh = (): Promise<void> =>
    switching.runExclusive(async () => {
      const wanted = isUnsettled() ? null : active;
      lastAskedAt = clock.now();
      lastAskFailed = false;
      await (wanted ? location.start() : location.stop()).catch(() => (lastAskFailed = true));
      if (!wanted || wanted !== active) return;
      tracking.setState({ started: true });
      await wanted.health.checkNow();
    });

  function followSession() {
    const { session } = records.getState().workday;
    if (!accounts.workspace()) tracking.setState({ trail: [] });
    if (session?.id === active?.sessionId) {
      if (active && !tracking.getState().started) void refresh();
      return;
    }
    active?.stopChecking();
    void active?.recorder.finish();
    tracking.setState({ ...tracking.getInitialState(), trail: tracking.getState().trail });
    active = session && begin(session);
    void refresh();
  }

  const unsubscribe = records.subscribe(followSession);

  return {
    refresh,

    async deliver(readings: Reading[]) {
      const current = active;
      if (!current || isUnsettled()) return refresh();
      lastAskFailed = false;
      if (await current.recorder.record(readings)) await current.health.heardReading();
    },

    close() {
      unsubscribe();
      active?.stopChecking();
    },
  };
}
