import Joi from 'joi';

import { TRACKING_PROBLEMS, type ChangeData } from '../../../domain/changes';
import { id, oneOf, shape, wholeNumber } from '../../core/schemas';

export const trackingReport = shape<ChangeData['tracking.report']>({
  sessionId: id,
  problem: oneOf(TRACKING_PROBLEMS).allow(null),
  batteryPercent: wholeNumber(100).allow(null),
  batteryRestricted: Joi.boolean(),
});
