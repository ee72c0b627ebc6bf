import Joi from 'joi';

import type { PhoneError } from '../../../domain/records/diagnostics';
import { uploadRoute } from '../../core/route';
import { shape } from '../../core/schemas';
import { phoneErrors } from './diagnostics.validation';

export const diagnosticRoutes = [
  uploadRoute('PUT /v1/errors', {
    summary: "Replace this phone's recent errors, which the office reads in its list of sign-ins",
    body: shape<{ errors: PhoneError[] }>({ errors: phoneErrors }),
    bodyBytes: 32 * 1024,
    answer: shape({ stored: Joi.number() }),
    async handle({ context, driver, body: { errors } }) {
      await context.sql.rows('update sign_ins set recent_errors = $2 where id = $1', [
        driver.signInId,
        JSON.stringify(errors),
      ]);
      return { stored: errors.length };
    },
  }),
];
