import { MAX_TRAINED_LENGTH_PX } from '../../../packages/imaging/src/detection/line-classifier/line-strip.ts';
import type { Sampler } from '../sampler.ts';
import {
  addStroke,
  type Canvas,
  createArc,
  createVariation,
  drawPoint,
  movePoint,
  type Path,
  type PathFunction,
} from './canvas.ts';

/** The trails of one patch are together about this long. */
const TOTAL_LENGTH_PX = 1200;
/** A shorter trail must be brighter to be worth telling from the texture of a real sky. */
const MIN_PEAK_SIGMA_AT_1_PX = 22;
const MAX_FAINT_PEAK_SIGMA = 10;
const FIREBALL_PATCH_FRACTION = 0.3;

export interface Trail {
  lineClass: 'meteor' | 'overflight';
  path: Path;
  /** A traced line within this distance follows the trail. */
  radiusPx: number;
}

/** From 0 at an end of a meteor to 1 at its maximum, linear in light or in magnitudes. */
function createRise(sampler: Sampler, peak: number): PathFunction {
  if (sampler.drawBoolean(peak > MAX_FAINT_PEAK_SIGMA ? 0.6 : 0.15)) {
    const logRange = sampler.drawUniform(1, 2 + Math.log(peak));
    return (ramp) => Math.min(1, 5 * ramp) * Math.exp(logRange * (ramp - 1));
  }
  const plateauGain = sampler.drawBoolean(0.25) ? sampler.drawUniform(1, 1.6) : 1;
  const exponent = sampler.drawLogUniform(0.6, 2.4);
  const isRounded = sampler.drawBoolean(0.6);
  return (ramp) =>
    Math.min(1, plateauGain * (isRounded ? Math.sin((ramp * Math.PI) / 2) : ramp) ** exponent);
}

/** Rises to a maximum and fades. A bright meteor often flickers and flares. */
function createMeteorProfile(sampler: Sampler, peak: number): PathFunction {
  const summit = sampler.drawUniform(0.45, 0.95);
  const getRise = createRise(sampler, peak);
  const flicker = sampler.drawBoolean(0.45) ? sampler.drawUniform(0, 0.1 * Math.log(2 + peak)) : 0;
  const getFlicker = createVariation(sampler, sampler.drawLogUniform(0.5, 5));
  const hasFlare = sampler.drawBoolean(peak > MAX_FAINT_PEAK_SIGMA ? 0.4 : 0.05);
  const flarePeak = hasFlare ? sampler.drawLogUniform(0.5, 12) : 0;
  const flareFraction = sampler.drawUniform(0.5, 0.95);
  const flareWidth = sampler.drawLogUniform(0.025, 0.12);
  return (fraction) => {
    const ramp = Math.min(fraction / summit, (1 - fraction) / (1 - summit));
    const flare = flarePeak * Math.exp(-(((fraction - flareFraction) / flareWidth) ** 2));
    return getRise(ramp) * (Math.exp(flicker * getFlicker(fraction)) + flare);
  };
}

/** Shines from the opening to the closing of the shutter, steadily or with beads or dashes. */
function createOverflightProfile({ sampler, pxPerDeg }: Canvas, lengthPx: number): PathFunction {
  const maxChange = Math.min(1.1, (0.025 * lengthPx) / pxPerDeg);
  const slope = maxChange * sampler.drawUniform(-1, 1);
  const bulge = maxChange * sampler.drawUniform(-0.3, 1);
  const flicker = sampler.drawUniform(0, 0.1);
  const getFlicker = createVariation(sampler, lengthPx / 60);
  const periodPx = sampler.drawLogUniform(4, 30);
  const dutyCycle = sampler.drawUniform(0.15, 0.7);
  const isPulsed = lengthPx > Math.max(30, 5 * periodPx) && sampler.drawBoolean(0.5);
  const [onLevel, offLevel] = isPulsed
    ? [sampler.drawLogUniform(1.5, 6), sampler.drawElement([0, 0.5, 1])]
    : [1, 1];
  return (fraction) =>
    (((fraction * lengthPx) / periodPx) % 1 < dutyCycle ? onLevel : offLevel) *
    Math.exp(
      slope * (fraction - 0.5) - bulge * (fraction - 0.5) ** 2 + flicker * getFlicker(fraction),
    );
}

function addTrail(canvas: Canvas, peak: number): Trail {
  const { sampler, trails, pxPerDeg, starSigmaPx, maxLevel } = canvas;
  const isMeteor = sampler.drawBoolean(0.65);
  const bloomFactor = Math.max(1, peak / maxLevel) ** sampler.drawUniform(0, 0.35);
  const sigmaPx =
    bloomFactor *
    (sampler.drawBoolean(0.7)
      ? starSigmaPx * sampler.drawUniform(0.9, 1.35)
      : Math.max(starSigmaPx, sampler.drawUniform(0.8, 2.6)));
  const radiusPx = sigmaPx * Math.sqrt(1 + 2 * Math.log(Math.max(1, peak / maxLevel)));
  const minLengthPx = Math.max(9, 2.5 * pxPerDeg, (peak > maxLevel ? 9 : 7) * radiusPx);
  const maxLengthPx = Math.min(
    MAX_TRAINED_LENGTH_PX,
    (sampler.drawBoolean(peak > MAX_FAINT_PEAK_SIGMA ? 0.5 : 0.85) ? 18 : 90) * pxPerDeg,
  );
  const lengthPx = sampler.drawLogUniform(minLengthPx, Math.max(minLengthPx, maxLengthPx));
  // A fisheye bends a great circle by up to about 0.6° for each degree of its length.
  const turnRad = (sampler.drawUniform(-0.011, 0.011) * lengthPx) / pxPerDeg;
  const [middle, angleRad] = [drawPoint(sampler, 20 + 0.45 * lengthPx), sampler.drawAngleRad()];
  const path = createArc(middle, angleRad, lengthPx, turnRad);
  const getProfile = isMeteor
    ? createMeteorProfile(sampler, peak)
    : createOverflightProfile(canvas, lengthPx);
  const noise = canvas.is8Bit ? Math.hypot(1, maxLevel / 255) : 1;
  const amplitude =
    peak > maxLevel ? peak : noise * (peak + MIN_PEAK_SIGMA_AT_1_PX / Math.sqrt(lengthPx));
  const addLight = (arc: Path, widthFactor: number, ratio: number): void =>
    addStroke(
      trails,
      arc,
      widthFactor * sigmaPx,
      (fraction) => ratio * amplitude * getProfile(fraction),
    );
  addLight(path, 1, 1);
  if (sampler.drawBoolean(0.5)) addLight(path, 2.5, sampler.drawLogUniform(0.01, 0.15));
  if (peak > maxLevel && sampler.drawBoolean(0.6))
    addLight(path, 8, sampler.drawLogUniform(0.01, 0.1) * Math.sqrt(maxLevel / peak));
  const hasWingLight = !isMeteor && lengthPx > 60 && sampler.drawBoolean(0.1);
  if (hasWingLight) {
    const wing = movePoint(middle, angleRad + Math.PI / 2, sampler.drawUniform(1, 4));
    addLight(createArc(wing, angleRad, lengthPx, turnRad), 1, sampler.drawUniform(0.2, 0.9));
  }
  return { lineClass: isMeteor ? 'meteor' : 'overflight', path, radiusPx: radiusPx + 0.8 };
}

export function addTrails(canvas: Canvas): Trail[] {
  const { sampler, maxLevel } = canvas;
  const trails: Trail[] = [];
  if (sampler.drawBoolean(FIREBALL_PATCH_FRACTION))
    trails.push(addTrail(canvas, maxLevel * sampler.drawLogUniform(1, 300)));
  for (let totalLengthPx = 0; totalLengthPx < TOTAL_LENGTH_PX;) {
    const peak = sampler.drawLogUniform(
      1,
      sampler.drawBoolean(0.7) ? MAX_FAINT_PEAK_SIGMA : 4 * maxLevel,
    );
    const trail = addTrail(canvas, peak);
    trails.push(trail);
    totalLengthPx += trail.path.lengthPx + 20;
  }
  return trails;
}
