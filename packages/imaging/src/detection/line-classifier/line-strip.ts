import { getMedian, getQuantile } from '../series.ts';
import { measureCrossSections, samplePlane } from '../streaks/cross-section.ts';
import { type Curve, getCurveLengthPx, getCurvePoint, listCurvePoints } from '../streaks/curve.ts';
import type { StreakImage } from '../streaks/streak-image.ts';

const SIDE_OFFSETS_PX = [1, 2, 3, 4, 5.5, 7.5, 10, 14, 19, 26];
const COLUMN_OFFSETS_PX = Float64Array.of(...SIDE_OFFSETS_PX.flatMap((px) => [-px, px]), 0).sort();
const CENTER_COLUMN = SIDE_OFFSETS_PX.length;
/** The sky is the median of three columns on each side, whose middle lies this many columns out. */
const SKY_COLUMN_DISTANCE = 6;
const DESCRIPTOR_COUNT = 8;
/** The strip continues this far beyond the traced ends, to show how the line ends. */
const MIN_MARGIN_PX = 10;
const MARGIN_FRACTION = 0.2;
const MAX_SECTIONS_PER_ROW = 6;
const AMPLITUDE_QUANTILE = 0.7;
/** The columns spread out so that a saturated core is at most this wide. */
const MAX_CORE_WIDTH_PX = 2.5;
const SHAPE_SAMPLE_COUNT = 9;

/** A longer line is described as if a coarser camera had seen it. */
export const MAX_TRAINED_LENGTH_PX = 320;
export const STRIP_ROW_COUNT = 48;
export const STRIP_COLUMN_COUNT = COLUMN_OFFSETS_PX.length;
/** A row holds its columns, the change of the sky along the line, and the line's descriptors. */
export const STRIP_CHANNEL_COUNT = STRIP_COLUMN_COUNT + 1 + DESCRIPTOR_COUNT;
/** Every value of a strip lies within this distance of 0. */
export const MAX_STRIP_VALUE = 2;
export const MIRROR_IMAGE_COUNT = 4;

const levels = new Float32Array(MAX_SECTIONS_PER_ROW * STRIP_ROW_COUNT * STRIP_COLUMN_COUNT);

/** Nearly linear up to 1, so that a light curve keeps its shape and a bright star its position. */
function compressValue(value: number): number {
  return value / (1 + Math.abs(value) / MAX_STRIP_VALUE);
}

function getMedianAround(index: number): number {
  const low = Math.min(levels[index - 1], levels[index]);
  const high = Math.max(levels[index - 1], levels[index]);
  return Math.max(low, Math.min(high, levels[index + 1]));
}

/** The largest distance of `curve` from its chord, which straightening hides. */
function measureSagittaPx(curve: Curve): number {
  const points = listCurvePoints(curve, SHAPE_SAMPLE_COUNT);
  const [first, last] = [points[0], points[points.length - 1]];
  const areas = points.map(({ x, y }) =>
    Math.abs((x - first.x) * (last.y - first.y) - (y - first.y) * (last.x - first.x)),
  );
  return Math.max(...areas) / getCurveLengthPx(curve);
}

/**
 * The pixels around `curve`, straightened into `STRIP_ROW_COUNT` rows, above the sky and in units
 * of the line's amplitude.
 */
export function sampleLineStrip(
  { plane, geometry, starWidthPx, minNoise }: StreakImage,
  curve: Curve,
): Float32Array {
  const lengthPx = getCurveLengthPx(curve);
  const coreWidthPx = getQuantile(
    measureCrossSections(plane, curve, 0, lengthPx / SHAPE_SAMPLE_COUNT).map(
      ({ saturatedWidthPx }) => saturatedWidthPx,
    ),
    AMPLITUDE_QUANTILE,
  );
  const spread = Math.max(1, coreWidthPx / MAX_CORE_WIDTH_PX);
  const marginPx = Math.max(
    spread * MIN_MARGIN_PX,
    MARGIN_FRACTION * lengthPx,
    (STRIP_ROW_COUNT - lengthPx) / 2,
  );
  const rowStepPx = (lengthPx + 2 * marginPx) / STRIP_ROW_COUNT;
  const sectionsPerRow = Math.min(MAX_SECTIONS_PER_ROW, Math.round(rowStepPx));

  const stepX = -spread * curve.axis.y;
  const stepY = spread * curve.axis.x;
  const skyLevels: number[] = [];
  const contrasts: number[] = [];
  const deviations: number[] = [];
  for (let section = 0; section < sectionsPerRow * STRIP_ROW_COUNT; section++) {
    const positionPx = curve.startPx - marginPx + ((section + 0.5) * rowStepPx) / sectionsPerRow;
    const { x, y } = getCurvePoint(curve, positionPx);
    const start = section * STRIP_COLUMN_COUNT;
    for (let column = 0; column < STRIP_COLUMN_COUNT; column++) {
      const offsetPx = COLUMN_OFFSETS_PX[column];
      levels[start + column] = samplePlane(plane, x + offsetPx * stepX, y + offsetPx * stepY);
    }
    const middle = start + CENTER_COLUMN;
    const skyLevel =
      (getMedianAround(middle - SKY_COLUMN_DISTANCE) +
        getMedianAround(middle + SKY_COLUMN_DISTANCE)) /
      2;
    skyLevels.push(skyLevel);
    const flank = middle + (section % 2 ? SKY_COLUMN_DISTANCE : -SKY_COLUMN_DISTANCE);
    deviations.push(Math.abs(levels[flank] - (levels[flank - 1] + levels[flank + 1]) / 2));
    if (positionPx >= curve.startPx && positionPx <= curve.endPx)
      contrasts.push(levels[middle] - skyLevel);
  }
  const amplitude = Math.max(minNoise, getQuantile(contrasts, AMPLITUDE_QUANTILE));
  const meanSkyLevel = skyLevels.reduce((sum, level) => sum + level) / skyLevels.length;
  const offAxisPx = lengthPx * Math.min(Math.abs(curve.axis.x), Math.abs(curve.axis.y));
  const scale = Math.min(1, MAX_TRAINED_LENGTH_PX / lengthPx);
  const descriptors = [
    Math.log((scale * lengthPx) / STRIP_ROW_COUNT),
    Math.log1p(coreWidthPx),
    Math.log(amplitude / Math.hypot(minNoise, getMedian(deviations)) / 8),
    Math.log2(starWidthPx / 2),
    Math.log((scale * geometry.planePxPerDeg) / 6),
    Math.log10(amplitude / (meanSkyLevel + minNoise)),
    Math.log1p(scale * measureSagittaPx(curve)),
    // Sensor defects and compression artifacts follow the rows and columns.
    1 / (1 + offAxisPx),
  ].map(compressValue);

  const strip = new Float32Array(STRIP_ROW_COUNT * STRIP_CHANNEL_COUNT);
  for (let section = 0; section < skyLevels.length; section++) {
    const start = Math.floor(section / sectionsPerRow) * STRIP_CHANNEL_COUNT;
    const skyLevel = skyLevels[section];
    for (let column = 0; column < STRIP_COLUMN_COUNT; column++) {
      const contrast = levels[section * STRIP_COLUMN_COUNT + column] - skyLevel;
      strip[start + column] += compressValue(contrast / amplitude) / sectionsPerRow;
    }
    strip[start + STRIP_COLUMN_COUNT] +=
      compressValue((skyLevel - meanSkyLevel) / amplitude) / sectionsPerRow;
    for (let index = 0; index < DESCRIPTOR_COUNT; index++)
      strip[start + STRIP_COLUMN_COUNT + 1 + index] = descriptors[index];
  }
  return strip;
}

/** Writes `factor` times one of the mirror images of `strip` to `target`. Index 0 is the original. */
export function copyMirrorImage(
  strip: Float32Array | Int8Array,
  mirrorIndex: number,
  target: Float32Array,
  factor = 1,
): void {
  for (let row = 0, index = 0; row < STRIP_ROW_COUNT; row++) {
    const start = (mirrorIndex & 1 ? STRIP_ROW_COUNT - 1 - row : row) * STRIP_CHANNEL_COUNT;
    for (let channel = 0; channel < STRIP_CHANNEL_COUNT; channel++, index++) {
      const isMirrored = mirrorIndex & 2 && channel < STRIP_COLUMN_COUNT;
      target[index] =
        factor * strip[start + (isMirrored ? STRIP_COLUMN_COUNT - 1 - channel : channel)];
    }
  }
}
