import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import type { RequestHandler } from 'express';

import type { ProxyTrust } from '../../config/settings';
import { HttpRefusal } from '../errors';

/** Serves socket handshakes as well, which never pass through Express. */
export const arrivedOverTls =
  (trustProxy: ProxyTrust | undefined) => (request: IncomingMessage) => {
    const forwarded = request.headers['x-forwarded-proto'];
    const fromProxy = trustProxy?.(request.socket.remoteAddress ?? '', 0);
    if (!fromProxy || typeof forwarded !== 'string') return request.socket instanceof TLSSocket;
    return forwarded.split(',').every((hop) => /^(https|wss)$/i.test(hop.trim()));
  };

export const requireTls =
  (isSecure: (request: IncomingMessage) => boolean): RequestHandler =>
  (request, _response, next) => {
    if (!isSecure(request))
      throw new HttpRefusal(403, 'tls_required', 'Use HTTPS. Plain HTTP is refused.');
    next();
  };
