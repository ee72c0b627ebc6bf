import Joi from 'joi';

import { driverRoute } from '../../core/route';
import { shape } from '../../core/schemas';
import { pull } from './sync.service';
import { syncPage } from './sync.validation';

export const syncRoutes = [
  driverRoute('GET /v1/sync', {
    summary: 'Pull what has changed since a cursor',
    query: shape<{ cursor?: string }>({ cursor: Joi.string().empty('').optional() }),
    answer: syncPage,
    handle: ({ scope, driver, query }) => pull(scope, driver, query.cursor),
  }),
];
