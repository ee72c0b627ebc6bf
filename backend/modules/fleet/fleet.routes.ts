import { officeRoute } from '../../core/route';
import { cursorOnly, pageOf } from '../../core/schemas';
import { listFleet } from './fleet.service';
import { fleetEntry } from './fleet.validation';

export const fleetRoutes = [
  officeRoute('GET /v1/office/fleet', {
    summary: 'List every vehicle in service with its driver, position and state of tracking',
    query: cursorOnly,
    answer: pageOf(fleetEntry),
    handle: ({ context, scope, query }) => listFleet(context, scope, query.cursor),
  }),
];
