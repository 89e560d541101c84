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

const LOOKUP_TABLES = { linear: createLookupTable('linear'), srgb: createLookupTable('srgb') };

/** Rec. 709 weights, which are close to the V band of the catalog's magnitudes. */
function getLuminance(red: number, green: number, blue: number): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Writes the linear luminance of a square of `sizePx`, which must lie in `frame`, to `target`. */
export function readLuminanceWindow(
  { width, channelCount, pixels }: Frame,
  left: number,
  top: number,
  sizePx: number,
  toneCurve: ToneCurve,
  target: Float32Array,
): void {
  const table = LOOKUP_TABLES[toneCurve];
  const green = channelCount === 3 ? 1 : 0;
  const blue = 2 * green;
  for (let row = 0; row < sizePx; row++) {
    let offset = ((top + row) * width + left) * channelCount;
    const end = (row + 1) * sizePx;
    if (pixels instanceof Uint16Array) {
      for (let index = row * sizePx; index < end; index++, offset += channelCount) {
        target[index] = getLuminance(pixels[offset], pixels[offset + green], pixels[offset + blue]);
      }
    } else {
      for (let index = row * sizePx; index < end; index++, offset += channelCount) {
        target[index] = getLuminance(
          table[pixels[offset]],
          table[pixels[offset + green]],
          table[pixels[offset + blue]],
        );
      }
    }
  }
}
