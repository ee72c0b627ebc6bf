import { EDDYSTONE_SERVICE } from '../../domain/proximity';
import { MINUTE, SECOND } from '../../domain/time';
import type { RadioProblem } from '../../stores/proximityStore';
import type { Advert, BluetoothState } from '../device/bluetooth/bluetooth';
import type { Device } from '../device/device';
import type { Unsubscribe } from '../device/unsubscribe';

/** Android quietly weakens a scan that has run for as little as 5 min. */
const RESTART_EVERY = 4 * MINUTE;
/** Android also fails a sixth start within 30 s. */
const RETRY_AFTER = 8 * SECOND;

export interface RadioListener {
  onProblem(problem: RadioProblem | null): void;
  onAdvert(advert: Advert): void;
}

/** The one owner of the Bluetooth scan, which worker tags and the chip reader share. */
export function createRadio({ bluetooth, clock }: Device, readerService: string) {
  /** Each listener, and whether it needs the scan running. */
  const listeners = new Map<RadioListener, boolean>();
  let state: BluetoothState | null = null;
  let scanFailed = false;
  let stopWatching: Unsubscribe | null = null;
  let stopScan: Unsubscribe | null = null;

  const problem = () => (state !== 'on' ? state : scanFailed ? 'scan_failed' : null);
  const tellAll = () => listeners.forEach((_, listener) => listener.onProblem(problem()));

  function noteScan(failed: boolean) {
    if (failed === scanFailed) return;
    scanFailed = failed;
    tellAll();
  }

  function startScan() {
    stopScan?.();
    const timers = [
      clock.after(RESTART_EVERY, startScan),
      // A scan says nothing when it works, so one that has not failed by now is working.
      clock.after(2 * SECOND, () => noteScan(false)),
    ];
    const stop = bluetooth.scan([EDDYSTONE_SERVICE, readerService], {
      onAdvert: (advert) =>
        listeners.forEach((wanted, listener) => wanted && listener.onAdvert(advert)),
      onError() {
        timers.splice(0).forEach((cancel) => cancel());
        timers.push(clock.after(RETRY_AFTER, startScan));
        noteScan(true);
      },
    });
    stopScan = () => [...timers, stop].forEach((cancel) => cancel());
  }

  function followDemand() {
    const wanted = state === 'on' && [...listeners.values()].includes(true);
    if (wanted && !stopScan) startScan();
    if (wanted || !stopScan) return;
    stopScan();
    stopScan = null;
    noteScan(false);
  }

  function onState(next: BluetoothState) {
    state = next;
    followDemand();
    tellAll();
  }

  return {
    /** The first to join wakes the radio, which is when iOS asks for permission. */
    join(listener: RadioListener) {
      listeners.set(listener, false);
      if (stopWatching) listener.onProblem(problem());
      else stopWatching = bluetooth.watch(onState);
      return {
        wantScan(wanted: boolean) {
          if (listeners.has(listener)) listeners.set(listener, wanted);
          followDemand();
        },
        leave() {
          listeners.delete(listener);
          followDemand();
          if (listeners.size > 0) return;
          stopWatching?.();
          stopWatching = state = null;
        },
      };
    },
  };
}

export type Radio = ReturnType<typeof createRadio>;
