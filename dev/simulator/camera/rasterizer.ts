import type { Color } from '../types.ts';
import type { HorizonMasks } from './horizon.ts';
import type { OpticalImage, Spot } from './optics.ts';
import type { SamplingGrid } from './sampling-grid.ts';

/** Frames are rasterized in bands that fit the CPU cache, so no full-size float image exists. */
const BAND_ROW_COUNT = 32;

/** Interleaved linear RGB for the rows from `top` up to, and excluding, `bottom`. */
export interface Band {
  top: number;
  bottom: number;
  width: number;
  signals: Float32Array;
}

function interpolateNodes(
  { top, bottom, width, signals }: Band,
  { cellPx, columnCount }: SamplingGrid,
  nodeSignals: Float32Array,
): void {
  const nodeStride = columnCount * 3;
  const rowNodes = new Float32Array(nodeStride);
  let offset = 0;
  for (let y = top; y < bottom; y++) {
    const upperOffset = Math.floor(y / cellPx) * nodeStride;
    const fraction = (y % cellPx) / cellPx;
    for (let index = 0; index < nodeStride; index++) {
      const upper = nodeSignals[upperOffset + index];
      rowNodes[index] = upper + (nodeSignals[upperOffset + nodeStride + index] - upper) * fraction;
    }
    for (let x = 0, node = 0; x < width; x += cellPx, node += 3) {
      let red = rowNodes[node];
      let green = rowNodes[node + 1];
      let blue = rowNodes[node + 2];
      const redStep = (rowNodes[node + 3] - red) / cellPx;
      const greenStep = (rowNodes[node + 4] - green) / cellPx;
      const blueStep = (rowNodes[node + 5] - blue) / cellPx;
      for (let remaining = Math.min(cellPx, width - x); remaining > 0; remaining--) {
        signals[offset++] = red;
        signals[offset++] = green;
        signals[offset++] = blue;
        red += redStep;
        green += greenStep;
        blue += blueStep;
      }
    }
  }
}

function addSpots({ top, bottom, width, signals }: Band, spots: readonly Spot[]): void {
  const columnWeights = new Float64Array(width);
  for (const { x, y, sigmaPx, radiusPx, peak, color } of spots) {
    const exponentScale = -0.5 / (sigmaPx * sigmaPx);
    const firstColumn = Math.max(0, Math.ceil(x - radiusPx));
    const lastColumn = Math.min(width - 1, Math.floor(x + radiusPx));
    const lastRow = Math.min(bottom - 1, Math.floor(y + radiusPx));
    for (let column = firstColumn; column <= lastColumn; column++) {
      columnWeights[column] = Math.exp((column - x) * (column - x) * exponentScale);
    }
    for (let row = Math.max(top, Math.ceil(y - radiusPx)); row <= lastRow; row++) {
      const rowPeak = peak * Math.exp((row - y) * (row - y) * exponentScale);
      let offset = ((row - top) * width + firstColumn) * 3;
      for (let column = firstColumn; column <= lastColumn; column++) {
        const signal = rowPeak * columnWeights[column];
        signals[offset++] += signal * color[0];
        signals[offset++] += signal * color[1];
        signals[offset++] += signal * color[2];
      }
    }
  }
}

function applyHorizon(
  { top, bottom, width, signals }: Band,
  { sky, ground }: HorizonMasks,
  [red, green, blue]: Color,
): void {
  for (let index = top * width, offset = 0; index < bottom * width; index++, offset += 3) {
    if (sky[index] === 255) continue;
    const skyFraction = sky[index] * (1 / 255);
    const groundFraction = ground[index] * (1 / 255);
    signals[offset] = signals[offset] * skyFraction + red * groundFraction;
    signals[offset + 1] = signals[offset + 1] * skyFraction + green * groundFraction;
    signals[offset + 2] = signals[offset + 2] * skyFraction + blue * groundFraction;
  }
}

function groupSpotsByBand(spots: readonly Spot[], bandCount: number): Spot[][] {
  const groups = Array.from({ length: bandCount }, (): Spot[] => []);
  for (const spot of spots) {
    const first = Math.max(0, Math.floor((spot.y - spot.radiusPx) / BAND_ROW_COUNT));
    const last = Math.min(bandCount - 1, Math.floor((spot.y + spot.radiusPx) / BAND_ROW_COUNT));
    for (let index = first; index <= last; index++) groups[index].push(spot);
  }
  return groups;
}

/** Yields the frame from top to bottom. Each band reuses the buffer of the previous one. */
export function* rasterizeBands(
  { width, height }: { width: number; height: number },
  grid: SamplingGrid,
  masks: HorizonMasks,
  image: OpticalImage,
): Generator<Band> {
  const signals = new Float32Array(BAND_ROW_COUNT * width * 3);
  const spotGroups = groupSpotsByBand(image.spots, Math.ceil(height / BAND_ROW_COUNT));
  for (const [index, spots] of spotGroups.entries()) {
    const top = index * BAND_ROW_COUNT;
    const band = { top, bottom: Math.min(height, top + BAND_ROW_COUNT), width, signals };
    interpolateNodes(band, grid, image.nodeSignals);
    addSpots(band, spots);
    applyHorizon(band, masks, image.groundSignal);
    yield band;
  }
}
