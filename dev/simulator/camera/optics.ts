import {
  applyRefraction,
  createLensProjection,
  DEGREES_PER_RADIAN,
  getCameraAxes,
  getDotProduct,
} from '@nightdome/astronomy';
import type { LensModel } from '@nightdome/contracts';
import type { SkySamples } from '../direction-set.ts';
import type { PointSample } from '../layers/stars.ts';
import { getAirTransmission } from '../radiometry.ts';
import type { Color, SkySettings } from '../types.ts';
import { getLensThroughput, type SamplingGrid } from './sampling-grid.ts';

const FWHM_PER_SIGMA = 2 * Math.sqrt(2 * Math.LN2);
/** A Gaussian is truncated where it falls below this fraction of full scale. */
const MIN_SIGNAL = 4e-5;
/** Light scattered in the lens forms a wide second Gaussian, visible around bright sources. */
const HALO_FLUX_FRACTION = 0.02;
const HALO_WIDTH_FACTOR = 3;
const GROUND_REFLECTANCE: Color = [0.07, 0.08, 0.045];

/** A Gaussian image of a point source. `peak` is a fraction of full scale. */
export interface Spot {
  x: number;
  y: number;
  sigmaPx: number;
  radiusPx: number;
  peak: number;
  color: Color;
}

/** The light on the sensor during one exposure, in fractions of full scale. */
export interface OpticalImage {
  /** Interleaved RGB at each node of the sampling grid. */
  nodeSignals: Float32Array;
  groundSignal: Color;
  spots: Spot[];
}

/** Solid angle of a pixel on the optical axis. */
export function getPixelAreaArcsec2({ focalPx, aspectRatio }: LensModel): number {
  return ((3600 * DEGREES_PER_RADIAN) / focalPx) ** 2 / aspectRatio;
}

/** Radiance at the centre of the image of a point source with unit flux. */
export function getPeakRadiancePerFlux({ lens, fwhmPx }: SkySettings): number {
  return 1 / (2 * Math.PI * (fwhmPx / FWHM_PER_SIGMA) ** 2 * getPixelAreaArcsec2(lens));
}

function createSpot(x: number, y: number, sigmaPx: number, peak: number, color: Color): Spot {
  // Three sigma at least, so that the faint samples of a trail still sum to its flux.
  const radiusPx = sigmaPx * Math.sqrt(Math.max(9, 2 * Math.log(peak / MIN_SIGNAL)));
  return { x, y, sigmaPx, radiusPx, peak, color };
}

function createSpots(
  settings: SkySettings,
  { cellPx, columnCount }: SamplingGrid,
  nodeTransmissions: Float32Array,
  points: readonly PointSample[],
  signalPerRadiance: number,
): Spot[] {
  const { lens, site, extinctionMag, vignetting } = settings;
  const projection = createLensProjection(lens);
  const opticalAxis = getCameraAxes(lens)[2];
  const sigmaPx = settings.fwhmPx / FWHM_PER_SIGMA;
  const peakPerFlux = signalPerRadiance * getPeakRadiancePerFlux(settings);
  const spots: Spot[] = [];
  for (const { trueEnu, flux, color, isBelowCloud, hasGlow } of points) {
    const { x, y } = projection.projectDirection(applyRefraction(trueEnu, site.elevationM));
    if (!(x >= 0 && y >= 0 && x < lens.width && y < lens.height)) continue;
    const nodeIndex = Math.round(y / cellPx) * columnCount + Math.round(x / cellPx);
    const transmission =
      (isBelowCloud ? 1 : nodeTransmissions[nodeIndex]) *
      getAirTransmission(trueEnu[2], extinctionMag) *
      getLensThroughput(getDotProduct(trueEnu, opticalAxis), vignetting);
    const peak = flux * transmission * peakPerFlux;
    if (peak < MIN_SIGNAL) continue;
    spots.push(createSpot(x, y, sigmaPx, peak * (1 - HALO_FLUX_FRACTION), color));
    const haloFraction = HALO_FLUX_FRACTION + (hasGlow ? settings.appearance.glowFraction : 0);
    const haloPeak = (peak * haloFraction) / HALO_WIDTH_FACTOR ** 2;
    if (haloPeak > 2 * MIN_SIGNAL) {
      spots.push(createSpot(x, y, sigmaPx * HALO_WIDTH_FACTOR, haloPeak, color));
    }
  }
  return spots;
}

export function createOpticalImage(
  settings: SkySettings,
  grid: SamplingGrid,
  { red, green, blue, cloudTransmission }: SkySamples,
  points: readonly PointSample[],
  signalPerRadiance: number,
): OpticalImage {
  const { nodeIndices, flatField } = grid;
  const nodeSignals = new Float32Array(grid.nodesEnu.length * 3);
  const nodeTransmissions = new Float32Array(grid.nodesEnu.length);
  const totals = [0, 0, 0];
  for (let index = 0; index < nodeIndices.length; index++) {
    const nodeIndex = nodeIndices[index];
    const response = flatField[index] * signalPerRadiance;
    totals[0] += nodeSignals[nodeIndex * 3] = red[index] * response;
    totals[1] += nodeSignals[nodeIndex * 3 + 1] = green[index] * response;
    totals[2] += nodeSignals[nodeIndex * 3 + 2] = blue[index] * response;
    nodeTransmissions[nodeIndex] = cloudTransmission[index];
  }
  const [groundRed, groundGreen, groundBlue] = totals.map(
    (total, channel) => (total / nodeIndices.length) * GROUND_REFLECTANCE[channel],
  );
  return {
    nodeSignals,
    groundSignal: [groundRed, groundGreen, groundBlue],
    spots: createSpots(settings, grid, nodeTransmissions, points, signalPerRadiance),
  };
}
