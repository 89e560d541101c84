import type { Frame } from '../frames/frame.ts';
import { PLANE_UNITS_PER_8_BIT_LEVEL } from './luminance-plane.ts';

/** How 8-bit samples encode light. 16-bit samples are always linear. */
export type ToneCurve = 'linear' | 'srgb';

const FULL_SCALE = 255 * PLANE_UNITS_PER_8_BIT_LEVEL;
/** Above this luminance, at least one channel is usually clipped. */
export const SATURATION_LEVEL = 0.88 * FULL_SCALE;

/** Converts `level` in plane units to linear light on the same scale. */
export function linearizeLevel(level: number, toneCurve: ToneCurve): number {
  if (toneCurve === 'linear') return level;
  const encoded = level / FULL_SCALE;
  return FULL_SCALE * (encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4);
}

function createLookupTable(toneCurve: ToneCurve): Float32Array {
  return Float32Array.from({ length: 256 }, (_value, sample) =>
    linearizeLevel(sample * PLANE_UNITS_PER_8_BIT_LEVEL, toneCurve),
  );
}

const LINEAR_TABLE = createLookupTable('linear');
const SRGB_TABLE = createLookupTable('srgb');

/**
 * Writes the linear light of a square of `sizePx`, which must lie in `frame`, to `target`. Of a
 * colour frame it reads green, which is close to the V band of the catalog's magnitudes.
 */
export function readLuminanceWindow(
  { width, channelCount, pixels }: Frame,
  left: number,
  top: number,
  sizePx: number,
  toneCurve: ToneCurve,
  target: Float32Array,
): void {
  const table = toneCurve === 'linear' ? LINEAR_TABLE : SRGB_TABLE;
  const isDeep = pixels instanceof Uint16Array;
  // Down the columns, so that the cache misses of all rows overlap.
  for (let column = 0; column < sizePx; column++) {
    let offset = (top * width + left + column) * channelCount + (channelCount >> 1);
    for (let index = column; index < sizePx * sizePx; index += sizePx) {
      target[index] = isDeep ? pixels[offset] : table[pixels[offset]];
      offset += width * channelCount;
    }
  }
}
