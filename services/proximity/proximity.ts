import { SECOND } from '../../domain/time';
import type { Accounts } from '../account/accounts';
import type { Radio } from '../bluetooth/radio';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';
import { every } from '../time/timers';
import { watchWorkers } from './workerWatch';
import { createYardMode } from './yardMode';

/** Arms the alerts while a session is open and the vehicle is moving or in yard mode. */
export function createProximity(core: Core, accounts: Accounts, radio: Radio) {
  const { alerts, bluetooth, clock } = core.device;
  const { proximity, records, tracking } = core.stores;
  const yardMode = createYardMode(core);
  let guard: ReturnType<typeof startGuard> | null = null;

  function startGuard(sessionId: string) {
    const workers = watchWorkers(core, accounts.signedIn(), sessionId);
    // A refusal comes back as the radio's state.
    bluetooth.requestAccess().catch(() => {});
    const share = radio.join({
      onAdvert: workers.hear,
      onProblem: (unavailable) => proximity.setState({ unavailable }),
    });
    let stopExpiring: Unsubscribe | null = null;

    function arm(armed: boolean) {
      if (armed === (stopExpiring !== null)) return;
      stopExpiring?.();
      stopExpiring = armed ? every(clock, SECOND, workers.showNearby) : null;
      share.wantScan(armed);
      alerts.keepScreenOn(armed);
      if (!armed) proximity.setState({ nearby: [], alerting: false });
    }

    function stop() {
      arm(false);
      share.leave();
      proximity.setState({ unavailable: null });
    }

    return { sessionId, arm, stop };
  }

  function follow() {
    yardMode.follow();
    const { started, moving, problem } = tracking.getState();
    // Android's Bluetooth prompt sends the app to the background, where tracking cannot be started.
    const sessionId = started ? records.getState().workday.session?.id : undefined;
    if (sessionId !== guard?.sessionId) {
      guard?.stop();
      guard = sessionId ? startGuard(sessionId) : null;
    }
    // Without a position, the vehicle may be moving.
    guard?.arm(moving || problem !== null || proximity.getState().yardMode);
  }

  const subscriptions = [records.subscribe(follow), tracking.subscribe(follow)];

  return {
    load: yardMode.load,
    setYardMode(on: boolean) {
      yardMode.set(on);
      follow();
    },
    dismiss: () => proximity.setState({ alerting: false }),
    close() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      guard?.stop();
    },
  };
}
