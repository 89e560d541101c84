import {
  MINUTE_MS,
  SECOND_MS,
  type CaptureFailure,
  type Clock,
  type Heartbeat,
  type SettingValues,
} from '@nightdome/contracts';
import { measureSkyLevel } from '@nightdome/imaging';
import type { Logger } from 'pino';
import { CaptureError, type FrameSource, type Subframe } from '../hardware.ts';
import { waitForTimeoutOrAbort } from '../timers.ts';
import { ExposureController } from './exposure-controller.ts';
import { StackBuilder, type CapturedStack } from './stack-builder.ts';

const RESTART_DELAY_MS = 5 * SECOND_MS;
/** Three exposures are added to this timeout, because a starting sensor may discard them. */
const STALL_TIMEOUT_MS = MINUTE_MS;

export interface CaptureLoopOptions {
  frameSource: FrameSource;
  clock: Clock;
  logger: Logger;
  getSettings: () => SettingValues;
  /** Must return at once: the stream is not read while it runs. */
  onStack: (stack: CapturedStack) => void;
}

/** Reads the subframe stream into stacks, controls the exposure and restarts a failed stream. */
export class CaptureLoop {
  private readonly options: CaptureLoopOptions;
  private readonly controller = new ExposureController();
  private readonly builder = new StackBuilder();
  private streamAbort = new AbortController();
  private hasSettled = false;
  private lastSubframeMs: number;
  private lastActivityMs: number;
  private lastFailure: CaptureFailure | null = null;

  constructor(options: CaptureLoopOptions) {
    this.options = options;
    this.lastSubframeMs = this.lastActivityMs = options.clock.getTimeMs();
  }

  async runUntilAborted(signal: AbortSignal): Promise<void> {
    signal.addEventListener('abort', () => this.streamAbort.abort());
    while (!signal.aborted) {
      this.streamAbort = new AbortController();
      this.lastActivityMs = this.options.clock.getTimeMs();
      try {
        await this.readStream(this.streamAbort.signal);
      } catch (error) {
        if (!this.streamAbort.signal.aborted) this.recordFailure(error);
        await waitForTimeoutOrAbort(RESTART_DELAY_MS, this.streamAbort.signal);
      }
    }
  }

  /** Returns whether the stream had stalled. */
  restartStalledStream(): boolean {
    if (this.options.clock.getTimeMs() - this.lastActivityMs < this.getStallTimeoutMs())
      return false;
    this.options.logger.warn('No subframe within the stall timeout; restarting the stream');
    this.streamAbort.abort();
    return true;
  }

  getStatus(): Pick<Heartbeat, 'captureStall' | 'isNightMode'> {
    const durationMs = Math.max(0, this.options.clock.getTimeMs() - this.lastSubframeMs);
    const isStalled = this.lastFailure !== null || durationMs >= this.getStallTimeoutMs();
    return {
      captureStall: isStalled ? { durationMs, cause: this.lastFailure } : null,
      isNightMode: this.controller.isNight,
    };
  }

  /** Finishes the open stack, if any. The exposure changes only here, between two stacks. */
  publishStack(): void {
    const stack = this.builder.finishStack();
    if (!stack) return;
    this.controller.updateExposure(this.options.getSettings());
    this.options.onStack(stack);
  }

  private getStallTimeoutMs(): number {
    return STALL_TIMEOUT_MS + 3 * this.controller.requestedExposure.exposureMs;
  }

  /** Returns when the stream must restart with another exposure. */
  private async readStream(signal: AbortSignal): Promise<void> {
    const { frameSource, clock } = this.options;
    const { requestedExposure } = this.controller;
    try {
      for await (const subframe of frameSource.streamSubframes(requestedExposure, signal)) {
        this.lastSubframeMs = this.lastActivityMs = clock.getTimeMs();
        this.lastFailure = null;
        this.processSubframe(subframe);
        const hasExposureChanged = this.controller.requestedExposure !== requestedExposure;
        if (hasExposureChanged && frameSource.isExposureAdjustable) return;
      }
      throw new CaptureError('streamFailed', 'The subframe stream ended');
    } finally {
      this.publishStack();
    }
  }

  private processSubframe(subframe: Subframe): void {
    const { controller, builder } = this;
    const { requestedExposure } = controller;
    const { isExposureAdjustable } = this.options.frameSource;
    if (!builder.canAddSubframe(subframe)) this.publishStack();
    if (subframe.exposure) {
      controller.recordLevel(measureSkyLevel(subframe.image), subframe.exposure);
    }
    if (isExposureAdjustable && !this.hasSettled) this.settleExposure();
    // A subframe with a superseded exposure would form a stack of its own.
    if (isExposureAdjustable && controller.requestedExposure !== requestedExposure) return;
    builder.addSubframe(subframe);
    if (builder.isComplete) this.publishStack();
  }

  /** After start-up, each subframe corrects the exposure until one is exposed correctly. */
  private settleExposure(): void {
    this.hasSettled = !this.controller.updateExposure(this.options.getSettings());
    if (!this.hasSettled) this.controller.clearHistory();
  }

  private recordFailure(error: unknown): void {
    const failure = error instanceof CaptureError ? error.failure : 'streamFailed';
    if (failure !== this.lastFailure) this.options.logger.error({ err: error }, 'Capture failed');
    this.lastFailure = failure;
  }
}
