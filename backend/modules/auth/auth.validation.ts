import Joi from 'joi';

import { normaliseEmail } from '../../../domain/input/text';
import { LIMITS } from '../../../domain/limits';
import type { PasswordChange, SignInRequest } from '../../../domain/wire';
import { id, instant, name, shape, text } from '../../core/schemas';
import { phoneErrors } from '../diagnostics/diagnostics.validation';
import type { SignIn } from './auth.model';
import { normalisePassword } from './auth.passwords';

export const typedEmail = text(LIMITS.email).custom(normaliseEmail);
export const typedPassword = text(LIMITS.typedPassword).custom(normalisePassword);
// bcrypt reads no further than 72 bytes.
export const newPassword = typedPassword
  .min(LIMITS.shortestPassword)
  .max(72, 'utf8')
  .message('{{#label}} must be at most 72 bytes');

export const signInRequest = shape<SignInRequest>({
  email: typedEmail,
  password: typedPassword,
  device: name.optional(),
  deviceId: id
    .optional()
    .description('Random, and kept by the phone. One used before has password tries of its own.'),
});

export const passwordChange = shape<PasswordChange>({
  currentPassword: typedPassword,
  newPassword,
});

export const signInRecord = shape<SignIn>({
  id,
  operatorId: id,
  device: Joi.string().allow(null).description("The phone's model and system"),
  appVersion: Joi.string().allow(null),
  createdAt: instant,
  lastUsedAt: instant.description('The last contact, to within 5 minutes'),
  revokedAt: instant.allow(null),
  cutOffAt: instant.allow(null).description('When deactivation or a new password ended it'),
  recentErrors: phoneErrors,
});
