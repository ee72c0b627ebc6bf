import Joi from 'joi';

import type { Change } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import type { Instant } from '../../../domain/time';
import type { ChangeResult, ChangesAnswer } from '../../../domain/wire';
import { checked, id, instant, name, oneOf, shape, wireError } from '../../core/schemas';
import { CHANGE_TYPES } from './changes.types';

export interface Batch {
  sentAt?: Instant;
  clockUnchecked?: boolean;
  databaseId?: string;
  changes: unknown[];
}

const batchOf = (change: Joi.Schema) =>
  shape<Batch>({
    sentAt: instant
      .optional()
      .description('The time of sending, on the clock that stamped the changes'),
    clockUnchecked: Joi.boolean()
      .optional()
      .description("That clock was never compared with the server's"),
    databaseId: name
      .optional()
      .description(
        'As last seen in a pull. If the database has been restored since, this gets a 409.',
      ),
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
      hasFile: Joi.boolean().optional().description('A repeated photo.add whose file is held too'),
    }),
  ),
});
