import type { FrameReport } from '@nightdome/contracts';
import {
  FrameAnalyzer,
  type FrameAnalyzerState,
  type FrameDetection,
  type FrameInput,
} from '@nightdome/imaging';
import { updateState } from '../../workers/state-cache.ts';

/** An imported archive has its own analyzer, since its frames are no neighbours of live ones. */
export interface AnalysisStream {
  cameraId: string;
  isArchive: boolean;
}

export interface AnalysisResult {
  frameId: string;
  report: FrameReport;
  detections: FrameDetection[];
}

interface SessionState {
  analyzerState: FrameAnalyzerState;
  lastResult: AnalysisResult | null;
}

/** An analyzer with its last result, which a retried job receives again. */
class AnalysisSession {
  readonly analyzer: FrameAnalyzer;
  lastResult: AnalysisResult | null;

  constructor(state: SessionState | undefined) {
    this.analyzer = new FrameAnalyzer(state?.analyzerState);
    this.lastResult = state?.lastResult ?? null;
  }

  exportState(): SessionState {
    return { analyzerState: this.analyzer.exportState(), lastResult: this.lastResult };
  }
}

function updateSession<Result>(
  { cameraId, isArchive }: AnalysisStream,
  operation: (session: AnalysisSession, requestCheckpoint: () => void) => Promise<Result>,
): Promise<Result> {
  return updateState(
    `${cameraId}/analysis-${isArchive ? 'archive' : 'live'}`,
    (state: SessionState | undefined) => new AnalysisSession(state),
    operation,
  );
}

export function analyzeFrame(stream: AnalysisStream, input: FrameInput): Promise<AnalysisResult> {
  return updateSession(stream, async (session, requestCheckpoint) => {
    if (session.lastResult?.frameId !== input.frameId) {
      const { report, detections } = await session.analyzer.analyzeFrame(input);
      session.lastResult = { frameId: input.frameId, report, detections };
      if (detections.length > 0 || session.analyzer.hasPendingDetections()) requestCheckpoint();
    }
    return session.lastResult;
  });
}

export function flushDetections(stream: AnalysisStream): Promise<FrameDetection[]> {
  return updateSession(stream, async ({ analyzer, lastResult }, requestCheckpoint) => {
    requestCheckpoint();
    lastResult?.detections.push(...(await analyzer.flushDetections()));
    return lastResult?.detections ?? [];
  });
}
