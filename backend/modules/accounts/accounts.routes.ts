import Joi from 'joi';

import { getRoute, listRoute } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { cursorOnly, pageOf } from '../../core/schemas';
import { ownedBy } from '../../core/table';
import { signIns } from '../auth/auth.model';
import { signInRecord } from '../auth/auth.validation';
import { accounts } from './accounts.model';
import { addAccount, editAccount, revokeLostPhone } from './accounts.service';
import { accountEdits, accountRecord, newAccount } from './accounts.validation';

export const accountRoutes = [
  listRoute('/v1/office/operators', accounts, {
    summary: 'List operators',
    record: accountRecord,
    parameters: { active: [Joi.boolean(), 'r.active = ?'] },
  }),
  getRoute('/v1/office/operators/:id', accounts, accountRecord),
  officeRoute('POST /v1/office/operators', {
    summary: 'Add an operator',
    body: newAccount,
    status: 201,
    answer: accountRecord,
    handle: addAccount,
  }),
  officeRoute('PATCH /v1/office/operators/:id', {
    summary: 'Edit or deactivate an operator, plan their vehicle, or set a new password',
    body: accountEdits,
    answer: accountRecord,
    handle: editAccount,
  }),
  officeRoute('GET /v1/office/operators/:id/sign-ins', {
    summary: "List an operator's sign-ins",
    query: cursorOnly,
    answer: pageOf(signInRecord),
    async handle({ scope, id, query }) {
      await accounts.get(scope, id);
      return signIns.page(scope, query.cursor, ownedBy(id));
    },
  }),
  officeRoute('POST /v1/office/sign-ins/:id/revoke', {
    summary: 'Cut off a lost phone',
    answer: signInRecord,
    handle: ({ write, id }) => write((tx) => revokeLostPhone(tx, id)),
  }),
];
