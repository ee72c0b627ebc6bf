import { type RefObject, useEffect, useMemo, useRef } from 'react';
import type MapView from 'react-native-maps';

import type { MapViewProps } from '../views';
import { regionShowing, toLatLng } from './mapCoordinates';

const STREET_ZOOM = 16;

/** Moves the map as `camera` asks. With no vehicle to follow, it shows the pins. */
export function useMapCamera(
  map: RefObject<MapView | null>,
  canMove: boolean,
  { camera, vehicle, trail, pins }: MapViewProps,
): void {
  const { lat, lng } = vehicle ?? {};
  const position = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng }),
    [lat, lng],
  );
  const followed = canMove && camera === 'follow' ? position : null;
  const fitting = canMove && camera !== 'free' && !followed;
  const wasFollowing = useRef(false);

  useEffect(() => {
    if (followed) {
      const center = toLatLng(followed);
      // Only the first move zooms, and it jumps: the next position would cut an animation short.
      if (wasFollowing.current) map.current?.animateCamera({ center });
      else map.current?.setCamera({ center, zoom: STREET_ZOOM });
    }
    wasFollowing.current = followed !== null;
  }, [map, followed]);

  useEffect(() => {
    if (!fitting) return;
    const region = regionShowing([...(position ? [position] : []), ...pins, ...trail.flat()]);
    if (region) map.current?.animateToRegion(region);
  }, [map, fitting, position, pins, trail]);
}
