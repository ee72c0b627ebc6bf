import type { ErrorRequestHandler, RequestHandler } from 'express';

import { Refusal } from '../../../domain/refusal';
import { loggable, type Log } from '../../config/logger';
import { HttpRefusal, notFound, toWireError } from '../errors';

/** What Express and its body readers throw for a request they cannot read. */
interface RequestFault {
  status?: number;
  type?: string;
  limit?: number;
  message: string;
}

function asRefusal(error: unknown): HttpRefusal | undefined {
  if (error instanceof HttpRefusal) return error;
  if (error instanceof Refusal) return new HttpRefusal(400, error.code, error.message);
  const { status = 500, type, limit, message } = error as RequestFault;
  if (status >= 500) return undefined;
  if (status === 413) return new HttpRefusal(413, 'too_large', `The body is over ${limit} bytes.`);
  // The parser's own message quotes the body, which may hold a password.
  const cause = type === 'entity.parse.failed' ? 'the body is not valid JSON' : message;
  return new HttpRefusal(status, 'invalid_input', `The request cannot be read: ${cause}.`);
}

const SERVER_TROUBLE = new HttpRefusal(500, 'server_error', 'The server had a problem. Try again.');

export const answerErrors =
  (log: Log): ErrorRequestHandler =>
  (error, request, response, _next) => {
    // The client gave up on a long answer.
    if (error?.code === 'ERR_STREAM_PREMATURE_CLOSE') return;
    const refusal = asRefusal(error) ?? SERVER_TROUBLE;
    // The route's pattern, never its address or body: those carry what people typed.
    const entry = { method: request.method, route: request.route?.path, code: refusal.code };
    if (refusal === SERVER_TROUBLE) log.error('A request failed', { ...entry, ...loggable(error) });
    else log.info('A request was refused', entry);

    // Half an answer must not pass for a whole one.
    if (response.headersSent) return void response.destroy();
    if (refusal.retryAfterSeconds) response.setHeader('Retry-After', refusal.retryAfterSeconds);
    if (refusal.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    response.status(refusal.status).json({ error: toWireError(refusal) });
  };

export const answerUnknownRoute: RequestHandler = () => {
  throw notFound('route');
};
