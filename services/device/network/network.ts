import type { Unsubscribe } from '../unsubscribe';

/** A hint about when to try again. It never stops a request from being tried. */
export interface Network {
  /** Calls back with the present state, then on each change. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}
