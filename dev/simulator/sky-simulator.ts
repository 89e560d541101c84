import {
  applyRefraction,
  convertHorizontalToEnu,
  createLensProjection,
  type TimeInterval,
} from '@nightdome/astronomy';
import type { HorizontalDirection, LensModel, PixelPoint, Site } from '@nightdome/contracts';
import type { Frame } from '@nightdome/imaging';
import { createHorizonMasks } from './camera/horizon.ts';
import { createOpticalImage, getPeakRadiancePerFlux, type OpticalImage } from './camera/optics.ts';
import { rasterizeBands } from './camera/rasterizer.ts';
import { createSamplingGrid, type SamplingGrid } from './camera/sampling-grid.ts';
import { createHotPixels, readSensor } from './camera/sensor.ts';
import { createDirectionSet } from './direction-set.ts';
import { compressFrame, drawText } from './frame-output.ts';
import { sampleDiffuseSky } from './layers/diffuse-sky.ts';
import { sampleSolarSystem, sampleStars } from './layers/stars.ts';
import { getTrailIlluminants, sampleTrail } from './layers/trails.ts';
import { createSkyMeter } from './metering.ts';
import { SENSOR_RESPONSE } from './radiometry.ts';
import { findTransients, resolveSettings } from './settings.ts';
import type {
  Exposure,
  FrameRequest,
  JpegRequest,
  MovingSource,
  SkySettings,
  SkySimulatorOptions,
  SkyTruth,
  Transient,
} from './types.ts';

const DEFAULT_MAX_EXPOSURE_MS = 20_000;
const DEFAULT_JPEG_QUALITY = 92;
/** Stars that peak below this fraction of full scale are lost in the noise and are skipped. */
const MIN_STAR_PEAK = 0.001;

export interface SkySimulator {
  site: Site;
  lens: LensModel;
  hotPixels: readonly PixelPoint[];
  /** Equal requests give equal pixels. */
  renderFrame(request: FrameRequest): Frame;
  renderJpeg(request: JpegRequest): Promise<Buffer>;
  /** A good exposure for `timeMs`. The gain rises above 1 only at `maxExposureMs`. */
  getExposure(timeMs: number, maxExposureMs?: number): Exposure;
  getTruth(timeMs: number): SkyTruth;
  getCloudOpacity(direction: HorizontalDirection, timeMs: number): number;
  /** The pixel that shows the true direction `direction`, after refraction. */
  projectDirection(direction: HorizontalDirection): PixelPoint;
}

function getMovingSources(transient: Transient): MovingSource[] {
  if (transient.kind === 'source') return [transient];
  return transient.kind === 'flash' && transient.bolt ? [transient.bolt] : [];
}

function exposeScene(
  settings: SkySettings,
  grid: SamplingGrid,
  interval: TimeInterval,
  transients: readonly Transient[],
  signalPerRadiance: number,
): OpticalImage {
  const trails = transients
    .flatMap(getMovingSources)
    .map((source) => sampleTrail(settings, source, interval));
  const illuminants = getTrailIlluminants(trails, settings.extinctionMag);
  const samples = sampleDiffuseSky(settings, grid.directions, interval, transients, illuminants);
  const minStarFlux = MIN_STAR_PEAK / (signalPerRadiance * getPeakRadiancePerFlux(settings));
  const points = sampleStars(settings, interval, minStarFlux).concat(
    sampleSolarSystem(settings, (interval.startMs + interval.endMs) / 2),
    ...trails,
  );
  return createOpticalImage(settings, grid, samples, points, signalPerRadiance);
}

export function createSkySimulator(options: SkySimulatorOptions): SkySimulator {
  const settings = resolveSettings(options);
  const { site, lens } = settings;
  const projection = createLensProjection(lens);
  const grid = createSamplingGrid(settings);
  const masks = createHorizonMasks(settings, grid);
  const hotPixels = createHotPixels(settings);
  const meter = createSkyMeter(settings);

  function getExposure(timeMs: number, maxExposureMs = DEFAULT_MAX_EXPOSURE_MS): Exposure {
    const unityGainExposureMs = meter.getUnityGainExposureMs(timeMs);
    const exposureMs = Math.min(maxExposureMs, unityGainExposureMs);
    return { exposureMs, gain: unityGainExposureMs / exposureMs };
  }

  function resolveExposure({ startMs, exposureMs, gain }: FrameRequest): Exposure {
    if (exposureMs !== undefined) {
      return { exposureMs, gain: gain ?? meter.getUnityGainExposureMs(startMs) / exposureMs };
    }
    if (gain === undefined) return getExposure(startMs);
    return { exposureMs: meter.getUnityGainExposureMs(startMs) / gain, gain };
  }

  function renderFrame(request: FrameRequest): Frame {
    const { startMs, format = 'srgb8', channelCount = 3 } = request;
    const { exposureMs, gain } = resolveExposure(request);
    const interval = { startMs, endMs: startMs + exposureMs };
    const transients = findTransients(settings, interval, request.transients);
    const image = exposeScene(
      settings,
      grid,
      interval,
      transients,
      SENSOR_RESPONSE * exposureMs * gain,
    );
    const readout = { startMs, exposureMs, gain, format, channelCount };
    return readSensor(settings, hotPixels, rasterizeBands(lens, grid, masks, image), readout);
  }

  return {
    site,
    lens,
    hotPixels,
    renderFrame,
    getExposure,
    getTruth: meter.getTruth,
    async renderJpeg({ textLines = [], quality = DEFAULT_JPEG_QUALITY, ...request }) {
      const frame = renderFrame(request);
      return compressFrame(
        textLines.length > 0 ? await drawText(frame, textLines) : frame,
        quality,
      );
    },
    getCloudOpacity(direction, timeMs) {
      const directions = createDirectionSet([convertHorizontalToEnu(direction)], 0);
      const instant = { startMs: timeMs, endMs: timeMs };
      return 1 - sampleDiffuseSky(settings, directions, instant, []).cloudTransmission[0];
    },
    projectDirection: (direction) =>
      projection.projectDirection(
        applyRefraction(convertHorizontalToEnu(direction), site.elevationM),
      ),
  };
}
