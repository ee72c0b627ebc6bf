import gcoord from 'gcoord';
import { isPointInPolygon } from 'geolib';
import type { Coordinates } from '../records';
import { HONG_KONG, MACAU, MAINLAND } from './chinaOutline';

const inMainlandChina = (point: Coordinates) =>
  isPointInPolygon(point, MAINLAND) &&
  !isPointInPolygon(point, HONG_KONG) &&
  !isPointInPolygon(point, MACAU);

/**
 * Where to draw a WGS-84 point on Google's road map, which is in GCJ-02 in mainland China.
 * gcoord alone shifts a whole rectangle, from Delhi to Fukuoka.
 */
export function onGoogleRoadMap({ lat, lng }: Coordinates): Coordinates {
  const [mapLng, mapLat] = gcoord.transform<[number, number]>(
    [lng, lat],
    gcoord.WGS84,
    gcoord.GCJ02,
  );
  const shifted = mapLat !== lat || mapLng !== lng;
  return shifted && inMainlandChina({ lat, lng }) ? { lat: mapLat, lng: mapLng } : { lat, lng };
}
