import { deserialize, serialize } from 'node:v8';
import { frameReportSchema, HOUR_MS } from '@nightdome/contracts';
import { max } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { FrameAnalyzer } from '../frame-analyzer.ts';
import {
  addRandomDots,
  analyzeFrames,
  createCamera,
  DARK_SITE,
  drawText,
  listLensErrorsDeg,
  shiftTime,
} from './simulated-camera.ts';

const DAY_MINUTES = 24 * 60;
const camera = createCamera({ lens: { azimuthOffsetDeg: 30 } });
const overcastCamera = createCamera({ lens: { azimuthOffsetDeg: 30 }, cloud: { coverPct: 100 } });

describe('blind calibration', () => {
  it('solves a mirrored, turned, tilted and off-centre field with burnt-in text', async () => {
    const lens = {
      isMirrored: true,
      azimuthOffsetDeg: 100,
      tiltEastDeg: 3,
      tiltNorthDeg: -4,
      centerX: 319.5,
    };
    const skewedCamera = createCamera({ lens, hotPixelCount: 100 });
    const input = skewedCamera.captureFrame(0);
    input.frame = await drawText(input.frame, ['2026-01-18 00:00:00', 'Exposure 20.0 s']);

    const [report] = await analyzeFrames([input]);

    expect(frameReportSchema.parse(report).calibration.lens.isMirrored).toBe(true);
    expect(report.calibration.lens.azimuthOffsetDeg).toBeCloseTo(100, 1);
    expect(max(listLensErrorsDeg(report.calibration.lens, skewedCamera.lens))).toBeLessThan(0.1);
    expect(report.diagnosis).toBeNull();
  });

  it('finds no solution in random dots and keeps the last good one', async () => {
    const dots = addRandomDots(overcastCamera.captureFrame(10), 300, 1);

    const [alone] = await analyzeFrames([dots]);
    const [good, after] = await analyzeFrames([camera.captureFrame(0), dots]);

    expect(alone).toMatchObject({ calibration: null, diagnosis: null });
    expect(good.calibration).not.toBeNull();
    expect(after.calibration).toEqual(good.calibration);
  });

  it.each([
    [{ code: 'longitudeFlipped' }, { lon: -DARK_SITE.lon }, 0],
    [{ code: 'latitudeFlipped' }, { lat: -DARK_SITE.lat }, 0],
    [{ code: 'clockOffset', offsetHours: 1 }, {}, 1],
    [{ code: 'clockOffset', offsetHours: -10 }, {}, -10],
  ])('refuses the stars and reports %o', async (diagnosis, siteChanges, offsetHours) => {
    const input = {
      ...shiftTime(camera.captureFrame(0), offsetHours * HOUR_MS),
      site: { ...DARK_SITE, ...siteChanges },
    };

    const [mistaken, corrected] = await analyzeFrames([input, camera.captureFrame(1)]);

    expect(mistaken).toMatchObject({ calibration: null, diagnosis });
    expect(mistaken.measurements.cloudPct).toBeLessThan(25);
    expect(corrected.diagnosis).toBeNull();
    expect(corrected.calibration.lens.azimuthOffsetDeg).toBeCloseTo(30, 1);
  });
});

describe('calibration over time', () => {
  it.each([31.5, 140])('notices a camera turned from 30° to %d°', async (azimuthOffsetDeg) => {
    const turnedCamera = createCamera({ lens: { azimuthOffsetDeg } });

    const [, moved, nextNight] = await analyzeFrames([
      camera.captureFrame(0),
      turnedCamera.captureFrame(1),
      turnedCamera.captureFrame(DAY_MINUTES + 10),
    ]);

    expect(moved.diagnosis.code).toBe('cameraMoved');
    expect(moved.calibration.lens.azimuthOffsetDeg).toBeCloseTo(azimuthOffsetDeg, 1);
    expect(nextNight.diagnosis).toBeNull();
  });

  it('withholds the calibration while the clock is an hour off', async () => {
    const [, jumped, restored] = await analyzeFrames([
      camera.captureFrame(0),
      shiftTime(camera.captureFrame(1), HOUR_MS),
      camera.captureFrame(2),
    ]);

    expect(jumped).toMatchObject({ calibration: null, diagnosis: { offsetHours: 1 } });
    expect(restored).toMatchObject({
      calibration: { lens: { isMirrored: false } },
      diagnosis: null,
    });
  });

  it('waits for stars before it trusts the calibration after days without frames', async () => {
    const reports = await analyzeFrames([
      camera.captureFrame(0),
      overcastCamera.captureFrame(DAY_MINUTES),
      overcastCamera.captureFrame(5 * DAY_MINUTES),
      camera.captureFrame(5 * DAY_MINUTES + 1),
    ]);

    expect(reports.map(({ calibration }) => calibration !== null)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  it('averages out the time errors of single frames', async () => {
    const inputs = [0, 1, 2, 3, 4, 5].map((index) =>
      shiftTime(camera.captureFrame(20 * index), index % 2 === 0 ? 15_000 : -15_000),
    );

    const errorsDeg = (await analyzeFrames(inputs)).map(({ calibration }) =>
      max(listLensErrorsDeg(calibration.lens, camera.lens)),
    );

    expect(errorsDeg.at(-1)).toBeLessThan(errorsDeg[0] / 2);
  });

  it('keeps a calibration for each frame size', async () => {
    const smallCamera = createCamera({ size: [200, 160] });

    const [first, resized, restored] = await analyzeFrames([
      camera.captureFrame(0),
      smallCamera.captureFrame(720),
      overcastCamera.captureFrame(DAY_MINUTES),
    ]);

    expect(resized.calibration).toBeNull();
    expect(restored.calibration).toEqual(first.calibration);
  });

  it('continues identically from a small serialized state, also with an earlier frame', async () => {
    const analyzer = new FrameAnalyzer();
    await analyzeFrames([camera.captureFrame(30)], analyzer);
    const restored = new FrameAnalyzer(deserialize(serialize(analyzer.exportState())));

    const [expected] = await analyzeFrames([camera.captureFrame(0)], analyzer);

    expect(expected.calibration).not.toBeNull();
    expect(await analyzeFrames([camera.captureFrame(0)], restored)).toEqual([expected]);
    expect(serialize(analyzer.exportState().profiles).length).toBeLessThan(40_000);
  });
});
