import {
  addVectors,
  applyMatrix,
  convertEcefToGeodetic,
  convertHorizontalToEnu,
  convertSiteToEcef,
  convertVectorToEquatorial,
  createOrbit,
  createSunEphemeris,
  DEGREES_PER_RADIAN,
  type ElementSet,
  getCrossProduct,
  getDotProduct,
  getEnuAxes,
  getShadowClearanceKm,
  getSiderealAngleRad,
  getVectorLength,
  normalizeVector,
  propagateOrbit,
  rotateVector,
  scaleVector,
  subtractVectors,
  transposeMatrix,
  type Vector3,
} from '@nightdome/astronomy';
import type { HorizontalDirection, Site } from '@nightdome/contracts';
import { type CircularOrbit, createCircularElements } from './circular-orbit.ts';

const POLAR_AXIS: Vector3 = [0, 0, 1];
const RANGE_STEP_KM = 10;
/** Keeps the object out of the Earth's shadow for about a minute before and after. */
const MIN_SHADOW_CLEARANCE_KM = 150;
const CORRECTION_STEP_COUNT = 3;

export interface PassingOptions {
  site: Site;
  timeMs: number;
  name: string;
  noradId: number;
  direction?: HorizontalDirection;
  /** Direction of travel, from north through east. */
  headingDeg?: number;
  minHeightKm?: number;
  /** False keeps the object at `minHeightKm` even where that is in the Earth's shadow. */
  isSunlit?: boolean;
}

function convertToEcefDirection(site: Site, direction: HorizontalDirection): Vector3 {
  return applyMatrix(transposeMatrix(getEnuAxes(site)), convertHorizontalToEnu(direction));
}

/** The nearest point of the sight line that is high enough and sunlit. */
function findTargetEcefKm({
  site,
  timeMs,
  direction = { azimuthDeg: 200, altitudeDeg: 60 },
  minHeightKm = 420,
  isSunlit = true,
}: PassingOptions): Vector3 {
  const stepKm = scaleVector(convertToEcefDirection(site, direction), RANGE_STEP_KM);
  const sunEcef = createSunEphemeris()(timeMs);
  let positionEcefKm = convertSiteToEcef(site);
  while (
    convertEcefToGeodetic(positionEcefKm).heightKm < minHeightKm ||
    (isSunlit && getShadowClearanceKm(positionEcefKm, sunEcef) < MIN_SHADOW_CLEARANCE_KM)
  ) {
    positionEcefKm = addVectors(positionEcefKm, stepKm);
  }
  return positionEcefKm;
}

function deriveOrbitGeometry(
  positionEcefKm: Vector3,
  headingEcef: Vector3,
  epochMs: number,
): Omit<CircularOrbit, 'name' | 'noradId'> {
  const [positionKm, heading] = [positionEcefKm, headingEcef].map((vector) =>
    rotateVector(vector, POLAR_AXIS, getSiderealAngleRad(epochMs)),
  );
  const pole = normalizeVector(getCrossProduct(positionKm, heading));
  const node = normalizeVector(getCrossProduct(POLAR_AXIS, pole));
  const phaseRad = Math.atan2(
    getDotProduct(positionKm, getCrossProduct(pole, node)),
    getDotProduct(positionKm, node),
  );
  return {
    epochMs,
    radiusKm: getVectorLength(positionKm),
    inclinationDeg: Math.acos(pole[2]) * DEGREES_PER_RADIAN,
    nodeDeg: convertVectorToEquatorial(node).raDeg,
    phaseDeg: phaseRad * DEGREES_PER_RADIAN,
  };
}

/** An element set whose object is sunlit in `direction` from `site` at `timeMs`. */
export function createPassingElements(options: PassingOptions): ElementSet {
  const { site, timeMs, name, noradId, headingDeg = 60 } = options;
  const targetEcefKm = findTargetEcefKm(options);
  const headingEcef = convertToEcefDirection(site, { azimuthDeg: headingDeg, altitudeDeg: 0 });
  const createElements = (aimEcefKm: Vector3): ElementSet =>
    createCircularElements({
      name,
      noradId,
      ...deriveOrbitGeometry(aimEcefKm, headingEcef, timeMs),
    });

  // SGP4's periodic terms move the object about 10 km from its mean orbit; aim off by as much.
  let aimEcefKm = targetEcefKm;
  for (let step = 0; step < CORRECTION_STEP_COUNT; step++) {
    const state = propagateOrbit(createOrbit(createElements(aimEcefKm)), timeMs);
    if (!state) throw new Error(`SGP4 rejects an orbit with minHeightKm ${options.minHeightKm}`);
    aimEcefKm = addVectors(aimEcefKm, subtractVectors(targetEcefKm, state.positionEcefKm));
  }
  return createElements(aimEcefKm);
}
