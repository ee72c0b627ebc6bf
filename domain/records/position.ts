import type { Instant } from '../time';
import type { Coordinates } from './place';

/** Identified by its session and its time. Unknown values are null. */
export interface PositionFix extends Coordinates {
  at: Instant;
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
  mocked?: boolean;
}
