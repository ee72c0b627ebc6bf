import Joi from 'joi';

import { edits, id, ignoring, instant, name, shape } from '../../core/schemas';
import { newPassword, typedEmail } from '../auth/auth.validation';
import { operatorFields } from '../operators/operators.validation';
import type { Account } from './accounts.model';

export interface AccountFields extends Pick<
  Account,
  'name' | 'email' | 'active' | 'plannedVehicleId'
> {
  password: string;
}

const plannedVehicleId = id
  .allow(null)
  .description("This vehicle's tasks are on the driver's phone before the scan");

const fields = {
  name,
  email: typedEmail.email({ tlds: false, minDomainSegments: 1 }),
  active: Joi.boolean().default(true),
  password: newPassword,
  plannedVehicleId: plannedVehicleId.default(null),
};

export const newAccount = ignoring(['companyId', 'lockedOutUntil'], shape<AccountFields>(fields));
export const accountEdits = edits<AccountFields>(fields);
export const accountRecord = shape<Account>({
  ...operatorFields,
  plannedVehicleId,
  lockedOutUntil: instant
    .allow(null)
    .description('After too many wrong passwords, only a phone used before can sign in until then'),
});
