import { mode, range, sum } from 'd3-array';
import type { Frame } from '../frames/frame.ts';

const SAMPLED_ROW_COUNT = 48;
/** Even the least text that is recognised covers about 15 of this many samples. */
const SCREENING_SAMPLE_COUNT = 3000;
const MIN_SCREENING_INK_COUNT = 3;
/** JPEG compression keeps a solid colour within this many levels. */
const FLAT_TOLERANCE = 2;
const MIN_FLAT_FRACTION = 0.45;
const MIN_INK_CONTRAST = 48;
/** Between this and ink lie half tones, which letters have only at their edges, unlike aurora. */
const MIN_HALF_TONE_CONTRAST = 16;
const MAX_HALF_TONES_PER_STROKE = 6;
const MIN_STROKES_PER_TEXT_ROW = 4;
/** Stars cover far less of a row than letters do. */
const MIN_INK_FRACTION_PER_TEXT_ROW = 0.08;
const MIN_TEXT_ROW_COUNT = 3;
/** A brighter background is an overexposed sky, in which branches would resemble text. */
const MAX_BACKGROUND_LEVEL = 250;

/** The 8-bit level of the brightest channel of the pixel at `pixelIndex`. */
function getPixelLevel({ channelCount, pixels }: Frame, pixelIndex: number): number {
  const offset = pixelIndex * channelCount;
  const sample =
    channelCount === 1
      ? pixels[offset]
      : Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
  return pixels.BYTES_PER_ELEMENT === 1 ? sample : sample >> 8;
}

/** Whether a sample of the rows is mostly `background` and has some ink, which few skies pass. */
function hasInkOnFlatColor(
  frame: Frame,
  rowStarts: number[],
  rowLength: number,
  background: number,
): boolean {
  const step = Math.ceil((rowLength * rowStarts.length) / SCREENING_SAMPLE_COUNT);
  const levelCounts = new Int32Array(256);
  for (let row = 0; row < rowStarts.length; row++) {
    for (let x = row % step; x < rowLength; x += step) {
      levelCounts[getPixelLevel(frame, rowStarts[row] + x)]++;
    }
  }
  const countSamples = (minContrast: number): number =>
    sum(levelCounts.filter((_count, level) => Math.abs(level - background) >= minContrast));
  return (
    countSamples(FLAT_TOLERANCE + 1) <= (1 - MIN_FLAT_FRACTION) * countSamples(0) &&
    countSamples(MIN_INK_CONTRAST) >= MIN_SCREENING_INK_COUNT
  );
}

/** Recognises a capture program's status picture: large centred text on a solid background. */
export function isTextPlacard(frame: Frame): boolean {
  const { width, height } = frame;
  // Evenly spaced rows of the frame's central half.
  const rowLength = Math.ceil(width / 2);
  const rowStarts = range(SAMPLED_ROW_COUNT).map(
    (row) => Math.floor(height * (0.25 + (0.5 * row) / SAMPLED_ROW_COUNT)) * width + (width >> 2),
  );
  const rowEnds = rowStarts.flatMap((start) => [start, start + rowLength - 1]);
  const background = mode(rowEnds, (pixelIndex) => getPixelLevel(frame, pixelIndex));
  if (!hasInkOnFlatColor(frame, rowStarts, rowLength, background)) return false;

  let textRowCount = 0;
  let halfToneCount = 0;
  let totalStrokeCount = 0;
  for (const start of rowStarts) {
    let inkCount = 0;
    let strokeCount = 0;
    let wasInk = false;
    for (let pixelIndex = start; pixelIndex < start + rowLength; pixelIndex++) {
      const contrast = Math.abs(getPixelLevel(frame, pixelIndex) - background);
      const isInk = contrast >= MIN_INK_CONTRAST;
      if (isInk) inkCount++;
      else if (contrast >= MIN_HALF_TONE_CONTRAST) halfToneCount++;
      if (isInk && !wasInk) strokeCount++;
      wasInk = isInk;
    }
    totalStrokeCount += strokeCount;
    const hasEnoughInk = inkCount >= MIN_INK_FRACTION_PER_TEXT_ROW * rowLength;
    if (hasEnoughInk && strokeCount >= MIN_STROKES_PER_TEXT_ROW) textRowCount++;
  }
  return (
    background <= MAX_BACKGROUND_LEVEL &&
    textRowCount >= MIN_TEXT_ROW_COUNT &&
    halfToneCount <= MAX_HALF_TONES_PER_STROKE * totalStrokeCount
  );
}
