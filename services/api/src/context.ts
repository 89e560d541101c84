import type { EventEmitter } from 'node:events';
import type { Clock } from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { ServerConfig } from './config.ts';
import type { Database } from './database/open-database.ts';
import type { Mailer } from './mailer.ts';
import type { ServerEvents } from './server-events.ts';
import type { WorkerPool } from './workers/worker-pool.ts';

/** The services that all modules share. */
export interface ServerContext {
  config: ServerConfig;
  clock: Clock;
  mailer: Mailer;
  logger: Logger;
  database: Database;
  workers: WorkerPool;
  events: EventEmitter<ServerEvents>;
  /** Aborted when shutdown starts; long polls and outgoing requests end with it. */
  shutdownSignal: AbortSignal;
}
