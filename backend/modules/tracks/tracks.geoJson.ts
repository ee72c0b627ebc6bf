import { partWay } from '../../../domain/position/geometry';
import type { Leg } from '../../../domain/position/legs';
import { summarise, type TrackFix } from '../../../domain/position/track';
import type { Coordinates } from '../../../domain/records';
import { drawnPieces, gathering, jsonWithList, type TrackSource } from './tracks.exports';
import type { NamedSession } from './tracks.model';

/** Ends a line at the date line, and starts another there, wherever it crosses. */
function cutAtDateLine(line: readonly Coordinates[]): Coordinates[][] {
  let part: Coordinates[] = [];
  const parts = [part];
  for (const to of line) {
    const from = part.at(-1);
    if (from && Math.abs(to.lng - from.lng) > 180) {
      const edge = Math.sign(from.lng) * 180;
      const share = (edge - from.lng) / (to.lng + 2 * edge - from.lng) || 0;
      const { lat } = partWay(from, to, share);
      part.push({ lat, lng: edge });
      part = [{ lat, lng: -edge }];
      parts.push(part);
    }
    part.push(to);
  }
  return parts;
}

const position = ({ lat, lng }: Coordinates) => [lng, lat];

function geometryOf(line: Coordinates[]) {
  if (line.length === 1) return { type: 'Point', coordinates: position(line[0]!) };
  const parts = cutAtDateLine(line).map((part) => part.map(position));
  return parts.length === 1
    ? { type: 'LineString', coordinates: parts[0] }
    : { type: 'MultiLineString', coordinates: parts };
}

const feature = (points: Coordinates[], properties: object) => ({
  type: 'Feature',
  geometry: geometryOf(points),
  properties,
});

/** A line longer than this goes on in another feature. */
const LONGEST_LINE = 10_000;

function lineFeature({ registration, operatorName }: NamedSession, line: TrackFix[]) {
  const [start, end] = [line[0]?.at, line.at(-1)?.at];
  return feature(line, { kind: 'track', registration, operatorName, start, end });
}

export function toGeoJson({ read }: TrackSource) {
  const legs: Leg[] = [];
  async function* features() {
    let line: { session: NamedSession; fixes: TrackFix[] } | undefined;
    for await (const { session, fixes, startsLine } of drawnPieces(gathering(legs, read()))) {
      if (!line || startsLine || line.fixes.length >= LONGEST_LINE) {
        if (line) yield [lineFeature(line.session, line.fixes)];
        line = { session, fixes: line && !startsLine ? line.fixes.slice(-1) : [] };
      }
      line.fixes.push(...fixes);
    }
    if (line) yield [lineFeature(line.session, line.fixes)];
    yield summarise(legs).stops.map((stop) =>
      feature([stop], { kind: 'stop', start: stop.start, end: stop.end }),
    );
  }
  return jsonWithList('features', features(), () => {
    const { distanceM, gaps } = summarise(legs);
    return { type: 'FeatureCollection', distanceM, gaps };
  });
}
