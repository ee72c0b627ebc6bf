import Joi from 'joi';

import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id } from '../../core/schemas';
import { officeEnding } from '../sessions/sessions.validation';
import { shifts } from './shifts.model';
import { endShiftAsOffice } from './shifts.service';
import { shiftRecord } from './shifts.validation';

export const shiftRoutes = [
  listRoute('/v1/office/shifts', shifts, {
    summary: 'List shifts with their worked minutes',
    record: shiftRecord,
    parameters: {
      operatorId: [id, 'r.operator_id = ?'],
      open: [Joi.boolean(), '(r.clock_out is null) = ?'],
      ...periodOf('clock_in'),
    },
  }),
  getRoute('/v1/office/shifts/:id', shifts, shiftRecord),
  officeRoute('POST /v1/office/shifts/:id/end', {
    summary: 'End a shift that the driver forgot, and its session with it',
    body: officeEnding,
    answer: shiftRecord,
    handle: ({ write, id, body }) => write((tx) => endShiftAsOffice(tx, id, body.at)),
  }),
];
