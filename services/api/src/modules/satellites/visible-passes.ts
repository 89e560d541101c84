import {
  convertEnuToHorizontal,
  createSunEphemeris,
  filterByElementAge,
  getBrightestPossibleMagnitude,
  getEnuOffsetKm,
  observeSatellites,
  type PassVisibility,
  type PredictedPass,
  predictSatellitePasses,
  sampleOrbitPath,
  type Satellite,
  serializePass,
  type TimeInterval,
} from '@nightdome/astronomy';
import { formatTimestamp, type Site, type VisiblePass } from '@nightdome/contracts';

/** The faintest moving object that the eye finds under a suburban sky. */
const MAX_PASS_MAG = 4.5;
const MAX_PASS_COUNT = 50;
/** The satellites of one batch share a Sun ephemeris. */
const BATCH_SIZE = 100;
const SKY_PATH_STEP_COUNT = 20;

type SunlitPass = PredictedPass & { visibility: PassVisibility };

function isBrightEnough(pass: PredictedPass): pass is SunlitPass {
  return pass.visibility !== null && pass.visibility.brightestMag <= MAX_PASS_MAG;
}

function sampleSkyPath(pass: PredictedPass, site: Site): VisiblePass['skyPath'] {
  return sampleOrbitPath(pass.satellite.orbit, {
    interval: pass,
    originMs: pass.startMs,
    getSunEcef: createSunEphemeris(),
    maxStepMs: Math.ceil((pass.endMs - pass.startMs) / SKY_PATH_STEP_COUNT),
  }).map(({ positionEcefKm, isEclipsed }) => {
    const direction = convertEnuToHorizontal(getEnuOffsetKm(site, positionEcefKm));
    return {
      azimuthDeg: Number(direction.azimuthDeg.toFixed(1)),
      altitudeDeg: Number(direction.altitudeDeg.toFixed(1)),
      isEclipsed,
    };
  });
}

/** `satellites` are ordered by their brightest possible magnitude, so the search can end early. */
function findBrightestPasses(
  satellites: readonly Satellite[],
  site: Site,
  darkness: TimeInterval,
): SunlitPass[] {
  let passes: SunlitPass[] = [];
  for (let index = 0; index < satellites.length; index += BATCH_SIZE) {
    const limitingMag = passes.at(MAX_PASS_COUNT - 1)?.visibility.brightestMag ?? MAX_PASS_MAG;
    const batch = satellites
      .slice(index, index + BATCH_SIZE)
      .filter((satellite) => getBrightestPossibleMagnitude(satellite) <= limitingMag);
    if (batch.length === 0) break;
    passes = [...passes, ...predictSatellitePasses(batch, site, darkness).filter(isBrightEnough)]
      .sort((a, b) => a.visibility.brightestMag - b.visibility.brightestMag)
      .slice(0, MAX_PASS_COUNT);
  }
  return passes;
}

/**
 * The brightest passes that a person at `site` can see during `darkness`, in order of rising.
 * `satellites` must be sorted brightest first.
 */
export function listVisiblePasses(
  satellites: readonly Satellite[],
  site: Site,
  darkness: TimeInterval,
): VisiblePass[] {
  return findBrightestPasses(filterByElementAge(satellites, darkness.startMs), site, darkness)
    .sort((a, b) => a.startMs - b.startMs)
    .map((pass) => ({
      ...serializePass(pass),
      maxAzimuthDeg: observeSatellites([pass.satellite], site, pass.maxMs)[0].azimuthDeg,
      visibleStartAt: formatTimestamp(pass.visibility.startMs),
      visibleEndAt: formatTimestamp(pass.visibility.endMs),
      skyPath: sampleSkyPath(pass, site),
    }))
    .filter(({ skyPath }) => skyPath.length > 0);
}
