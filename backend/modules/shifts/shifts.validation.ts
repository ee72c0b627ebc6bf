import Joi from 'joi';

import type { Break, Correction } from '../../../domain/records';
import { flagNames, id, instant, name, oneOf, shape } from '../../core/schemas';
import { facts } from '../sessions/sessions.validation';
import type { ShiftRecord } from './shifts.model';

export const hours = {
  workedMinutes: Joi.number()
    .integer()
    .description(
      'Less breaks and any minutes of an earlier, overlapping shift. Up to now while open.',
    ),
  breakMinutes: Joi.number().integer(),
};

export const shiftRecord = shape<ShiftRecord>({
  id,
  operatorId: id,
  vehicleSessionId: id.description('The latest session of the shift'),
  clockIn: instant,
  clockOut: instant.allow(null),
  endedBy: oneOf(['driver', 'office']).allow(null),
  breaks: Joi.array().items(shape<Break>({ id, start: instant, end: instant.allow(null) })),
  ...hours,
  confirmedAt: instant.allow(null).description('When the driver said that they were still working'),
  uncorrectedEndAt: instant
    .allow(null)
    .description('When End Shift was pressed, if the driver gave an earlier finish'),
  clockInReceivedAt: instant.allow(null).description('When the clock-in reached the server'),
  clockOutReceivedAt: instant.allow(null).description('When the clock-out reached the server'),
  splitFrom: id
    .allow(null)
    .description('The shift, already ended, that its first scan was made in'),
  void: Joi.boolean().description('There was no such shift: its scans are void, or now in another'),
  flags: flagNames,
});

export const correctionRecord = shape<Correction>({
  id,
  recordKind: oneOf(['shifts', 'sessions']),
  recordId: id,
  at: instant,
  by: name.description('The name of the office key'),
  reason: Joi.string(),
  before: Joi.object().description(
    'The corrected fields as they were. Empty for an added session.',
  ),
  after: Joi.object(),
});

export const phoneShiftRecord = shiftRecord.append({
  corrections: Joi.array().items(correctionRecord),
  facts,
});
