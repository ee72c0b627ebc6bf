import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { normaliseTagUid, registrableTagUid } from '../../../domain/input/codes';
import {
  ODOMETER_UNITS,
  VEHICLE_TYPES,
  type UnknownTag,
  type Vehicle,
  type VehicleHolder,
} from '../../../domain/records';
import { edits, id, ignoring, instant, name, oneOf, shape, text } from '../../core/schemas';

export type NewVehicle = Pick<Vehicle, 'registration' | 'type' | 'nfcTagUid' | 'status'> &
  Partial<Pick<Vehicle, 'odometerUnit'>>;

export type VehicleEdits = Partial<NewVehicle & { retired: boolean }>;

const typedUid = text(100).description('Hex, with or without separators');
const nfcTagUid = typedUid.custom(registrableTagUid);

const fields = {
  registration: name.description('Unique in the company, ignoring case and separators'),
  type: oneOf(VEHICLE_TYPES),
  nfcTagUid: nfcTagUid.allow(null).default(null),
  odometerUnit: oneOf(ODOMETER_UNITS),
  status: oneOf(['available', 'off_road']).default('available'),
};

export const newVehicle = ignoring(
  ['companyId'],
  shape<NewVehicle>({
    ...fields,
    odometerUnit: fields.odometerUnit.optional().description("The company's, unless given"),
  }),
);

export const vehicleEdits = edits<VehicleEdits>({
  ...fields,
  retired: Joi.boolean().description('Keeps its history, and frees its tag and registration'),
});

export const vehicleQuery = shape<{ id?: string; nfcTagUid?: string }>({
  id: id.optional(),
  nfcTagUid: typedUid.custom(normaliseTagUid).optional(),
}).xor('id', 'nfcTagUid');

export const vehicleRecord = shape<Vehicle>({
  ...fields,
  id,
  companyId: id,
  status: oneOf(['available', 'in_use', 'off_road']),
  lastOdometer: Joi.number().allow(null),
  lastOdometerAt: instant.allow(null).description('When the session with that reading began'),
  holder: shape<VehicleHolder>({
    sessionId: id,
    operatorId: id,
    operatorName: name,
    since: instant,
  }).allow(null),
  retiredAt: instant.allow(null),
});

export const tagSighting = shape<ChangeData['tag.sighting']>({ sightingId: id, nfcTagUid });

export const unknownTagRecord = shape<UnknownTag>({
  id,
  nfcTagUid,
  at: instant,
  operatorId: id,
  likelyVehicleId: id
    .allow(null)
    .description('Its registered UID is a misreading of this one, or the driver then chose it'),
});
