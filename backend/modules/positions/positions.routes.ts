import { buildTrack } from '../../../domain/position/track';
import type { Context } from '../../core/context';
import { FileAnswer, officeRoute, type Route, uploadRoute } from '../../core/route';
import { ANY_OWNER } from '../../core/table';
import { sessions } from '../sessions/sessions.model';
import { TRACK_FILES } from './positions.exports';
import { fixesOf } from './positions.model';
import { createFixIntake } from './positions.service';
import {
  documentedFixes,
  fixesAnswer,
  trackQuery,
  trackRecord,
  uncheckedFixes,
} from './positions.validation';

export const positionRoutes = (context: Context): Route[] => [
  uploadRoute('POST /v1/fixes', {
    summary: "Store a session's position fixes, each time once",
    body: uncheckedFixes,
    documentedBody: documentedFixes,
    answer: fixesAnswer,
    handle: createFixIntake(context),
  }),
  officeRoute('GET /v1/office/sessions/:id/track', {
    summary: "Read a session's track, with its distance, stops and gaps",
    query: trackQuery,
    answer: trackRecord,
    produces: Object.values(TRACK_FILES).map(({ mediaType }) => mediaType),
    async handle({ scope, id, query: { format } }) {
      const session = await sessions.get(scope, id, ANY_OWNER);
      const track = buildTrack(await fixesOf(scope.sql, session));
      if (format === 'json') return track;
      const { mediaType, write } = TRACK_FILES[format];
      return new FileAnswer(mediaType, write(track, session), `track-${id}.${format}`);
    },
  }),
];
