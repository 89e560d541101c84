import type {
  RouteDefinition,
  RouteInput,
  RouteName,
  RouteOutput,
  RouteParams,
  Routes,
} from '@nightdome/contracts';
import type { Request, Response } from 'express';
import type { UserRow } from '../modules/accounts/tables.ts';
import type { CameraRow } from '../modules/cameras/tables.ts';

type When<Route, Condition, Fields> = Route extends Condition ? Fields : unknown;

/**
 * A request after authentication and validation. `camera` is the device's own camera, or the
 * user's camera that a path under `/cameras/:id` names.
 */
export type RouteRequest<Route extends RouteDefinition> = {
  params: RouteParams<Route>;
  query: RouteOutput<Route, 'query'>;
  body: RouteOutput<Route, 'body'>;
  request: Request;
  response: Response;
} & When<Route, { access: 'user' }, { user: UserRow; sessionId: string }> &
  When<Route, { access: 'user'; path: `/cameras/:id${string}` }, { camera: CameraRow }> &
  When<Route, { access: 'device' }, { camera: CameraRow }> &
  When<Route, { fileField: string }, { file: Buffer; spoolPath: string }>;

/** The handler of a route with a `contentType` writes to `response` itself. */
type RouteReply<Route> = Route extends { response: unknown } ? RouteInput<Route, 'response'> : void;

export type RouteHandlers = {
  [Name in RouteName]: (
    request: RouteRequest<Routes[Name]>,
  ) => RouteReply<Routes[Name]> | Promise<RouteReply<Routes[Name]>>;
};
