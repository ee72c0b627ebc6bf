import Joi from 'joi';

import type { Operator } from '../../../domain/records';
import { id, name, shape } from '../../core/schemas';

export const operatorFields = {
  id,
  companyId: id,
  name,
  email: Joi.string(),
  active: Joi.boolean(),
};

export const operatorRecord = shape<Operator>(operatorFields);
