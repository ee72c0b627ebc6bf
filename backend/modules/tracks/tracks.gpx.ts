import { fragment } from 'xmlbuilder2';

import type { Leg } from '../../../domain/position/legs';
import { joinLegs, summarise, type TrackFix } from '../../../domain/position/track';
import type { Coordinates } from '../../../domain/records';
import { drawnPieces, type TrackSource } from './tracks.exports';

// GPX takes no exponents, and its longitudes stop short of 180.
const gpxPlace = ({ lat, lng }: Coordinates) =>
  `lat="${lat.toFixed(7)}" lon="${lng.toFixed(7).replace(/^180/, '-180')}"`;

const gpxPoint = (fix: TrackFix) => `<trkpt ${gpxPlace(fix)}><time>${fix.at}</time></trkpt>`;

// xmlbuilder2 leaves alone any "&" that looks like the start of an entity.
const gpxName = (text: string) =>
  fragment({ invalidCharReplacement: '' })
    .ele('name')
    .txt(text.replaceAll('&', '&amp;'))
    .toString();

/** GPX wants its waypoints first, so the track is read twice. */
export async function* toGpx({ read, title }: TrackSource) {
  const legs: Leg[] = [];
  for await (const part of read()) legs.push(...joinLegs(part.legs));

  yield '<?xml version="1.0" encoding="UTF-8"?>';
  yield '<gpx xmlns="http://www.topografix.com/GPX/1/1" version="1.1" creator="Binnacle">';
  for (const stop of summarise(legs).stops) {
    yield `<wpt ${gpxPlace(stop)}><time>${stop.start}</time><name>Stop</name><desc>Until ${stop.end}</desc></wpt>`;
  }
  yield `<trk>${gpxName(title)}`;
  let segmentEnd = '';
  for await (const { fixes, startsLine } of drawnPieces(read())) {
    if (startsLine) yield `${segmentEnd}<trkseg>`;
    yield fixes.map(gpxPoint).join('');
    segmentEnd = '</trkseg>';
  }
  yield `${segmentEnd}</trk></gpx>`;
}
