import {
  addVectors,
  convertGeodeticToEcef,
  convertHorizontalToEnu,
  type GeodeticPosition,
  getCrossProduct,
  getEnuOffsetKm,
  getSeparationDeg,
  getVectorLength,
  normalizeVector,
  RADIANS_PER_DEGREE,
  rotateVector,
  scaleVector,
  subtractVectors,
} from '@nightdome/astronomy';
import { type HorizontalDirection, SECOND_MS } from '@nightdome/contracts';
import { sampleNoise } from './noise-texture.ts';
import { convertFluxToMagnitude, createColor } from './radiometry.ts';
import { createRandom } from './random.ts';
import type { Aurora, Flash, MovingSource } from './types.ts';

const METEOR_COLOR = createColor(0.85, 1.05, 0.92);
const STROBE_DURATION_MS = 50;
const LIGHTNING_DURATION_MS = 200;
/** A meteor's absolute magnitude is its magnitude at this range. */
const ABSOLUTE_MAGNITUDE_RANGE_KM = 100;
/** Flux at the ends of a fireball relative to its peak, so that the whole path is observable. */
const FIREBALL_END_FLUX = 0.004;

type OptionsOf<Value, OptionalKey extends keyof Value> = Omit<Value, 'kind' | OptionalKey> &
  Partial<Pick<Value, OptionalKey>>;

/** Uniform motion along the great circle between two true directions. */
export interface ArcOptions {
  startMs: number;
  durationMs: number;
  from: HorizontalDirection;
  to: HorizontalDirection;
}

export interface FireballOptions {
  startMs: number;
  start: GeodeticPosition;
  end: GeodeticPosition;
  speedKmS: number;
  absoluteMagnitude?: number;
}

export function createMovingSource({
  stepMs = 100,
  color = [1, 1, 1],
  isBelowCloud = false,
  ...source
}: OptionsOf<MovingSource, 'stepMs' | 'color' | 'isBelowCloud'>): MovingSource {
  return { kind: 'source', stepMs, color, isBelowCloud, ...source };
}

function createArcMotion({
  startMs,
  durationMs,
  from,
  to,
}: ArcOptions): Pick<MovingSource, 'startMs' | 'endMs' | 'getTrueEnu'> {
  const fromEnu = convertHorizontalToEnu(from);
  const toEnu = convertHorizontalToEnu(to);
  const arcRad = getSeparationDeg(fromEnu, toEnu) * RADIANS_PER_DEGREE;
  const axis = arcRad === 0 ? fromEnu : normalizeVector(getCrossProduct(fromEnu, toEnu));
  return {
    startMs,
    endMs: startMs + durationMs,
    getTrueEnu: (timeMs) => rotateVector(fromEnu, axis, (arcRad * (timeMs - startMs)) / durationMs),
  };
}

/** Relative flux of an ablating body: 0 at both ends, with a peak of 1 at 65 % of the path. */
function getAblationFlux(pathFraction: number): number {
  return Math.sin(Math.PI * pathFraction ** 1.6) ** 2;
}

export function createMeteor({
  durationMs = 600,
  peakMagnitude = -4,
  ...arc
}: OptionsOf<ArcOptions, 'durationMs'> & { peakMagnitude?: number }): MovingSource {
  return createMovingSource({
    ...createArcMotion({ ...arc, durationMs }),
    getMagnitude: (timeMs) =>
      peakMagnitude + convertFluxToMagnitude(getAblationFlux((timeMs - arc.startMs) / durationMs)),
    stepMs: durationMs / 200,
    color: METEOR_COLOR,
  });
}

export function createSatellite({
  magnitude = -1,
  ...arc
}: ArcOptions & { magnitude?: number }): MovingSource {
  return createMovingSource({
    ...createArcMotion(arc),
    getMagnitude: () => magnitude,
    stepMs: 500,
  });
}

export function createAircraft({
  magnitude = 0.5,
  strobeMagnitude = -4,
  strobePeriodMs = 1200,
  ...arc
}: ArcOptions & {
  magnitude?: number;
  strobeMagnitude?: number;
  strobePeriodMs?: number;
}): MovingSource {
  return createMovingSource({
    ...createArcMotion(arc),
    getMagnitude: (timeMs) =>
      (timeMs - arc.startMs) % strobePeriodMs < STROBE_DURATION_MS ? strobeMagnitude : magnitude,
    stepMs: STROBE_DURATION_MS,
    color: createColor(1.3, 0.95, 0.85),
  });
}

/** A straight path at constant speed. Direction and magnitude follow from the observing site. */
export function createFireball({
  startMs,
  start,
  end,
  speedKmS,
  absoluteMagnitude = -11,
}: FireballOptions): MovingSource {
  const startEcef = convertGeodeticToEcef(start);
  const pathEcef = subtractVectors(convertGeodeticToEcef(end), startEcef);
  const durationMs = (getVectorLength(pathEcef) / speedKmS) * SECOND_MS;
  const getTrueEnu: MovingSource['getTrueEnu'] = (timeMs, site) =>
    getEnuOffsetKm(
      site,
      addVectors(startEcef, scaleVector(pathEcef, (timeMs - startMs) / durationMs)),
    );
  return createMovingSource({
    startMs,
    endMs: startMs + durationMs,
    getTrueEnu,
    getMagnitude(timeMs, site) {
      const flux = Math.max(FIREBALL_END_FLUX, getAblationFlux((timeMs - startMs) / durationMs));
      const rangeRatio = ABSOLUTE_MAGNITUDE_RANGE_KM / getVectorLength(getTrueEnu(timeMs, site));
      return absoluteMagnitude + convertFluxToMagnitude(flux * rangeRatio ** 2);
    },
    stepMs: 20,
    color: METEOR_COLOR,
  });
}

export function createAurora({
  brightness = 18.5,
  redFraction = 0.15,
  distanceKm = 200,
  ...interval
}: OptionsOf<Aurora, 'brightness' | 'redFraction' | 'distanceKm'>): Aurora {
  return { kind: 'aurora', brightness, redFraction, distanceKm, ...interval };
}

/** A jagged channel from `top` down to the horizon. */
function createBolt(startMs: number, top: HorizontalDirection): MovingSource {
  const noiseRow = createRandom('bolt', startMs)();
  return createMovingSource({
    startMs,
    endMs: startMs + LIGHTNING_DURATION_MS,
    getTrueEnu(timeMs) {
      const fraction = (timeMs - startMs) / LIGHTNING_DURATION_MS;
      return convertHorizontalToEnu({
        azimuthDeg: top.azimuthDeg + 2.5 * sampleNoise(0.3 * fraction, noiseRow),
        altitudeDeg: top.altitudeDeg * (1 - fraction),
      });
    },
    getMagnitude: () => -9,
    stepMs: 2,
    isBelowCloud: true,
  });
}

export function createLightning({
  startMs,
  direction,
  brightness = 13.5,
  hasBolt = false,
}: {
  startMs: number;
  direction: HorizontalDirection;
  brightness?: number;
  hasBolt?: boolean;
}): Flash {
  return {
    kind: 'flash',
    startMs,
    endMs: startMs + LIGHTNING_DURATION_MS,
    centerEnu: convertHorizontalToEnu(direction),
    radiusDeg: 22,
    brightness,
    color: createColor(0.98, 0.95, 1.5),
    bolt: hasBolt ? createBolt(startMs, direction) : null,
  };
}

/** A yard lamp or headlight that shines on the dome and veils the whole frame. */
export function createLampFlash({
  startMs,
  durationMs = 5000,
  brightness = 16.5,
}: {
  startMs: number;
  durationMs?: number;
  brightness?: number;
}): Flash {
  return {
    kind: 'flash',
    startMs,
    endMs: startMs + durationMs,
    centerEnu: convertHorizontalToEnu({ azimuthDeg: 230, altitudeDeg: 5 }),
    radiusDeg: 80,
    brightness,
    color: createColor(1.4, 0.95, 0.55),
    bolt: null,
  };
}
