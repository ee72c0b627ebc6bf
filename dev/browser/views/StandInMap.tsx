import { type PointerEvent, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../../domain/records';
import type { MapViewProps } from '../../../services/device/views/views';
import { type Point, pointerAt, toPathData } from './points';
import { useMapCamera } from './useMapCamera';
import { metresPerPixel, offsetOf, scaleBar, type Viewport } from './viewport';

/** Keeps a fitted pin whole, and clear of the zoom buttons. */
const FIT_MARGIN = { x: 96, y: 40 };
const SCALE_MAX_PX = 90;
const GRID_MIN_PX = 48;
const WHEEL_PX_PER_DOUBLING = 300;

/** The grid is fixed to the ground, so that it slides and grows as a map would. */
function gridStyle({ centre, worldPx }: Viewport, middle: Point) {
  const cell = worldPx / 2 ** Math.floor(Math.log2(worldPx / GRID_MIN_PX));
  const shift = (axis: keyof Point) => `${(middle[axis] - centre[axis] * worldPx) % cell}px`;
  return {
    backgroundSize: `${cell}px ${cell}px`,
    backgroundPosition: `${shift('x')} ${shift('y')}`,
  };
}

function Chart({ map, box: { width, height } }: { map: MapViewProps; box: LayoutRectangle }) {
  const { vehicle, trail, pins, padding, colours } = map;
  const clearHeight = height - padding.top - padding.bottom;
  const middle = { x: width / 2, y: padding.top + clearHeight / 2 };
  const { viewport, pan, zoom } = useMapCamera(
    map,
    width - 2 * FIT_MARGIN.x,
    clearHeight - 2 * FIT_MARGIN.y,
  );
  const scale = scaleBar(viewport, SCALE_MAX_PX);
  const grip = useRef<Point | null>(null);

  function toScreen(place: Coordinates, anchor?: Coordinates): Point {
    const { x, y } = offsetOf(place, viewport, anchor);
    return { x: middle.x + x, y: middle.y + y };
  }

  function placedAt(place: Coordinates) {
    const { x, y } = toScreen(place);
    return { left: x, top: y };
  }

  function takeHold(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    if (event.isPrimary) grip.current = pointerAt(event);
  }

  function drag(event: PointerEvent) {
    if (!grip.current || !event.isPrimary) return;
    const now = pointerAt(event);
    pan({ x: now.x - grip.current.x, y: now.y - grip.current.y });
    grip.current = now;
  }

  return (
    <div
      className="map"
      style={gridStyle(viewport, middle)}
      onWheel={({ deltaY }) => zoom(2 ** (-deltaY / WHEEL_PX_PER_DOUBLING))}
    >
      <svg
        role="img"
        aria-label="Map"
        onPointerDown={takeHold}
        onPointerMove={drag}
        onLostPointerCapture={() => (grip.current = null)}
      >
        {vehicle?.accuracyM && (
          <circle
            data-testid="map-accuracy-ring"
            cx={toScreen(vehicle).x}
            cy={toScreen(vehicle).y}
            r={vehicle.accuracyM / metresPerPixel(viewport)}
            fill={colours.ring}
          />
        )}
        <path
          data-testid="map-trail"
          d={trail
            .map((line) => toPathData(line.map((place) => toScreen(place, line.at(-1)))))
            .join('')}
          stroke={colours.trail}
        />
      </svg>
      {pins.map((pin) => (
        <button
          key={pin.taskId}
          className="map-pin"
          style={placedAt(pin)}
          aria-label={pin.label}
          title={pin.label}
          onClick={() => map.onPinPress(pin.taskId)}
        >
          {map.renderPin(pin)}
        </button>
      ))}
      {vehicle && (
        <div
          className="map-vehicle"
          role="img"
          aria-label="Your vehicle"
          style={{ ...placedAt(vehicle), rotate: `${vehicle.heading ?? 0}deg` }}
        >
          {map.vehicleMarker}
        </div>
      )}
      <div className="map-tools" style={{ bottom: padding.bottom }}>
        <button aria-label="Zoom in" onClick={() => zoom(2)}>
          +
        </button>
        <button aria-label="Zoom out" onClick={() => zoom(1 / 2)}>
          −
        </button>
        <div className="map-scale" data-testid="map-scale" style={{ width: scale.widthPx }}>
          {scale.label}
        </div>
      </div>
    </div>
  );
}

export function StandInMap(map: MapViewProps) {
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setBox(event.nativeEvent.layout)}>
      {box && <Chart map={map} box={box} />}
    </View>
  );
}
