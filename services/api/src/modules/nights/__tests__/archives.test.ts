import {
  existsSync,
  mkdirSync,
  readdirSync,
  symlinkSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { range } from 'd3-array';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../../../__tests__/test-server.ts';
import { buildNightProducts } from '../../../commands/build-night-products.ts';
import { importImages } from '../../../commands/import-images.ts';
import { parseFileNameTime } from '../archive/file-name-time.ts';
import { scanArchive } from '../archive/scan-archive.ts';
import {
  createFailingEncoder,
  createOwner,
  createSkyJpeg,
  createTestDirectory,
  finishBuilds,
  getUrlFilePath,
  probeVideo,
} from './night-fixtures.ts';

beforeEach(() => void vi.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => void vi.unstubAllEnvs());

function writeArchiveFile(directory, file, bytes = 'not decoded', modifiedAt = undefined) {
  const filePath = path.join(directory, file);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, bytes);
  if (modifiedAt) utimesSync(filePath, new Date(modifiedAt), new Date(modifiedAt));
}

/** Ten frames, of which the fourth is empty and the seventh is cut in half. */
async function createDamagedArchive(size = {}) {
  const directory = createTestDirectory();
  for (const index of range(10)) {
    const jpeg = await createSkyJpeg({ shiftPx: index, ...size });
    const length = { 3: 0, 6: jpeg.length / 2 }[index];
    writeArchiveFile(directory, `image-20260115220${index}00.jpg`, jpeg.subarray(0, length));
  }
  return directory;
}

async function scanTimes(directory) {
  const { frames, ...rest } = await scanArchive(directory, 'Europe/Vienna');
  return {
    frames: frames.map(({ file, takenAtMs }) => [
      path.basename(file),
      new Date(takenAtMs).toISOString().slice(0, 16),
    ]),
    ...rest,
  };
}

describe('parseFileNameTime', () => {
  it('reads back any time in either naming scheme', () => {
    fc.assert(
      fc.property(fc.nat(2 ** 32), fc.boolean(), (seconds, isStampedAtEnd) => {
        const [date, time] = new Date(seconds * 1000)
          .toISOString()
          .slice(0, 19)
          .replace(/[-:]/g, '')
          .split('T');
        const name = isStampedAtEnd ? `ccd12_${date}_${time}.png` : `image-${date}${time}.JPG`;
        expect(parseFileNameTime(name)).toEqual({ wallClockMs: seconds * 1000, isStampedAtEnd });
      }),
      { seed: 1 },
    );
  });

  it('gives null or the stated digits for a mutated name', () => {
    const name = 'image-20260228235959.jpg';
    fc.assert(
      fc.property(
        fc.nat(name.length),
        fc.nat(2),
        fc.stringMatching(/^[0-9_.a-]{0,2}$/),
        (index, length, text) => {
          const mutatedName = name.slice(0, index) + text + name.slice(index + length);
          const time = parseFileNameTime(mutatedName);
          const digits = time
            ? new Date(time.wallClockMs).toISOString().replace(/\D/g, '').slice(0, 14)
            : '';
          expect(mutatedName.replaceAll('_', '')).toContain(digits);
        },
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('scanArchive', () => {
  it('finds only the frames of nested archives', async () => {
    const directory = createTestDirectory();
    for (const file of [
      '20260115/image-20260116001000.JPG',
      '20260115/._image-20260116001000.JPG',
      '20260115/thumbnails/image-20260116001000.JPG',
      '20260115/@eaDir/image-20260116001000.JPG',
      '20260115/keogram/keogram-20260115.jpg',
      '20260115/allsky-20260115.mp4',
      'ccd_4f/exposures/20260115/night/15_23/ccd1_20260115_235000.png',
      'ccd_4f/timelapse/20260115/allsky-startrail_ccd1_20260115_night.jpg',
      'ccd_4f/panoramas/panorama_ccd1_20260115_235000.jpg',
      'latest.jpg',
    ]) {
      writeArchiveFile(directory, file);
    }
    symlinkSync(directory, path.join(directory, '20260115/loop'));
    expect(await scanTimes(directory)).toMatchObject({
      frames: [
        ['ccd1_20260115_235000.png', '2026-01-15T22:50'],
        ['image-20260116001000.JPG', '2026-01-15T23:10'],
      ],
      skippedFiles: [],
    });
  });

  it('falls back to EXIF and then to a plausible file time', async () => {
    const directory = createTestDirectory();
    const addExif = async (tags) =>
      sharp(await createSkyJpeg())
        .withExif({ IFD2: { DateTimeOriginal: '2026:01:15 22:00:00', ...tags } })
        .toBuffer();
    writeArchiveFile(directory, 'local.jpg', await addExif({}));
    writeArchiveFile(directory, 'offset.jpg', await addExif({ OffsetTimeOriginal: '-01:00' }));
    writeArchiveFile(directory, 'plain.jpg', undefined, '2026-01-15T22:00:00Z');
    writeArchiveFile(directory, 'copied.jpg', undefined, '2026-06-01T00:00:00Z');
    writeArchiveFile(directory, 'image-19700101000500.jpg');
    expect(await scanTimes(directory)).toMatchObject({
      frames: [
        ['local.jpg', '2026-01-15T21:00'],
        ['plain.jpg', '2026-01-15T22:00'],
        ['offset.jpg', '2026-01-15T23:00'],
      ],
      skippedFiles: [
        { file: 'image-19700101000500.jpg', reason: 'implausibleTime' },
        { file: 'copied.jpg', reason: 'implausibleTime' },
      ],
    });
  });

  it('resolves the repeated hour by file times, and names the frames that it cannot', async () => {
    const directory = createTestDirectory();
    writeArchiveFile(directory, 'image-20261025021000.jpg', undefined, '2026-10-25T01:10:40Z');
    writeArchiveFile(directory, 'image-20261025023000.jpg', undefined, '2026-10-25T00:30:40Z');
    writeArchiveFile(directory, 'image-20261025025000.jpg', undefined, '2026-12-01T00:00:00Z');
    expect(await scanTimes(directory)).toMatchObject({
      frames: [
        ['image-20261025023000.jpg', '2026-10-25T00:30'],
        ['image-20261025025000.jpg', '2026-10-25T00:50'],
        ['image-20261025021000.jpg', '2026-10-25T01:10'],
      ],
      ambiguousFiles: ['image-20261025025000.jpg'],
    });
  });
});

describe('build-night-products', () => {
  it('skips damaged files with reasons, ignores a thumbnail, and evens out odd sizes', async () => {
    const directory = await createDamagedArchive({ width: 101, height: 75 });
    writeArchiveFile(directory, 'thumbnail.jpg', await createSkyJpeg({ width: 33, height: 25 }));
    const outputDirectory = path.join(directory, 'new/output');

    expect(await buildNightProducts(directory, { outputDirectory })).toMatchObject({
      imageCount: 8,
      skippedFiles: [
        { file: 'image-20260115220300.jpg', reason: 'empty' },
        { file: 'image-20260115220600.jpg', reason: 'corrupt' },
      ],
    });
    expect(readdirSync(outputDirectory)).toEqual([
      'keogram.jpg',
      'startrails.jpg',
      'timelapse.mp4',
    ]);
    expect(probeVideo(path.join(outputDirectory, 'timelapse.mp4'))).toMatchObject({
      frameCount: 8,
      width: 100,
      height: 74,
    });
  });

  it('retries a killed encoder smaller, and names the cause when there is none', async () => {
    const directory = await createDamagedArchive();
    const videoPath = path.join(directory, 'timelapse.mp4');
    vi.stubEnv('FFMPEG_PATH', '/nonexistent/ffmpeg');
    await expect(buildNightProducts(directory, { outputDirectory: directory })).rejects.toThrow(
      'ffmpeg not found',
    );
    expect(existsSync(videoPath)).toBe(false);

    vi.stubEnv('FFMPEG_PATH', createFailingEncoder(directory, '200x150'));
    await buildNightProducts(directory, { outputDirectory: directory });
    expect(probeVideo(videoPath)).toMatchObject({ frameCount: 8, height: 100 });
  });

  it('names the cause of unusable input', async () => {
    const outputDirectory = createTestDirectory();
    await expect(buildNightProducts('/nonexistent', { outputDirectory })).rejects.toThrow(
      'is not a directory',
    );
    await expect(buildNightProducts(outputDirectory, { outputDirectory })).rejects.toThrow(
      'contains no JPEG',
    );
    await expect(buildNightProducts(outputDirectory, { outputDirectory, lat: 48 })).rejects.toThrow(
      '--lat and --lon',
    );
    writeArchiveFile(outputDirectory, 'frame.jpg');
    await expect(buildNightProducts(outputDirectory, { outputDirectory })).rejects.toThrow(
      'frame.jpg, was skipped as corrupt',
    );
  });
});

describe('import-images', () => {
  it('adds an archive beside a running server, once, and lists damaged files in the night', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const owner = createOwner(server, new Date(Date.now() + 600_000).toISOString());
    const options = { cameraId: owner.camera.id };
    const directory = await createDamagedArchive();
    vi.stubEnv('DATA_DIRECTORY', server.dataDirectory).stubEnv('MIN_FREE_DISK_MB', '1');

    await expect(importImages(directory, { cameraId: 'unknown' })).rejects.toThrow(
      'No camera has the id',
    );
    expect(await importImages(directory, options)).toMatchObject({
      importedCount: 9,
      skippedFiles: [{ reason: 'empty' }],
    });
    expect(await importImages(directory, options)).toMatchObject({
      importedCount: 0,
      duplicateCount: 9,
    });
    await finishBuilds(server);

    const night = await owner.getNight();
    expect(night).toMatchObject({
      date: '2026-01-15',
      imageCount: 8,
      timeline: { startAt: '2026-01-15T21:00:00.000Z' },
      report: {
        skippedFrames: [
          { reason: 'empty', count: 1 },
          { reason: 'corrupt', count: 1 },
        ],
      },
    });
    expect(probeVideo(getUrlFilePath(server, night.timelapseUrl)).frameCount).toBe(8);
    expect(readdirSync(directory)).toHaveLength(10);
  });

  it('keeps equal files of different times, but not a frame that the camera uploaded', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const { camera } = createOwner(server, '2026-01-16T08:00:00Z');
    const [uploadedJpeg, repeatedJpeg] = await Promise.all(
      [0, 1].map((shiftPx) => createSkyJpeg({ shiftPx })),
    );
    await server.ingestFrame(camera, { bytes: uploadedJpeg });
    const directory = createTestDirectory();
    for (const [index, jpeg] of [uploadedJpeg, repeatedJpeg, repeatedJpeg].entries()) {
      writeArchiveFile(directory, `image-20260115120${index}00.jpg`, jpeg);
    }
    vi.stubEnv('DATA_DIRECTORY', server.dataDirectory).stubEnv('MIN_FREE_DISK_MB', '1');

    expect(await importImages(directory, { cameraId: camera.id })).toMatchObject({
      importedCount: 2,
      duplicateCount: 1,
    });
  });
});
