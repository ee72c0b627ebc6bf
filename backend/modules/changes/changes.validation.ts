import Joi from 'joi';

import type { Change } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import type { Instant } from '../../../domain/time';
import type { ChangeResult, ChangesAnswer } from '../../../domain/wire';
import { checked, id, instant, oneOf, shape, wireError } from '../../core/schemas';
import { CHANGE_TYPES } from './changes.types';

export interface Batch {
  sentAt?: Instant;
  changes: unknown[];
}

const batchOf = (change: Joi.Schema) =>
  shape<Batch>({
    sentAt: instant
      .optional()
      .description('The time of sending, on the clock that stamped the changes'),
    changes: Joi.array().max(LIMITS.changesPerBatch).items(change),
  });

/** Items are checked one by one, so that a bad one does not sink the rest. */
export const uncheckedBatch = batchOf(Joi.any());

export const documentedBatch = batchOf(
  Joi.alternatives(
    Object.entries(CHANGE_TYPES).map(([type, { data }]) =>
      shape({ id, type: Joi.valid(type), at: instant, data }),
    ),
  ),
);

const envelope = shape<Change>({
  id,
  type: Joi.string()
    .valid(...Object.keys(CHANGE_TYPES))
    .messages({ 'any.only': '"type" is not a known type of change' }),
  at: instant,
  data: Joi.object(),
});

export function checkedChange(item: unknown): Change {
  const change = checked(envelope, item);
  return {
    ...change,
    data: checked<unknown>(CHANGE_TYPES[change.type].data, change.data),
  } as Change;
}

export const changesAnswer = shape<ChangesAnswer>({
  results: Joi.array().items(
    shape<ChangeResult>({
      id: Joi.string().allow('').description('As sent'),
      status: oneOf(['applied', 'duplicate', 'refused']),
      error: wireError.optional(),
    }),
  ),
});
