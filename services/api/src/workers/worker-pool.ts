import { Piscina } from 'piscina';
import type { ServerConfig } from '../config.ts';
import { WORKER_FILE } from '../paths.ts';
import type { WorkerTasks } from './worker-main.ts';

/** Threads for work that must not wait behind frames: satellite propagation, and short requests. */
const DEDICATED_LANES = ['orbits', 'interactive'];
/** Small generations make V8 collect often enough to release the frames' external buffers. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 24, maxOldGenerationSizeMb: 1024 };

export type WorkerSettings = Pick<ServerConfig, 'dataDirectory' | 'workerCacheMb' | 'ffmpegPath'>;

/**
 * Worker threads that each run one task at a time. A lane is `orbits`, `interactive` or a camera's
 * id, and always maps to the same thread, which caches that camera's state. Threads start on first
 * use and are replaced when they die.
 */
export class WorkerPool {
  private readonly config: ServerConfig;
  private readonly threads = new Map<string | number, Piscina>();
  private readonly cameraThreadIndices = new Map<string, number>();
  private isClosed = false;

  constructor(config: ServerConfig) {
    this.config = config;
  }

  async runTask<Name extends keyof WorkerTasks>(
    lane: string,
    name: Name,
    input: Parameters<WorkerTasks[Name]>[0],
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    if (this.isClosed) throw new Error(`Cannot run ${name}: the worker pool is closed`);
    return await this.getThread(lane).run({ name, input });
  }

  getThread(lane: string): Piscina {
    const threadKey = DEDICATED_LANES.includes(lane) ? lane : this.getCameraThreadIndex(lane);
    const thread = this.threads.get(threadKey) ?? this.createThread();
    this.threads.set(threadKey, thread);
    return thread;
  }

  /** Writes the cached camera states to disk, after the tasks that are already queued. */
  async saveStates(): Promise<void> {
    const task = { name: 'saveCachedStates' satisfies keyof WorkerTasks };
    const cameraThreads = [...this.threads].filter(([key]) => typeof key === 'number');
    await Promise.all(cameraThreads.map(([, thread]) => thread.run(task)));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all([...this.threads.values()].map((thread) => thread.destroy()));
  }

  private getCameraThreadIndex(cameraId: string): number {
    const indices = this.cameraThreadIndices;
    const threadIndex = indices.get(cameraId) ?? indices.size % this.config.workerCount;
    indices.set(cameraId, threadIndex);
    return threadIndex;
  }

  private createThread(): Piscina {
    const { dataDirectory, workerCacheMb, ffmpegPath } = this.config;
    const thread = new Piscina({
      filename: WORKER_FILE,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: Infinity,
      atomics: 'disabled',
      execArgv: [],
      resourceLimits: RESOURCE_LIMITS,
      workerData: { dataDirectory, workerCacheMb, ffmpegPath } satisfies WorkerSettings,
    });
    // A thread that dies between tasks is replaced by the next task, so the error needs no action.
    return thread.on('error', () => undefined);
  }
}
