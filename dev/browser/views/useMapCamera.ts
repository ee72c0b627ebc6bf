import { useState } from 'react';

import type { MapViewProps } from '../../../services/device/views/views';
import { DEPOT } from '../../demo/company';
import type { Point } from './points';
import { fitting, panned, type Viewport, zoomed } from './viewport';

/** Turns the screen's `camera` and the user's pans and zooms into the view to draw. */
export function useMapCamera(map: MapViewProps, width: number, height: number) {
  const { camera, vehicle, trail, pins, onPan } = map;
  const [followZoom, setFollowZoom] = useState(1);

  function framed(): Viewport {
    if (vehicle && camera !== 'fit') return zoomed(fitting([vehicle], width, height), followZoom);
    const places = [...trail.flat(), ...pins, ...(vehicle ? [vehicle] : [])];
    return fitting(places.length ? places : [DEPOT], width, height);
  }

  // A free camera starts from whatever was last on show.
  const [lastShown, setLastShown] = useState(framed);
  const viewport = camera === 'free' ? lastShown : framed();
  if (JSON.stringify(viewport) !== JSON.stringify(lastShown)) setLastShown(viewport);

  function moveFreely(move: (from: Viewport) => Viewport) {
    if (camera !== 'free') onPan();
    setLastShown(move);
  }

  return {
    viewport,
    pan: (by: Point) => moveFreely((from) => panned(from, by)),
    zoom(factor: number) {
      if (camera !== 'follow' || !vehicle) return moveFreely((from) => zoomed(from, factor));
      setFollowZoom((followZoom * zoomed(viewport, factor).worldPx) / viewport.worldPx);
    },
  };
}
