import Joi from 'joi';

import { getRoute, listRoute } from '../../core/readRoutes';
import { driverRoute, officeRoute } from '../../core/route';
import { pageOf } from '../../core/schemas';
import { ifGiven } from '../../core/table';
import { unknownTags } from './unknownTags.model';
import { vehicles } from './vehicles.model';
import { addVehicle, editVehicle } from './vehicles.service';
import {
  newVehicle,
  unknownTagRecord,
  vehicleEdits,
  vehicleQuery,
  vehicleRecord,
} from './vehicles.validation';

export const vehicleRoutes = [
  driverRoute('GET /v1/vehicles', {
    summary: 'Look up one vehicle as it is now, by its id or its tag',
    query: vehicleQuery,
    answer: pageOf(vehicleRecord),
    handle({ scope, query }) {
      const wanted = ifGiven({ 'r.id = ?': query.id, 'r.nfc_tag_uid = ?': query.nfcTagUid });
      return vehicles.page(scope, undefined, wanted);
    },
  }),
  listRoute('/v1/office/vehicles', vehicles, {
    summary: 'List the vehicles in service, or those retired',
    record: vehicleRecord,
    parameters: { retired: [Joi.boolean().default(false), '(r.retired_at is not null) = ?'] },
  }),
  getRoute('/v1/office/vehicles/:id', vehicles, vehicleRecord),
  officeRoute('POST /v1/office/vehicles', {
    summary: 'Add a vehicle, with or without a cab tag',
    body: newVehicle,
    status: 201,
    answer: vehicleRecord,
    handle: ({ write, body }) => write((tx) => addVehicle(tx, body)),
  }),
  officeRoute('PATCH /v1/office/vehicles/:id', {
    summary: 'Edit a vehicle, replace its tag, take it off the road or retire it',
    body: vehicleEdits,
    answer: vehicleRecord,
    handle: ({ write, id, body }) => write((tx) => editVehicle(tx, id, body)),
  }),
  listRoute('/v1/office/unknown-tags', unknownTags, {
    summary: 'List the tags that drivers have tapped and no vehicle has',
    record: unknownTagRecord,
  }),
];
