import type { Unsubscribe } from '../unsubscribe';

export interface DeviceError {
  where: string;
  error: unknown;
}

/** Errors that nothing caught, and those that an adapter caught. A crash waits for the listener. */
export type OnError = (listener: (event: DeviceError) => Promise<unknown>) => Unsubscribe;
