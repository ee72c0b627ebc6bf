import { isKnownToStand, READING_IS_RECENT_FOR } from '../../domain/proximity';
import type { Accounts } from '../account/accounts';
import type { Radio } from '../bluetooth/radio';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';
import { watchWorkers } from './workerWatch';
import { createYardMode } from './yardMode';

/** Listens for worker tags throughout a session, and alerts in yard mode or while it may be moving. */
export function createProximity(core: Core, accounts: Accounts, radio: Radio) {
  const { alerts, bluetooth, clock, lifecycle } = core.device;
  const { proximity, records, tracking } = core.stores;
  const yardMode = createYardMode(core);
  let guard: ReturnType<typeof startGuard> | null = null;

  const isArmed = () =>
    proximity.getState().yardMode || !isKnownToStand(tracking.getState(), core.time.now());

  function startGuard(sessionId: string) {
    const workers = watchWorkers(core, accounts.signedIn(), sessionId, isArmed);
    const share = radio.join({
      onAdvert: workers.hear,
      onProblem: (unavailable) => proximity.setState({ unavailable }),
    });
    share.wantScan(true);
    let hasPrompted = false;
    let cancelReview: Unsubscribe | null = null;

    function review() {
      if (!hasPrompted && tracking.getState().mayPrompt) {
        hasPrompted = true;
        // A refusal comes back as the radio's state.
        bluetooth.requestAccess().catch(core.errors.noting('bluetooth.prompt'));
      }
      const armed = isArmed();
      alerts.keepScreenOn(armed);
      workers.showNearby();
      cancelReview?.();
      // Nothing else would say that the readings have stopped.
      cancelReview = armed ? null : clock.after(READING_IS_RECENT_FOR, review);
    }

    function stop() {
      cancelReview?.();
      share.leave();
      workers.stop();
      alerts.keepScreenOn(false);
      proximity.setState({ unavailable: null });
    }

    return { sessionId, review, stop };
  }

  function follow() {
    // A run of a few seconds would only use up the scans that Android allows.
    if (lifecycle.isHeadless()) return;
    yardMode.follow();
    const sessionId = records.getState().workday.session?.id;
    if (sessionId !== guard?.sessionId) {
      guard?.stop();
      guard = sessionId ? startGuard(sessionId) : null;
    }
    guard?.review();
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
