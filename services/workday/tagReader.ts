import { SECOND } from '../../domain/time';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';

/** Keeps a reader that fails at once from spinning. */
const PAUSE_AFTER_FAILED_READ = SECOND;

/** Listens for the cab tag while the Vehicle Scan screen is open. */
export function createTagReader({ device, stores }: Core, onTag: (uid: string) => void) {
  const { nfc, clock, lifecycle } = device;
  const { scan, records, account } = stores;
  let reading: AbortController | null = null;

  // A system sheet opens unasked only for a driver's first scan, never after leaving a vehicle.
  let isFirstRead = true;
  account.subscribe((now, before) => (isFirstRead ||= now.operator?.id !== before.operator?.id));
  records.subscribe(({ workday }, before) => {
    if (workday.session ?? before.workday.session) isFirstRead = false;
  });

  function stop() {
    if (reading) scan.setState({ activity: 'resting' });
    reading?.abort();
    reading = null;
  }

  async function listen() {
    const { isOpen, activity, nfc: state } = scan.getState();
    if (!isOpen || activity !== 'resting' || state !== 'on') return;
    if (records.getState().workday.session) return;
    isFirstRead = false;
    const { signal } = (reading = new AbortController());
    scan.setState({ activity: 'listening' });
    const read = await nfc.read(signal);
    if (signal.aborted) return;
    stop();
    if (read.outcome === 'tag') return onTag(read.uid);
    if (read.outcome === 'timed_out' && !nfc.readsInSheet) return listenUnasked();

    const failed = read.outcome === 'failed';
    scan.setState({ setback: { kind: failed ? 'read_failed' : 'read_stopped' } });
    if (failed) clock.after(PAUSE_AFTER_FAILED_READ, listenUnasked);
  }

  function listenUnasked(): void {
    if (isFirstRead || !nfc.readsInSheet) void listen();
  }

  async function followNfcState() {
    const state = await nfc.state();
    if (!scan.getState().isOpen || state === scan.getState().nfc) return;
    scan.setState({ nfc: state });
    if (state === 'on') listenUnasked();
    else stop();
  }

  return {
    listen,
    listenUnasked,
    stop,

    open(): Unsubscribe {
      scan.setState({ isOpen: true });
      const subscriptions = [
        nfc.onStateChange(followNfcState),
        lifecycle.onForeground(followNfcState),
      ];
      void followNfcState();
      return () => {
        stop();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        scan.setState({ isOpen: false, nfc: null, setback: null });
      };
    },
  };
}
