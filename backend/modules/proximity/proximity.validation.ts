import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { registrableWorkerTagId } from '../../../domain/input/codes';
import { PROXIMITY_BANDS, type ProximityEvent, type YardWorkerTag } from '../../../domain/records';
import { edits, id, instant, name, oneOf, shape } from '../../core/schemas';

export const tagId = name
  .custom(registrableWorkerTagId)
  .description('The Eddystone-UID namespace and instance: 32 hex digits');

const tagFields = { tagId, workerName: name, active: Joi.boolean().default(true) };
const heard = {
  tagId,
  rssi: Joi.number().integer().min(-127).max(-1),
  band: oneOf(PROXIMITY_BANDS),
};

export const newWorkerTag = shape<Omit<YardWorkerTag, 'id'>>(tagFields);
export const workerTagEdits = edits<Omit<YardWorkerTag, 'id'>>(tagFields);
export const workerTagRecord = shape<YardWorkerTag>({ ...tagFields, id });

export const proximityHeard = shape<ChangeData['proximity.record']>({ ...heard, sessionId: id });
export const proximityRecord = shape<ProximityEvent>({
  ...heard,
  id,
  vehicleSessionId: id,
  at: instant,
});
