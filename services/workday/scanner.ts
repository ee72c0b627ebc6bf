import type { Vehicle } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { ScanSetback } from '../../stores/scanStore';
import { messageOf } from '../../utils/errors';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';
import { createVehicleClaims } from './vehicleClaims';

/** Keeps a reader that fails at once from spinning. */
const PAUSE_AFTER_FAILED_READ = SECOND;

/** Listens for the cab tag while the Vehicle Scan screen is open. */
export function createScanner(core: Core, accounts: Accounts) {
  const { nfc, alerts, clock, lifecycle } = core.device;
  const { scan, records } = core.stores;
  const claims = createVehicleClaims(core, accounts);
  let isOpen = false;
  let isChecking = false;
  let reading: AbortController | null = null;

  const isAtWork = () => records.getState().workday.session !== null;

  function stopReading() {
    reading?.abort();
    reading = null;
  }

  /** One at a time, and none once a session has started, so a double read or tap counts once. */
  async function attempt(claim: () => Promise<ScanSetback | null>) {
    if (isChecking || isAtWork()) return;
    isChecking = true;
    stopReading();
    scan.setState({ activity: 'checking' });
    const setback = await claim().catch((error: unknown): ScanSetback => ({
      kind: 'not_saved',
      message: messageOf(error),
    }));
    isChecking = false;
    // Whoever opens the screen next must not find this scan's setback on it.
    scan.setState({ activity: 'resting', setback: isOpen ? setback : null });
    if (setback) alerts.haptic('error');
    if (!nfc.readsInSheet) void listen();
  }

  async function listen() {
    if (!isOpen || reading || isChecking || isAtWork() || scan.getState().nfc !== 'on') return;
    const { signal } = (reading = new AbortController());
    scan.setState({ activity: 'listening' });
    const read = await nfc.read(signal);
    if (signal.aborted) return;
    reading = null;
    if (read.outcome === 'tag') return attempt(() => claims.claimByTag(read.uid));
    if (read.outcome === 'timed_out' && !nfc.readsInSheet) return void listen();

    const failed = read.outcome === 'failed';
    scan.setState({
      activity: 'resting',
      setback: { kind: failed ? 'read_failed' : 'read_stopped' },
    });
    if (failed && !nfc.readsInSheet) clock.after(PAUSE_AFTER_FAILED_READ, () => void listen());
  }

  async function followNfcState() {
    const state = await nfc.state();
    if (!isOpen || state === scan.getState().nfc) return;
    scan.setState({ nfc: state });
    if (state === 'on') return void listen();
    if (reading) scan.setState({ activity: 'resting' });
    stopReading();
  }

  return {
    open(): Unsubscribe {
      isOpen = true;
      const subscriptions = [
        nfc.onStateChange(followNfcState),
        lifecycle.onForeground(followNfcState),
      ];
      void followNfcState();
      return () => {
        isOpen = false;
        stopReading();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        scan.setState(scan.getInitialState());
      };
    },

    /** Clears the last setback and listens again. */
    scanAgain() {
      scan.setState({ setback: null });
      void listen();
    },

    chooseFromList: (vehicle: Vehicle) =>
      attempt(() => claims.claim({ vehicle, method: 'manual' })),

    /** Goes on with the vehicle last scanned: after a warning, or once location has been fixed. */
    async proceed() {
      const { setback } = scan.getState();
      if (setback?.kind === 'location') await attempt(() => claims.claim(setback.claim));
      if (setback?.kind === 'in_use')
        await attempt(() => claims.claim(setback.claim, setback.holder.sessionId));
    },
  };
}
