import { expect, it } from 'vitest';
import { analyzeFrames } from '../../analysis/__tests__/simulated-camera.ts';

const SIZE = 240;
const NEUTRAL_CAMERA = { sky: [100, 140, 190], cloud: [180, 184, 190] };
const WARM_CAMERA = { sky: [125, 135, 148], cloud: [175, 168, 158] };

/** A fisheye circle whose left `cloudWidthPx` are cloud. */
function createInput({ sky, cloud }, cloudWidthPx) {
  const pixels = new Uint8Array(3 * SIZE * SIZE);
  for (let index = 0; index < SIZE * SIZE; index++) {
    const [x, y] = [index % SIZE, Math.floor(index / SIZE)];
    if (Math.hypot(x - SIZE / 2, y - SIZE / 2) < SIZE / 2)
      pixels.set(x < cloudWidthPx ? cloud : sky, 3 * index);
  }
  const frame = { width: SIZE, height: SIZE, channelCount: 3, pixels };
  const unknown = {
    site: null,
    takenAtMs: null,
    exposureWindow: null,
    exposureMs: null,
    gain: null,
  };
  return { frameId: String(cloudWidthPx), frame, toggles: {}, ...unknown };
}

async function measureCloud(camera, cloudWidthsPx) {
  const reports = await analyzeFrames(cloudWidthsPx.map((widthPx) => createInput(camera, widthPx)));
  return reports.at(-1).measurements.cloudPct;
}

it.each([
  ['neutral', NEUTRAL_CAMERA],
  ['warm', WARM_CAMERA],
])('reads half and full cover from one frame of a %s camera', async (_name, camera) => {
  expect(await measureCloud(camera, [SIZE / 2])).toBeCloseTo(50, -1);
  expect(await measureCloud(camera, [SIZE])).toBeCloseTo(100, -1);
});

it("remembers a warm camera's cast for a cloudless sky", async () => {
  expect(await measureCloud(WARM_CAMERA, [...Array(40).fill(SIZE / 2), 0])).toBe(0);
});
