import { getRoute, listRoute } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { vehicles } from './vehicles.model';
import { addVehicle, editVehicle } from './vehicles.service';
import { newVehicle, vehicleEdits, vehicleRecord } from './vehicles.validation';

export const vehicleRoutes = [
  listRoute('/v1/office/vehicles', vehicles, { summary: 'List vehicles', record: vehicleRecord }),
  getRoute('/v1/office/vehicles/:id', vehicles, vehicleRecord),
  officeRoute('POST /v1/office/vehicles', {
    summary: 'Add a vehicle and register its cab tag',
    body: newVehicle,
    status: 201,
    answer: vehicleRecord,
    handle: ({ write, body }) => write((tx) => addVehicle(tx, body)),
  }),
  officeRoute('PATCH /v1/office/vehicles/:id', {
    summary: 'Edit a vehicle, replace its tag or take it off the road',
    body: vehicleEdits,
    answer: vehicleRecord,
    handle: ({ write, id, body }) => write((tx) => editVehicle(tx, id, body)),
  }),
];
