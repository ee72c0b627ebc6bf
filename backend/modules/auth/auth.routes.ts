import Joi from 'joi';

import type { SignInAnswer } from '../../../domain/wire';
import { officeRoute, publicRoute, uploadRoute } from '../../core/route';
import { cursorOnly, instant, pageOf, shape } from '../../core/schemas';
import { operators } from '../operators/operators.model';
import { operatorRecord } from '../operators/operators.validation';
import { signIns } from './auth.model';
import { revokeSignIn, signIn } from './auth.service';
import { signInRecord, signInRequest } from './auth.validation';

export const authRoutes = [
  publicRoute('POST /v1/sign-in', {
    summary: 'Sign in with a company e-mail and password',
    body: signInRequest,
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
  officeRoute('GET /v1/office/operators/:id/sign-ins', {
    summary: "List an operator's sign-ins",
    query: cursorOnly,
    answer: pageOf(signInRecord),
    async handle({ scope, id, query }) {
      await operators.get(scope, id);
      return signIns.page(scope, query.cursor, { 'r.operator_id = ?': id });
    },
  }),
  officeRoute('POST /v1/office/sign-ins/:id/revoke', {
    summary: 'Cut off a lost phone',
    answer: signInRecord,
    handle: ({ write, id }) => write((tx) => revokeSignIn(tx, id)),
  }),
];
