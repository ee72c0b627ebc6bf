import type { Unsubscribe } from '../unsubscribe';

export type NfcState = 'on' | 'off' | 'unsupported';

export type NfcRead =
  { outcome: 'tag'; uid: string } | { outcome: 'cancelled' | 'timed_out' | 'failed' };

export interface Nfc {
  /** True where reading covers the screen with a system sheet, which should not reopen unasked. */
  readonly readsInSheet: boolean;
  state(): Promise<NfcState>;
  onStateChange(listener: () => void): Unsubscribe;
  /** Waits for one tag and never rejects. Reads run one at a time; aborting gives `cancelled`. */
  read(signal: AbortSignal): Promise<NfcRead>;
  /**
   * Tags that touch the phone while no read is waiting, starting with the one that opened the app.
   * Takes one listener. A phone that reads in a sheet reports none.
   */
  onTap(listener: (uid: string) => void): Unsubscribe;
  openSettings(): Promise<void>;
}
