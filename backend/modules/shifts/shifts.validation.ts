import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import type { Break } from '../../../domain/records';
import { flagNames, id, instant, shape } from '../../core/schemas';
import { odometer } from '../sessions/sessions.validation';
import type { ShiftRecord } from './shifts.model';

export const breakNoted = shape<ChangeData['break.start']>({ shiftId: id, breakId: id });

export const shiftConfirmed = shape<ChangeData['shift.confirm']>({ shiftId: id });

export const shiftEnded = shape<ChangeData['shift.end']>({
  shiftId: id,
  endOdometer: odometer.allow(null).optional(),
  trueEnd: instant.optional().description('When a shift that was left running really ended'),
});

export const shiftRecord = shape<ShiftRecord>({
  id,
  operatorId: id,
  vehicleSessionId: id.description('The latest session of the shift'),
  clockIn: instant,
  clockOut: instant.allow(null),
  breaks: Joi.array().items(shape<Break>({ id, start: instant, end: instant.allow(null) })),
  workedMinutes: Joi.number()
    .integer()
    .description(
      'Less breaks and any minutes of an earlier, overlapping shift. Up to now while open.',
    ),
  confirmedAt: instant.allow(null).description('When the driver confirmed a shift over 15 h'),
  uncorrectedEndAt: instant
    .allow(null)
    .description('When End Shift was pressed, if it was corrected'),
  flags: flagNames,
});
