import { type FleetEntry, TRACKING_STATES } from '../../../domain/position/fleet';
import { coordinates, id, instant, oneOf, shape } from '../../core/schemas';
import { operatorRecord } from '../operators/operators.validation';
import { reportedFields } from '../outages/outages.validation';
import { positionFix } from '../positions/positions.validation';
import { sessionRecord } from '../sessions/sessions.validation';
import { vehicleRecord } from '../vehicles/vehicles.validation';

export const fleetEntry = shape<FleetEntry>({
  vehicle: vehicleRecord,
  operator: operatorRecord.allow(null),
  session: sessionRecord.allow(null),
  position: positionFix.allow(null).description("The session's newest plausible fix"),
  tracking: oneOf(TRACKING_STATES),
  report: shape<NonNullable<FleetEntry['report']>>({ at: instant, ...reportedFields })
    .allow(null)
    .description('The latest that the phone said about its tracking and battery'),
  lastKnown: shape<NonNullable<FleetEntry['lastKnown']>>({
    at: instant,
    ...coordinates,
    operatorId: id,
  })
    .allow(null)
    .description('Where the vehicle was last seen, and with whom, whether or not it has a driver'),
});
