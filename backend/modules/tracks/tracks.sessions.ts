import Joi from 'joi';

import { getRoute, listRoute } from '../../core/readRoutes';
import type { Route } from '../../core/route';
import type { Page } from '../../core/table';
import { type SessionRecord, sessions } from '../sessions/sessions.model';
import { sessionFilters } from '../sessions/sessions.routes';
import { sessionRecord } from '../sessions/sessions.validation';
import { withDistances } from './tracks.answers';

const record = sessionRecord.append({
  distanceM: Joi.number().required().description("Its track's, kept when the fixes are deleted"),
});

const list = listRoute('/v1/office/sessions', sessions, {
  summary: 'List vehicle sessions, or find who had a vehicle at a time',
  record,
  parameters: sessionFilters,
});
const one = getRoute('/v1/office/sessions/:id', sessions, record);

/** The office reads sessions here, where their distances are known. */
export const sessionRoutes: Route[] = [
  {
    ...list,
    async handle(call) {
      const page = (await list.handle(call)) as Page<SessionRecord>;
      return { ...page, items: await withDistances(call.context, page.items) };
    },
  },
  {
    ...one,
    async handle(call) {
      const session = (await one.handle(call)) as SessionRecord;
      return (await withDistances(call.context, [session]))[0];
    },
  },
];
