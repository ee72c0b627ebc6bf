import { create } from 'xmlbuilder2';

import { cutAtDateLine } from '../../../domain/position/geometry';
import { type Track, trackLines } from '../../../domain/position/track';
import type { Coordinates } from '../../../domain/records';
import type { SessionRecord } from '../sessions/sessions.model';

// GPX takes no exponents, and its longitudes stop short of 180.
const gpxPoint = ({ lat, lng }: Coordinates) => ({
  lat: lat.toFixed(7),
  lon: lng.toFixed(7).replace(/^180/, '-180'),
});

function toGpx(track: Track, { registration, operatorName }: SessionRecord): string {
  const gpx = create({ encoding: 'UTF-8', invalidCharReplacement: '' }).ele(
    'http://www.topografix.com/GPX/1/1',
    'gpx',
    { version: '1.1', creator: 'Binnacle' },
  );
  for (const stop of track.stops) {
    gpx
      .ele('wpt', gpxPoint(stop))
      .ele({ time: stop.start, name: 'Stop', desc: `Until ${stop.end}` });
  }
  const trk = gpx.ele('trk');
  // xmlbuilder2 leaves alone any "&" that looks like the start of an entity.
  trk.ele('name').txt(`${registration}, ${operatorName}`.replaceAll('&', '&amp;'));
  for (const line of trackLines(track)) {
    const segment = trk.ele('trkseg');
    for (const fix of line) segment.ele('trkpt', gpxPoint(fix)).ele('time').txt(fix.at);
  }
  return gpx.end();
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

function toGeoJson(track: Track, { registration, operatorName }: SessionRecord): string {
  const lines = trackLines(track).map((line) =>
    feature(line, {
      kind: 'track',
      registration,
      operatorName,
      start: line[0]?.at,
      end: line.at(-1)?.at,
    }),
  );
  const stops = track.stops.map((stop) =>
    feature([stop], { kind: 'stop', start: stop.start, end: stop.end }),
  );
  const { distanceM, gaps } = track;
  return JSON.stringify({
    type: 'FeatureCollection',
    distanceM,
    gaps,
    features: [...lines, ...stops],
  });
}

/** By format name, which is also the file's extension. */
export const TRACK_FILES = {
  gpx: { mediaType: 'application/gpx+xml', write: toGpx },
  geojson: { mediaType: 'application/geo+json', write: toGeoJson },
};
