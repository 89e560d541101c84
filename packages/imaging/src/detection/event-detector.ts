import type { FrameContext } from '../analysis/frame-context.ts';
import type { FrameDetection } from '../analysis/types.ts';
import { detectAurora } from './aurora.ts';
import { attachCrop } from './crop.ts';
import { createDiffuseScene, type DiffuseScene } from './diffuse-scene.ts';
import { type FrameSummary, isNeighborFrame, summarizeFrame } from './frame-summary.ts';
import {
  findPendingFlash,
  MAX_VIDEO_FLASH_FRAME_COUNT,
  type PendingFlash,
  resolvePendingFlashes,
} from './lightning/sequence-flashes.ts';
import { canResolveFlashes, findStackFlash } from './lightning/stack-flashes.ts';
import { createSkyGeometry } from './sky-geometry.ts';
import type { StreakObservation } from './streaks/observe-streaks.ts';
import { createStreakScene } from './streaks/streak-scene.ts';
import { type StreakState, trackStreaks } from './streaks/track-streaks.ts';

/** Plain data and typed arrays that `v8.serialize` can store: about one byte per plane pixel. */
export interface EventDetectorState {
  /** The latest run of consecutive frames, oldest first. */
  history: FrameSummary[];
  streaks: StreakState | null;
  pendingFlashes: PendingFlash[];
}

const INITIAL_STATE: EventDetectorState = { history: [], streaks: null, pendingFlashes: [] };

/** Detects streaks, aurora and lightning in the frames of one camera. */
export class EventDetector {
  private state: EventDetectorState;

  constructor(state = INITIAL_STATE) {
    this.state = { ...state };
  }

  /** Returns the detections that became final, which may belong to earlier frames. */
  async detect(context: FrameContext): Promise<FrameDetection[]> {
    const { input } = context;
    const summary = summarizeFrame(context);
    const geometry = createSkyGeometry(context);
    const scene = createDiffuseScene(context, geometry, summary.grid);
    const aurora = detectAurora(scene);
    const detections = await this.resetAfterGap(summary);

    let fireballs: StreakObservation[] = [];
    // The lightning detector needs the fireballs even when they are not reported.
    if (context.isDark && (input.toggles.detectMeteors || input.toggles.detectLightning)) {
      const streakScene = createStreakScene(context, geometry, aurora !== null);
      const update = await trackStreaks(streakScene, this.state.streaks);
      this.state.streaks = update.state;
      fireballs = update.observations.filter(({ isSaturatedMeteor }) => isSaturatedMeteor);
      detections.push(...update.finalDetections);
    } else {
      detections.push(...(await this.flush()));
      this.state.streaks = null;
    }

    detections.push(...(await this.detectLightning(scene, fireballs)));
    if (aurora && input.toggles.detectAurora) detections.push(await attachCrop(input, aurora));
    this.state.history = [...this.state.history, summary].slice(-MAX_VIDEO_FLASH_FRAME_COUNT);
    return detections;
  }

  /** Finalizes the streaks that were waiting for a following frame. A flash needs that frame. */
  async flush(): Promise<FrameDetection[]> {
    const { streaks } = this.state;
    if (streaks === null) return [];
    this.state.streaks = { ...streaks, openPasses: [] };
    return streaks.openPasses.map(({ report }) => report);
  }

  /** Whether `flush` would return anything. */
  hasPendingDetections(): boolean {
    return (this.state.streaks?.openPasses.length ?? 0) > 0;
  }

  exportState(): EventDetectorState {
    return { ...this.state };
  }

  private async resetAfterGap(summary: FrameSummary): Promise<FrameDetection[]> {
    const previous = this.state.history.at(-1);
    if (previous && isNeighborFrame(previous, summary)) return [];
    const detections = await this.flush();
    this.state = { ...INITIAL_STATE };
    return detections;
  }

  private async detectLightning(
    scene: DiffuseScene,
    fireballs: readonly StreakObservation[],
  ): Promise<FrameDetection[]> {
    const { input } = scene.context;
    const { confirmed, pending } = resolvePendingFlashes(this.state.pendingFlashes, scene.grid);
    this.state.pendingFlashes = pending;
    if (!input.toggles.detectLightning) return confirmed;

    if (input.peakStack && canResolveFlashes(input.peakStack)) {
      const intervals = fireballs.map(({ interval }) => interval);
      const flash = findStackFlash(scene, input.peakStack, intervals);
      if (flash) confirmed.push(await attachCrop(input, flash));
    } else if (fireballs.length === 0) {
      const flash = await findPendingFlash(scene, this.state.history);
      if (flash) pending.push(flash);
    }
    return confirmed;
  }
}
