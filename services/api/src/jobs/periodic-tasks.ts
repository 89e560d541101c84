import type { ServerContext } from '../context.ts';

/** Runs at start-up and then whenever `intervalMs` has passed on the server's clock. */
export interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** Lets a run start while an earlier one is unfinished. */
  allowsOverlap?: boolean;
  run(): void | Promise<void>;
}

export class PeriodicTaskRunner {
  private readonly context: ServerContext;
  private readonly tasks: PeriodicTask[];
  private readonly lastStartsMs = new Map<PeriodicTask, number>();
  private readonly activeRuns = new Map<Promise<unknown>, PeriodicTask>();

  constructor(context: ServerContext, tasks: PeriodicTask[]) {
    this.context = context;
    this.tasks = tasks;
  }

  startDueTasks(): void {
    const { clock, logger } = this.context;
    const activeTasks = new Set(this.activeRuns.values());
    for (const task of this.tasks) {
      // The absolute value keeps tasks running after the clock is set back.
      const elapsedMs = Math.abs(clock.getTimeMs() - (this.lastStartsMs.get(task) ?? -Infinity));
      if (elapsedMs < task.intervalMs || (activeTasks.has(task) && !task.allowsOverlap)) continue;
      this.lastStartsMs.set(task, clock.getTimeMs());
      const run: Promise<unknown> = Promise.resolve()
        .then(() => task.run())
        .catch((error) => logger.error({ err: error, task: task.name }, 'Periodic task failed'))
        .finally(() => this.activeRuns.delete(run));
      this.activeRuns.set(run, task);
    }
  }

  async waitForActiveTasks(): Promise<void> {
    await Promise.all(this.activeRuns.keys());
  }
}
