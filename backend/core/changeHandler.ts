import type Joi from 'joi';

import type { Change, ChangeData, ChangeType } from '../../domain/changes';
import type { Write } from './companyWrite';
import type { Driver } from './context';

/** Applies one change from a driver. Throwing a `Refusal` undoes and refuses that change alone. */
export type ChangeHandler<T extends ChangeType> = (
  write: Write,
  change: Change<T>,
  driver: Driver,
) => Promise<unknown>;

/** For each type of change, the shape of its data and what applies it. */
export type ChangeHandlers<Types extends ChangeType> = {
  [T in Types]: { data: Joi.ObjectSchema<ChangeData[T]>; apply: ChangeHandler<T> };
};
