import { getBounds, getDistance } from 'geolib';
import type { Coordinates } from '../records';

export interface Region {
  centre: Coordinates;
  latSpan: number;
  lngSpan: number;
}

const UNROUNDED = 0;

export const distanceM = (a: Coordinates, b: Coordinates): number => getDistance(a, b, UNROUNDED);

export const pathLengthM = (points: readonly Coordinates[]): number =>
  points.reduce((sum, point, index) => sum + distanceM(points[index - 1] ?? point, point), 0);

const nearestTurn = (lng: number, aroundLng: number) =>
  lng - 360 * Math.round((lng - aroundLng) / 360);

/** Longitudes may pass ±180, so that a line over the date line is drawn the short way. */
export const unwrapLongitudes = <T extends Coordinates>(
  points: readonly T[],
  aroundLng: number,
): T[] => points.map((point) => ({ ...point, lng: nearestTurn(point.lng, aroundLng) }));

/** The smallest box that holds every point, which may lie across the date line. */
export function regionAround(points: readonly Coordinates[]): Region | null {
  if (points.length === 0) return null;
  const { minLat, maxLat, minLng, maxLng } = getBounds([...points]);
  let west = minLng;
  let lngSpan = maxLng - minLng;
  let previous = minLng;
  for (const lng of points.map((point) => point.lng).sort((a, b) => a - b)) {
    const spanFromHere = 360 - (lng - previous);
    if (spanFromHere < lngSpan) [west, lngSpan] = [lng, spanFromHere];
    previous = lng;
  }
  return {
    centre: { lat: (minLat + maxLat) / 2, lng: nearestTurn(west + lngSpan / 2, 0) },
    latSpan: maxLat - minLat,
    lngSpan,
  };
}

/** The point that lies this share of the way between two nearby points. */
export const partWay = (from: Coordinates, to: Coordinates, share: number): Coordinates => ({
  lat: from.lat + (to.lat - from.lat) * share,
  lng: nearestTurn(from.lng + (nearestTurn(to.lng, from.lng) - from.lng) * share, 0),
});

/** Ends a line at the date line, and starts another there, wherever it crosses. */
export function cutAtDateLine(line: readonly Coordinates[]): Coordinates[][] {
  let part: Coordinates[] = [];
  const parts = [part];
  for (const to of line) {
    const from = part.at(-1);
    if (from && Math.abs(to.lng - from.lng) > 180) {
      const edge = Math.sign(from.lng) * 180;
      const share = (edge - from.lng) / (nearestTurn(to.lng, from.lng) - from.lng) || 0;
      const { lat } = partWay(from, to, share);
      part.push({ lat, lng: edge });
      part = [{ lat, lng: -edge }];
      parts.push(part);
    }
    part.push(to);
  }
  return parts;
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
