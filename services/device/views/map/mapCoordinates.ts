import type { LatLng, Region } from 'react-native-maps';

import { onGoogleRoadMap } from '../../../../domain/map/chinaOffset';
import { regionAround } from '../../../../domain/position/geometry';
import type { Coordinates } from '../../../../domain/records';

/** Leaves room for half a marker at each edge. */
const MARGIN = 1.3;
/** About 500 m, so that a lone point does not fill the screen. */
const SMALLEST_SPAN = 0.005;
/** iOS fits two corners the short way round, so half the world would show the other half. */
const LARGEST_SPAN = 170;

export function toLatLng(point: Coordinates): LatLng {
  const { lat, lng } = onGoogleRoadMap(point);
  return { latitude: lat, longitude: lng };
}

const withMargin = (span: number) => Math.min(Math.max(span * MARGIN, SMALLEST_SPAN), LARGEST_SPAN);

export function regionShowing(points: Coordinates[]): Region | null {
  const region = regionAround(points.map(onGoogleRoadMap));
  if (!region) return null;
  return {
    latitude: region.centre.lat,
    longitude: region.centre.lng,
    latitudeDelta: withMargin(region.latSpan),
    longitudeDelta: withMargin(region.lngSpan),
  };
}
