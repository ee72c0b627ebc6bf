import { getBounds } from 'geolib';
import type { Coordinates } from '../records';

export interface Region {
  centre: Coordinates;
  latSpan: number;
  lngSpan: number;
}

const RADIANS = Math.PI / 180;
const EARTH_RADIUS_M = 6_378_137;

/** Every reading and fix needs several of these, and geolib's spends its time parsing the points. */
export function distanceM(a: Coordinates, b: Coordinates): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const haversine = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const pathLengthM = (points: readonly Coordinates[]): number =>
  points.reduce((sum, point, index) => sum + distanceM(points[index - 1] ?? point, point), 0);

const nearestTurn = (lng: number, aroundLng: number) =>
  lng - 360 * Math.round((lng - aroundLng) / 360);

/** Longitudes may pass ±180, so that a line over the date line is drawn the short way. */
export const unwrapLongitudes = <T extends Coordinates>(
  points: readonly T[],
  aroundLng: number,
): T[] => points.map((point) => ({ ...point, lng: nearestTurn(point.lng, aroundLng) }));

/** The box that holds points from one side of the world, which may lie across the date line. */
export function regionAround(points: readonly Coordinates[]): Region | null {
  if (!points[0]) return null;
  const { minLat, maxLat, minLng, maxLng } = getBounds(unwrapLongitudes(points, points[0].lng));
  const centre = { lat: (minLat + maxLat) / 2, lng: nearestTurn((minLng + maxLng) / 2, 0) };
  return { centre, latSpan: maxLat - minLat, lngSpan: maxLng - minLng };
}

/** The point that lies this share of the way between two nearby points. */
export const partWay = (from: Coordinates, to: Coordinates, share: number): Coordinates => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: nearestTurn(from.lng + (nearestTurn(to.lng, from.lng) - from.lng) * share, 0),
});

/** Metres east and north, between nearby points. */
export const offsetM = (from: Coordinates, to: Coordinates): [east: number, north: number] => [
  nearestTurn(to.lng - from.lng, 0) * Math.cos(from.lat * RADIANS) * RADIANS * EARTH_RADIUS_M,
  (to.lat - from.lat) * RADIANS * EARTH_RADIUS_M,
];

/** Radians clockwise from north, between nearby points. */
export const bearing = (from: Coordinates, to: Coordinates) => Math.atan2(...offsetM(from, to));

/** The change of direction at the middle one of three nearby points, in radians to the right. */
export function turnAt(from: Coordinates, corner: Coordinates, to: Coordinates): number {
  const turn = bearing(corner, to) - bearing(from, corner);
  return turn - 2 * Math.PI * Math.round(turn / (2 * Math.PI));
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** The middle of some nearby points, which a few strays among them do not move. */
export function middleOf(points: readonly Coordinates[]): Coordinates {
  const aroundLng = points[0]?.lng ?? 0;
  return {
    lat: median(points.map(({ lat }) => lat)),
    lng: nearestTurn(median(points.map(({ lng }) => nearestTurn(lng, aroundLng))), 0),
  };
}
