import Joi from 'joi';

import { toInstant } from '../../../domain/time';
import { HttpRefusal } from '../../core/errors';
import { publicRoute } from '../../core/route';
import { instant, shape } from '../../core/schemas';
import { readDatabaseId } from '../feed/databaseId';

export const healthRoutes = [
  publicRoute('GET /health', {
    summary: 'Answer 200 when the database is reachable',
    answer: shape({ status: Joi.valid('ok') }),
    async handle({ context }) {
      await context.sql.rows('select 1').catch(() => {
        throw new HttpRefusal(503, 'database_unreachable', 'The database cannot be reached.');
      });
      return { status: 'ok' };
    },
  }),
  publicRoute('GET /ping', {
    summary: 'Let a phone check that it can reach the server',
    status: 204,
    handle: () => undefined,
  }),
  publicRoute('GET /v1/time', {
    summary: 'Let a phone check its clock, and whether the database has been restored',
    answer: shape({ serverTime: instant, databaseId: Joi.string() }),
    handle: async ({ context }) => ({
      databaseId: await readDatabaseId(context.sql),
      serverTime: toInstant(context.now()),
    }),
  }),
];
