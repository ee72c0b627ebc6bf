import type { Coordinates, PositionFix } from '../records';

/** A position as the operating system hands it over: unknown values may be null, 0 or negative. */
export interface Reading extends Coordinates {
  /** Epoch milliseconds, from the satellites or from the phone's clock. */
  time: number;
  speedKmh: number | null;
  heading: number | null;
  accuracyM: number | null;
  mocked: boolean;
}

export type CleanReading = Omit<PositionFix, 'at'>;

/** A clean reading or a fix, timed in epoch milliseconds on the clock that stamps records. */
export interface Sample extends CleanReading {
  ms: number;
}

const TOP_SPEED_KMH = 400;
const WIDEST_ACCURACY_M = 1_000_000;

const rounded = (value: number, steps: number) => Math.round(value * steps) / steps;

const known = (value: number | null, most: number) =>
  value !== null && value >= 0 && value <= most ? rounded(value, 100) : null;

/** 0,0 is what a receiver gives when it has no position. */
export const isRealPlace = ({ lat, lng }: Coordinates) =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);

/** Turns each platform's way of saying "unknown" into null. Null if there is no real position. */
export function cleanReading(reading: CleanReading): CleanReading | null {
  const { lat, lng } = reading;
  if (!isRealPlace(reading)) return null;
  const speedKmh = known(reading.speedKmh, TOP_SPEED_KMH);
  const heading = known(reading.heading === 360 ? 0 : reading.heading, 360);
  return {
    lat: rounded(lat, 1e7),
    lng: rounded(lng, 1e7),
    speedKmh,
    // Android gives 0 for an unknown heading, so due north is believed only with some speed.
    heading: heading === 0 && !speedKmh ? null : heading,
    accuracyM: known(reading.accuracyM, WIDEST_ACCURACY_M) || null,
    ...(reading.mocked && { mocked: true }),
  };
}
