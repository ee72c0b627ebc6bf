import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { OUTAGE_CAUSES, type Silence, TRACKING_PROBLEMS } from '../../../domain/changes/telemetry';
import type { Outage } from '../../../domain/outages';
import { periodQuery } from '../../core/period';
import { id, instant, oneOf, pageQuery, shape, wholeNumber } from '../../core/schemas';

export const reportedFields = {
  problem: oneOf(TRACKING_PROBLEMS).allow(null),
  batteryPercent: wholeNumber(100).allow(null),
  batteryRestricted: Joi.boolean(),
};

export const trackingReport = shape<ChangeData['tracking.report']>({
  sessionId: id,
  ...reportedFields,
  silence: shape<Silence>({
    cause: oneOf(OUTAGE_CAUSES),
    seconds: wholeNumber(Number.MAX_SAFE_INTEGER),
  })
    .optional()
    .description('The phone had had no reading for this long'),
});

export type OutageQuery = Partial<
  Record<'vehicleId' | 'operatorId' | 'from' | 'to' | 'cursor', string>
>;

const filter = (schema: Joi.Schema) => schema.empty('').optional();

export const outageQuery = shape<OutageQuery>({
  vehicleId: filter(id),
  operatorId: filter(id),
  from: filter(periodQuery.from),
  to: filter(periodQuery.to),
  ...pageQuery,
});

export const outageRecord = shape<Outage>({
  vehicleId: id,
  operatorId: id,
  sessionId: id,
  start: instant,
  end: instant.allow(null).description('Null while it lasts'),
  cause: oneOf(OUTAGE_CAUSES),
  batteryPercent: reportedFields.batteryPercent.description('The last level heard as it began'),
});
