import type { Reading } from '../../../domain/position/reading';
import type { Unsubscribe } from '../unsubscribe';

export type LocationAccess =
  | 'granted'
  | 'not_asked'
  | 'permission_refused'
  | 'approximate_only'
  | 'location_off'
  | 'no_play_services';

export interface Location {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  /** Shows the system's prompt if it still can be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the settings page on which this problem is fixed. */
  openSettings(problem: LocationAccess): Promise<void>;
  /** Starts or refreshes the one stream of readings. Android rejects this in the background. */
  start(): Promise<void>;
  /** Safe to call when the stream is not running. */
  stop(): Promise<void>;
  /** The system keeps the app awake until the handler settles, for 15 s at most. */
  onReadings(handler: (readings: Reading[]) => Promise<void>): Unsubscribe;
  /** One fresh reading. It may reject, or never settle. */
  current(): Promise<Reading>;
  lastKnown(): Promise<Reading | null>;
}
