/**
 * Planar YUV 4:2:0 with full-range BT.601 values and unpadded rows: the Y plane, then the U and V
 * planes at half resolution. Cameras deliver this format without any conversion.
 */
export interface YuvImage {
  width: number;
  height: number;
  samples: Uint8Array;
}

export function getYuvSampleCount(width: number, height: number): number {
  return (width * height * 3) / 2;
}

/** Samples per side of the metering grid. */
const METERING_GRID_SIZE = 32;
/** Side of the metered square as a fraction of the short side; it fits inside a fisheye circle. */
const METERING_FRACTION = 0.6;

/**
 * The interquartile mean of the luma in the centre of `image`, from 0 to 1. The Sun, the Moon,
 * lamps and the dark corners around a fisheye circle do not affect it.
 */
export function measureSkyLevel({ width, height, samples }: YuvImage): number {
  const sidePx = Math.min(width, height) * METERING_FRACTION;
  const stepPx = sidePx / METERING_GRID_SIZE;
  const levels = new Uint8Array(METERING_GRID_SIZE ** 2).map((_level, index) => {
    const x = (width - sidePx) / 2 + (index % METERING_GRID_SIZE) * stepPx;
    const y = (height - sidePx) / 2 + Math.floor(index / METERING_GRID_SIZE) * stepPx;
    return samples[Math.floor(y) * width + Math.floor(x)];
  });
  const middleLevels = levels.sort().subarray(levels.length / 4, (levels.length * 3) / 4);
  return middleLevels.reduce((sum, level) => sum + level, 0) / middleLevels.length / 255;
}
