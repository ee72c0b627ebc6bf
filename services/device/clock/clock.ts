import type { Unsubscribe } from '../unsubscribe';

/** The device's own clock, which may be wrong. */
export interface Clock {
  now(): number;
  /** Timers stall while Android is in the background, so deadlines are kept as times as well. */
  after(delayMs: number, run: () => void): Unsubscribe;
}
