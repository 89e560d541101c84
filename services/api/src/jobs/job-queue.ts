import { and, count, eq, lte } from 'drizzle-orm';
import type { ServerContext } from '../context.ts';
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

/** Call it inside the transaction that writes the rows that the job refers to. */
export function enqueueJob<Payload>(
  { database, clock, events }: ServerContext,
  { type }: JobDefinition<Payload>,
  payload: Payload,
  { queueKey, deduplicationKey, runAtMs = clock.getTimeMs(), priority = 'normal' }: JobOptions,
): void {
  const schedule = { payload, runAtMs, priority: JOB_PRIORITIES[priority] };
  database
    .insert(jobs)
    .values({
      ...schedule,
      type,
      queueKey,
      deduplicationKey: deduplicationKey && `${type}:${deduplicationKey}`,
    })
    .onConflictDoUpdate({ target: jobs.deduplicationKey, set: schedule })
    .run();
  events.emit('jobEnqueued');
}

/** Number of due jobs of normal priority, which is that of live frames. */
export function countBacklogJobs({ database, clock }: ServerContext): number {
  const [{ jobCount }] = database
    .select({ jobCount: count() })
    .from(jobs)
    .where(and(eq(jobs.priority, JOB_PRIORITIES.normal), lte(jobs.runAtMs, clock.getTimeMs())))
    .all();
  return jobCount;
}
