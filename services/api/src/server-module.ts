import type { RouteName } from '@nightdome/contracts';
import type { RequestHandler } from 'express';
import type { RouteHandlers } from './http/route-handler.ts';
import type { JobDefinition } from './jobs/job-queue.ts';
import type { PeriodicTask } from './jobs/periodic-tasks.ts';

/** What one feature contributes to the server. */
export interface ServerModule {
  handlers: Partial<RouteHandlers>;
  /** Runs before a route's authentication and body parsing. */
  middleware?: Partial<Record<RouteName, RequestHandler>>;
  jobs?: JobDefinition<unknown>[];
  periodicTasks?: PeriodicTask[];
}
