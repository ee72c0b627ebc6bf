import Joi from 'joi';

import { reportRoute } from '../../core/reportRoute';
import { coordinates, id, instant, name, shape } from '../../core/schemas';
import { findVisits, type Visit, type VisitFilters } from './visits.service';

export const visitRoutes = [
  reportRoute<Visit, VisitFilters>('/v1/office/visits', {
    summary: 'List who stopped at a place or passed it',
    longestDays: 92,
    filters: {
      ...coordinates,
      radiusM: Joi.number().min(1).max(10_000).empty('').default(100),
      vehicleId: id.empty('').optional(),
    },
    row: shape<Visit>({
      start: instant,
      end: instant,
      registration: name,
      operatorName: name,
      stoppedSeconds: Joi.number().description('In halts of 20 s or more, so 0 for driving past'),
      nearestM: Joi.number(),
      vehicleId: id,
      operatorId: id,
      sessionId: id,
    }),
    rows: async ({ context, scope, query }, { offset, limit }) =>
      (await findVisits(context, scope, query)).slice(offset, offset + limit),
  }),
];
