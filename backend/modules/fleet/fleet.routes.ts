import { officeRoute } from '../../core/route';
import { cursorOnly, pageOf } from '../../core/schemas';
import { listFleet } from './fleet.service';
import { fleetEntry } from './fleet.validation';

export const fleetRoutes = [
  officeRoute('GET /v1/office/fleet', {
    summary: 'List every vehicle with its driver, position and state of tracking',
    query: cursorOnly,
    answer: pageOf(fleetEntry),
    handle: ({ scope, query }) => listFleet(scope, query.cursor),
  }),
];
