import type { Coordinates } from '../records';

/** A position as the operating system hands it over: unknown values may be null, 0 or negative. */
export interface Reading extends Coordinates {
  /** Epoch milliseconds, from the satellites or from the phone's clock. */
  time: number;
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
  mocked: boolean;
}
