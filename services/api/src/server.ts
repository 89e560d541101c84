import { EventEmitter, setMaxListeners } from 'node:events';
import { mkdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { Clock } from '@nightdome/contracts';
import type { Express } from 'express';
import type { DestinationStream } from 'pino';
import type { ServerConfig } from './config.ts';
import type { ServerContext } from './context.ts';
import { openDatabase } from './database/open-database.ts';
import { createApp } from './http/create-app.ts';
import { JobRunner } from './jobs/job-runner.ts';
import { PeriodicTaskRunner } from './jobs/periodic-tasks.ts';
import { createLogger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import { createModules } from './modules/index.ts';
import { getTemporaryDirectory } from './modules/media/media-files.ts';
import { WEB_APP_DIRECTORY } from './paths.ts';
import type { ServerEvents } from './server-events.ts';
import { WorkerPool } from './workers/worker-pool.ts';

const SCHEDULER_TICK_MS = 500;
/** Work that takes longer is abandoned, and its jobs run again at the next start. */
const SHUTDOWN_TIMEOUT_MS = 8000;

export interface ServerOptions {
  config: ServerConfig;
  mailer: Mailer;
  clock: Clock;
  logDestination?: DestinationStream;
  /** Directory of the built browser app. */
  webAppDirectory?: string;
}

export interface Server {
  /** Request listener for an HTTP server. */
  app: Express;
  context: ServerContext;
  /** Runs the periodic tasks and jobs that are due, without waiting for the scheduler's tick. */
  runPendingWork(): Promise<void>;
  /** `requestsFinished` delays closing the database until the HTTP server has drained. */
  close(requestsFinished?: Promise<unknown>): Promise<void>;
}

export function createServer(options: ServerOptions): Server {
  const { config, mailer, clock, logDestination = process.stdout } = options;
  mkdirSync(getTemporaryDirectory(config.dataDirectory), { recursive: true, mode: 0o700 });
  const shutdown = new AbortController();
  const context: ServerContext = {
    config,
    clock,
    mailer,
    logger: createLogger(config.logLevel, logDestination),
    database: openDatabase(config.dataDirectory),
    workers: new WorkerPool(config),
    events: new EventEmitter<ServerEvents>(),
    shutdownSignal: shutdown.signal,
  };
  setMaxListeners(0, shutdown.signal);

  const modules = createModules(context);
  const jobRunner = new JobRunner(
    context,
    modules.flatMap(({ jobs = [] }) => jobs),
  );
  const taskRunner = new PeriodicTaskRunner(
    context,
    modules.flatMap(({ periodicTasks = [] }) => periodicTasks),
  );
  const scheduler = setInterval(() => {
    taskRunner.startDueTasks();
    jobRunner.dispatchJobs();
  }, SCHEDULER_TICK_MS);

  async function finishActiveWork(): Promise<void> {
    await taskRunner.waitForActiveTasks();
    await jobRunner.drainJobs();
  }

  return {
    app: createApp(context, modules, options.webAppDirectory ?? WEB_APP_DIRECTORY),
    context,
    async runPendingWork() {
      await finishActiveWork();
      taskRunner.startDueTasks();
      await finishActiveWork();
    },
    async close(requestsFinished) {
      clearInterval(scheduler);
      shutdown.abort();
      const statesSaved = finishActiveWork().then(() => context.workers.saveStates());
      await Promise.race([
        Promise.allSettled([statesSaved, requestsFinished]),
        setTimeout(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }),
      ]);
      await context.workers.close();
      jobRunner.releaseLock();
      context.database.$client.close();
    },
  };
}
