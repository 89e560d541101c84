import { MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/open-database.ts';
import {
  definePreparedQuery,
  defineRowQueries,
  notInJsonArray,
} from '../database/prepared-queries.ts';
import { isDiskFullError } from '../modules/media/disk-space.ts';
import { JOB_PRIORITIES, type JobCommit, type JobDefinition } from './job-queue.ts';
import { acquireRunnerLock, type RunnerLock } from './runner-lock.ts';
import { type JobRow, jobs } from './tables.ts';

/** Delay before each retry. A job that fails once more is dropped. */
export const RETRY_DELAYS_MS = [SECOND_MS, 10 * SECOND_MS, MINUTE_MS, 10 * MINUTE_MS];
const DISK_FULL_RETRY_DELAY_MS = MINUTE_MS;
const MIN_CONCURRENCY = 4;

const jobRows = defineRowQueries(jobs, jobs.id);
const getJobDeletion = definePreparedQuery((database) =>
  database
    .delete(jobs)
    .where(eq(jobs.id, sql.placeholder('id')))
    .prepare(),
);
const getNextJobQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(jobs)
    .where(
      and(
        lte(jobs.priority, sql.placeholder('maxPriority')),
        lte(jobs.runAtMs, sql.placeholder('nowMs')),
        notInJsonArray(jobs.queueKey, 'busyQueueKeys'),
      ),
    )
    .orderBy(jobs.priority, jobs.id)
    .prepare(),
);

/** Runs the durable jobs: concurrently across queue keys, and in order within each. */
export class JobRunner {
  private readonly context: ServerContext;
  private readonly definitions: Map<string, JobDefinition<unknown>>;
  private readonly runningJobs = new Map<string, Promise<void>>();
  private lock: RunnerLock | null = null;

  constructor(context: ServerContext, definitions: JobDefinition<unknown>[]) {
    this.context = context;
    this.definitions = new Map(definitions.map((definition) => [definition.type, definition]));
    // The enqueuing transaction is still open, so dispatch after the current call stack.
    context.events.on('jobEnqueued', () => queueMicrotask(() => this.dispatchJobs()));
  }

  /** Starts due jobs up to the concurrency limit, unless another process holds the runner lock. */
  dispatchJobs(): void {
    const { config, logger, shutdownSignal } = this.context;
    if (shutdownSignal.aborted) return;
    try {
      this.lock ??= acquireRunnerLock(config.dataDirectory);
      const concurrency = Math.max(MIN_CONCURRENCY, 3 * config.workerCount);
      while (this.lock && this.runningJobs.size < concurrency) {
        const job = this.claimNextJob();
        if (!job) return;
        this.runningJobs.set(job.queueKey, this.superviseJob(job));
      }
    } catch (error) {
      logger.error({ err: error }, 'Cannot dispatch jobs');
    }
  }

  /** Resolves when no job is running or due. */
  async drainJobs(): Promise<void> {
    this.dispatchJobs();
    while (this.runningJobs.size > 0) await Promise.all(this.runningJobs.values());
  }

  releaseLock(): void {
    this.lock?.close();
  }

  private claimNextJob(): JobRow | undefined {
    const { config, database, clock } = this.context;
    // Background jobs only take idle capacity, so that they never fill the workers' queues.
    const hasIdleWorker = this.runningJobs.size < config.workerCount;
    const job = getNextJobQuery(database).get({
      maxPriority: JOB_PRIORITIES[hasIdleWorker ? 'background' : 'normal'],
      nowMs: clock.getTimeMs(),
      busyQueueKeys: JSON.stringify([...this.runningJobs.keys()]),
    });
    if (job?.deduplicationKey) this.updateJob(job, { deduplicationKey: null });
    return job;
  }

  private async superviseJob(job: JobRow): Promise<void> {
    try {
      await this.runJob(job).catch((error) => this.recordFailure(job, error));
    } catch (error) {
      // The job is still due, so only the scheduler's next tick retries it.
      this.context.logger.error({ err: error, jobType: job.type }, 'Cannot record a job failure');
      return;
    } finally {
      this.runningJobs.delete(job.queueKey);
    }
    this.dispatchJobs();
  }

  private async runJob(job: JobRow): Promise<void> {
    const definition = this.definitions.get(job.type);
    if (!definition) throw new Error(`No job of type "${job.type}" is registered`);
    // Jobs that never wait for I/O would otherwise keep requests from being served.
    await new Promise(setImmediate);
    this.removeJob(job, await definition.run(this.context, job.payload, job.failureCount));
  }

  private recordFailure(job: JobRow, error: unknown): void {
    const { clock, logger, shutdownSignal } = this.context;
    if (shutdownSignal.aborted) return;
    const { type, queueKey, payload, failureCount } = job;
    logger.error({ err: error, jobType: type, queueKey, failureCount }, 'Job failed');
    if (isDiskFullError(error)) {
      this.updateJob(job, { runAtMs: clock.getTimeMs() + DISK_FULL_RETRY_DELAY_MS });
    } else if (failureCount < RETRY_DELAYS_MS.length) {
      const runAtMs = clock.getTimeMs() + RETRY_DELAYS_MS[failureCount];
      this.updateJob(job, { runAtMs, failureCount: failureCount + 1 });
    } else {
      const definition = this.definitions.get(type);
      this.removeJob(job, () => definition?.recordExhaustion?.(this.context, payload, error));
    }
  }

  private updateJob(job: JobRow, changes: Partial<JobRow>): void {
    jobRows.updateRow(this.context.database, job.id, changes);
  }

  /** A job that was cancelled while it ran has no row, and its commit is dropped. */
  private removeJob(job: JobRow, commit: JobCommit | void): void {
    const { database } = this.context;
    runTransaction(database, () => {
      if (getJobDeletion(database).run({ id: job.id }).changes > 0) commit?.();
    });
  }
}
