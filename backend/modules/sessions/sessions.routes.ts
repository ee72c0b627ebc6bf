import Joi from 'joi';

import { periodOf } from '../../core/readRoutes';
import { id, instant } from '../../core/schemas';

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
