import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import {
  WEIGH_KINDS,
  WEIGH_STATUSES,
  type Weighbridge,
  type WeighResult,
} from '../../../domain/records';
import type { netWeight } from '../../../domain/weighing';
import {
  coordinates,
  edits,
  flagNames,
  id,
  instant,
  name,
  oneOf,
  shape,
  wholeNumber,
} from '../../core/schemas';
import { attempt, ofAttempt } from '../tasks/tasks.validation';
import type { WeighRecord } from './weighing.model';

const weightKg = wholeNumber(LIMITS.weightKg);
const bridgeFields = { siteName: name, ...coordinates, active: Joi.boolean().default(true) };
const target = { taskId: id, ...ofAttempt, vehicleId: id, kind: oneOf(WEIGH_KINDS) };

export const newWeighbridge = shape<Omit<Weighbridge, 'id'>>(bridgeFields);
export const weighbridgeEdits = edits<Omit<Weighbridge, 'id'>>(bridgeFields);
export const weighbridgeRecord = shape<Weighbridge>({ ...bridgeFields, id });

export const weighRequested = shape<ChangeData['weigh.request']>({
  ...target,
  weighId: id,
  weighbridgeId: id,
});

export const weighCancelled = shape<ChangeData['weigh.cancel']>({ weighId: id });

export const manualWeight = shape<ChangeData['weigh.manual']>({
  ...target,
  weighId: id,
  weighbridgeId: id.allow(null).default(null),
  weightKg,
  ticketNo: name.allow(null).default(null),
});

export const bridgeResult = shape<WeighResult>({ weightKg, ticketNo: name });

export const weighRecord = shape<WeighRecord>({
  ...target,
  id,
  attempt,
  operatorId: id,
  registration: name,
  weighbridgeId: id.allow(null),
  status: oneOf(WEIGH_STATUSES),
  weightKg: weightKg
    .allow(null)
    .description("The weight that stands: the driver's, if they typed one"),
  ticketNo: name.allow(null),
  requestedAt: instant,
  weighedAt: instant.allow(null),
  requestedWeighbridgeId: id.allow(null).description('The bridge that was asked'),
  bridgeWeightKg: weightKg.allow(null),
  bridgeTicketNo: name.allow(null),
  extraResults: Joi.array()
    .items(shape({ weightKg, ticketNo: name.allow(null), at: instant }))
    .description('Later results, which do not count'),
  flags: flagNames,
});

export const taskWeights = shape<ReturnType<typeof netWeight>>({
  grossKg: weightKg.allow(null),
  tareKg: weightKg.allow(null),
  netKg: weightKg.allow(null),
  needsReweigh: Joi.boolean().description('The tare is above the gross'),
  mixedVehicles: Joi.boolean().description('No one vehicle has both a gross and a tare'),
});
