import Joi from 'joi';

import { normaliseEmail } from '../../../domain/input/text';
import { LIMITS } from '../../../domain/limits';
import type { SignInRequest } from '../../../domain/wire';
import { id, instant, name, shape, text } from '../../core/schemas';
import type { SignIn } from './auth.model';
import { normalisePassword } from './auth.secrets';

export const typedEmail = text(LIMITS.email).custom(normaliseEmail);
export const typedPassword = text(LIMITS.typedPassword).custom(normalisePassword);

export const signInRequest = shape<SignInRequest>({
  email: typedEmail,
  password: typedPassword,
  device: name.optional(),
});

export const signInRecord = shape<SignIn>({
  id,
  operatorId: id,
  device: Joi.string().allow(null),
  createdAt: instant,
  lastUsedAt: instant.description('To within an hour'),
  revokedAt: instant.allow(null),
  cutOffAt: instant.allow(null).description('When deactivation or a new password ended it'),
});
