import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { formatTimestamp } from '@nightdome/contracts';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import {
  createFisheyeLens,
  createMeteor,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../../../../../dev/simulator/index.ts';
import { createTemporaryDirectory } from '../../../__tests__/test-server.ts';
import { analyzeImages } from '../../../commands/analyze-images.ts';

const CAPELLA = { raDeg: 79.172, decDeg: 45.998 };
const directory = createTemporaryDirectory();
const entry = { file: 'night.jpg', takenAt: formatTimestamp(DARK_NIGHT_MS), exposureMs: 10_000 };

function analyzeManifest(manifest, prefix = '') {
  const manifestFile = path.join(directory, 'manifest.json');
  writeFileSync(manifestFile, prefix + JSON.stringify(manifest));
  return analyzeImages(manifestFile);
}

beforeAll(async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const meteor = createMeteor({
    startMs: DARK_NIGHT_MS + 1000,
    from: { azimuthDeg: 20, altitudeDeg: 60 },
    to: { azimuthDeg: 60, altitudeDeg: 40 },
    durationMs: 600,
    peakMagnitude: -5,
  });
  const simulator = createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(640, 480, { isMirrored: true }),
    transients: [meteor],
  });
  writeFileSync(
    path.join(directory, entry.file),
    await simulator.renderJpeg({ startMs: DARK_NIGHT_MS, exposureMs: entry.exposureMs }),
  );
});
afterAll(() => rmSync(directory, { recursive: true }));

it('gives the calibration, the stars in J2000 and the detections of each file', async () => {
  const {
    frames: [frame],
  } = await analyzeManifest({ site: { ...DARK_SITE, elevationM: null }, files: [entry] }, '\uFEFF');

  expect(frame.calibration).toMatchObject({
    isMirrored: true,
    zenith: { x: expect.closeTo(319.5, 0), y: expect.closeTo(239.5, 0) },
  });
  expect(
    Math.min(
      ...frame.stars.map(({ raDeg, decDeg }) =>
        Math.hypot(raDeg - CAPELLA.raDeg, decDeg - CAPELLA.decDeg),
      ),
    ),
  ).toBeLessThan(0.1);
  expect(frame.detections).toMatchObject([{ type: 'meteor' }]);
});

it('counts stars but gives no angles without site and time', async () => {
  const {
    frames: [frame],
  } = await analyzeManifest({ site: null, files: [{ ...entry, takenAt: null, exposureMs: null }] });

  expect(frame).toMatchObject({
    calibration: null,
    skyBrightness: null,
    starCount: frame.stars.length,
  });
  expect(frame.stars[100]).toMatchObject({ raDeg: null, decDeg: null });
});

it.each([
  [{ ...entry, takenAt: '2026-01-17T23:00:00' }, /Z or an offset\s+→ at files\[0\]\.takenAt/],
  [{ ...entry, file: 'missing.jpg' }, /Cannot decode files\[0\], missing\.jpg/],
])('names the cause of an unusable entry', async (file, message) => {
  await expect(analyzeManifest({ site: DARK_SITE, files: [file] })).rejects.toThrow(message);
});
