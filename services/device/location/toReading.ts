import type { Reading } from '../../../domain/position/reading';

const KMH_PER_METRE_PER_SECOND = 3.6;

/** Both location libraries follow the web's shape, and add `mocked` on Android. */
export interface Position {
  timestamp: number;
  mocked?: boolean;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'speed' | 'heading' | 'accuracy', number | null>;
}

export const toReading = ({ coords, timestamp, mocked }: Position): Reading => ({
  lat: coords.latitude,
  lng: coords.longitude,
  time: timestamp,
  speedKmh: coords.speed === null ? null : coords.speed * KMH_PER_METRE_PER_SECOND,
  heading: coords.heading,
  accuracyM: coords.accuracy,
  mocked: mocked ?? false,
});
