import {
  convertEquatorialToVector,
  createSkyTransform,
  RADIANS_PER_DEGREE,
  rotateVector,
  type Vector3,
} from '@nightdome/astronomy';
import type { Site } from '@nightdome/contracts';
import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

const GALACTIC_CENTER = convertEquatorialToVector({ raDeg: 266.405, decDeg: -28.936 });
const GALACTIC_POLE = convertEquatorialToVector({ raDeg: 192.859, decDeg: 27.128 });
const PATCH_SPACING_DEG = 6;
/** Sine of the altitude below which no part of a patch reaches the horizon. */
const MIN_ALTITUDE_SINE = -0.25;

/** A schematic profile by galactic longitude, with peaks in Sagittarius, Cygnus and Carina. */
const getRelativeBrightness = scaleLinear(
  [0, 28, 50, 75, 100, 125, 160, 205, 250, 288, 310, 335, 360],
  [1, 0.8, 0.55, 0.8, 0.5, 0.55, 0.3, 0.45, 0.45, 0.85, 0.7, 0.85, 1],
);

export interface MilkyWayPatch {
  direction: Vector3;
  radiusDeg: number;
  /** From 0 to 1. */
  brightness: number;
}

/** Overlapping round patches along the galactic equator. */
export function listMilkyWayPatches(site: Site, timeMs: number): MilkyWayPatch[] {
  const { convertJ2000ToTrueEnu } = createSkyTransform(site, timeMs);
  return range(0, 360, PATCH_SPACING_DEG)
    .map((longitudeDeg) => {
      const brightness = getRelativeBrightness(longitudeDeg);
      const directionJ2000 = rotateVector(
        GALACTIC_CENTER,
        GALACTIC_POLE,
        longitudeDeg * RADIANS_PER_DEGREE,
      );
      return {
        direction: convertJ2000ToTrueEnu(directionJ2000),
        radiusDeg: 14 + 6 * brightness,
        brightness,
      };
    })
    .filter(({ direction }) => direction[2] > MIN_ALTITUDE_SINE);
}
