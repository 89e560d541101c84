import { convertHorizontalToEnu } from '@nightdome/astronomy';
import { range } from 'd3-array';
import type { SkyLine } from './sky-scene.ts';

export const GRID_ALTITUDES_DEG = [30, 60];
const SAMPLE_STEP_DEG = 3;
/** Lines of equal azimuth stop here, which leaves the zenith clear. */
const MAX_LINE_ALTITUDE_DEG = 85;

function createAltitudeCircle(altitudeDeg: number): SkyLine {
  return range(0, 361, SAMPLE_STEP_DEG).map((azimuthDeg) =>
    convertHorizontalToEnu({ azimuthDeg, altitudeDeg }),
  );
}

function createAzimuthLine(azimuthDeg: number): SkyLine {
  return range(0, MAX_LINE_ALTITUDE_DEG, 2 * SAMPLE_STEP_DEG).map((altitudeDeg) =>
    convertHorizontalToEnu({ azimuthDeg, altitudeDeg }),
  );
}

export const HORIZON_LINE = createAltitudeCircle(0);
export const GRID_LINES = [
  ...GRID_ALTITUDES_DEG.map(createAltitudeCircle),
  ...range(0, 360, 45).map(createAzimuthLine),
];
