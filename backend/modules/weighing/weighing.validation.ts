import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import { WEIGH_KINDS, WEIGH_STATUSES, type Weighbridge } from '../../../domain/records';
import type { netWeight } from '../../../domain/weighing';
import {
  coordinates,
  edits,
  id,
  instant,
  name,
  oneOf,
  shape,
  wholeNumber,
} from '../../core/schemas';
import type { WeighRecord } from './weighing.model';

export interface BridgeResult {
  weightKg: number;
  ticketNo: string;
}

const weightKg = wholeNumber(LIMITS.weightKg);
const bridgeFields = { siteName: name, ...coordinates, active: Joi.boolean().default(true) };
const target = { taskId: id, vehicleId: id, kind: oneOf(WEIGH_KINDS) };

export const newWeighbridge = shape<Omit<Weighbridge, 'id'>>(bridgeFields);
export const weighbridgeEdits = edits<Omit<Weighbridge, 'id'>>(bridgeFields);
export const weighbridgeRecord = shape<Weighbridge>({ ...bridgeFields, id });

export const weighRequested = shape<ChangeData['weigh.request']>({
  ...target,
  weighId: id,
  weighbridgeId: id,
});

export const manualWeight = shape<ChangeData['weigh.manual']>({
  ...target,
  weighId: id,
  weighbridgeId: id.allow(null).default(null),
  weightKg,
  ticketNo: name.allow(null).default(null),
});

export const bridgeResult = shape<BridgeResult>({ weightKg, ticketNo: name });

export const weighRecord = shape<WeighRecord>({
  ...target,
  id,
  operatorId: id,
  registration: name,
  weighbridgeId: id.allow(null),
  status: oneOf(WEIGH_STATUSES),
  weightKg: weightKg
    .allow(null)
    .description("The weight that stands: the driver's, if they typed one"),
  bridgeWeightKg: weightKg.allow(null),
  ticketNo: name.allow(null),
  requestedAt: instant,
  weighedAt: instant.allow(null),
});

export const taskWeights = shape<ReturnType<typeof netWeight>>({
  grossKg: weightKg.allow(null),
  tareKg: weightKg.allow(null),
  netKg: weightKg.allow(null),
  needsReweigh: Joi.boolean().description('The tare is above the gross'),
});
