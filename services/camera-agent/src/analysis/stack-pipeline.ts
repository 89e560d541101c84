import {
  formatTimestamp,
  type DetectionToggles,
  type SensorValues,
  type Site,
} from '@nightdome/contracts';
import type { FrameDetection } from '@nightdome/imaging';
import type { Logger } from 'pino';
import type { CapturedStack } from '../capture/stack-builder.ts';
import type { UploadQueue } from '../uploads/upload-queue.ts';
import type { StackAnalyzer } from './stack-analyzer.ts';

/** Bounds memory on a board whose analysis is slower than its capture. */
const MAX_PENDING_JOB_COUNT = 3;

export interface StackPipelineOptions {
  analyzer: StackAnalyzer;
  stateFile: string;
  queue: UploadQueue;
  logger: Logger;
  onQueued: () => void;
}

/** The camera's state at the end of a stack. */
export interface StackConditions {
  site: Site;
  toggles: DetectionToggles;
  sensors: SensorValues;
}

/** Analyzes stacks in order and writes the results to the upload queue. */
export class StackPipeline {
  private readonly options: StackPipelineOptions;
  private pendingJobCount = 0;
  private lastJob: Promise<void> = Promise.resolve();

  constructor(options: StackPipelineOptions) {
    this.options = options;
  }

  submitStack(stack: CapturedStack, conditions: StackConditions): void {
    if (this.pendingJobCount < MAX_PENDING_JOB_COUNT) {
      this.appendJob(() => this.processStack(stack, conditions));
    } else {
      this.options.logger.warn({ window: stack.window }, 'Analysis is behind; dropping a stack');
    }
  }

  /** Also queues the detections that were waiting for another stack. */
  flushDetections(): Promise<void> {
    this.appendJob(async () => this.queueDetections(await this.options.analyzer.flushDetections()));
    return this.lastJob;
  }

  waitUntilIdle(): Promise<void> {
    return this.lastJob;
  }

  private appendJob(job: () => Promise<void>): void {
    const { logger, onQueued } = this.options;
    this.pendingJobCount++;
    this.lastJob = this.lastJob
      .then(job)
      .catch((error: unknown) => logger.error({ err: error }, 'Cannot process a stack'))
      .finally(() => {
        this.pendingJobCount--;
        onQueued();
      });
  }

  private async processStack(
    { mean, peakStack, window, exposure }: CapturedStack,
    { site, toggles, sensors }: StackConditions,
  ): Promise<void> {
    const { analyzer, stateFile, queue, logger } = this.options;
    const takenAt = formatTimestamp(window.startMs);
    const { exposureMs = null, gain = null } = exposure ?? {};
    const { jpeg, report, detections, errorMessage } = await analyzer.analyzeStack({
      stateFile,
      input: {
        frameId: takenAt,
        frame: mean,
        peakStack,
        site,
        takenAtMs: window.startMs,
        exposureWindow: window,
        exposureMs,
        gain,
        toggles,
      },
    });
    if (errorMessage) logger.error({ takenAt, errorMessage }, 'Analysis failed');
    const endAt = formatTimestamp(window.endMs);
    await queue.addImage({ takenAt, endAt, exposureMs, gain, report, sensors }, jpeg);
    await this.queueDetections(detections);
  }

  private async queueDetections(detections: FrameDetection[]): Promise<void> {
    for (const { detection, cropJpeg } of detections) {
      await this.options.queue.addDetection(detection, cropJpeg);
    }
  }
}
