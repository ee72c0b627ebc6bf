import Joi from 'joi';

import { registrableTagUid } from '../../../domain/input/codes';
import {
  ODOMETER_UNITS,
  VEHICLE_TYPES,
  type Vehicle,
  type VehicleHolder,
} from '../../../domain/records';
import { edits, id, ignoring, instant, name, oneOf, shape, text } from '../../core/schemas';

export type VehicleFields = Pick<
  Vehicle,
  'registration' | 'type' | 'nfcTagUid' | 'odometerUnit' | 'status'
>;

const fields = {
  registration: name,
  type: oneOf(VEHICLE_TYPES),
  nfcTagUid: text(100).custom(registrableTagUid).description('Hex, with or without separators'),
  odometerUnit: oneOf(ODOMETER_UNITS).default('km'),
  status: oneOf(['available', 'off_road']).default('available'),
};

export const newVehicle = ignoring(['companyId'], shape<VehicleFields>(fields));
export const vehicleEdits = edits<VehicleFields>(fields);

export const vehicleRecord = shape<Vehicle>({
  ...fields,
  id,
  companyId: id,
  status: oneOf(['available', 'in_use', 'off_road']),
  lastOdometer: Joi.number().allow(null),
  holder: shape<VehicleHolder>({
    sessionId: id,
    operatorId: id,
    operatorName: name,
    since: instant,
  }).allow(null),
});
