import type { RequestHandler } from 'express';

import type { Driver } from '../context';
import { unauthorised } from '../errors';
import type { Access } from '../route';

export type Caller = Driver | { companyId: string };
type Guarded = Exclude<Access, 'public'>;

/** Rejects with a 401 unless the token has this access. */
export type Identify = (token: string, access: Guarded) => Promise<Caller>;

export const identifyCaller =
  (identify: Identify, access: Guarded): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthorised('Send a token in the header "Authorization: Bearer …".');
    response.locals.caller = await identify(token, access);
    next();
  };
