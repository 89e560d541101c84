import type { z } from 'zod';

/**
 * The credential that a route requires: none (`visitor`), a session token (`user`), a device
 * token (`device`), or a signature over the request that the handler verifies (`signature`).
 */
export type RouteAccess = 'visitor' | 'user' | 'device' | 'signature';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Express path template. */
  path: string;
  access: RouteAccess;
  summary: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes the request multipart: `body` is JSON in the field `metadata`, beside this file field. */
  fileField?: string;
  /** Schema of the JSON reply. With neither `response` nor `contentType`, the reply is 204. */
  response?: z.ZodType;
  /** Media type of a reply that is not JSON. */
  contentType?: string;
  /** Success status, where it is not 200 or 204. */
  status?: 201;
}

export type RouteTable = Record<string, RouteDefinition>;

type ParameterName<Path extends string> = Path extends `${infer Segment}/${infer Rest}`
  ? ParameterName<Segment> | ParameterName<Rest>
  : Path extends `:${infer Name}`
    ? Name
    : never;

export type RouteParams<Route extends RouteDefinition> = Record<
  ParameterName<Route['path']>,
  string
>;

type RoutePart = 'query' | 'body' | 'response';

/** A part of a request or reply as its sender writes it. */
export type RouteInput<Route, Part extends RoutePart> =
  Route extends Record<Part, infer Schema extends z.ZodType> ? z.input<Schema> : undefined;

/** A part of a request or reply after validation. */
export type RouteOutput<Route, Part extends RoutePart> =
  Route extends Record<Part, infer Schema extends z.ZodType> ? z.output<Schema> : undefined;

/** Substitutes percent-encoded `params` into the path template of `route`. */
export function buildRoutePath<Route extends RouteDefinition>(
  route: Route,
  params: RouteParams<Route>,
): string {
  return route.path.replace(/:(\w+)/g, (_match, name: keyof RouteParams<Route>) =>
    encodeURIComponent(params[name]),
  );
}
