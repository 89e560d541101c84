import { clampValue, DEGREES_PER_RADIAN, type Vector3 } from '@nightdome/astronomy';
import { sampleNoise } from '../noise-texture.ts';
import { createRandom } from '../random.ts';
import type { SkySettings } from '../types.ts';
import type { SamplingGrid } from './sampling-grid.ts';

const PROFILE_LENGTH = 3600;
const GROVE_COUNT = 7;
const TREES_PER_GROVE = 9;
/** Sine of an altitude that no tree reaches. */
const OPEN_SKY_UP = 0.29;
const IMAGE_CIRCLE_ALTITUDE_DEG = -3;

/** Per-pixel coverage from 0 to 255. Both masks are 0 outside the image circle. */
export interface HorizonMasks {
  sky: Uint8Array;
  ground: Uint8Array;
}

/** Altitude of hills and tree crowns in degrees, by azimuth. */
function createSkyline(seed: number): Float32Array {
  const random = createRandom(seed, 'horizon');
  const hillRow = random();
  const skyline = Float32Array.from({ length: PROFILE_LENGTH }, (_, index) =>
    Math.max(0.5, 2.2 + 0.8 * sampleNoise(index / PROFILE_LENGTH, hillRow)),
  );
  for (let grove = 0; grove < GROVE_COUNT; grove++) {
    const groveTurns = random();
    const groveHeightDeg = 7 + 7 * random();
    for (let tree = 0; tree < TREES_PER_GROVE; tree++) {
      const centerIndex = Math.round((1 + groveTurns + 0.1 * random()) * PROFILE_LENGTH);
      const heightDeg = groveHeightDeg * (0.55 + 0.45 * random());
      const isConifer = grove % 3 !== 0;
      const halfWidth = Math.round((heightDeg * (isConifer ? 0.24 : 0.4) * PROFILE_LENGTH) / 360);
      for (let offset = -halfWidth; offset <= halfWidth; offset++) {
        const distance = Math.abs(offset) / halfWidth;
        const crown = isConifer ? 1 - distance : 0.85 * Math.sqrt(1 - distance * distance);
        const index = (centerIndex + offset) % PROFILE_LENGTH;
        skyline[index] = Math.max(skyline[index], heightDeg * crown);
      }
    }
  }
  return skyline;
}

/** Altitude of the skyline, roughened by foliage. */
function getObstacleAltitudeDeg(skyline: Float32Array, [east, north, up]: Vector3): number {
  const turns = Math.atan2(east, north) / (2 * Math.PI) + 1;
  const foliage = sampleNoise(turns * 24, up * 7);
  const index = Math.floor((turns + 0.0007 * foliage) * PROFILE_LENGTH) % PROFILE_LENGTH;
  return skyline[index] * (1 + 0.035 * foliage);
}

/** Interpolates between the nodes at the top left, top right and bottom left of a cell. */
function interpolateDirection(
  origin: Vector3,
  right: Vector3,
  below: Vector3,
  u: number,
  v: number,
): Vector3 {
  return [
    origin[0] + (right[0] - origin[0]) * u + (below[0] - origin[0]) * v,
    origin[1] + (right[1] - origin[1]) * u + (below[1] - origin[1]) * v,
    origin[2] + (right[2] - origin[2]) * u + (below[2] - origin[2]) * v,
  ];
}

export function createHorizonMasks(
  { lens: { width, height, focalPx }, seed, hasTrees }: SkySettings,
  { cellPx, columnCount, nodesEnu }: SamplingGrid,
): HorizonMasks {
  const sky = new Uint8Array(width * height);
  const ground = new Uint8Array(width * height);
  const skyline = hasTrees ? createSkyline(seed) : null;
  const edgeWidthDeg = (1.6 * DEGREES_PER_RADIAN) / focalPx;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const nodeIndex = Math.floor(y / cellPx) * columnCount + Math.floor(x / cellPx);
      const origin = nodesEnu[nodeIndex];
      const right = nodesEnu[nodeIndex + 1];
      const below = nodesEnu[nodeIndex + columnCount];
      if (!origin || !right || !below) continue;
      if (origin[2] > OPEN_SKY_UP) {
        sky[y * width + x] = 255;
        continue;
      }
      const direction = interpolateDirection(
        origin,
        right,
        below,
        (x % cellPx) / cellPx,
        (y % cellPx) / cellPx,
      );
      const altitudeDeg = Math.asin(direction[2]) * DEGREES_PER_RADIAN;
      const obstacleDeg = skyline ? getObstacleAltitudeDeg(skyline, direction) : 0;
      const skyFraction = clampValue(0.5 + (altitudeDeg - obstacleDeg) / edgeWidthDeg, 0, 1);
      const circleFraction = clampValue(altitudeDeg - IMAGE_CIRCLE_ALTITUDE_DEG, 0, 1);
      sky[y * width + x] = 255 * skyFraction;
      ground[y * width + x] = 255 * (1 - skyFraction) * circleFraction;
    }
  }
  return { sky, ground };
}
