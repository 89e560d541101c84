import { mode } from 'd3-array';
import type { Frame } from '../frames/frame.ts';

const SAMPLED_ROW_COUNT = 48;
/** JPEG compression keeps a solid colour within this many levels. */
const FLAT_TOLERANCE = 2;
const MIN_FLAT_FRACTION = 0.45;
const MIN_INK_CONTRAST = 48;
const MIN_STROKES_PER_TEXT_ROW = 4;
/** Stars cover far less of a row than letters do. */
const MIN_INK_FRACTION_PER_TEXT_ROW = 0.08;
const MIN_TEXT_ROW_COUNT = 3;
/** A brighter background is an overexposed sky, in which branches would resemble text. */
const MAX_BACKGROUND_LEVEL = 250;

/** The brightest channel of each pixel, for evenly spaced rows of the frame's central half. */
function sampleCentralRows({ width, height, channelCount, pixels }: Frame): Uint8Array[] {
  const bitShift = pixels instanceof Uint16Array ? 8 : 0;
  const channelStep = channelCount === 3 ? 1 : 0;
  return Array.from({ length: SAMPLED_ROW_COUNT }, (_row, rowIndex) => {
    const y = Math.floor(height * (0.25 + (0.5 * rowIndex) / SAMPLED_ROW_COUNT));
    const row = new Uint8Array(Math.ceil(width / 2));
    let offset = (y * width + (width >> 2)) * channelCount;
    for (let x = 0; x < row.length; x++, offset += channelCount) {
      const level = Math.max(
        pixels[offset],
        pixels[offset + channelStep],
        pixels[offset + 2 * channelStep],
      );
      row[x] = level >> bitShift;
    }
    return row;
  });
}

/** Recognises a capture program's status picture: large centred text on a solid background. */
export function isTextPlacard(frame: Frame): boolean {
  const rows = sampleCentralRows(frame);
  const background = mode(rows.flatMap((row) => [row[0], row[row.length - 1]]));
  let flatFraction = 0;
  let textRowCount = 0;
  for (const row of rows) {
    let flatCount = 0;
    let inkCount = 0;
    let strokeCount = 0;
    let wasInk = false;
    for (const level of row) {
      const contrast = Math.abs(level - background);
      const isInk = contrast >= MIN_INK_CONTRAST;
      if (contrast <= FLAT_TOLERANCE) flatCount++;
      if (isInk) inkCount++;
      if (isInk && !wasInk) strokeCount++;
      wasInk = isInk;
    }
    flatFraction += flatCount / row.length / rows.length;
    const hasEnoughInk = inkCount >= MIN_INK_FRACTION_PER_TEXT_ROW * row.length;
    if (hasEnoughInk && strokeCount >= MIN_STROKES_PER_TEXT_ROW) textRowCount++;
  }
  return (
    background <= MAX_BACKGROUND_LEVEL &&
    flatFraction >= MIN_FLAT_FRACTION &&
    textRowCount >= MIN_TEXT_ROW_COUNT
  );
}
