import Joi from 'joi';

import { LIMITS } from '../../../domain/limits';
import { SCAN_METHODS } from '../../../domain/records';
import { flagNames, id, instant, name, oneOf, shape, wholeNumber } from '../../core/schemas';
import type { SessionRecord } from './sessions.model';

export const odometer = wholeNumber(LIMITS.odometer);
export const scanMethod = oneOf(SCAN_METHODS);
export const facts = Joi.object().allow(null).description("For the app's own use");

export const sessionRecord = shape<SessionRecord>({
  id,
  operatorId: id,
  operatorName: name,
  vehicleId: id,
  registration: name,
  shiftId: id,
  method: scanMethod,
  manualReason: name.allow(null).description('Why the vehicle was chosen from a list'),
  startAt: instant,
  endAt: instant.allow(null),
  endedBy: oneOf(['driver', 'office', 'next_scan', 'takeover']).allow(null),
  takenOverBy: name.allow(null).description('The name of the driver who took the vehicle'),
  startOdometer: odometer.allow(null),
  endOdometer: odometer.allow(null),
  void: Joi.boolean().description('The scan counts for nothing, and ends where it starts'),
  flags: flagNames,
});

export const phoneSessionRecord = sessionRecord.append({ facts });
