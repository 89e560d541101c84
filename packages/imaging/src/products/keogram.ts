import type { TimeInterval } from '@nightdome/astronomy';
import { KEOGRAM_THUMBNAIL_SIZE } from '@nightdome/contracts';
import { createFramePipeline } from '../frames/encode-frame.ts';
import type { Frame } from '../frames/frame.ts';
import type { FrameRecord } from './frame-log.ts';
import { AXIS_HEIGHT_PX, drawAxis, getAxisMarks } from './keogram-axis.ts';

const COLUMN_HEIGHT_PX = 720;
const COLUMN_BYTES = COLUMN_HEIGHT_PX * 3;
const MIN_WIDTH_PX = 1920;
const MAX_WIDTH_PX = 4096;

/** The vertical line through the centre of `displayFrame`, averaged over square areas, as RGB. */
export function extractKeogramColumn({ width, height, channelCount, pixels }: Frame): Uint8Array {
  const column = new Uint8Array(COLUMN_BYTES);
  const scale = height / COLUMN_HEIGHT_PX;
  const slitWidth = Math.min(width, Math.ceil(scale));
  const left = Math.ceil((width - slitWidth) / 2);
  for (let row = 0; row < COLUMN_HEIGHT_PX; row++) {
    const top = Math.floor(row * scale);
    const bottom = Math.max(top + 1, Math.floor((row + 1) * scale));
    for (let channel = 0; channel < 3; channel++) {
      let sum = 0;
      for (let y = top; y < bottom; y++) {
        const offset = (y * width + left) * channelCount + (channel % channelCount);
        for (let x = 0; x < slitWidth; x++) sum += pixels[offset + x * channelCount];
      }
      column[row * 3 + channel] = sum / (slitWidth * (bottom - top)) + 0.5;
    }
  }
  return column;
}

/** Draws each record's column over its span of the linear time `axis`; the rest stays black. */
export function composeKeogram(
  columns: Uint8Array,
  records: FrameRecord[],
  spans: TimeInterval[],
  axis: TimeInterval,
): Frame {
  const width = Math.min(MAX_WIDTH_PX, Math.max(MIN_WIDTH_PX, records.length));
  const pixels = new Uint8Array(width * COLUMN_BYTES);
  const getX = (timeMs: number): number =>
    Math.round(((timeMs - axis.startMs) / (axis.endMs - axis.startMs)) * width);
  spans.forEach(({ startMs, endMs }, index) => {
    const column = columns.subarray(records[index].index * COLUMN_BYTES);
    for (let x = getX(startMs), endX = getX(endMs); x < endX; x++) {
      for (let row = 0; row < COLUMN_HEIGHT_PX; row++) {
        const offset = (row * width + x) * 3;
        pixels[offset] = column[row * 3];
        pixels[offset + 1] = column[row * 3 + 1];
        pixels[offset + 2] = column[row * 3 + 2];
      }
    }
  });
  return { width, height: COLUMN_HEIGHT_PX, channelCount: 3, pixels };
}

/** Encodes `keogram` above a band of time marks. */
export function encodeKeogram(
  keogram: Frame,
  axis: TimeInterval,
  timeZone: string,
): Promise<Buffer> {
  const marks = getAxisMarks(axis, keogram.width, timeZone);
  return createFramePipeline(keogram)
    .extend({ bottom: AXIS_HEIGHT_PX })
    .composite([{ input: drawAxis(marks, keogram.width), gravity: 'south' }])
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

export function encodeKeogramThumbnail(keogram: Frame): Promise<Buffer> {
  return createFramePipeline(keogram)
    .resize({ ...KEOGRAM_THUMBNAIL_SIZE, fit: 'fill' })
    .jpeg({ quality: 88 })
    .toBuffer();
}
