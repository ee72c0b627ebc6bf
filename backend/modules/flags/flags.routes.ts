import Joi from 'joi';

import { FLAG_MEANINGS } from '../../../domain/flags';
import { RECORD_KINDS } from '../../../domain/replay/recordSet';
import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id, instant, oneOf, shape } from '../../core/schemas';
import { flags, type Flag } from './flags.model';

const flagName = oneOf(Object.keys(FLAG_MEANINGS));

const flagRecord = shape<Flag>({
  id,
  name: flagName,
  meaning: Joi.string(),
  recordKind: Joi.valid(...RECORD_KINDS),
  recordId: id,
  raisedAt: instant,
  seenAt: instant.allow(null),
  cleared: Joi.boolean().description('Later facts showed that nothing was wrong'),
});

export const flagRoutes = [
  listRoute('/v1/office/flags', flags, {
    summary: 'List what the office should look at',
    record: flagRecord,
    parameters: {
      seen: [Joi.boolean(), '(r.seen_at is not null) = ?'],
      cleared: [Joi.boolean().default(false), 'r.cleared = ?'],
      name: [flagName, 'r.name = ?'],
      recordId: [id, 'r.record_id = ?'],
      ...periodOf('raised_at'),
    },
  }),
  getRoute('/v1/office/flags/:id', flags, flagRecord),
  officeRoute('PATCH /v1/office/flags/:id', {
    summary: 'Mark a flag as seen',
    body: shape<{ seen: boolean }>({ seen: Joi.boolean() }),
    answer: flagRecord,
    handle: ({ write, id, body }) =>
      write((tx) => flags.update(tx, id, { seenAt: body.seen ? tx.now : null })),
  }),
];
