import { ApiError } from '@nightdome/contracts';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { ServerContext } from '../context.ts';
import type { ServerModule } from '../server-module.ts';
import { createErrorHandler } from './error-handler.ts';
import { mountRoutes } from './mount-routes.ts';
import { createWebAppRouter } from './web-app.ts';

const PREFLIGHT_MAX_AGE_S = 7200;
/** The user may point the browser app at any Nightdome server. */
const ANY_SERVER = ["'self'", 'http:', 'https:', 'blob:', 'data:'];

/** Headers and query strings hold tokens and signatures, so neither is logged. */
function createRequestLogger({ logger }: ServerContext): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, { statusCode }) => (statusCode < 400 ? 'debug' : 'info'),
    serializers: {
      req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
      err: () => undefined,
    },
  });
}

export function createApp(
  context: ServerContext,
  modules: ServerModule[],
  webAppDirectory: string,
): Express {
  const app = express();
  app.set('trust proxy', context.config.trustProxy);
  app.use(
    createRequestLogger(context),
    helmet({
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      strictTransportSecurity: { includeSubDomains: false },
      contentSecurityPolicy: {
        directives: {
          connectSrc: ANY_SERVER,
          imgSrc: ANY_SERVER,
          mediaSrc: ANY_SERVER,
          upgradeInsecureRequests: null,
        },
      },
    }),
    // Credentials are bearer tokens, never cookies, so another origin gains nothing from CORS.
    cors({ maxAge: PREFLIGHT_MAX_AGE_S }),
    compression(),
    createWebAppRouter(webAppDirectory),
  );
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  mountRoutes(app, context, modules);
  app.use((request) => {
    throw new ApiError('NOT_FOUND', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
