import { deserialize, serialize } from 'node:v8';
import { convertHorizontalToEnu, getSeparationDeg } from '@nightdome/astronomy';
import { detectionSchema, HOUR_MS, type TrackPoint } from '@nightdome/contracts';
import { range } from 'd3-array';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { injectStreak } from '../../../../../bench/evaluations/detection/inject-streak.ts';
import {
  ALL_TOGGLES,
  collectDetections,
  createFrameInput,
  FRAME_INTERVAL_MS,
  renderLongExposure,
  renderStack,
} from '../../../../../bench/evaluations/detection/simulated-inputs.ts';
import {
  createAircraft,
  createAurora,
  createFireball,
  createFisheyeLens,
  createLampFlash,
  createLightning,
  createMeteor,
  createRandom,
  createSatellite,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
  type MovingSource,
  type Transient,
} from '../../../../../dev/simulator/index.ts';
import { FrameAnalyzer, type FrameInput } from '../../analysis/index.ts';

const lens = createFisheyeLens(480, 480, { azimuthOffsetDeg: 100 });
const clearSky = createSkySimulator({ site: DARK_SITE, lens });
const overcastSky = createSkySimulator({
  site: DARK_SITE,
  lens,
  skyBrightness: 19,
  cloud: { coverPct: 100 },
});
const SECOND_FRAME_MS = DARK_NIGHT_MS + FRAME_INTERVAL_MS;

function createDirection(azimuthDeg: number, altitudeDeg: number) {
  return { azimuthDeg, altitudeDeg };
}

const METEOR_ARC = { from: createDirection(200, 60), to: createDirection(220, 48) };
const meteor = createMeteor({ ...METEOR_ARC, startMs: SECOND_FRAME_MS + 5200 });
const aurora = { startMs: DARK_NIGHT_MS - HOUR_MS, endMs: DARK_NIGHT_MS + HOUR_MS };
const lightning = createLightning({
  startMs: SECOND_FRAME_MS + 4300,
  direction: createDirection(90, 30),
});

function createSlowFireball(startMs: number) {
  const start = { lat: DARK_SITE.lat + 0.3, lon: DARK_SITE.lon - 0.5, heightKm: 85 };
  const end = { lat: DARK_SITE.lat + 0.2, lon: DARK_SITE.lon + 0.2, heightKm: 35 };
  return createFireball({ startMs, start, end, speedKmS: 16 });
}

function renderFrames(frameCount: number, transients: Transient[], simulator = clearSky) {
  return range(frameCount).map((index) =>
    renderLongExposure(simulator, {
      startMs: DARK_NIGHT_MS + index * FRAME_INTERVAL_MS,
      transients,
    }),
  );
}

async function listTypes(inputs: FrameInput[]) {
  const reports = await collectDetections(inputs);
  return reports.map(({ detection }) => detectionSchema.parse(detection).type).sort();
}

function getMissDeg(point: TrackPoint, source: MovingSource, timeMs: number) {
  return getSeparationDeg(convertHorizontalToEnu(point), source.getTrueEnu(timeMs, DARK_SITE));
}

function mapSamples(
  { frame: { pixels } }: FrameInput,
  getSample: (sample: number, channel: number) => number,
) {
  pixels.forEach((sample, index) => (pixels[index] = Math.min(255, getSample(sample, index % 3))));
}

describe('streaks in long exposures', () => {
  it('tells an advancing streak and a dashed one from a lone tapered one', async () => {
    const satellite = createSatellite({
      startMs: DARK_NIGHT_MS,
      durationMs: 80_000,
      from: createDirection(300, 40),
      to: createDirection(40, 55),
    });
    const aircraft = createAircraft({
      startMs: SECOND_FRAME_MS,
      durationMs: 20_000,
      from: createDirection(100, 35),
      to: createDirection(140, 55),
    });
    expect(await listTypes(renderFrames(4, [satellite, aircraft, meteor]))).toEqual([
      'aircraft',
      'meteor',
      'satellite',
    ]);
  });

  it.each([
    [6, 6],
    [10, 10],
    [16, 12],
  ])('reports dashes of %i px with gaps of %i px as one aircraft', async (dashPx, gapPx) => {
    const inputs = renderFrames(2, []);
    const getAmplitude = (fraction: number) =>
      (fraction * 150) % (dashPx + gapPx) < dashPx ? 90 : 0;
    injectStreak(inputs[1].frame, {
      start: { x: 170, y: 190 },
      end: { x: 290, y: 280 },
      fwhmPx: 2,
      getAmplitude,
    });
    expect(await listTypes(inputs)).toEqual(['aircraft']);
  });

  it.each([1, -1, -4])(
    'does not count a satellite of magnitude %i in a single frame as a meteor',
    async (magnitude) => {
      const satellite = createSatellite({
        ...METEOR_ARC,
        startMs: DARK_NIGHT_MS,
        durationMs: 20_000,
        magnitude,
      });
      expect(await listTypes(renderFrames(1, [satellite]))).toEqual(['satellite']);
    },
  );

  it('describes a meteor with its frame, track, magnitude and crop', async () => {
    const [{ frameId, detection, cropJpeg }] = await collectDetections(renderFrames(3, [meteor]));
    expect(frameId).toBe(String(SECOND_FRAME_MS));
    expect(Date.parse(detection.startAt)).toBe(SECOND_FRAME_MS);
    expect(Math.abs(detection.magnitude! + 4)).toBeLessThan(1);
    expect(detection.track.length).toBeGreaterThan(10);
    for (const point of detection.track) {
      const missesDeg = range(meteor.startMs, meteor.endMs, 2).map((timeMs) =>
        getMissDeg(point, meteor, timeMs),
      );
      expect(Math.min(...missesDeg)).toBeLessThan(0.25);
      expect(point.offsetMs).toBeNull();
    }
    expect(await sharp(cropJpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 320,
      height: 320,
    });
  });

  it('reports a saturated streak 15 px wide that lights the sky as one meteor', async () => {
    const inputs = renderFrames(3, []);
    const path = { start: { x: 170, y: 190 }, end: { x: 310, y: 260 } };
    mapSamples(inputs[1], (sample) => sample + 60);
    injectStreak(inputs[1].frame, { ...path, fwhmPx: 7.5, getAmplitude: () => 2500 });
    expect(await listTypes(inputs)).toEqual(['meteor']);
    expect(await listTypes(renderFrames(3, [createSlowFireball(SECOND_FRAME_MS + 1000)]))).toEqual([
      'meteor',
    ]);
  });

  it.each([-9, -11, -13])(
    'reports a short fireball of magnitude %i as a meteor',
    async (peakMagnitude) => {
      const fireball = createMeteor({
        from: createDirection(200, 60),
        to: createDirection(208, 52),
        startMs: SECOND_FRAME_MS + 5000,
        durationMs: 2000,
        peakMagnitude,
      });
      expect(await listTypes(renderFrames(3, [fireball]))).toEqual(['meteor']);
    },
  );

  it.each([6, 11, 17, 50])(
    'sees no strobe in a saturated meteor that crosses %i rows',
    async (rowCount) => {
      const inputs = renderFrames(1, []);
      injectStreak(inputs[0].frame, {
        start: { x: 200, y: 200 },
        end: { x: 260, y: 200 + rowCount },
        fwhmPx: 2,
        getAmplitude: (fraction) => 900 * Math.sin(Math.PI * fraction),
      });
      expect(await listTypes(inputs)).toEqual(['meteor']);
    },
  );

  it('ignores a tapered line that stays in place', async () => {
    const inputs = renderFrames(3, []);
    const getAmplitude = (fraction: number) => 60 * Math.sin(Math.PI * fraction);
    for (const { frame } of inputs)
      injectStreak(frame, {
        start: { x: 200, y: 200 },
        end: { x: 250, y: 230 },
        fwhmPx: 2,
        getAmplitude,
      });
    expect(await listTypes(inputs.slice(0, 1))).toEqual(['meteor']);
    expect(await listTypes(inputs)).toEqual([]);
  });

  it('links frames that have neither site nor time by their pixels', async () => {
    const satellite = createSatellite({
      startMs: DARK_NIGHT_MS,
      durationMs: 80_000,
      from: createDirection(300, 40),
      to: createDirection(40, 55),
    });
    const unknowns = { site: null, takenAtMs: null, exposureWindow: null, exposureMs: null };
    const inputs = renderFrames(3, [satellite, meteor]).map((input) => ({ ...input, ...unknowns }));
    expect(await listTypes(inputs)).toEqual(['meteor', 'satellite']);
  });

  it('keeps a waiting meteor across a restart and reports it once', async () => {
    const types: string[] = [];
    let analyzer = new FrameAnalyzer();
    for (const input of renderFrames(4, [meteor])) {
      types.push(
        ...(await analyzer.analyzeFrame(input)).detections.map(({ detection }) => detection.type),
      );
      analyzer = new FrameAnalyzer(deserialize(serialize(analyzer.exportState())));
    }
    expect(types).toEqual(['meteor']);
  });

  it('reports nothing for noise, whatever the frame size', async () => {
    const random = createRandom('noise');
    const inputs = [
      [1, 1],
      [3, 200],
      [17, 17],
      [101, 75],
      [101, 75],
      [400, 300],
    ].map(([width, height], index) => {
      const pixels = new Uint8Array(width * height * 3).map(() => 60 * random());
      return createFrameInput(
        clearSky,
        { width, height, channelCount: 3, pixels },
        DARK_NIGHT_MS + index * FRAME_INTERVAL_MS,
        1000,
      );
    });
    expect(await listTypes(inputs)).toEqual([]);
  });
});

describe('streaks in stacks', () => {
  it('classifies by angular speed and dates a meteor to its subframe', async () => {
    const satellite = createSatellite({
      startMs: SECOND_FRAME_MS,
      durationMs: 60_000,
      from: createDirection(300, 50),
      to: createDirection(40, 55),
      magnitude: 1,
    });
    const reports = await collectDetections([
      renderStack(clearSky, { startMs: SECOND_FRAME_MS, transients: [meteor, satellite] }, 10),
    ]);
    expect(reports.map(({ detection }) => detection.type)).toEqual(['meteor', 'satellite']);
    expect(Date.parse(reports[0].detection.startAt)).toBe(SECOND_FRAME_MS + 5000);
    expect(Date.parse(reports[0].detection.endAt)).toBe(SECOND_FRAME_MS + 6000);
  });

  it.each([
    ['within one stack', 1400],
    ['across two stacks', 5700],
  ])('times the points of a fireball %s', async (_name, offsetMs) => {
    const fireball = createSlowFireball(DARK_NIGHT_MS + offsetMs);
    const reports = await collectDetections(
      [0, 8000].map((startOffsetMs) =>
        renderStack(
          clearSky,
          { startMs: DARK_NIGHT_MS + startOffsetMs, transients: [fireball] },
          8,
        ),
      ),
    );
    expect(reports.map(({ detection }) => detection.type)).toEqual(['meteor']);
    const { track, startAt } = reports[0].detection;
    const timedPoints = track.filter((point) => point.offsetMs !== null);
    expect(timedPoints.length).toBeGreaterThanOrEqual(3);
    for (const point of timedPoints) {
      expect(getMissDeg(point, fireball, Date.parse(startAt) + point.offsetMs!)).toBeLessThan(0.5);
    }
    const [first, last] = [timedPoints[0], timedPoints.at(-1)!];
    const [firstEnu, lastEnu] = [first, last].map((point) =>
      fireball.getTrueEnu(Date.parse(startAt) + point.offsetMs!, DARK_SITE),
    );
    const measuredDeg = getSeparationDeg(
      convertHorizontalToEnu(first),
      convertHorizontalToEnu(last),
    );
    expect(Math.abs(measuredDeg / getSeparationDeg(firstEnu, lastEnu) - 1)).toBeLessThan(0.025);
    expect(getMissDeg(track[0], fireball, fireball.startMs)).toBeLessThan(0.5);
    expect(getMissDeg(track.at(-1)!, fireball, fireball.endMs)).toBeLessThan(1);
  });
});

describe('aurora', () => {
  it.each([
    ['green', 0.1],
    ['red', 0.95],
  ])('reports a %s display in each frame', async (_name, redFraction) => {
    expect(await listTypes(renderFrames(2, [createAurora({ ...aurora, redFraction })]))).toEqual([
      'aurora',
      'aurora',
    ]);
  });

  it.each([
    ['green', [0.7, 1.2, 0.7]],
    ['magenta', [1.3, 0.7, 1]],
  ])('ignores overcast with a %s tint', async (_name, factors) => {
    const inputs = renderFrames(1, [], overcastSky);
    mapSamples(inputs[0], (sample, channel) => sample * factors[channel]);
    expect(await listTypes(inputs)).toEqual([]);
  });

  it('ignores twilight', async () => {
    const sunsetMs = Date.parse('2026-01-15T15:45:00Z');
    const inputs = range(6).map((index) =>
      renderLongExposure(clearSky, { startMs: sunsetMs + (index * HOUR_MS) / 3 }),
    );
    expect(await listTypes(inputs)).toEqual([]);
  });
});

describe('lightning', () => {
  it('reports the frame that a flash lights', async () => {
    const reports = await collectDetections(renderFrames(3, [lightning], overcastSky));
    expect(reports).toMatchObject([
      { frameId: String(SECOND_FRAME_MS), detection: { type: 'lightning' } },
    ]);
  });

  it('dates a flash in a stack to its subframe', async () => {
    const reports = await collectDetections([
      renderStack(overcastSky, { startMs: SECOND_FRAME_MS, transients: [lightning] }, 8),
    ]);
    expect(reports).toMatchObject([
      { detection: { type: 'lightning', startAt: new Date(SECOND_FRAME_MS + 4000).toISOString() } },
    ]);
  });

  it.each([20, 110, 200, 290])('takes a bolt at azimuth %i° for no streak', async (azimuthDeg) => {
    const bolt = createLightning({
      startMs: SECOND_FRAME_MS + 4000 + azimuthDeg,
      direction: createDirection(azimuthDeg, 30),
      hasBolt: true,
    });
    expect(await listTypes(renderFrames(3, [bolt]))).toEqual(['lightning']);
  });

  it('ignores a lamp', async () => {
    const transients = [createLampFlash({ startMs: SECOND_FRAME_MS + 1500 })];
    expect(await listTypes(renderFrames(3, transients, overcastSky))).toEqual([]);
    expect(
      await listTypes([renderStack(overcastSky, { startMs: SECOND_FRAME_MS, transients }, 8)]),
    ).toEqual([]);
  });

  it.each([1.3, 2])('ignores one frame that is exposed %d times as brightly', async (factor) => {
    for (const simulator of [clearSky, overcastSky]) {
      const inputs = renderFrames(3, [], simulator);
      mapSamples(inputs[1], (sample) => sample * factor);
      expect(await listTypes(inputs)).toEqual([]);
    }
  });
});

describe('toggles', () => {
  it.each([
    ['detectMeteors', () => renderFrames(3, [meteor])],
    ['detectAurora', () => renderFrames(1, [createAurora(aurora)])],
    ['detectLightning', () => renderFrames(3, [lightning], overcastSky)],
  ])('%s alone controls its type', async (toggle, renderInputs) => {
    const inputs = renderInputs();
    const onlyToggle = {
      detectMeteors: false,
      detectAurora: false,
      detectLightning: false,
      [toggle]: true,
    };
    expect(
      await listTypes(inputs.map((input) => ({ ...input, toggles: onlyToggle }))),
    ).toHaveLength(1);
    expect(
      await listTypes(
        inputs.map((input) => ({ ...input, toggles: { ...ALL_TOGGLES, [toggle]: false } })),
      ),
    ).toEqual([]);
  });
});
