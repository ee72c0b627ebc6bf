import Joi from 'joi';

import type { Write } from '../../core/companyWrite';
import { OFFICE_ROLES } from '../../core/context';
import { HttpRefusal } from '../../core/errors';
import { rooms } from '../../core/live';
import { listRoute } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id, instant, name, oneOf, shape } from '../../core/schemas';
import { issueKey, officeKeys, type KeyFields, type OfficeKey } from './officeKeys.model';

const fields = { name, role: oneOf(OFFICE_ROLES).replace(/[ -]/g, '_') };
const recordFields = { id, ...fields, createdAt: instant, revokedAt: instant.allow(null) };
const keyRecord = shape<OfficeKey>(recordFields);

async function revokeKey(write: Write, keyId: string) {
  const { revokedAt } = await officeKeys.get(write, keyId);
  const otherFullKeys = await officeKeys.all(write, {
    "r.role = 'full' and r.revoked_at is null and r.id <> ?": keyId,
  });
  if (otherFullKeys.length === 0) {
    throw new HttpRefusal(409, 'last_full_key', 'This is the last full key. Add another first.');
  }
  write.announce((live) => live.disconnect(rooms.officeKey(keyId)));
  return officeKeys.update(write, keyId, { revokedAt: revokedAt ?? write.now });
}

export const officeKeyRoutes = [
  listRoute('/v1/office/keys', officeKeys, {
    summary: "List the company's keys",
    record: keyRecord,
  }),
  officeRoute('POST /v1/office/keys', {
    summary: 'Add a key, for a person or a program',
    body: shape<KeyFields>(fields),
    status: 201,
    answer: shape({ ...recordFields, key: Joi.string().description('Never shown again') }),
    async handle({ scope, body }) {
      const issued = await issueKey(scope.sql, scope.companyId, body);
      return { ...(await officeKeys.get(scope, issued.id)), key: issued.key };
    },
  }),
  officeRoute('POST /v1/office/keys/:id/revoke', {
    summary: 'Stop a key at once, on open sockets too',
    answer: keyRecord,
    handle: ({ write, id }) => write((tx) => revokeKey(tx, id)),
  }),
];
