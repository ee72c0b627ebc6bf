import Joi from 'joi';

import type { LeftWork } from '../../../domain/refusedWork';
import type { WireError } from '../../../domain/wire';
import { notFound } from '../../core/errors';
import { periodQuery } from '../../core/period';
import { FileAnswer, officeRoute, uploadRoute } from '../../core/route';
import { id, instant, name, pageOf, pageQuery, shape, wireError } from '../../core/schemas';
import { ifGiven } from '../../core/table';
import { APPLIED_SINCE, refusedFiles, refusedWork, type RefusedWork } from './refusedWork.model';
import { takeLeftFile, takeLeftWork } from './refusedWork.service';

/** What the phone's camera makes. The bytes go unchecked, since they may be why it was refused. */
const JPEG = 'image/jpeg';

const madeBy = shape({ id, name: name.allow(null) }).description(
  'Whose work it is, if `operatorId` only handed it in',
);

const refusedRecord = shape<RefusedWork>({
  id,
  operatorId: id,
  receivedAt: instant,
  change: Joi.any().description('As the phone sent it, which may be anything'),
  error: wireError,
  leftAt: instant.allow(null).description('When the phone stopped trying to send it'),
  fileUrl: name.allow(null).description("The path of its photo's file on this API"),
  madeBy: madeBy.allow(null),
});

export const refusedWorkRoutes = [
  uploadRoute('POST /v1/refused-work', {
    summary: 'Leave work that cannot be applied with the office',
    body: shape<LeftWork>({
      change: Joi.object(),
      error: shape<WireError>({ code: name, message: Joi.string().max(1000) }),
      madeBy: madeBy.optional(),
    }),
    answer: refusedRecord,
    handle: takeLeftWork,
  }),
  uploadRoute('PUT /v1/refused-work/:id/file', {
    summary: 'Send the file of a photo that was left with the office',
    accepts: [JPEG],
    body: Joi.binary(),
    answer: refusedRecord,
    handle: takeLeftFile,
  }),
  officeRoute('GET /v1/office/refused-work', {
    summary:
      "List drivers' work that was refused, failed or damaged, and has not been applied since",
    query: shape<Partial<Record<'operatorId' | 'from' | 'to' | 'cursor', string>>>({
      operatorId: id.empty('').optional(),
      from: periodQuery.from.empty('').optional(),
      to: periodQuery.to.empty('').optional(),
      ...pageQuery,
    }),
    answer: pageOf(refusedRecord),
    handle: ({ scope, query: { operatorId, from, to, cursor } }) =>
      refusedWork.page(scope, cursor, {
        [`(${APPLIED_SINCE}) = ?`]: false,
        ...ifGiven({
          'r.operator_id = ?': operatorId,
          'r.received_at >= ?': from,
          'r.received_at < ?': to,
        }),
      }),
  }),
  officeRoute('GET /v1/office/refused-work/:id/file', {
    summary: 'Fetch a photo that was left with the office',
    produces: [JPEG],
    async handle({ scope, id: workId }) {
      const { file } = await refusedFiles.get(scope, workId);
      if (!file) throw notFound('file');
      return new FileAnswer(JPEG, file);
    },
  }),
];
