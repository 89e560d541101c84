import { readFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';
import { EMPTY_FRAME_REPORT, frameReportSchema, type FrameReport } from '@nightdome/contracts';
import {
  encodeJpeg,
  FrameAnalyzer,
  type FrameDetection,
  type FrameInput,
} from '@nightdome/imaging';
import writeFileAtomic from 'write-file-atomic';

/** Saving every ten minutes limits the wear on the SD card. */
const STACKS_PER_STATE_SAVE = 20;
/** After this many consecutive failures the state is presumed corrupt and is discarded. */
const MAX_FAILURE_COUNT = 3;

export interface StackAnalysisTask {
  /** Holds the `FrameAnalyzer` state of the camera that captured `input`. */
  stateFile: string;
  input: FrameInput;
}

export interface AnalyzedStack {
  jpeg: Uint8Array;
  report: FrameReport;
  detections: FrameDetection[];
  /** Set when the analysis failed; the image is published regardless. */
  errorMessage: string | null;
}

/** Calls must not overlap. */
export interface StackAnalyzer {
  analyzeStack(task: StackAnalysisTask): Promise<AnalyzedStack>;
  /** Returns the detections that were waiting for another stack, and saves the state. */
  flushDetections(): Promise<FrameDetection[]>;
}

interface CameraAnalysis {
  stateFile: string;
  analyzer: FrameAnalyzer;
  stackCount: number;
  failureCount: number;
}

async function loadAnalysis(stateFile: string): Promise<CameraAnalysis> {
  const analyzer = await readFile(stateFile)
    .then((bytes) => new FrameAnalyzer(deserialize(bytes)))
    .catch(() => new FrameAnalyzer());
  return { stateFile, analyzer, stackCount: 0, failureCount: 0 };
}

/** Skipped when the disk is full, or when a new enrollment has removed the directory. */
async function saveAnalysis({ stateFile, analyzer }: CameraAnalysis): Promise<void> {
  try {
    await writeFileAtomic(stateFile, serialize(analyzer.exportState()));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ENOSPC' && code !== 'ENOENT') throw error;
  }
}

async function analyzeInput(
  analysis: CameraAnalysis,
  input: FrameInput,
): Promise<Omit<AnalyzedStack, 'jpeg'>> {
  try {
    const { report, detections } = await analysis.analyzer.analyzeFrame(input);
    if (analysis.stackCount++ % STACKS_PER_STATE_SAVE === 0) await saveAnalysis(analysis);
    // The server would refuse the image together with an invalid report.
    return { report: frameReportSchema.parse(report), detections, errorMessage: null };
  } catch (error) {
    return { report: EMPTY_FRAME_REPORT, detections: [], errorMessage: String(error) };
  }
}

/** Analyzes on the calling thread. */
export function createStackAnalyzer(): StackAnalyzer {
  let analysis: CameraAnalysis | null = null;
  return {
    async analyzeStack({ stateFile, input }) {
      if (analysis?.stateFile !== stateFile) analysis = await loadAnalysis(stateFile);
      const result = await analyzeInput(analysis, input);
      analysis.failureCount = result.errorMessage === null ? 0 : analysis.failureCount + 1;
      if (analysis.failureCount >= MAX_FAILURE_COUNT) analysis.analyzer = new FrameAnalyzer();
      // The analysis repairs hot pixels in place, so it precedes the encoding.
      return { ...result, jpeg: await encodeJpeg(input.frame) };
    },
    async flushDetections() {
      if (!analysis) return [];
      const detections = await analysis.analyzer.flushDetections();
      await saveAnalysis(analysis);
      return detections;
    },
  };
}
