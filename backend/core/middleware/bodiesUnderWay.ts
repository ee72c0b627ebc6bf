import { finished } from 'node:stream';
import type { Request, RequestHandler } from 'express';

import { LIMITS } from '../../../domain/limits';
import { HttpRefusal } from '../errors';
import { holderOf } from './identifyCaller';

const MOST_MEGABYTES = 16;
const RETRY_AFTER_SECONDS = 5;

/** A body that is compressed, or of no stated length, may grow as large as its kind is allowed. */
function roomNeededBy(request: Request) {
  const largest = request.is('json') ? LIMITS.jsonBytes : LIMITS.photoBytes;
  if (request.get('Transfer-Encoding') || request.get('Content-Encoding')) return largest;
  return Math.min(largest, Number(request.get('Content-Length') ?? 0));
}

/** A body is held in memory until it is answered, so stalled uploads must not pile up. */
export function limitBodiesUnderWay(): RequestHandler {
  const bytesByHolder = new Map<string, number>();
  return (request, response, next) => {
    const [holder, bytes] = [holderOf(response.locals.caller), roomNeededBy(request)];
    const total = (bytesByHolder.get(holder) ?? 0) + bytes;
    if (total > MOST_MEGABYTES * 1024 * 1024) {
      const message = `Over ${MOST_MEGABYTES} MB of your uploads are under way. Let them finish.`;
      throw new HttpRefusal(429, 'too_many_uploads', message, RETRY_AFTER_SECONDS);
    }
    bytesByHolder.set(holder, total);
    finished(response, () => bytesByHolder.set(holder, bytesByHolder.get(holder)! - bytes));
    next();
  };
}
