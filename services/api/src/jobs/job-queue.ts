import { and, count, eq, lte, sql } from 'drizzle-orm';
import type { ServerContext, StorageContext } from '../context.ts';
import { definePreparedQuery } from '../database/prepared-queries.ts';
import { jobs } from './tables.ts';

/** Lower values run first. */
export const JOB_PRIORITIES = { urgent: 0, normal: 1, background: 2 } as const;

export interface JobOptions {
  /** Use the camera's id for work on that camera's files or state. */
  queueKey: string;
  /** A waiting job of the same type and key gets the new payload and time; no second is added. */
  deduplicationKey?: string;
  runAtMs?: number;
  priority?: keyof typeof JOB_PRIORITIES;
}

/** Synchronous database writes that are committed together with the job's removal. */
export type JobCommit = () => void;

/** `run` may be repeated after a crash or failure; the commit that it returns runs exactly once. */
export interface JobDefinition<Payload> {
  /** Stored in the database, so it must stay the same across releases. */
  type: string;
  run(context: ServerContext, payload: Payload, failureCount: number): Promise<JobCommit | void>;
  /** Runs in the transaction that removes a job whose last attempt failed. */
  recordExhaustion?(context: ServerContext, payload: Payload, error: unknown): void;
}

const getJobUpsert = definePreparedQuery((database) =>
  database
    .insert(jobs)
    .values({
      type: sql.placeholder('type'),
      payload: sql.placeholder('payload'),
      queueKey: sql.placeholder('queueKey'),
      runAtMs: sql.placeholder('runAtMs'),
      priority: sql.placeholder('priority'),
      deduplicationKey: sql.placeholder('deduplicationKey'),
    })
    .onConflictDoUpdate({
      target: jobs.deduplicationKey,
      set: {
        payload: sql`excluded.payload`,
        runAtMs: sql`excluded.run_at_ms`,
        priority: sql`excluded.priority`,
      },
    })
    .prepare(),
);

const getBacklogQuery = definePreparedQuery((database) =>
  database
    .select({ jobCount: count() })
    .from(jobs)
    .where(
      and(eq(jobs.priority, JOB_PRIORITIES.normal), lte(jobs.runAtMs, sql.placeholder('nowMs'))),
    )
    .prepare(),
);

/** Call it inside the transaction that writes the rows that the job refers to. */
export function enqueueJob<Payload>(
  { database, clock, events }: StorageContext,
  { type }: JobDefinition<Payload>,
  payload: Payload,
  { queueKey, deduplicationKey, runAtMs = clock.getTimeMs(), priority = 'normal' }: JobOptions,
): void {
  getJobUpsert(database).run({
    type,
    payload,
    queueKey,
    runAtMs,
    priority: JOB_PRIORITIES[priority],
    deduplicationKey: deduplicationKey ? `${type}:${deduplicationKey}` : null,
  });
  events.emit('jobEnqueued');
}

/** Number of due jobs of normal priority, which is that of live frames. */
export function countBacklogJobs({ database, clock }: StorageContext): number {
  const [{ jobCount }] = getBacklogQuery(database).all({ nowMs: clock.getTimeMs() });
  return jobCount;
}
