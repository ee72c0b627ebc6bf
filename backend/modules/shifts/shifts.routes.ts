import Joi from 'joi';

import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { id } from '../../core/schemas';
import { shifts } from './shifts.model';
import { hoursReport } from './shifts.report';
import { shiftRecord } from './shifts.validation';

export const shiftRoutes = [
  listRoute('/v1/office/shifts', shifts, {
    summary: 'List shifts with their worked minutes',
    record: shiftRecord,
    parameters: {
      operatorId: [id, 'r.operator_id = ?'],
      open: [Joi.boolean(), '(r.clock_out is null) = ?'],
      void: [Joi.boolean().default(false), 'r.void = ?'],
      ...periodOf('clock_in'),
    },
  }),
  getRoute('/v1/office/shifts/:id', shifts, shiftRecord),
  hoursReport,
];
