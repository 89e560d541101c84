import { median } from 'd3-array';

const MAX_RECORD_COUNT = 36;

export interface Exposure {
  exposureMs: number | null;
  gain: number | null;
}

/** The zero point of a clear frame, scaled to an exposure of 1 ms. */
export interface ZeroPointRecord {
  /** Cameras state gain in different units, so only equal gains are comparable. */
  gain: number | null;
  zeroPointMag: number;
}

export function addZeroPoint(
  records: ZeroPointRecord[],
  { exposureMs, gain }: Exposure,
  zeroPointMag: number,
): ZeroPointRecord[] {
  if (!exposureMs) return records;
  const record = { gain, zeroPointMag: zeroPointMag - 2.5 * Math.log10(exposureMs) };
  return [...records, record].slice(-MAX_RECORD_COUNT);
}

/** The zero point that a clear sky gives at this exposure, whatever haze or cloud there is now. */
export function predictZeroPointMag(
  records: ZeroPointRecord[],
  { exposureMs, gain }: Exposure,
): number | null {
  const scaledMag = median(records, (record) =>
    record.gain === gain ? record.zeroPointMag : null,
  );
  return exposureMs && scaledMag !== undefined ? scaledMag + 2.5 * Math.log10(exposureMs) : null;
}
