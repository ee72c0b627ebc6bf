import type { IncomingMessage } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';

import { toInstant } from '../../domain/time';
import type { ProxyTrust } from '../config/settings';
import type { Write } from './companyWrite';
import type { Context } from './context';
import { answerErrors, answerUnknownRoute } from './middleware/answerErrors';
import { identifyCaller, type Caller, type Identify } from './middleware/identifyCaller';
import { limitAnonymousPosts, limitCallers } from './middleware/rateLimits';
import { readFile, readJson } from './middleware/readBody';
import { requireTls } from './middleware/requireTls';
import { describeApi } from './openApi';
import { FileAnswer, type Route } from './route';
import { checked, id } from './schemas';

export interface HttpOptions {
  isSecure(request: IncomingMessage): boolean;
  trustProxy?: ProxyTrust;
  allowedOrigins: string[];
  requestsPerMinute?: number;
}

const pathId = id.label('id');
const isForPhones = ({ access }: Route) => access === 'driver' || access === 'uploader';

export function createHttpApp(
  context: Context,
  routes: Route[],
  identify: Identify,
  options: HttpOptions,
) {
  const serve =
    (route: Route): RequestHandler =>
    async (request, response) => {
      const caller: Caller | undefined = response.locals.caller;
      const answer = await route.handle({
        context,
        id: request.params.id === undefined ? '' : checked(pathId, request.params.id),
        query: route.query && checked(route.query, request.query),
        body: route.body && checked(route.body, request.body),
        ...(caller && {
          driver: caller,
          scope: { sql: context.sql, companyId: caller.companyId, now: toInstant(context.now()) },
          write: <T>(work: (write: Write) => Promise<T>) => context.write(caller.companyId, work),
        }),
      });

      response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
      if (!(answer instanceof FileAnswer)) return void response.json(answer);
      if (answer.fileName) response.attachment(answer.fileName);
      response.type(answer.mediaType).send(answer.content);
    };

  const app = express();
  app
    .set('trust proxy', options.trustProxy ?? false)
    .disable('etag')
    .disable('x-powered-by');
  app.use(
    requireTls(options.isSecure),
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
  );
  if (options.allowedOrigins.length > 0) {
    app.use(cors({ origin: options.allowedOrigins, exposedHeaders: 'Retry-After', maxAge: 600 }));
  }

  const limitCaller = limitCallers(options.requestsPerMinute);
  const limitAnonymous = limitAnonymousPosts();
  function mount(route: Route) {
    const { access, accepts } = route;
    // The caller is known before any of the body is read.
    const steps =
      access === 'public' ? [limitAnonymous] : [identifyCaller(identify, access), limitCaller];
    if (accepts) steps.push(...readFile(accepts));
    else if (route.body) steps.push(...readJson);
    if (route.method === 'get') steps.push(compression());
    app[route.method](route.path, ...steps, serve(route));
  }
  routes.filter(isForPhones).forEach(mount);
  // The other headers guard pages, and would cost a phone more data than the fix that it sent.
  app.use(helmet());
  routes.filter((route) => !isForPhones(route)).forEach(mount);

  const description = describeApi(routes);
  app.get('/openapi.json', compression(), (_request, response) => void response.json(description));
  // Left alone, the page sends the document's address to a hosted validator.
  const page = swaggerUi.setup(description, {
    customSiteTitle: 'Binnacle API',
    swaggerOptions: { validatorUrl: null },
  });
  app.use('/docs', swaggerUi.serve, page);
  app.use(answerUnknownRoute, answerErrors(context.log));
  return app;
}
