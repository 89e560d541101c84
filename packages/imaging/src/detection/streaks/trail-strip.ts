import { clampValue } from '@nightdome/astronomy';
import { applyMeanFilter, applyMedianFilter, getMedian } from '../series.ts';
import { sampleAcross } from './cross-section.ts';
import { getCurvePoint } from './curve.ts';
import type { Streak } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';

/** The sky is measured from this many streak widths outwards. */
const SKY_OFFSET_WIDTHS = 1.6;
const MIN_SKY_OFFSET_PX = 4;
const MAX_SKY_OFFSET_PX = 8;
const SKY_COLUMN_COUNT = 5;
const SIGMA_PER_MEDIAN_DEVIATION = 1.48;

/** The pixels around a streak, straightened along its curve, with the sky subtracted. */
export interface TrailStrip {
  /** One for each of the streak's sections. Column `radiusPx` lies on the curve. */
  rows: number[][];
  radiusPx: number;
  /** σ of one pixel of the sky, including faint stars and texture. */
  noise: number;
}

export function sampleTrailStrip(
  { plane, minNoise }: StreakScene,
  { curve, sections, widthPx }: Streak,
): TrailStrip {
  const skyOffsetPx = clampValue(SKY_OFFSET_WIDTHS * widthPx, MIN_SKY_OFFSET_PX, MAX_SKY_OFFSET_PX);
  const radiusPx = Math.round(skyOffsetPx) + SKY_COLUMN_COUNT - 1;
  const rows = sections.map(({ positionPx }) => {
    const center = getCurvePoint(curve, positionPx);
    const row: number[] = [];
    for (let offsetPx = -radiusPx; offsetPx <= radiusPx; offsetPx++)
      row.push(sampleAcross(plane, center, curve.axis, offsetPx));
    return row;
  });
  const rightColumn = 2 * radiusPx + 1 - SKY_COLUMN_COUNT;
  const [leftLevels, rightLevels] = [0, rightColumn].map((column) => {
    const levels = rows.map((row) => getMedian(row.slice(column, column + SKY_COLUMN_COUNT)));
    return applyMeanFilter(applyMedianFilter(levels, 4), 2);
  });
  const skyDeviations: number[] = [];
  rows.forEach((row, index) => {
    const slope = (rightLevels[index] - leftLevels[index]) / rightColumn;
    for (let column = 0; column < row.length; column++) {
      row[column] -= leftLevels[index] + slope * (column - (SKY_COLUMN_COUNT - 1) / 2);
      if (column < SKY_COLUMN_COUNT || column >= rightColumn)
        skyDeviations.push(Math.abs(row[column]));
    }
  });
  const noise = Math.max(minNoise, SIGMA_PER_MEDIAN_DEVIATION * getMedian(skyDeviations));
  return { rows, radiusPx, noise };
}
