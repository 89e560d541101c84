import { MINUTE_MS } from '@nightdome/contracts';
import { renderFrameInput } from '../../../../../bench/evaluations/calibration/analyze-frame.ts';
import {
  createFisheyeLens,
  createRandom,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../../../../dev/simulator/index.ts';
import { FrameAnalyzer } from '../frame-analyzer.ts';

export { listLensErrorsDeg } from '../../../../../bench/evaluations/calibration/analyze-frame.ts';
export { DARK_SITE, drawText } from '../../../../../dev/simulator/index.ts';

export function createCamera({ lens = {}, size = [560, 480], ...options } = {}) {
  const simulator = createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(...size, lens),
    ...options,
  });
  const getTimeMs = (minute) => DARK_NIGHT_MS + minute * MINUTE_MS;
  return {
    ...simulator,
    getTruth: (minute) => simulator.getTruth(getTimeMs(minute)),
    captureFrame: (minute, request = {}) =>
      renderFrameInput(simulator, { startMs: getTimeMs(minute), ...request }),
  };
}

export function shiftTime(input, offsetMs) {
  return { ...input, takenAtMs: input.takenAtMs + offsetMs, exposureWindow: null };
}

/** Draws star-like dots at random positions into the frame of `input`. */
export function addRandomDots(input, count, seed) {
  const { width, height, pixels } = input.frame;
  const clampedPixels = new Uint8ClampedArray(pixels.buffer);
  const random = createRandom('dots', seed);
  for (let index = 0; index < count; index++) {
    const centerX = Math.round(width * (0.2 + 0.6 * random()));
    const centerY = Math.round(height * (0.15 + 0.7 * random()));
    const peak = 25 + 180 * random() ** 3;
    for (let y = -3; y <= 3; y++) {
      for (let x = -3; x <= 3; x++) {
        const offset = 3 * ((centerY + y) * width + centerX + x);
        for (const channel of [0, 1, 2])
          clampedPixels[offset + channel] += peak * Math.exp(-(x * x + y * y) / 1.5);
      }
    }
  }
  return input;
}

/** The reports of `inputs` from one analyzer. */
export async function analyzeFrames(inputs, analyzer = new FrameAnalyzer()) {
  const reports = [];
  for (const input of inputs) reports.push((await analyzer.analyzeFrame(input)).report);
  return reports;
}
