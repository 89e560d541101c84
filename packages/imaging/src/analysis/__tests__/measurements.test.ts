import { CLOUD_GRID_SIZE, frameReportSchema } from '@nightdome/contracts';
import { max, mean, range } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addRandomDots, analyzeFrames, createCamera } from './simulated-camera.ts';

const camera = createCamera({ fwhmPx: 2.2, skyBrightness: 20.8 });

describe('photometry', () => {
  it.each(['srgb8', 'linear16'])(
    'measures sky brightness and FWHM of a %s frame',
    async (format) => {
      const [{ measurements }] = await analyzeFrames([camera.captureFrame(0, { format })]);

      expect(Math.abs(measurements.skyBrightness - camera.getTruth(0).skyBrightness)).toBeLessThan(
        0.2,
      );
      expect(Math.abs(measurements.starFwhmPx / 2.2 - 1)).toBeLessThan(0.1);
      expect(measurements.cloudPct).toBeLessThan(10);
    },
  );

  it('reads the same linear signal 0.75 mag darker at twice the exposure', async () => {
    const request = { format: 'linear16', exposureMs: 10_000, gain: 2 };
    const relabelled = { ...camera.captureFrame(1, request), exposureMs: 20_000 };
    const doubled = camera.captureFrame(2, { ...request, exposureMs: 20_000 });

    const reports = await analyzeFrames([camera.captureFrame(0, request), relabelled, doubled]);

    const [first, sameSignal, sameSky] = reports.map(
      ({ measurements }) => measurements.skyBrightness,
    );
    expect(sameSignal - first).toBeCloseTo(0.75, 1);
    expect(sameSky).toBeCloseTo(first, 1);
  });

  it('learns the vignetting from an hour of clear frames', async () => {
    const getFalloffPct = async (vignetting) => {
      const { captureFrame } = createCamera({ vignetting });
      const reports = await analyzeFrames(
        range(12).map((index) => captureFrame(5 * index, { format: 'linear16', channelCount: 1 })),
      );
      expect(reports[5].flatField).toEqual({
        state: 'learning',
        progressPct: 50,
        edgeFalloffPct: null,
      });
      return reports[11].flatField.edgeFalloffPct;
    };

    expect(await getFalloffPct(0)).toBeLessThan(8);
    expect(Math.abs((await getFalloffPct(0.6)) - 36)).toBeLessThan(8);
  });
});

describe('hot pixels', () => {
  it('are not counted as stars under overcast, and are repaired once they are known', async () => {
    const hotCamera = createCamera({
      hotPixelCount: 200,
      cloud: { coverPct: 100 },
      hasTrees: false,
    });
    const inputs = [0, 5, 10, 15].map((minute) => hotCamera.captureFrame(minute));
    const { frame: cleanFrame } = createCamera({
      cloud: { coverPct: 100 },
      hasTrees: false,
    }).captureFrame(15);
    const offsets = hotCamera.hotPixels
      .filter(({ x, y }) => Math.hypot(x - 280, y - 240) < 220)
      .map(({ x, y }) => 3 * (y * cleanFrame.width + x));
    const getHotShare = ({ frame }) =>
      mean(offsets, (offset) => frame.pixels[offset] - cleanFrame.pixels[offset] > 20);

    const reports = await analyzeFrames(inputs);

    for (const { measurements } of reports)
      expect(measurements).toMatchObject({ starCount: 0, cloudPct: 100 });
    expect(getHotShare(inputs[0])).toBeGreaterThan(0.95);
    expect(getHotShare(inputs[3])).toBeLessThan(0.03);
  });

  it('are recognised by standing still when they are as wide as stars', async () => {
    const { captureFrame } = createCamera({ cloud: { coverPct: 100 } });

    const reports = await analyzeFrames(
      [0, 5, 10, 15].map((minute) => addRandomDots({ ...captureFrame(minute), site: null }, 30, 2)),
    );

    expect(reports[0].measurements.starCount).toBeGreaterThan(20);
    expect(reports[3].measurements.starCount).toBeLessThan(5);
  });
});

describe('cloud cover', () => {
  it.each([
    ['night', 1],
    ['day', 720],
  ])('locates broken cloud by %s', async (_period, minute) => {
    const lens = { azimuthOffsetDeg: 70, isMirrored: true };
    const cloudyCamera = createCamera({ lens, cloud: { coverPct: 50 } });
    const input = cloudyCamera.captureFrame(minute);

    const [, { measurements, cloudGrid }] = await analyzeFrames([
      createCamera({ lens }).captureFrame(0),
      input,
    ]);

    const cellErrors = cloudGrid.cells.map((cloudPct, index) => {
      const east = 0.5 - ((index % CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE;
      const north = 0.5 - (Math.floor(index / CLOUD_GRID_SIZE) + 0.5) / CLOUD_GRID_SIZE;
      const direction = {
        azimuthDeg: (180 / Math.PI) * Math.atan2(east, north),
        altitudeDeg: 90 - 180 * Math.hypot(east, north),
      };
      return cloudPct === null
        ? null
        : Math.abs(cloudPct - 100 * cloudyCamera.getCloudOpacity(direction, input.takenAtMs));
    });
    expect(cloudGrid.isOriented).toBe(true);
    expect(mean(cellErrors)).toBeLessThan(28);
    expect(Math.abs(measurements.cloudPct - cloudyCamera.getTruth(minute).cloudPct)).toBeLessThan(
      15,
    );
  });

  it('counts an even veil that dims all stars by two magnitudes', async () => {
    const request = { format: 'linear16', exposureMs: 20_000, gain: 2 };
    const veiled = { ...camera.captureFrame(1, { ...request, gain: 0.3 }), gain: 2 };

    const [, { measurements }] = await analyzeFrames([camera.captureFrame(0, request), veiled]);

    expect(measurements.cloudPct).toBeGreaterThan(75);
  });

  it('tells day from night without site and time', async () => {
    const unknown = { site: null, takenAtMs: null, exposureWindow: null, exposureMs: null };

    const [night, day] = await analyzeFrames(
      [0, 720].map((minute) => ({ ...camera.captureFrame(minute), ...unknown })),
    );

    expect(night.measurements.starCount).toBeGreaterThan(100);
    expect(day.measurements.starCount).toBeNull();
    expect(max([night, day], ({ measurements }) => measurements.cloudPct ?? 100)).toBeLessThan(25);
  });
});

it('gives a valid report for any frame', async () => {
  const inputs = [camera.captureFrame(0), camera.captureFrame(720)];
  const size = fc.integer({ min: 1, max: 150 });
  const pattern = fc.array(fc.nat(0xffff), { minLength: 1, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(
      size,
      size,
      fc.constantFrom(1, 3),
      fc.boolean(),
      pattern,
      fc.nat(1),
      async (width, height, channelCount, isDeep, samples, inputIndex) => {
        const pixels = new (isDeep ? Uint16Array : Uint8Array)(width * height * channelCount).map(
          (_sample, index) => samples[index % samples.length],
        );
        const [report] = await analyzeFrames([
          { ...inputs[inputIndex], frame: { width, height, channelCount, pixels } },
        ]);
        expect(frameReportSchema.parse(report).calibration).toBeNull();
      },
    ),
    { seed: 1, numRuns: 60 },
  );
});
