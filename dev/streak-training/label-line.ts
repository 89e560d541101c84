import type { PixelPoint } from '@nightdome/contracts';
import { greatest, mean, range } from 'd3-array';
import type { LineClass } from '../../packages/imaging/src/detection/line-classifier/network.ts';
import { getQuantile } from '../../packages/imaging/src/detection/series.ts';
import {
  type Curve,
  getCurveLengthPx,
  listCurvePoints,
} from '../../packages/imaging/src/detection/streaks/curve.ts';
import { type Canvas, type Raster, SIZE_PX } from './scene/canvas.ts';
import type { Trail } from './scene/trails.ts';

const SAMPLE_COUNT = 16;
const FLANK_OFFSET_PX = 5;
const MARGIN_PX = 10;
const MIN_TRAIL_OVERLAP = 0.55;
const MAX_BACKGROUND_OVERLAP = 0.2;
const MIN_TRAIL_SIGMA = 2;
/** The glow of a long trail makes a short line at any angle overlap with it. */
const MIN_TRAIL_COVERAGE = 0.15;
const BACKGROUND_CLASSES = ['stars', 'cloud', 'structure'] as const;

/** Null for a line that follows a trail only in part, and so is neither right nor wrong. */
export type LineLabeler = (curve: Curve) => LineClass | null;

function getLevel(raster: Raster, x: number, y: number): number {
  return raster[Math.round(y) * SIZE_PX + Math.round(x)] ?? 0;
}

/** How far `raster` rises above its flanks along most of `curve`. */
function measureRidge(raster: Raster, { axis }: Curve, points: readonly PixelPoint[]): number {
  const [stepX, stepY] = [-FLANK_OFFSET_PX * axis.y, FLANK_OFFSET_PX * axis.x];
  const heights = points.map(
    ({ x, y }) =>
      getLevel(raster, x, y) -
      (getLevel(raster, x + stepX, y + stepY) + getLevel(raster, x - stepX, y - stepY)) / 2,
  );
  return getQuantile(heights, 0.6);
}

/** For each pixel, 1 + the index of the trail that passes it; 0 for none. */
function mapTrails(trails: readonly Trail[]): Raster {
  const map = new Float32Array(SIZE_PX ** 2);
  trails.forEach(({ path, radiusPx }, index) => {
    for (const fraction of range(0, 1, 1 / path.lengthPx)) {
      const { x, y } = path.getPoint(fraction);
      for (let row = Math.max(0, Math.ceil(y - radiusPx)); row <= y + radiusPx; row++) {
        const halfWidthPx = Math.sqrt(radiusPx ** 2 - (row - y) ** 2);
        const left = Math.max(0, Math.ceil(x - halfWidthPx));
        const right = Math.min(SIZE_PX, Math.floor(x + halfWidthPx) + 1);
        if (left < right) map.fill(index + 1, row * SIZE_PX + left, row * SIZE_PX + right);
      }
    }
  });
  return map;
}

export function createLineLabeler(canvas: Canvas, trails: readonly Trail[]): LineLabeler {
  const trailMap = mapTrails(trails);
  return (curve) => {
    const points = listCurvePoints(curve, SAMPLE_COUNT);
    if (points.some(({ x, y }) => Math.min(x, y, SIZE_PX - x, SIZE_PX - y) < MARGIN_PX))
      return null;
    const trailNumbers = points.map(({ x, y }) => getLevel(trailMap, x, y));
    const getOverlap = (trail: Trail): number =>
      mean(trailNumbers, (trailNumber) => Number(trails[trailNumber - 1] === trail)) ?? 0;
    const trail = greatest(trails, getOverlap);
    const overlap = trail ? getOverlap(trail) : 0;
    if (trail && overlap >= MIN_TRAIL_OVERLAP) {
      const isVisible =
        measureRidge(canvas.trails, curve, points) >= MIN_TRAIL_SIGMA &&
        getCurveLengthPx(curve) >= MIN_TRAIL_COVERAGE * trail.path.lengthPx;
      return isVisible ? trail.lineClass : null;
    }
    if (overlap > MAX_BACKGROUND_OVERLAP) return null;
    // A line that no layer explains is noise, which counts as stars.
    return greatest(BACKGROUND_CLASSES, (name) =>
      Math.max(name === 'stars' ? 0.5 : 0, measureRidge(canvas[name], curve, points)),
    )!;
  };
}
