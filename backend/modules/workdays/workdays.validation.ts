import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { id, instant, name, shape } from '../../core/schemas';
import { odometer, scanMethod } from '../sessions/sessions.validation';

export const MOST_BREAKS = 100;

const reading = odometer.allow(null).optional();

export const sessionStarted = shape<ChangeData['session.start']>({
  sessionId: id,
  shiftId: id,
  vehicleId: id,
  method: scanMethod,
  manualReason: name.optional().description('Why the vehicle was chosen from a list'),
  startOdometer: reading,
});

export const sessionOdometer = shape<ChangeData['session.odometer']>({
  sessionId: id,
  startOdometer: odometer,
});

export const sessionEnded = shape<ChangeData['session.end']>({
  sessionId: id,
  endOdometer: reading,
});

export const sessionUndone = shape<ChangeData['session.undo']>({ sessionId: id });

export const breakStarted = shape<ChangeData['break.start']>({ shiftId: id, breakId: id });

export const breakEnded = shape<ChangeData['break.end']>({
  shiftId: id,
  breakId: id,
  trueEnd: instant.optional().description('When a break that was left running really ended'),
});

export const shiftConfirmed = shape<ChangeData['shift.confirm']>({ shiftId: id });

export const shiftEnded = shape<ChangeData['shift.end']>({
  shiftId: id,
  endOdometer: reading,
  trueEnd: instant.optional().description('When the shift really ended'),
  breakEnds: Joi.array()
    .max(MOST_BREAKS)
    .items(shape({ breakId: id, end: instant }))
    .optional()
    .description('When these breaks really ended'),
});
