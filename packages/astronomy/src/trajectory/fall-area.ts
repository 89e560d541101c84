import type { FallArea, FireballSolution, GroundPoint } from '@nightdome/contracts';
import { cross, range } from 'd3-array';
import { polygonHull } from 'd3-polygon';
import { subtractDegrees } from '../math/angles.ts';
import {
  convertEcefToGeodetic,
  convertSiteToEcef,
  getEnuAxes,
  getEnuOffsetKm,
} from '../math/geodesy.ts';
import { addVectors, applyMatrix, transposeMatrix } from '../math/vectors.ts';
import { createAtmosphere, type WindLevel } from './atmosphere.ts';
import {
  getAreaToMassM2Kg,
  type Meteorite,
  simulateDarkFlight,
  type TerminalState,
  TYPICAL_STONE,
} from './dark-flight.ts';
import type { SpeedEstimate } from './motion-fit.ts';

/** Fireballs that end higher almost never drop a meteorite. */
export const MAX_FALL_END_HEIGHT_KM = 35;
/** The extremes of the area: a small, flat carbonaceous stone and a large, round chondrite. */
const HIGHEST_DRAG_STONE: Meteorite = { massKg: 0.01, densityKgM3: 2100, shapeFactor: 2 };
const LOWEST_DRAG_STONE: Meteorite = { massKg: 10, densityKgM3: 3700, shapeFactor: 1.21 };
const DRAG_SAMPLE_COUNT = 6;
const FALL_LINE_MASSES_KG = [0.01, 0.03, 0.1, 0.3, 1, 3, 10];
/** Light ceases near 3 km/s, but a camera can lose the fireball while it is still faster. */
const UNMEASURED_SPEEDS_KM_S = { min: 2.5, typical: 4, max: 8 };
const MIN_TERMINAL_SPEED_KM_S = 1;
const COVERAGE_SIGMAS = 2;
/** Allows for lift, lateral speed from fragmentation and errors of a wind model. */
const BASE_MARGIN_KM = 1;
/** Typical drift of a meteorite in the wind. */
export const UNKNOWN_WIND_MARGIN_KM = 5;
const MARGIN_VERTEX_COUNT = 24;

export interface FallConditions extends Omit<TerminalState, 'speedKmS'> {
  /** Null where it is not measured. */
  speed: SpeedEstimate | null;
  positionSigmaKm: number;
  windProfile: WindLevel[] | null;
}

export type FallPrediction = Pick<FireballSolution, 'fallArea' | 'fallLine' | 'isWindKnown'>;

/** The convex hull of circles of `marginKm` around `points`, as a counter-clockwise ring. */
function enclosePoints(points: GroundPoint[], marginKm: number): FallArea {
  const origin = { ...points[0], elevationM: 0 };
  const vertices = cross(points, range(MARGIN_VERTEX_COUNT), (point, index): [number, number] => {
    const [eastKm, northKm] = getEnuOffsetKm(
      origin,
      convertSiteToEcef({ ...point, elevationM: 0 }),
    );
    const angleRad = (2 * Math.PI * index) / MARGIN_VERTEX_COUNT;
    return [eastKm + marginKm * Math.cos(angleRad), northKm + marginKm * Math.sin(angleRad)];
  });
  const ecefFromEnu = transposeMatrix(getEnuAxes(origin));
  // d3-polygon assumes that y points down, so its hull is clockwise on a map.
  const ring = (polygonHull(vertices) ?? [])
    .reverse()
    .map(([eastKm, northKm]): [number, number] => {
      const { lat, lon } = convertEcefToGeodetic(
        addVectors(convertSiteToEcef(origin), applyMatrix(ecefFromEnu, [eastKm, northKm, 0])),
      );
      return [origin.lon + subtractDegrees(lon, origin.lon), lat];
    });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

function getSpeedRange(speed: SpeedEstimate | null): typeof UNMEASURED_SPEEDS_KM_S {
  if (!speed) return UNMEASURED_SPEEDS_KM_S;
  const spreadKmS = COVERAGE_SIGMAS * speed.sigmaKmS;
  return {
    min: Math.max(MIN_TERMINAL_SPEED_KM_S, speed.speedKmS - spreadKmS),
    typical: speed.speedKmS,
    max: speed.speedKmS + spreadKmS,
  };
}

/** Where meteorites of any likely mass, shape, density and terminal speed would land. */
export function predictFall(conditions: FallConditions): FallPrediction {
  const { speed, positionSigmaKm, windProfile, ...end } = conditions;
  const isWindKnown = windProfile !== null;
  const noFall = { fallArea: null, fallLine: [], isWindKnown };
  if (end.heightKm >= MAX_FALL_END_HEIGHT_KM) return noFall;

  const atmosphere = createAtmosphere(windProfile);
  const findImpact = (areaToMassM2Kg: number, speedKmS: number): GroundPoint | null =>
    simulateDarkFlight({ ...end, speedKmS }, areaToMassM2Kg, atmosphere);
  const speeds = getSpeedRange(speed);
  const [lowest, highest] = [LOWEST_DRAG_STONE, HIGHEST_DRAG_STONE].map(getAreaToMassM2Kg);
  const areaToMassRatios = range(DRAG_SAMPLE_COUNT).map(
    (index) => lowest * (highest / lowest) ** (index / (DRAG_SAMPLE_COUNT - 1)),
  );
  const impacts = cross(areaToMassRatios, [speeds.min, speeds.max], findImpact).filter(
    (impact) => impact !== null,
  );
  if (impacts.length === 0) return noFall;

  const fallLine = FALL_LINE_MASSES_KG.flatMap((massKg) => {
    const impact = findImpact(getAreaToMassM2Kg({ ...TYPICAL_STONE, massKg }), speeds.typical);
    return impact ? [{ massKg, ...impact }] : [];
  });
  const marginKm =
    BASE_MARGIN_KM + COVERAGE_SIGMAS * positionSigmaKm + (isWindKnown ? 0 : UNKNOWN_WIND_MARGIN_KM);
  return { fallArea: enclosePoints([...impacts, ...fallLine], marginKm), fallLine, isWindKnown };
}
