import type { Unsubscribe } from '../unsubscribe';

/** The device's own clock, which may be wrong. */
export interface Clock {
  now(): number;
  /** In Android's background, a timer waits for the next reading or Bluetooth advert. */
  after(delayMs: number, run: () => void): Unsubscribe;
}
