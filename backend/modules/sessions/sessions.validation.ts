import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import { SCAN_METHODS } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import { flagNames, id, instant, name, oneOf, shape, wholeNumber } from '../../core/schemas';
import type { SessionRecord } from './sessions.model';

export const odometer = wholeNumber(LIMITS.odometer);
const method = oneOf(SCAN_METHODS);

export const sessionStarted = shape<ChangeData['session.start']>({
  sessionId: id,
  shiftId: id,
  vehicleId: id,
  method,
  startOdometer: odometer.allow(null).optional(),
});

export const sessionOdometer = shape<ChangeData['session.odometer']>({
  sessionId: id,
  startOdometer: odometer,
});

export const sessionEnded = shape<ChangeData['session.end']>({
  sessionId: id,
  endOdometer: odometer.allow(null).optional(),
});

export const officeEnding = shape<{ at?: Instant }>({
  at: instant.optional().description('When it really ended. Now, if left out.'),
});

export const sessionRecord = shape<SessionRecord>({
  id,
  operatorId: id,
  operatorName: name,
  vehicleId: id,
  registration: name,
  shiftId: id,
  method,
  startAt: instant,
  endAt: instant.allow(null),
  endedBy: oneOf(['driver', 'office', 'next_scan', 'takeover']).allow(null),
  takenOverBy: name.allow(null).description('The name of the driver who took the vehicle'),
  startOdometer: odometer.allow(null),
  endOdometer: odometer.allow(null),
  flags: flagNames,
});
