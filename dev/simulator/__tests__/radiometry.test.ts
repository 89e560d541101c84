import { DAY_MS, HOUR_MS } from '@nightdome/contracts';
import { deviation, max, mean, range, sum } from 'd3-array';
import { expect, test } from 'vitest';
import { createMeteor, DARK_NIGHT_MS } from '../index.ts';
import {
  createPlainSimulator,
  LINEAR_REQUEST,
  measureSource,
  observeStar,
  renderDifference,
} from './measurements.ts';

const ZENITH_PX = { x: 320, y: 240 };
const simulator = createPlainSimulator();

function measureStar(camera, name, request = LINEAR_REQUEST) {
  return measureSource(camera.renderFrame(request), camera.projectDirection(observeStar(name)));
}

test('the signal is linear in exposure and gain', () => {
  const measureSky = (exposureMs, gain) =>
    measureSource(simulator.renderFrame({ ...LINEAR_REQUEST, exposureMs, gain }), ZENITH_PX)
      .background;

  expect(measureSky(20_000, 1) / measureSky(10_000, 1)).toBeCloseTo(2, 1);
  expect(measureSky(1000, 30) / measureSky(10_000, 1)).toBeCloseTo(3, 1);
});

test.each([19, 21.5])(
  'a star calibrates a sky of %f mag/arcsec² to its true value',
  (skyBrightness) => {
    const camera = createPlainSimulator({ skyBrightness });
    const { background } = measureSource(camera.renderFrame(LINEAR_REQUEST), ZENITH_PX, 10);
    const radiance = background / (206_265 / camera.lens.focalPx) ** 2;
    const zeroPoint =
      observeStar('Pollux').magnitude + 2.5 * Math.log10(measureStar(camera, 'Pollux').flux);

    expect(zeroPoint - 2.5 * Math.log10(radiance)).toBeCloseTo(skyBrightness, 1);
    expect(camera.getTruth(DARK_NIGHT_MS).skyBrightness).toBeCloseTo(skyBrightness, 1);
  },
);

test('extinction dims a star in proportion to its airmass', () => {
  const airmass = 1 / Math.sin((observeStar('Rigel').altitudeDeg * Math.PI) / 180);
  const dimmedFlux = measureStar(createPlainSimulator({ extinctionMag: 0.4 }), 'Rigel').flux;

  expect(2.5 * Math.log10(measureStar(simulator, 'Rigel').flux / dimmedFlux)).toBeCloseTo(
    0.4 * (airmass - 1),
    1,
  );
});

test('the subframes of a meteor add up to one long exposure', () => {
  const meteor = createMeteor({
    startMs: DARK_NIGHT_MS + 700,
    from: { azimuthDeg: 40, altitudeDeg: 70 },
    to: { azimuthDeg: 60, altitudeDeg: 50 },
    peakMagnitude: -2,
  });
  const [first, second, whole] = [{}, { startMs: DARK_NIGHT_MS + 1000 }, { exposureMs: 2000 }].map(
    (changes) => renderDifference(simulator, { ...LINEAR_REQUEST, ...changes }, meteor).pixels,
  );
  const maxError = max(whole, (value, index) => Math.abs(value - first[index] - second[index]));

  expect(Math.min(sum(first), sum(second)) / sum(whole)).toBeGreaterThan(0.1);
  expect(maxError / max(whole)).toBeLessThan(0.01);
});

test('noise repeats for one request, differs between frames and grows with gain', () => {
  const camera = createPlainSimulator({ noiseScale: 1 });
  const renderRow = (changes) =>
    camera
      .renderFrame({ ...LINEAR_REQUEST, ...changes })
      .pixels.slice(640 * 240 + 150, 640 * 240 + 490);
  const measureNoise = (changes) => {
    const nextRow = renderRow({ ...changes, startMs: DARK_NIGHT_MS + 1 });
    return deviation(renderRow(changes), (value, index) => value - nextRow[index]);
  };

  expect(renderRow({})).toEqual(renderRow({}));
  expect(measureNoise({})).toBeGreaterThan(50);
  expect(measureNoise({ exposureMs: 10, gain: 1600 })).toBeGreaterThan(3 * measureNoise({}));
});

test('overcast hides the stars', () => {
  const camera = createPlainSimulator({ cloud: { coverPct: 100 } });

  expect(camera.getTruth(DARK_NIGHT_MS).cloudPct).toBe(100);
  expect(measureStar(camera, 'Capella').flux / measureStar(simulator, 'Capella').flux).toBeLessThan(
    0.01,
  );
});

test('cloud cover averages to the requested percentage', () => {
  const camera = createPlainSimulator({ cloud: { coverPct: 30 } });
  const meanPct = mean(
    range(100),
    (hour) => camera.getTruth(DARK_NIGHT_MS + hour * HOUR_MS).cloudPct,
  );

  expect(Math.abs(meanPct - 30)).toBeLessThan(5);
});

test.each([
  ['a dark night', 0],
  ['twilight', -6.5 * HOUR_MS],
  ['noon', 12 * HOUR_MS],
  ['full Moon', 15 * DAY_MS],
])('the metered exposure gives a usable sky level for %s', (_name, offsetMs) => {
  const frame = simulator.renderFrame({ startMs: DARK_NIGHT_MS + offsetMs, channelCount: 1 });
  const { background } = measureSource(frame, ZENITH_PX);

  expect(background).toBeGreaterThan(30);
  expect(background).toBeLessThan(170);
});
