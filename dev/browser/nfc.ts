import { MINUTE } from '../../domain/time';
import type { Clock } from '../../services/device/clock/clock';
import { createListeners } from '../../services/device/listeners';
import type { Nfc, NfcRead } from '../../services/device/nfc/nfc';
import type { Hardware } from './hardware';
import type { System } from './system';

const SHEET_LIFE_MS = MINUTE;

export function createNfc(hardware: Hardware, system: System, clock: Clock) {
  const taps = createListeners<string>();
  let finishRead: ((read: NfcRead) => void) | null = null;

  const read = (signal: AbortSignal) =>
    new Promise<NfcRead>((resolve) => {
      finishRead?.({ outcome: 'cancelled' });
      if (signal.aborted) return resolve({ outcome: 'cancelled' });
      if (hardware.getState().nfc !== 'on') return resolve({ outcome: 'failed' });

      const over = new AbortController();
      const finish = (result: NfcRead) => {
        if (finishRead === finish) finishRead = null;
        over.abort();
        resolve(result);
      };
      const cancel = () => finish({ outcome: 'cancelled' });
      finishRead = finish;
      signal.addEventListener('abort', cancel, { signal: over.signal });
      if (!hardware.getState().nfcSheet) return;

      const sheet = {
        title: 'Ready to Scan',
        message: 'Hold the top of the phone near the tag.',
        answers: { Cancel: {} },
      };
      void system.ask(sheet, over.signal).then(cancel);
      clock.after(SHEET_LIFE_MS, () => finish({ outcome: 'timed_out' }));
    });

  const nfc: Nfc = {
    get readsInSheet() {
      return hardware.getState().nfcSheet;
    },
    state: async () => hardware.getState().nfc,
    onStateChange: (listener) => hardware.subscribe((switches) => switches.nfc, listener),
    read,
    onTap: taps.add,
    openSettings: () => system.openSettings('Turn NFC on', { nfc: 'on' }),
  };

  /** Ends the waiting read with this result. False if the app is not reading. */
  function endRead(result: NfcRead): boolean {
    if (!finishRead) return false;
    finishRead(result);
    return true;
  }

  /** Holds the phone to a tag. False if the phone cannot notice it. */
  function touchTag(uid: string): boolean {
    if (endRead({ outcome: 'tag', uid })) return true;
    const { nfc: state, nfcSheet } = hardware.getState();
    if (state !== 'on' || nfcSheet) return false;
    void taps.notify(uid);
    return true;
  }

  return { nfc, endRead, touchTag };
}
