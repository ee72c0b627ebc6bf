import Joi from 'joi';

import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { id, instant } from '../../core/schemas';
import { sessions } from './sessions.model';
import { sessionRecord } from './sessions.validation';

export const sessionFilters: ReturnType<typeof periodOf> = {
  vehicleId: [id, 'r.vehicle_id = ?'],
  operatorId: [id, 'r.operator_id = ?'],
  shiftId: [id, 'r.shift_id = ?'],
  at: [
    instant.description('Running at this time'),
    'tstzrange(r.start_at, r.end_at) @> ?::timestamptz',
  ],
  open: [Joi.boolean(), '(r.end_at is null) = ?'],
  void: [Joi.boolean(), 'r.void = ?'],
  ...periodOf('start_at'),
};

export const sessionRoutes = [
  listRoute('/v1/office/sessions', sessions, {
    summary: 'List vehicle sessions, or find who had a vehicle at a time',
    record: sessionRecord,
    parameters: sessionFilters,
  }),
  getRoute('/v1/office/sessions/:id', sessions, sessionRecord),
];
