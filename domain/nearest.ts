import { sortedBy } from './collections';
import { distanceM } from './position/geometry';
import type { Coordinates, Place } from './records';

export const isPlaced = <T extends Place>(place: T): place is T & Coordinates =>
  place.lat !== null && place.lng !== null;

/** Those whose distance is unknown keep their order, at the end. */
export function nearestFirst<T extends Place>(places: T[], from: Coordinates | null) {
  const measured = places.map((place) => ({
    place,
    metres: from && isPlaced(place) ? distanceM(from, place) : null,
  }));
  return sortedBy(measured, ({ metres }) => metres ?? Infinity);
}
