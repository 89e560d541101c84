import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS, type Clock } from '@nightdome/contracts';
import type { YuvImage } from '@nightdome/imaging';
import { STACK_PERIOD_MS } from '../../services/camera-agent/src/capture/stack-builder.ts';
import type { Exposure, FrameSource, Subframe } from '../../services/camera-agent/src/hardware.ts';

/** Rendering is too slow for a real sensor's rate, so shorter exposures leave gaps. */
const MIN_SUBFRAME_PERIOD_MS = SECOND_MS;
const MAX_WAIT_MS = 250;

/** Yields exactly the subframes that a test or seed pushes. */
export class DrivenFrameSource implements FrameSource {
  readonly isExposureAdjustable = false;
  /** Number of times that the agent has started the stream. */
  streamCount = 0;
  private readonly pending: { subframe: Subframe; onConsumed: () => void }[] = [];
  private readonly emitter = new EventEmitter();

  /** Resolves when the agent has stacked `subframe`. */
  pushSubframe(subframe: Subframe): Promise<void> {
    return new Promise((onConsumed) => {
      this.pending.push({ subframe, onConsumed });
      this.emitter.emit('pushed');
    });
  }

  async *streamSubframes(_exposure: Exposure, signal: AbortSignal): AsyncIterable<Subframe> {
    this.streamCount++;
    while (!signal.aborted) {
      const entry = this.pending.shift();
      try {
        if (entry) yield entry.subframe;
        else await once(this.emitter, 'pushed', { signal });
      } finally {
        entry?.onConsumed();
      }
    }
  }
}

export type SubframeRenderer = (
  request: Exposure & { startMs: number },
) => YuvImage | Promise<YuvImage>;

/**
 * Follows `clock` with the exposure that the agent requests. It begins one stacking period in the
 * past, so the first image appears at once, and skips whatever is older after a jump of the clock.
 */
export function createLiveFrameSource(clock: Clock, renderSubframe: SubframeRenderer): FrameSource {
  let nextStartMs = -Infinity;
  return {
    isExposureAdjustable: true,
    async *streamSubframes(exposure, signal) {
      const periodMs = Math.max(exposure.exposureMs, MIN_SUBFRAME_PERIOD_MS);
      const maxLagMs = STACK_PERIOD_MS + 5 * periodMs;
      for (;;) {
        const lagMs = clock.getTimeMs() - nextStartMs;
        if (lagMs > 2 * maxLagMs) nextStartMs = clock.getTimeMs() - maxLagMs;
        await setTimeout(Math.min(Math.max(periodMs - lagMs, 0), MAX_WAIT_MS), null, { signal });
        if (lagMs < periodMs) continue;
        const startMs = nextStartMs;
        nextStartMs += periodMs;
        const image = await renderSubframe({ startMs, ...exposure });
        yield { image, startMs, endMs: startMs + exposure.exposureMs, exposure };
      }
    },
  };
}
