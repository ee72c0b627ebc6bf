import type { RequestHandler } from 'express';

import type { Driver, Office } from '../context';
import { HttpRefusal, unauthorised } from '../errors';
import type { Access, Route } from '../route';
import { appVersionOf } from './appVersion';

export type Caller = Driver | Office;

export const isDriver = (caller: Caller) => 'operatorId' in caller;

/** Rejects with a 401 unless the token has this access. */
export type Identify = (token: string, access: Access, appVersion?: string) => Promise<Caller>;

/** What a caller's share of the server is counted by. Signing in again gets a driver no more. */
export const holderOf = (caller: Caller) => (isDriver(caller) ? caller.operatorId : caller.keyId);

const ROLE_ALLOWS: Record<Office['role'], (route: Route) => boolean | undefined> = {
  full: () => true,
  read_only: ({ method }) => method === 'get',
  weighbridge: ({ forWeighbridges }) => forWeighbridges,
};

export const identifyCaller =
  (identify: Identify, route: Route): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!token) throw unauthorised('Send a token in the header "Authorization: Bearer …".');
    const caller = await identify(token, route.access, appVersionOf(request));
    if (!isDriver(caller) && !ROLE_ALLOWS[caller.role](route)) {
      throw new HttpRefusal(
        403,
        'not_allowed',
        `A key with the role "${caller.role}" cannot do this.`,
      );
    }
    response.locals.caller = caller;
    next();
  };
