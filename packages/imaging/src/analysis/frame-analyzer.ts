import { EMPTY_FRAME_REPORT } from '@nightdome/contracts';
import type { FrameAnalysis, FrameDetection, FrameInput } from './types.ts';

/** Plain data and typed arrays that `v8.serialize` can store. */
export interface FrameAnalyzerState {
  frameCount: number;
}

/** Calibrates one camera, measures its sky and detects events, from its frames in time order. */
export class FrameAnalyzer {
  private readonly state: FrameAnalyzerState;

  constructor(state: FrameAnalyzerState = { frameCount: 0 }) {
    this.state = state;
  }

  async analyzeFrame(_input: FrameInput): Promise<FrameAnalysis> {
    return { report: EMPTY_FRAME_REPORT, stars: [], detections: [] };
  }

  /** Finalizes the detections that were waiting for a following frame. */
  async flushDetections(): Promise<FrameDetection[]> {
    return [];
  }

  exportState(): FrameAnalyzerState {
    return this.state;
  }
}
