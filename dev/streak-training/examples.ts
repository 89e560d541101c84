import {
  MAX_STRIP_VALUE,
  sampleLineStrip,
} from '../../packages/imaging/src/detection/line-classifier/line-strip.ts';
import { LINE_CLASSES } from '../../packages/imaging/src/detection/line-classifier/network.ts';
import { createStreakImage } from '../../packages/imaging/src/detection/streaks/streak-image.ts';
import { traceLines } from '../../packages/imaging/src/detection/streaks/trace-lines.ts';
import { createLuminancePlane } from '../../packages/imaging/src/luminance/luminance-plane.ts';
import { createLineLabeler } from './label-line.ts';
import { Sampler } from './sampler.ts';
import { createCanvas, SIZE_PX } from './scene/canvas.ts';
import { addClouds } from './scene/clouds.ts';
import { addForeground } from './scene/foreground.ts';
import { captureFrame } from './scene/sensor.ts';
import { addStarField } from './scene/stars.ts';
import { addStrayLight } from './scene/stray-light.ts';
import { addTrails } from './scene/trails.ts';

/** Strips are kept as bytes, so that a million of them fit into memory. */
export const STRIP_SCALE = 127 / MAX_STRIP_VALUE;
const OPEN_SKY_MASK = { cellSizePx: SIZE_PX, columnCount: 1, rowCount: 1, cells: Uint8Array.of(1) };

export interface Example {
  strip: Int8Array;
  classIndex: number;
}

/** Renders one random patch of sky, and labels each line that the detector traces in it. */
export async function createExamples(patchIndex: number): Promise<Example[]> {
  const sampler = new Sampler('patch', patchIndex);
  const canvas = createCanvas(sampler);
  addStarField(canvas);
  const labelLine = createLineLabeler(canvas, addTrails(canvas));
  addClouds(canvas);
  if (sampler.drawBoolean(0.25)) addForeground(canvas);
  addStrayLight(canvas);
  const frame = await captureFrame(canvas);
  const image = createStreakImage({
    plane: createLuminancePlane(frame),
    geometry: { planePxPerDeg: canvas.pxPerDeg * sampler.drawLogUniform(0.85, 1.2) },
    skyMask: OPEN_SKY_MASK,
    is8Bit: frame.pixels.BYTES_PER_ELEMENT === 1,
    starFwhmPx: sampler.drawBoolean(0.9) ? canvas.starSigmaPx * sampler.drawUniform(2, 3.2) : 0,
  });
  return [...traceLines(image, () => true)].flatMap((curve) => {
    const lineClass = labelLine(curve);
    if (lineClass === null) return [];
    const values = sampleLineStrip(image, curve);
    const strip = new Int8Array(values.length);
    for (let index = 0; index < values.length; index++)
      strip[index] = Math.round(STRIP_SCALE * values[index]);
    return { strip, classIndex: LINE_CLASSES.indexOf(lineClass) };
  });
}
