import type { TimeInterval } from '@nightdome/astronomy';
import { MINUTE_MS } from '@nightdome/contracts';
import { range } from 'd3-array';

export const AXIS_HEIGHT_PX = 40;

const STEPS_MINUTES = [1, 5, 15, 30, 60, 120, 360, 720, 1440];
const MIN_LABEL_SPACING_PX = 110;
/** Every UTC offset is a multiple of this. */
const OFFSET_UNIT_MINUTES = 15;
const GLYPH_ADVANCE_PX = 12;
const LABEL_WIDTH_PX = 5 * GLYPH_ADVANCE_PX - 4;

/** Strokes in a box of 8 by 14, because a server may have no fonts. */
const GLYPH_PATHS: Record<string, string> = {
  '0': 'M0 4a4 4 0 0 1 8 0v6a4 4 0 0 1-8 0z',
  '1': 'M1 3l4-3v14',
  '2': 'M0 3.5a4 3.5 0 0 1 8 0c0 3-8 7-8 10.5h8',
  '3': 'M0 0h8l-4 6a4 4 0 1 1-4 4.5',
  '4': 'M6 14v-14l-6.5 10h9',
  '5': 'M8 0h-7l-1 6h4a4 4 0 1 1-4 4.5',
  '6': 'M6 0l-5.5 8a4 4 0 1 1-.1.2',
  '7': 'M0 0h8l-5.5 14',
  '8': 'M4 6.4a3.5 3.2 0 1 1 .1 0a4 3.8 0 1 1-.1 0',
  '9': 'M2 14l5.5-8a4 4 0 1 1 .1-.2',
  ':': 'M4 4v.5M4 10v.5',
};

export interface AxisMark {
  x: number;
  /** Local time as HH:MM. */
  label: string;
}

/** Marks at round local times. The repeated hour of a clock change is marked twice. */
export function getAxisMarks(axis: TimeInterval, widthPx: number, timeZone: string): AxisMark[] {
  const pixelsPerMs = widthPx / (axis.endMs - axis.startMs);
  const stepMinutes = STEPS_MINUTES.find(
    (minutes) => minutes * MINUTE_MS * pixelsPerMs >= MIN_LABEL_SPACING_PX,
  );
  if (stepMinutes === undefined) return [];
  const formatter = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone });
  const unitMs = Math.min(stepMinutes, OFFSET_UNIT_MINUTES) * MINUTE_MS;
  return range(Math.ceil(axis.startMs / unitMs) * unitMs, axis.endMs, unitMs)
    .map((timeMs) => ({
      x: (timeMs - axis.startMs) * pixelsPerMs,
      label: formatter.format(timeMs),
    }))
    .filter(({ label }) => {
      const [hours, minutes] = label.split(':').map(Number);
      return (hours * 60 + minutes) % stepMinutes === 0;
    });
}

function drawMark({ x, label }: AxisMark, widthPx: number): string {
  const left = Math.min(Math.max(2, x - LABEL_WIDTH_PX / 2), widthPx - LABEL_WIDTH_PX - 2);
  const glyphs = [...label].map((character, index) => {
    const glyphX = Math.round(left) + index * GLYPH_ADVANCE_PX;
    return `<path transform="translate(${glyphX} 17)" d="${GLYPH_PATHS[character]}"/>`;
  });
  return `<path d="M${Math.round(x)} 0v9"/>${glyphs.join('')}`;
}

/** An SVG document of `widthPx` by `AXIS_HEIGHT_PX`. */
export function drawAxis(marks: AxisMark[], widthPx: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${AXIS_HEIGHT_PX}"
      fill="none" stroke="#c8c8c8" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      ${marks.map((mark) => drawMark(mark, widthPx)).join('')}
    </svg>`,
  );
}
