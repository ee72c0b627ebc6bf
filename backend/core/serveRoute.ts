import { pipeline } from 'node:stream/promises';
import type { RequestHandler, Response } from 'express';

import { toInstant } from '../../domain/time';
import type { Write } from './companyWrite';
import type { Context } from './context';
import { isDriver, type Caller } from './middleware/identifyCaller';
import { withDatesAsMidnights } from './period';
import { FileAnswer, type Route } from './route';
import { checked, id } from './schemas';

const pathId = id.label('id');

async function sendFile(response: Response, { mediaType, content, fileName }: FileAnswer) {
  if (fileName) response.attachment(fileName);
  response.type(mediaType);
  if (typeof content === 'string' || Buffer.isBuffer(content)) response.send(content);
  else await pipeline(content, response);
}

async function companyCall(context: Context, caller: Caller, query: object) {
  const sql = isDriver(caller) ? context.preparedSql : context.sql;
  const scope = { sql, companyId: caller.companyId, now: toInstant(context.now()) };
  return {
    driver: caller,
    office: caller,
    scope,
    query: await withDatesAsMidnights(scope, query),
    write: <T>(work: (write: Write) => Promise<T>) => context.write(caller.companyId, work),
  };
}

export const serveRoute =
  (context: Context, route: Route): RequestHandler =>
  async (request, response) => {
    const caller: Caller | undefined = response.locals.caller;
    const query = route.query && checked(route.query, request.query);
    const answer = await route.handle({
      context,
      id: request.params.id === undefined ? '' : checked(pathId, request.params.id),
      query,
      body: route.body && checked(route.body, request.body),
      ...(caller && (await companyCall(context, caller, query ?? {}))),
    });

    response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
    if (answer instanceof FileAnswer) await sendFile(response, answer);
    else response.json(answer);
  };
