import Joi from 'joi';

import { reportRoute } from '../../core/reportRoute';
import { calendarDate, id, name, shape } from '../../core/schemas';
import { listVehicleDays, type VehicleDay } from './reports.vehicleDays';

export const reportRoutes = [
  reportRoute<VehicleDay, { vehicleId?: string }>('/v1/office/reports/vehicle-days', {
    summary: "List each vehicle's distance and time, by the company's days",
    longestDays: 366,
    filters: { vehicleId: id.empty('').optional() },
    row: shape<VehicleDay>({
      date: calendarDate,
      registration: name,
      operatorNames: Joi.array().items(name),
      distanceM: Joi.number(),
      movingMinutes: Joi.number().description('Includes halts of under a minute'),
      stoppedMinutes: Joi.number(),
      untrackedMinutes: Joi.number().description(
        "In gaps, and outside a session's first and last fixes",
      ),
      vehicleId: id,
      operatorIds: Joi.array().items(id),
    }),
    rows: ({ context, scope, query }, slice) => listVehicleDays(context, scope, query, slice),
  }),
];
