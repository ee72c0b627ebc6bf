import type { Place } from '../../../domain/records';

/** Hands over to another app on the phone. Each rejects if the phone has none for the job. */
export interface Links {
  /** To the pin, or without one to the address. */
  showDirections(to: Place & { address: string }): Promise<void>;
  /** The driver still has to confirm the call. */
  dial(number: string): Promise<void>;
}
