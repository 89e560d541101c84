import { measureDayCloud } from '../cloud/day-cloud.ts';
import { EventDetector, type EventDetectorState } from '../detection/event-detector.ts';
import { releasePixels } from '../frames/release-pixels.ts';
import { getFlatFieldStatus } from '../photometry/flat-field.ts';
import { getCurrentDiagnosis, getTrustedCalibration } from '../plate-solving/track-calibration.ts';
import { type CameraProfile, selectProfile, updateSkyView } from './camera-profile.ts';
import { findStars } from './find-stars.ts';
import { createFrameContext } from './frame-context.ts';
import { createFrameScene, mayShowStars } from './frame-scene.ts';
import { measureNight } from './measure-night.ts';
import type { FrameAnalysis, FrameDetection, FrameInput } from './types.ts';

/** Increase it when the state's shape changes. A state of another version is learned anew. */
const STATE_VERSION = 1;

/** Plain data and typed arrays that `v8.serialize` can store. */
export interface FrameAnalyzerState {
  version: number;
  /** Most recently used first. */
  profiles: CameraProfile[];
  detector: EventDetectorState;
}

/** Calibrates one camera, measures its sky and detects events, from its frames in time order. */
export class FrameAnalyzer {
  private profiles: CameraProfile[];
  private readonly detector: EventDetector;

  constructor(state?: FrameAnalyzerState) {
    const usableState = state?.version === STATE_VERSION ? state : undefined;
    this.profiles = usableState?.profiles ?? [];
    this.detector = new EventDetector(usableState?.detector);
  }

  /** Also repairs the camera's known hot pixels in `input.frame` and `input.peakStack`. */
  async analyzeFrame(input: FrameInput): Promise<FrameAnalysis> {
    const scene = createFrameScene(input);
    this.profiles = selectProfile(this.profiles, scene);
    const [profile] = this.profiles;
    const { tracker } = profile;

    const found = mayShowStars(scene) ? findStars(profile, scene) : null;
    const starField = scene.isDark || tracker.hasUnusableStars ? found : null;
    const view = found?.view ?? updateSkyView(profile, scene);
    const calibration = getTrustedCalibration(tracker);
    const lens = calibration?.lens ?? null;
    const night = starField && measureNight(profile, scene, starField);
    const cloud = night
      ? night.cloud
      : measureDayCloud(
          input.frame,
          lens ?? view.approximateLens,
          view.mask,
          profile.whiteBalance,
          scene.sun?.altitudeDeg ?? null,
        );

    const cloudPct = cloud?.cloudPct ?? null;
    const context = createFrameContext(scene, { view, lens, starField, cloudPct });
    const detections = await this.detector.detect(context);
    releasePixels(scene.plane.values);
    return {
      report: {
        measurements: {
          starCount: starField?.stars.length ?? null,
          starFwhmPx: night?.starFwhmPx ?? null,
          cloudPct,
          skyBrightness: night?.skyBrightness ?? null,
        },
        cloudGrid: cloud && { isOriented: lens !== null, cells: cloud.cells },
        calibration,
        diagnosis: scene.timeMs === null ? null : getCurrentDiagnosis(tracker, scene.timeMs),
        flatField: getFlatFieldStatus(profile.flatField),
      },
      stars: context.stars,
      detections,
    };
  }

  /** True while a detection waits for a following frame, and would be lost with the state. */
  hasPendingDetections(): boolean {
    return this.detector.hasPendingDetections();
  }

  /** Finalizes the detections that were waiting for a following frame. */
  flushDetections(): Promise<FrameDetection[]> {
    return this.detector.flush();
  }

  /** Shares memory with the analyzer, so serialize it before the next frame. */
  exportState(): FrameAnalyzerState {
    return {
      version: STATE_VERSION,
      profiles: this.profiles,
      detector: this.detector.exportState(),
    };
  }
}
