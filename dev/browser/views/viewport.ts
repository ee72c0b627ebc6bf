import { regionAround, unwrapLongitudes } from '../../../domain/position/geometry';
import type { Coordinates } from '../../../domain/records';
import type { Point } from './points';

const EQUATOR_M = 40_075_016;
const MAX_LATITUDE = 85;
const METRES_PER_PIXEL = { closest: 0.25, street: 2.5 };
const SMALLEST_WORLD_PX = 256;

/** A Web Mercator view. The world is a unit square, which is drawn `worldPx` pixels wide. */
export interface Viewport {
  centre: Point;
  worldPx: number;
}

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

function project({ lat, lng }: Coordinates): Point {
  const radians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360, y: -Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

const parallelM = ({ y }: Point) => EQUATOR_M / Math.cosh(2 * Math.PI * y);

export const metresPerPixel = ({ centre, worldPx }: Viewport) => parallelM(centre) / worldPx;

const shortWay = (turns: number) => turns - Math.round(turns);

/** Pixels from the centre of the view. Places with one anchor stay on one side of the world. */
export function offsetOf(place: Coordinates, { centre, worldPx }: Viewport, anchor = place): Point {
  const { x, y } = project(place);
  const anchorX = project(anchor).x;
  const east = shortWay(anchorX - centre.x) + shortWay(x - anchorX);
  return { x: east * worldPx, y: (y - centre.y) * worldPx };
}

/** The closest view, down to street level, that holds every place in a box of this many pixels. */
export function fitting(places: Coordinates[], width: number, height: number): Viewport {
  const points = unwrapLongitudes(places, regionAround(places)?.centre.lng ?? 0).map(project);
  const extent = (axis: keyof Point) => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, size: high - low };
  };
  const [across, down] = [extent('x'), extent('y')];
  const centre = { x: across.middle, y: down.middle };
  const tightest = Math.min(Math.max(width, 1) / across.size, Math.max(height, 1) / down.size);
  return {
    centre,
    worldPx: clamp(tightest, SMALLEST_WORLD_PX, parallelM(centre) / METRES_PER_PIXEL.street),
  };
}

export const panned = ({ centre, worldPx }: Viewport, by: Point): Viewport => ({
  centre: { x: centre.x - by.x / worldPx, y: clamp(centre.y - by.y / worldPx, -0.5, 0.5) },
  worldPx,
});

export const zoomed = ({ centre, worldPx }: Viewport, factor: number): Viewport => ({
  centre,
  worldPx: clamp(worldPx * factor, SMALLEST_WORLD_PX, parallelM(centre) / METRES_PER_PIXEL.closest),
});

/** The longest round distance (1, 2 or 5 times a power of ten) that fits in this many pixels. */
export function scaleBar(viewport: Viewport, maxPx: number) {
  const roomM = maxPx * metresPerPixel(viewport);
  const power = 10 ** Math.floor(Math.log10(roomM));
  const metres = ([5, 2].find((step) => step * power <= roomM) ?? 1) * power;
  return {
    label: metres < 1000 ? `${metres} m` : `${metres / 1000} km`,
    widthPx: metres / metresPerPixel(viewport),
  };
}
