import type { PixelPoint } from '@nightdome/contracts';
import { isSkyPixel } from '../../sky-mask/sky-mask.ts';
import { listCurvePoints } from './curve.ts';
import type { Line } from './measure-streak.ts';
import type { StreakScene } from './streak-scene.ts';

/** Lower down, the rim of the lens, traffic and distant lamps form lines. */
const MIN_ALTITUDE_DEG = 8;
const MIN_SKY_FRACTION = 0.6;
const SAMPLE_COUNT = 9;

export function isOpenSky(
  { context, geometry }: StreakScene,
  planePoint: PixelPoint,
  minAltitudeDeg = MIN_ALTITUDE_DEG,
): boolean {
  const point = geometry.convertPlaneToFrame(planePoint);
  return (
    isSkyPixel(context.skyMask, point.x, point.y) &&
    geometry.getAltitudeDeg(point) >= minAltitudeDeg
  );
}

export function isOutsideSky(
  { curve }: Line,
  scene: StreakScene,
  minAltitudeDeg = MIN_ALTITUDE_DEG,
): boolean {
  const skyPoints = listCurvePoints(curve, SAMPLE_COUNT).filter((point) =>
    isOpenSky(scene, point, minAltitudeDeg),
  );
  return skyPoints.length < MIN_SKY_FRACTION * SAMPLE_COUNT;
}
