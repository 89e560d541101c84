import { convertEnuToHorizontal, createSkyTransform, getCatalogStars } from '@nightdome/astronomy';
import { median, range, sum } from 'd3-array';
import { createFisheyeLens, createSkySimulator, DARK_NIGHT_MS, DARK_SITE } from '../index.ts';

export const LINEAR_REQUEST = {
  startMs: DARK_NIGHT_MS,
  exposureMs: 1000,
  gain: 16,
  format: 'linear16',
  channelCount: 1,
} as const;

/** No noise and no layers that would disturb photometry. */
export function createPlainSimulator(options = {}) {
  return createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(640, 480),
    noiseScale: 0,
    vignetting: 0,
    extinctionMag: 0,
    hasMilkyWay: false,
    hasTrees: false,
    ...options,
  });
}

export function observeStar(name) {
  const { directionJ2000, magnitude } = getCatalogStars().find((star) => star.name === name);
  const trueEnu = createSkyTransform(DARK_SITE, DARK_NIGHT_MS).convertJ2000ToTrueEnu(
    directionJ2000,
  );
  return { ...convertEnuToHorizontal(trueEnu), magnitude };
}

/** Aperture photometry and image moments in a square around `center`, in a one-channel frame. */
export function measureSource({ width, pixels }, center, radiusPx = 4) {
  const offsets = range(-radiusPx, radiusPx + 1);
  const points = offsets.flatMap((row) =>
    offsets.map((column) => ({ x: Math.round(center.x) + column, y: Math.round(center.y) + row })),
  );
  const border = points.filter(({ x, y }) => Math.hypot(x - center.x, y - center.y) > radiusPx);
  const background = median(border, ({ x, y }) => pixels[y * width + x]);
  const getSignal = ({ x, y }) => pixels[y * width + x] - background;
  const flux = sum(points, getSignal);
  const getMoment = (getValue) => sum(points, (point) => getSignal(point) * getValue(point)) / flux;
  const x = getMoment((point) => point.x);
  const y = getMoment((point) => point.y);
  const fwhmPx = 2.3548 * Math.sqrt(getMoment((point) => (point.x - x) ** 2));
  return { background, flux, x, y, fwhmPx };
}

/** The light that `transient` adds to the frame of `request`. */
export function renderDifference(simulator, request, transient) {
  const baseline = simulator.renderFrame(request);
  const { pixels } = simulator.renderFrame({ ...request, transients: [transient] });
  return {
    ...baseline,
    pixels: new Float32Array(pixels).map((value, index) => value - baseline.pixels[index]),
  };
}
