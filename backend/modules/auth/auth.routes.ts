import Joi from 'joi';

import { LIMITS } from '../../../domain/limits';
import type { SignInAnswer } from '../../../domain/wire';
import { driverRoute, publicRoute, uploadRoute } from '../../core/route';
import { instant, shape } from '../../core/schemas';
import { operatorRecord } from '../operators/operators.validation';
import { changePassword, revokeSignIn, signIn } from './auth.service';
import { passwordChange, signInRecord, signInRequest } from './auth.validation';

export const authRoutes = [
  publicRoute('POST /v1/sign-in', {
    summary: 'Sign in with a company e-mail and password',
    body: signInRequest,
    bodyBytes: LIMITS.signInBytes,
    answer: shape<SignInAnswer>({
      token: Joi.string(),
      operator: operatorRecord,
      serverTime: instant,
    }),
    handle: ({ context, body }) => signIn(context, body),
  }),
  uploadRoute('POST /v1/sign-out', {
    summary: 'Revoke the token that makes this call',
    answer: signInRecord,
    handle: ({ write, driver }) => write((tx) => revokeSignIn(tx, driver.signInId)),
  }),
  driverRoute('POST /v1/password', {
    summary: 'Change your own password. This phone stays signed in.',
    body: passwordChange,
    answer: operatorRecord,
    handle: changePassword,
  }),
];
