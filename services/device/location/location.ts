import type { Reading } from '../../../domain/position/reading';
import type { Unsubscribe } from '../unsubscribe';

export type LocationAccess =
  'granted' | 'not_asked' | 'permission_refused' | 'approximate_only' | 'location_off';

export interface Location {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt if it still can be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings page on which this problem is fixed. */
  openSettings(problem: LocationAccess): Promise<void>;
  /** Starts or refreshes the one stream of readings. Rejects while location is off, and in Android's background. */
  start(): Promise<void>;
  /** Safe to call when the stream is not running. */
  stop(): Promise<void>;
  /** A headless run lasts until the handler settles, for 15 s at most, out of a daily quota. */
  onReadings(handler: (readings: Reading[]) => Promise<void>): Unsubscribe;
  /** One fresh reading. It may reject, or never settle. */
  current(): Promise<Reading>;
}
