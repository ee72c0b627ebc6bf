import type { IncomingMessage } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';

import type { ProxyTrust } from '../config/settings';
import type { Context } from './context';
import { answerErrors, answerUnknownRoute } from './middleware/answerErrors';
import { requireAppVersion } from './middleware/appVersion';
import { limitBodiesUnderWay } from './middleware/bodiesUnderWay';
import { identifyCaller, type Identify } from './middleware/identifyCaller';
import { limitAnonymousPosts, limitCallers } from './middleware/rateLimits';
import { readFile, readJson } from './middleware/readBody';
import { requireTls } from './middleware/requireTls';
import { describeApi } from './openApi';
import type { Route } from './route';
import { serveRoute } from './serveRoute';

export interface HttpOptions {
  isSecure(request: IncomingMessage): boolean;
  trustProxy?: ProxyTrust;
  allowedOrigins: string[];
  requestsPerMinute?: number;
  oldestAppVersion?: string;
}

const isForPhones = ({ access }: Route) => access === 'driver' || access === 'uploader';

export function createHttpApp(
  context: Context,
  routes: Route[],
  identify: Identify,
  options: HttpOptions,
) {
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
  const limitBodies = limitBodiesUnderWay();
  const limitAnonymous = limitAnonymousPosts();
  function mount(route: Route) {
    const { access, accepts } = route;
    // The caller is known before any of the body is read.
    const steps =
      access === 'public'
        ? [limitAnonymous]
        : [identifyCaller(identify, route), limitCaller, limitBodies];
    if (access === 'driver') steps.push(requireAppVersion(options.oldestAppVersion));
    if (accepts) steps.push(...readFile(accepts));
    else if (route.body) steps.push(...readJson(route.bodyBytes));
    if (route.method === 'get') steps.push(compression());
    app[route.method](route.path, ...steps, serveRoute(context, route));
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
