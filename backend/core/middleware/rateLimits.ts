import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';

import { MINUTE, SECOND } from '../../../domain/time';
import { HttpRefusal } from '../errors';
import { isDriver, type Caller } from './identifyCaller';

const REQUESTS_PER_MINUTE = 30_000;
/** Three tries each for a depot of 200 behind one address. */
const SIGN_INS_PER_MINUTE = 600;

function perMinute(limit: number, whose: string, options: Partial<Options>): RequestHandler {
  const message = `More than ${limit} requests a minute from this ${whose}. Wait a minute.`;
  return rateLimit({
    windowMs: MINUTE,
    limit,
    legacyHeaders: false,
    // Forwarding headers from anyone but our proxy are ignored, and are not a mistake in settings.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) =>
      next(new HttpRefusal(429, 'too_many_requests', message, MINUTE / SECOND)),
    ...options,
  });
}

export const limitCallers = (limit = REQUESTS_PER_MINUTE) =>
  perMinute(limit, 'token', {
    keyGenerator(_request, response) {
      const caller: Caller = response.locals.caller;
      return isDriver(caller) ? caller.signInId : caller.keyId;
    },
  });

export const limitAnonymousPosts = () =>
  perMinute(SIGN_INS_PER_MINUTE, 'address', { skip: ({ method }) => method !== 'POST' });
