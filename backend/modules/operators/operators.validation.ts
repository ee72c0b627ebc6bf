import Joi from 'joi';

import type { Operator } from '../../../domain/records';
import { edits, id, ignoring, name, shape } from '../../core/schemas';
import { typedEmail, typedPassword } from '../auth/auth.validation';

export type OperatorFields = Pick<Operator, 'name' | 'email' | 'active'> & { password: string };

const email = typedEmail.email({ tlds: false, minDomainSegments: 1 });

const fields = {
  name,
  email,
  active: Joi.boolean().default(true),
  // bcrypt reads no further than 72 bytes.
  password: typedPassword.min(8).max(72, 'utf8').message('{{#label}} must be at most 72 bytes'),
};

export const newOperator = ignoring(['companyId'], shape<OperatorFields>(fields));
export const operatorEdits = edits<OperatorFields>(fields);
export const operatorRecord = shape<Operator>({
  id,
  companyId: id,
  name,
  email,
  active: Joi.boolean(),
});
