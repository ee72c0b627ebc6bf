import Joi from 'joi';

import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id, instant } from '../../core/schemas';
import { sessions } from './sessions.model';
import { endSessionAsOffice } from './sessions.service';
import { officeEnding, sessionRecord } from './sessions.validation';

export const sessionRoutes = [
  listRoute('/v1/office/sessions', sessions, {
    summary: 'List vehicle sessions, or find who had a vehicle at a time',
    record: sessionRecord,
    parameters: {
      vehicleId: [id, 'r.vehicle_id = ?'],
      operatorId: [id, 'r.operator_id = ?'],
      shiftId: [id, 'r.shift_id = ?'],
      at: [
        instant.description('Running at this time'),
        'tstzrange(r.start_at, r.end_at) @> ?::timestamptz',
      ],
      open: [Joi.boolean(), '(r.end_at is null) = ?'],
      ...periodOf('start_at'),
    },
  }),
  getRoute('/v1/office/sessions/:id', sessions, sessionRecord),
  officeRoute('POST /v1/office/sessions/:id/end', {
    summary: 'End a session that the driver forgot',
    body: officeEnding,
    answer: sessionRecord,
    handle: ({ write, id, body }) => write((tx) => endSessionAsOffice(tx, id, body.at)),
  }),
];
