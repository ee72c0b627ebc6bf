import type { Unsubscribe } from '../unsubscribe';

/** Whether the phone has a connection. That never stops a request from being tried. */
export interface Network {
  /** Calls back with the present state, then on each change and whenever a try is worth making. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export function isConnected(network: Network) {
  let stopWatching: Unsubscribe;
  return new Promise<boolean>((resolve) => (stopWatching = network.watch(resolve))).finally(() =>
    stopWatching(),
  );
}
