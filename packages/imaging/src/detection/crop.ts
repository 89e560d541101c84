import { clampValue } from '@nightdome/astronomy';
import type { Detection, PixelPoint } from '@nightdome/contracts';
import { bisectLeft, cumsum, extent, range } from 'd3-array';
import type { FrameDetection, FrameInput } from '../analysis/types.ts';
import { createDisplayFrame, createFramePipeline } from '../frames/encode-frame.ts';
import type { Frame } from '../frames/frame.ts';

type CropBox = Detection['cropBox'];

/** A crop is this much larger than its subject, and shows enough stars to locate it. */
const PADDING_FACTOR = 1.4;
const MIN_SIZE_FRACTION = 0.15;
const MIN_OUTPUT_SIZE_PX = 320;
const MAX_OUTPUT_SIZE_PX = 960;
const JPEG_QUALITY = 88;
const WHITE_LEVEL = 255;
const TARGET_SKY_LEVEL = 36;
/** A streak covers more than the remaining share of its crop. */
const HIGHLIGHT_QUANTILE = 0.997;
/** A higher gain shows mainly noise. */
const MAX_CONTRAST_GAIN = 4;

/** A box around `points` that is square where `frame` allows it. */
export function getCropBox(frame: Frame, points: readonly PixelPoint[]): CropBox {
  const [minX = 0, maxX = 0] = extent(points, ({ x }) => x);
  const [minY = 0, maxY = 0] = extent(points, ({ y }) => y);
  const minSizePx = MIN_SIZE_FRACTION * Math.min(frame.width, frame.height);
  const sizePx = Math.ceil(
    Math.max(minSizePx, PADDING_FACTOR * Math.max(maxX - minX, maxY - minY)),
  );
  const width = Math.min(sizePx, frame.width);
  const height = Math.min(sizePx, frame.height);
  return {
    left: clampValue(Math.round((minX + maxX - width) / 2), 0, frame.width - width),
    top: clampValue(Math.round((minY + maxY - height) / 2), 0, frame.height - height),
    width,
    height,
  };
}

function extractBox(frame: Frame, { left, top, width, height }: CropBox): Frame {
  const { channelCount } = frame;
  const rowLength = width * channelCount;
  const pixels =
    frame.pixels instanceof Uint8Array
      ? new Uint8Array(height * rowLength)
      : new Uint16Array(height * rowLength);
  for (let row = 0; row < height; row++) {
    const offset = ((top + row) * frame.width + left) * channelCount;
    pixels.set(frame.pixels.subarray(offset, offset + rowLength), row * rowLength);
  }
  return { width, height, channelCount, pixels };
}

function measureChannelLevels(
  { pixels, channelCount }: Frame,
  channel: number,
): { skyLevel: number; contrast: number } {
  const counts = new Uint32Array(WHITE_LEVEL + 1);
  for (let index = channel; index < pixels.length; index += channelCount) counts[pixels[index]]++;
  const cumulativeCounts = cumsum(counts);
  const pixelCount = pixels.length / channelCount;
  const skyLevel = bisectLeft(cumulativeCounts, pixelCount / 2);
  const highlightLevel = bisectLeft(cumulativeCounts, pixelCount * HIGHLIGHT_QUANTILE);
  return { skyLevel, contrast: highlightLevel - skyLevel };
}

/** The gain and channel offsets that lift the highlights of the 8-bit `crop` and keep its sky's tint. */
function getContrastStretch(crop: Frame): [gain: number, offsets: number[]] {
  const channels = range(crop.channelCount).map((channel) => measureChannelLevels(crop, channel));
  const maxContrast = Math.max(...channels.map(({ contrast }) => contrast));
  const gain = Math.min(MAX_CONTRAST_GAIN, (WHITE_LEVEL - TARGET_SKY_LEVEL) / maxContrast);
  const maxSkyLevel = Math.max(...channels.map(({ skyLevel }) => skyLevel));
  // A sky darker than the target is lifted with grey, because its tint is mostly rounding error.
  const tintScale = TARGET_SKY_LEVEL / Math.max(TARGET_SKY_LEVEL, maxSkyLevel);
  const offsets = channels.map(
    ({ skyLevel }) => TARGET_SKY_LEVEL - tintScale * (maxSkyLevel - skyLevel) - gain * skyLevel,
  );
  return [gain, offsets];
}

/** Encodes `detection.cropBox` of the frame or, for a stack, of its maximum. */
export async function attachCrop(input: FrameInput, detection: Detection): Promise<FrameDetection> {
  // The mean of a stack has less noise, and aurora lasts long enough to show in it.
  const source =
    detection.type === 'aurora' ? input.frame : (input.peakStack?.maximum ?? input.frame);
  const crop = createDisplayFrame(extractBox(source, detection.cropBox));
  const sizePx = clampValue(
    Math.max(crop.width, crop.height),
    MIN_OUTPUT_SIZE_PX,
    MAX_OUTPUT_SIZE_PX,
  );
  const [gain, offsets] = detection.startPx ? getContrastStretch(crop) : [1, [0]];
  const cropJpeg = await createFramePipeline(crop)
    .linear(
      offsets.map(() => gain),
      offsets,
    )
    .resize(sizePx, sizePx, { fit: 'inside' })
    .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
    .toBuffer();
  return { frameId: input.frameId, detection, cropJpeg };
}
