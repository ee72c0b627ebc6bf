import { refuseIfLongerThan } from '../../core/period';
import { FileAnswer, officeRoute } from '../../core/route';
import { ANY_OWNER } from '../../core/table';
import { sessions } from '../sessions/sessions.model';
import { vehicles } from '../vehicles/vehicles.model';
import { toJson, type TrackSource } from './tracks.exports';
import { toGeoJson } from './tracks.geoJson';
import { toGpx } from './tracks.gpx';
import { sessionsDuring } from './tracks.model';
import {
  type TrackFormat,
  trackQuery,
  trackRecord,
  vehicleTrackRecord,
  windowQuery,
} from './tracks.validation';
import { trackOf } from './tracks.window';

const LONGEST_WINDOW_DAYS = 31;

/** By format name, which is also the file's extension. */
const FILES = {
  gpx: { mediaType: 'application/gpx+xml', write: toGpx },
  geojson: { mediaType: 'application/geo+json', write: toGeoJson },
};
const produces = Object.values(FILES).map(({ mediaType }) => mediaType);

function answerAs(format: TrackFormat, id: string, source: TrackSource) {
  if (format === 'json') return new FileAnswer('application/json', toJson(source));
  const { mediaType, write } = FILES[format];
  return new FileAnswer(`${mediaType}; charset=utf-8`, write(source), `track-${id}.${format}`);
}

export const trackRoutes = [
  officeRoute('GET /v1/office/sessions/:id/track', {
    summary: "Read a session's track, with its distance, stops and gaps",
    query: trackQuery,
    answer: trackRecord,
    produces,
    async handle({ scope, id, query: { format } }) {
      const session = await sessions.get(scope, id, ANY_OWNER);
      return answerAs(format, id, {
        title: `${session.registration}, ${session.operatorName}`,
        about: {},
        read: () => trackOf(scope.sql, [session]),
      });
    },
  }),
  officeRoute('GET /v1/office/vehicles/:id/track', {
    summary: `Read a vehicle's track across its sessions, for up to ${LONGEST_WINDOW_DAYS} days`,
    query: windowQuery,
    answer: vehicleTrackRecord,
    produces,
    async handle({ scope, id, query: { format, ...period } }) {
      refuseIfLongerThan(LONGEST_WINDOW_DAYS, period);
      const { registration } = await vehicles.get(scope, id);
      const driven = await sessionsDuring(scope, { ...period, vehicleId: id });
      return answerAs(format, id, {
        title: registration,
        about: { sessions: driven },
        read: () => trackOf(scope.sql, driven, period),
      });
    },
  }),
];
