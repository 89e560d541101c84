import path from 'node:path';
import {
  convertVectorToEquatorial,
  createLensProjection,
  createSkyTransform,
} from '@nightdome/astronomy';
import type { Calibration, Detection, PixelPoint, SkyMeasurements } from '@nightdome/contracts';
import {
  decodeFrame,
  type FrameAnalysis,
  FrameAnalyzer,
  type FrameDetection,
  type FrameInput,
  getMidExposureMs,
  releasePixels,
} from '@nightdome/imaging';
import { type Manifest, readManifest } from '../modules/sky-now/read-manifest.ts';

interface CalibrationSummary extends Pick<Calibration, 'matchedStarCount' | 'rmsDeg' | 'zenith'> {
  azimuthOffsetDeg: number;
  isMirrored: boolean;
}

export interface AnalyzedImage extends SkyMeasurements {
  file: string;
  calibration: CalibrationSummary | null;
  stars: (PixelPoint & { raDeg: number | null; decDeg: number | null })[];
  detections: Pick<Detection, 'type' | 'confidence' | 'startPx' | 'endPx'>[];
}

async function loadFrameInput(
  { site, files }: Manifest,
  index: number,
  directory: string,
): Promise<FrameInput> {
  const { file, takenAt, exposureMs } = files[index];
  const frame = await decodeFrame(path.resolve(directory, file)).catch((error: Error) => {
    throw new Error(`Cannot decode files[${index}], ${file}: ${error.message}`, { cause: error });
  });
  const takenAtMs = takenAt === null ? null : Date.parse(takenAt);
  return {
    frameId: String(index),
    frame,
    site,
    takenAtMs,
    exposureWindow:
      takenAtMs === null || exposureMs === null
        ? null
        : { startMs: takenAtMs, endMs: takenAtMs + exposureMs },
    exposureMs,
    gain: null,
    toggles: { detectMeteors: true, detectAurora: true, detectLightning: true },
  };
}

function summarizeCalibration({
  matchedStarCount,
  rmsDeg,
  lens,
  zenith,
}: Calibration): CalibrationSummary {
  const { azimuthOffsetDeg, isMirrored } = lens;
  return { matchedStarCount, rmsDeg, azimuthOffsetDeg, isMirrored, zenith };
}

function locateStars(
  input: FrameInput,
  { stars, report: { calibration } }: FrameAnalysis,
): AnalyzedImage['stars'] {
  const timeMs = getMidExposureMs(input);
  const transform = input.site && timeMs !== null ? createSkyTransform(input.site, timeMs) : null;
  const projection = calibration && createLensProjection(calibration.lens);
  return stars.map(({ x, y }) => {
    const apparentEnu = projection?.unprojectPixel({ x, y });
    return transform && apparentEnu
      ? { x, y, ...convertVectorToEquatorial(transform.convertApparentEnuToJ2000(apparentEnu)) }
      : { x, y, raDeg: null, decDeg: null };
  });
}

/** Runs the frames that `manifestFile` lists, in order, through one `FrameAnalyzer`. */
export async function analyzeImages(manifestFile: string): Promise<{ frames: AnalyzedImage[] }> {
  const manifest = readManifest(manifestFile);
  const analyzer = new FrameAnalyzer();
  const frames: AnalyzedImage[] = [];
  const addDetections = (detections: FrameDetection[]): void => {
    for (const { frameId, detection } of detections) {
      const { type, confidence, startPx, endPx } = detection;
      frames[Number(frameId)].detections.push({ type, confidence, startPx, endPx });
    }
  };

  for (const [index, { file }] of manifest.files.entries()) {
    const input = await loadFrameInput(manifest, index, path.dirname(manifestFile));
    const analysis = await analyzer.analyzeFrame(input);
    releasePixels(input.frame.pixels);
    const { calibration, measurements, diagnosis } = analysis.report;
    frames.push({
      file,
      calibration: calibration && summarizeCalibration(calibration),
      stars: locateStars(input, analysis),
      ...measurements,
      detections: [],
    });
    addDetections(analysis.detections);
    const note = diagnosis ? ` ${JSON.stringify(diagnosis)}` : '';
    console.error(`${index + 1}/${manifest.files.length} ${file}${note}`);
  }
  addDetections(await analyzer.flushDetections());
  return { frames };
}
