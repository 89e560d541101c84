import type { Site } from '@nightdome/contracts';
import { Body, C_AUDAY, HelioState, MakeTime, Rotation_EQJ_HOR } from 'astronomy-engine';
import {
  addVectors,
  applyMatrix,
  type Matrix3,
  normalizeVector,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '../math/vectors.ts';
import { createObserver } from './observer.ts';
import { applyRefraction, removeRefraction } from './refraction.ts';

/**
 * Converts unit vectors between the J2000 frame and a site's east, north, up frame at one instant,
 * with precession, nutation and annual aberration. "Apparent" adds refraction to "true".
 */
export interface SkyTransform {
  convertJ2000ToTrueEnu(directionJ2000: Vector3): Vector3;
  convertJ2000ToApparentEnu(directionJ2000: Vector3): Vector3;
  convertTrueEnuToJ2000(trueEnu: Vector3): Vector3;
  convertApparentEnuToJ2000(apparentEnu: Vector3): Vector3;
}

export function createSkyTransform(site: Site, timeMs: number): SkyTransform {
  const time = MakeTime(new Date(timeMs));
  // astronomy-engine stores columns first, and its horizontal frame is north, west, up.
  const { rot } = Rotation_EQJ_HOR(time, createObserver(site));
  const enuFromJ2000: Matrix3 = [
    [-rot[0][1], -rot[1][1], -rot[2][1]],
    [rot[0][0], rot[1][0], rot[2][0]],
    [rot[0][2], rot[1][2], rot[2][2]],
  ];
  const j2000FromEnu = transposeMatrix(enuFromJ2000);
  const { vx, vy, vz } = HelioState(Body.Earth, time);
  const aberration = scaleVector([vx, vy, vz], 1 / C_AUDAY);

  const convertJ2000ToTrueEnu = (directionJ2000: Vector3): Vector3 =>
    applyMatrix(enuFromJ2000, normalizeVector(addVectors(directionJ2000, aberration)));
  const convertTrueEnuToJ2000 = (trueEnu: Vector3): Vector3 =>
    normalizeVector(subtractVectors(applyMatrix(j2000FromEnu, trueEnu), aberration));

  return {
    convertJ2000ToTrueEnu,
    convertTrueEnuToJ2000,
    convertJ2000ToApparentEnu: (directionJ2000) =>
      applyRefraction(convertJ2000ToTrueEnu(directionJ2000), site.elevationM),
    convertApparentEnuToJ2000: (apparentEnu) =>
      convertTrueEnuToJ2000(removeRefraction(apparentEnu, site.elevationM)),
  };
}
