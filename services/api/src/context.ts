import type { EventEmitter } from 'node:events';
import type { Clock } from '@nightdome/contracts';
import type { Logger } from 'pino';
import type { ServerConfig, StorageConfig } from './config.ts';
import type { Database } from './database/open-database.ts';
import type { Mailer } from './mailer.ts';
import type { ServerEvents } from './server-events.ts';
import type { WorkerPool } from './workers/worker-pool.ts';

/** What storing frames and enqueuing jobs needs. An operator command has only this part. */
export interface StorageContext {
  config: StorageConfig;
  clock: Clock;
  database: Database;
  events: EventEmitter<ServerEvents>;
}

/** The services that all modules share. */
export interface ServerContext extends StorageContext {
  config: ServerConfig;
  mailer: Mailer;
  logger: Logger;
  workers: WorkerPool;
  /** Aborted when shutdown starts; long polls and outgoing requests end with it. */
  shutdownSignal: AbortSignal;
}
