import { createLensProjection, createSkyTransform } from '@nightdome/astronomy';
import { MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';
import { expect, it } from 'vitest';
import {
  injectStreak,
  measurePixelNoise,
} from '../../../../../bench/evaluations/detection/inject-streak.ts';
import {
  collectDetections,
  renderLongExposure,
} from '../../../../../bench/evaluations/detection/simulated-inputs.ts';
import {
  createFisheyeLens,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../../../../dev/simulator/index.ts';
import type { FrameInput } from '../../analysis/index.ts';

const lens = createFisheyeLens(480, 480);
const simulator = createSkySimulator({ site: DARK_SITE, lens });
const PATH = { start: { x: 200, y: 200 }, end: { x: 240, y: 230 } };

function renderFrame(startMs = DARK_NIGHT_MS) {
  return renderLongExposure(simulator, { startMs });
}

function addTaperedStreak({ frame }: FrameInput, fwhmPx: number, path = PATH) {
  const peak = 8 * measurePixelNoise(frame, path.start);
  injectStreak(frame, {
    ...path,
    fwhmPx,
    getAmplitude: (fraction) => peak * Math.sin(Math.PI * fraction),
  });
}

function addStar({ frame }: FrameInput, x: number, y: number) {
  injectStreak(frame, {
    start: { x, y },
    end: { x: x + 1, y },
    fwhmPx: 2,
    getAmplitude: () => 200,
  });
}

async function listTypes(inputs: FrameInput[]) {
  return (await collectDetections(inputs)).map(({ detection }) => detection.type);
}

it.each([2, 4, 5.5])('finds a meteor of 8 σ that is %d px wide', async (fwhmPx) => {
  const input = renderFrame();
  addTaperedStreak(input, fwhmPx);
  expect(await listTypes([input])).toEqual(['meteor']);
});

it('finds a faint meteor that touches brighter stars', async () => {
  const input = renderFrame();
  addTaperedStreak(input, 2);
  addStar(input, 209, 209);
  addStar(input, 230, 221);
  expect(await listTypes([input])).toEqual(['meteor']);
});

it('ignores a short row of stars', async () => {
  const input = renderFrame();
  for (const index of range(4)) addStar(input, 200 + 3.2 * index, 200 + 2.4 * index);
  expect(await listTypes([input])).toEqual([]);
});

it('ignores a line that rotates with the sky between frames 9 minutes apart', async () => {
  const projection = createLensProjection(lens);
  const firstSky = createSkyTransform(DARK_SITE, DARK_NIGHT_MS);
  const endsJ2000 = [
    { x: 240, y: 290 },
    { x: 240, y: 340 },
  ].map((pixel) => firstSky.convertApparentEnuToJ2000(projection.unprojectPixel(pixel)!));
  const inputs = [DARK_NIGHT_MS, DARK_NIGHT_MS + 9 * MINUTE_MS].map((startMs) => {
    const sky = createSkyTransform(DARK_SITE, startMs);
    const [start, end] = endsJ2000.map((direction) =>
      projection.projectDirection(sky.convertJ2000ToApparentEnu(direction))!,
    );
    const input = renderFrame(startMs);
    addTaperedStreak(input, 2, { start, end });
    return input;
  });
  expect(await listTypes(inputs.slice(1))).toEqual(['meteor']);
  expect(await listTypes(inputs)).toEqual([]);
});
