import Joi from 'joi';

import { TRACKING_PROBLEMS, type ChangeData } from '../../../domain/changes';
import { type FleetEntry, TRACKING_STATES } from '../../../domain/position/fleet';
import { id, instant, oneOf, shape, wholeNumber } from '../../core/schemas';
import { operatorRecord } from '../operators/operators.validation';
import { positionFix } from '../positions/positions.validation';
import { sessionRecord } from '../sessions/sessions.validation';
import { vehicleRecord } from '../vehicles/vehicles.validation';
import type { Report } from './fleet.model';

const reported = {
  problem: oneOf(TRACKING_PROBLEMS).allow(null),
  batteryPercent: wholeNumber(100).allow(null),
  batteryRestricted: Joi.boolean(),
};

export const trackingReport = shape<ChangeData['tracking.report']>({ sessionId: id, ...reported });

export const fleetEntry = shape<FleetEntry>({
  vehicle: vehicleRecord,
  operator: operatorRecord.allow(null),
  session: sessionRecord.allow(null),
  position: positionFix.allow(null).description("The session's newest plausible fix"),
  tracking: oneOf(TRACKING_STATES),
  report: shape<Report>({ at: instant, ...reported })
    .allow(null)
    .description('The latest that the phone said about its tracking and battery'),
});
