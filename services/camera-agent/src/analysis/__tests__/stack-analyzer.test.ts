import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_SETTING_VALUES, MINUTE_MS } from '@nightdome/contracts';
import { decodeFrame, SubframeStacker } from '@nightdome/imaging';
import { median } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { convertFrameToYuv } from '../../../../../dev/fake-camera/yuv-conversion.ts';
import {
  createFisheyeLens,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../../../../dev/simulator/index.ts';
import { createTestDirectory } from '../../__tests__/test-environment.ts';
import { createStackAnalyzer } from '../stack-analyzer.ts';

const SIZE_PX = 480;
const SCENE = { site: DARK_SITE, lens: createFisheyeLens(SIZE_PX, SIZE_PX) };

function createInput(simulator, startMs) {
  const exposure = { exposureMs: 16_000, gain: 1 };
  const stacker = new SubframeStacker(SIZE_PX, SIZE_PX);
  stacker.addSubframe(convertFrameToYuv(simulator.renderFrame({ startMs, ...exposure })), startMs);
  const { mean, peakStack } = stacker.finishStack(exposure.exposureMs);
  return {
    frameId: String(startMs),
    frame: mean,
    peakStack,
    site: DARK_SITE,
    takenAtMs: startMs,
    exposureWindow: { startMs, endMs: startMs + exposure.exposureMs },
    toggles: DEFAULT_SETTING_VALUES,
    ...exposure,
  };
}

describe('StackAnalyzer', () => {
  it('starts over from a corrupt state file, and keeps its calibration across a restart', async () => {
    const stateFile = path.join(createTestDirectory(), 'state');
    writeFileSync(stateFile, 'half a file');
    const analyzeAfterRestart = (options, startMs) =>
      createStackAnalyzer().analyzeStack({
        stateFile,
        input: createInput(createSkySimulator({ ...SCENE, ...options }), startMs),
      });

    const clear = await analyzeAfterRestart({}, DARK_NIGHT_MS);
    const overcast = await analyzeAfterRestart(
      { cloud: { coverPct: 100 } },
      DARK_NIGHT_MS + MINUTE_MS,
    );

    expect(clear.report.calibration.matchedStarCount).toBeGreaterThan(20);
    expect(overcast.report.calibration).toEqual(clear.report.calibration);
  });

  it('publishes an image without its hot pixels', async () => {
    const stateFile = path.join(createTestDirectory(), 'state');
    const simulator = createSkySimulator({
      ...SCENE,
      hotPixelCount: 200,
      cloud: { coverPct: 100 },
    });
    const analyzer = createStackAnalyzer();
    const measureExcess = ({ pixels }) =>
      median(simulator.hotPixels, ({ x, y }) => {
        const greenIndex = 3 * (y * SIZE_PX + x) + 1;
        return pixels[greenIndex] - pixels[greenIndex + 9];
      });

    let result;
    for (let index = 0; index < 8; index++) {
      const input = createInput(simulator, DARK_NIGHT_MS + index * 5 * MINUTE_MS);
      expect(measureExcess(input.frame)).toBeGreaterThan(20);
      result = await analyzer.analyzeStack({ stateFile, input });
    }

    expect(Math.abs(measureExcess(await decodeFrame(result.jpeg)))).toBeLessThan(3);
  });
});
