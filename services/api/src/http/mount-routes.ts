import {
  MAX_JSON_BYTES,
  MINUTE_MS,
  type RouteDefinition,
  type RouteName,
  routes,
} from '@nightdome/contracts';
import express, { type Express, type RequestHandler } from 'express';
import type { ServerContext } from '../context.ts';
import type { ServerModule } from '../server-module.ts';
import { authenticateRequest, type Principal } from './authenticate-request.ts';
import { createRateLimiter } from './rate-limit.ts';
import { assertContentLength, receiveUpload } from './uploads.ts';
import { validateInput } from './validate-input.ts';

/** For each user, camera or anonymous client address. Scrolling a gallery stays well below it. */
const REQUEST_LIMIT_PER_MINUTE = 20_000;

type UntypedHandler = (request: object) => unknown;

function createEndpoint(
  context: ServerContext,
  route: RouteDefinition,
  handler: UntypedHandler,
): RequestHandler {
  return async (request, response) => {
    const callHandler = async (
      body: unknown,
      file?: Buffer,
      spoolPath?: string,
    ): Promise<unknown> =>
      handler({
        ...response.locals.principal,
        params: request.params,
        query: route.query && validateInput(route.query, request.query),
        body: route.body && validateInput(route.body, body),
        file,
        spoolPath,
        request,
        response,
      });
    const { fileField } = route;
    const reply = await (fileField
      ? receiveUpload(context, { request, response, fileField }, callHandler)
      : callHandler(request.body));
    // Parsing drops every field that the reply's schema does not list.
    if (route.response) response.status(route.status ?? 200).json(route.response.parse(reply));
    else if (!route.contentType) response.status(204).end();
  };
}

/** Mounts each handler behind its route's authentication, rate limit and validation. */
export function mountRoutes(app: Express, context: ServerContext, modules: ServerModule[]): void {
  const parseJson = express.json({ limit: MAX_JSON_BYTES });
  const limitRequests = createRateLimiter(
    REQUEST_LIMIT_PER_MINUTE,
    MINUTE_MS,
    (_request, response) => {
      const { user, camera }: Principal = response.locals.principal;
      return user?.id ?? camera?.id;
    },
  );

  for (const { handlers, middleware } of modules) {
    for (const name of Object.keys(handlers) as RouteName[]) {
      const route: RouteDefinition = routes[name];
      const hasJsonBody = route.body !== undefined && route.fileField === undefined;
      const admitRequest: RequestHandler = (request, response, next) => {
        response.locals.principal = authenticateRequest(context, route, request);
        if (hasJsonBody) assertContentLength(request, MAX_JSON_BYTES);
        next();
      };
      app[route.method.toLowerCase() as Lowercase<RouteDefinition['method']>](
        route.path,
        middleware?.[name] ?? [],
        admitRequest,
        limitRequests,
        hasJsonBody ? parseJson : [],
        createEndpoint(context, route, handlers[name] as UntypedHandler),
      );
    }
  }
}
