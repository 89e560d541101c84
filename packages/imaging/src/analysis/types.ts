import type { TimeInterval } from '@nightdome/astronomy';
import type { Detection, DetectionToggles, FrameReport, Site } from '@nightdome/contracts';
import type { Frame, PeakStack } from '../frames/frame.ts';

export interface FrameInput {
  /** Identifies the frame in detections, which may be reported with a later frame. */
  frameId: string;
  frame: Frame;
  site: Site | null;
  /** Start of the exposure. */
  takenAtMs: number | null;
  /** Interval that certainly contains the exposure, or all subframes of a stack. */
  exposureWindow: TimeInterval | null;
  /** For a stack, the exposure of one subframe. */
  exposureMs: number | null;
  gain: number | null;
  toggles: DetectionToggles;
  peakStack?: PeakStack;
}

/** A star-like source. Position and size are in full-frame pixels. */
export interface DetectedStar {
  x: number;
  y: number;
  flux: number;
  fwhmPx: number;
}

export interface FrameDetection {
  frameId: string;
  detection: Detection;
  cropJpeg: Uint8Array;
}

export interface FrameAnalysis {
  report: FrameReport;
  stars: DetectedStar[];
  /** Detections that became final with this frame, including those of the previous frame. */
  detections: FrameDetection[];
}
