import type { Clock } from '@nightdome/contracts';
import type { Logger } from 'pino';

/** Real-time period at which a task compares `clock` with its due time. */
const TICK_INTERVAL_MS = 250;

export interface PeriodicTaskOptions {
  name: string;
  intervalMs: number;
  /** Replaces `intervalMs` after a failed run. */
  retryIntervalMs?: number;
  clock: Clock;
  logger: Logger;
  operation: () => Promise<void> | void;
}

/** Runs an operation at intervals of an injected clock. Runs never overlap; failures are logged. */
export class PeriodicTask {
  private readonly options: PeriodicTaskOptions;
  private timer: NodeJS.Timeout | null = null;
  private lastRunMs = -Infinity;
  private hasFailed = false;
  private unfinishedRunCount = 0;
  private lastRun: Promise<void> = Promise.resolve();

  constructor(options: PeriodicTaskOptions) {
    this.options = options;
  }

  /** Resolves after the first run. */
  start(): Promise<void> {
    this.timer = setInterval(() => this.runIfDue(), TICK_INTERVAL_MS);
    return this.requestRun();
  }

  /** Resolves after a run that begins later than this call. */
  requestRun(): Promise<void> {
    if (this.unfinishedRunCount < 2) {
      this.unfinishedRunCount++;
      this.lastRun = this.lastRun.then(() => this.runOperation());
    }
    return this.lastRun;
  }

  /** Resolves when the run in progress has ended. */
  stop(): Promise<void> {
    clearInterval(this.timer ?? undefined);
    this.timer = null;
    return this.lastRun;
  }

  private runIfDue(): void {
    const { clock, intervalMs, retryIntervalMs = intervalMs } = this.options;
    // The absolute value keeps the task running after the clock is set back.
    const elapsedMs = Math.abs(clock.getTimeMs() - this.lastRunMs);
    const isDue = elapsedMs >= (this.hasFailed ? retryIntervalMs : intervalMs);
    if (isDue && this.unfinishedRunCount === 0) void this.requestRun();
  }

  private async runOperation(): Promise<void> {
    const { name, clock, logger, operation } = this.options;
    this.lastRunMs = clock.getTimeMs();
    try {
      if (this.timer) await operation();
      this.hasFailed = false;
    } catch (error) {
      if (this.timer && !this.hasFailed) logger.warn({ err: error }, `Task ${name} failed`);
      this.hasFailed = true;
    } finally {
      this.unfinishedRunCount--;
    }
  }
}
