import path from 'node:path';
import {
  HEARTBEAT_INTERVAL_MS,
  SECOND_MS,
  type DeviceConfiguration,
  type Site,
} from '@nightdome/contracts';
import type { AgentContext } from './agent-context.ts';
import { StackPipeline } from './analysis/stack-pipeline.ts';
import { CaptureLoop } from './capture/capture-loop.ts';
import type { EnvironmentMonitor } from './environment/environment-monitor.ts';
import { measureClockOffsetMs } from './link/clock-offset.ts';
import { ConfigurationPoller } from './link/configuration-poller.ts';
import { createServerClient, type ServerClient } from './link/server-client.ts';
import { PeriodicTask } from './periodic-task.ts';
import { startReceivers } from './receivers/index.ts';
import { prepareCameraDirectory, type Enrollment } from './state/enrollment.ts';
import type { SettingsStore } from './state/settings-store.ts';
import { UploadQueue } from './uploads/upload-queue.ts';
import { Uploader } from './uploads/uploader.ts';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;
const WATCHDOG_INTERVAL_MS = 10 * SECOND_MS;

export interface SessionOptions extends AgentContext {
  enrollment: Enrollment;
  settingsStore: SettingsStore;
  environment: EnvironmentMonitor;
  getSite: () => Site;
  onConfiguration: (configuration: DeviceConfiguration) => void;
  onRevoked: () => void;
}

/** The work that lasts as long as one enrollment: capture, analysis, uploads and heartbeats. */
export class CameraSession {
  readonly pipeline: StackPipeline;
  private readonly options: SessionOptions;
  private readonly sessionAbort = new AbortController();
  private readonly client: ServerClient;
  private readonly queue: UploadQueue;
  private readonly uploader: Uploader;
  private readonly captureLoop: CaptureLoop;
  private readonly poller: ConfigurationPoller;
  private readonly tasks: Record<'upload' | 'heartbeat' | 'watchdog', PeriodicTask>;
  private readonly loops: Promise<void>[];

  static async start(options: SessionOptions): Promise<CameraSession> {
    const { config, enrollment, sensorReader, logger } = options;
    const directory = await prepareCameraDirectory(config.stateDirectory, enrollment.cameraId);
    const queue = await UploadQueue.open({
      directory: path.join(directory, 'queue'),
      limitBytes: config.queueLimitBytes,
      readDiskSpace: (queueDirectory) => sensorReader.readDiskSpace(queueDirectory),
      logger,
    });
    return new CameraSession(options, queue, path.join(directory, 'analysis-state'));
  }

  private constructor(options: SessionOptions, queue: UploadQueue, stateFile: string) {
    const { config, enrollment, clock, logger, getSite, onRevoked } = options;
    const { signal } = this.sessionAbort;
    const client = createServerClient({ ...enrollment, signal, onRevoked });
    this.options = options;
    this.client = client;
    this.queue = queue;
    this.uploader = new Uploader(queue, client, logger);
    this.pipeline = new StackPipeline({
      analyzer: options.stackAnalyzer,
      stateFile,
      queue,
      logger,
      onQueued: () => void this.tasks.upload.requestRun(),
    });
    this.captureLoop = this.createCaptureLoop();
    this.poller = new ConfigurationPoller({ ...options, client });
    this.tasks = {
      upload: this.startTask('upload', RETRY_INTERVAL_MS, () => this.uploader.drainQueue()),
      heartbeat: this.startTask('heartbeat', HEARTBEAT_INTERVAL_MS, () => this.sendHeartbeat()),
      watchdog: this.startTask('watchdog', WATCHDOG_INTERVAL_MS, async () => {
        if (this.captureLoop.restartStalledStream()) await this.flushCapture();
      }),
    };
    this.loops = [this.captureLoop.runUntilAborted(signal), this.poller.runUntilAborted(signal)];
    startReceivers({ config: config.receivers, client, clock, logger, getSite, signal });
  }

  /** Attempts the queued uploads and a heartbeat without waiting for their schedule. */
  async synchronizeWithServer(): Promise<void> {
    await this.pipeline.waitUntilIdle();
    await this.tasks.upload.requestRun();
    await this.tasks.heartbeat.requestRun();
  }

  /** The unfinished stack and its detections are queued for the next start. */
  async stop(): Promise<void> {
    const stoppingTasks = Object.values(this.tasks).map((task) => task.stop());
    this.sessionAbort.abort();
    await Promise.all([...stoppingTasks, ...this.loops]);
    await this.flushCapture();
  }

  flushCapture(): Promise<void> {
    this.captureLoop.publishStack();
    return this.pipeline.flushDetections();
  }

  private createCaptureLoop(): CaptureLoop {
    const { settingsStore, environment, getSite } = this.options;
    return new CaptureLoop({
      ...this.options,
      getSettings: () => settingsStore.readSettings().values,
      onStack: (stack) =>
        this.pipeline.submitStack(stack, {
          site: getSite(),
          toggles: settingsStore.readSettings().values,
          sensors: environment.getSensorValues(),
        }),
    });
  }

  private startTask(
    name: string,
    intervalMs: number,
    operation: () => Promise<void> | void,
  ): PeriodicTask {
    const { clock, logger } = this.options;
    const retryIntervalMs = RETRY_INTERVAL_MS;
    const task = new PeriodicTask({ name, intervalMs, retryIntervalMs, clock, logger, operation });
    void task.start();
    return task;
  }

  private async sendHeartbeat(): Promise<void> {
    const { config, sensorReader, environment, clock } = this.options;
    const { freeBytes } = await sensorReader.readDiskSpace(config.stateDirectory);
    await this.client.callRoute('sendHeartbeat', {
      body: {
        ...(await sensorReader.readBoardStatus()),
        clockOffsetMs: await measureClockOffsetMs(this.client, clock),
        diskFreeMb: Math.floor(freeBytes / 1024 ** 2),
        ...environment.getStatus(),
        ...this.captureLoop.getStatus(),
        queuedUploadCount: this.queue.fileCount,
        uploadErrorCode: this.uploader.lastErrorCode,
      },
    });
  }
}
