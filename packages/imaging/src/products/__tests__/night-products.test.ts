import {
  appendFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { HOUR_MS } from '@nightdome/contracts';
import { max, maxIndex, median, min, pairs, range } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { decodeFrame, encodeJpeg } from '../../frames/index.ts';
import { addProductFrame, buildNightProducts } from '../index.ts';
import {
  createSkyFrame,
  createTestDirectory,
  decodeVideo,
  probeVideo,
} from './product-fixtures.ts';

const START_MS = Date.parse('2026-01-15T21:00:00Z');
const VIENNA = { lat: 48.2, lon: 16.4, elevationM: 190 };

function createNight(options = {}) {
  const directory = createTestDirectory();
  const workspace = {
    workDirectory: path.join(directory, 'work'),
    site: null,
    ffmpegPath: 'ffmpeg',
    ...options,
  };
  const outputPaths = {
    keogram: path.join(directory, 'keogram.jpg'),
    startrails: path.join(directory, 'startrails.jpg'),
    timelapse: path.join(directory, 'timelapse.mp4'),
  };
  const frames = [];
  return {
    ...outputPaths,
    workspace,
    frames,
    async addFrame(
      index,
      frame = createSkyFrame({ shiftPx: index }),
      takenAtMs = START_MS + index * 30_000,
    ) {
      const file = { id: String(index), takenAtMs, filePath: path.join(directory, `${index}.jpg`) };
      writeFileSync(file.filePath, await encodeJpeg(frame));
      frames.push(file);
      await addProductFrame(workspace, file, frame);
    },
    buildProducts: (request) =>
      buildNightProducts(workspace, {
        frames,
        outputPaths,
        timeZone: 'UTC',
        encoderFailureCount: 0,
        ...request,
      }),
  };
}

async function readRow(filePath, y) {
  const { width, pixels } = await decodeFrame(filePath);
  return range(width).map((x) => pixels[(y * width + x) * 3]);
}

/** For each video frame, how far its first star has moved. */
function readStarShifts(videoPath) {
  return decodeVideo(videoPath).map((pixels) =>
    maxIndex(pairs(pixels.subarray(2010, 2200), (left, right) => left + right)),
  );
}

describe('timelapse', () => {
  it('uses frames of every size, at the commonest one', async () => {
    const night = createNight();
    await night.addFrame(0, createSkyFrame({ width: 400, height: 300 }));
    for (const index of range(1, 10)) await night.addFrame(index);
    const { products } = await night.buildProducts();

    expect(products.trailExclusions).toEqual([]);
    expect(probeVideo(night.timelapse)).toMatchObject({ frameCount: 10, width: 200, height: 150 });
    expect(await decodeFrame(night.startrails)).toMatchObject({ width: 200, height: 150 });
  });

  it('reduces 12 megapixels to H.264 that an iPhone plays, with the index first', async () => {
    const night = createNight();
    await night.addFrame(0, createSkyFrame({ width: 4056, height: 3040 }));
    await night.buildProducts();

    expect(probeVideo(night.timelapse)).toMatchObject({
      codec_name: 'h264',
      profile: 'Main',
      pix_fmt: 'yuv420p',
      level: 41,
      width: 1440,
      height: 1080,
    });
    const video = readFileSync(night.timelapse);
    expect(video.indexOf('moov')).toBeLessThan(video.indexOf('mdat'));
  });

  it('smooths an exposure step and alternating exposures', async () => {
    const night = createNight();
    const levels = [
      ...Array(14).fill(60),
      ...Array(14).fill(84),
      ...range(20).map((index) => (index % 2 ? 84 : 64)),
    ];
    for (const [index, level] of levels.entries())
      await night.addFrame(index, createSkyFrame({ level }));
    await night.buildProducts();

    const videoLevels = decodeVideo(night.timelapse).map((pixels) => median(pixels));
    expect(
      max(pairs(videoLevels, (earlier, later) => Math.abs(later - earlier))),
    ).toBeLessThanOrEqual(5);
    expect(videoLevels[27]).toBeCloseTo(84, -0.7);
  });

  it('puts a late backlog in order without reading the frames of unaffected segments', async () => {
    const night = createNight();
    const lateIndices = range(65, 85);
    for (const index of range(150)) if (!lateIndices.includes(index)) await night.addFrame(index);
    await night.buildProducts();
    for (const { filePath } of night.frames.slice(1)) rmSync(filePath);
    for (const index of lateIndices.reverse()) await night.addFrame(index);

    expect((await night.buildProducts()).skippedFrames).toEqual([]);
    expect(readStarShifts(night.timelapse)).toEqual(range(150));
  });

  it('inserts a single late frame into an encoded segment, in bounded steps', async () => {
    const night = createNight();
    for (const index of [0, 1, 2, 4, 5, 6]) await night.addFrame(index);
    await night.buildProducts();
    await night.addFrame(3);

    expect(await night.buildProducts({ maxDecodeCount: 4 })).toBeNull();
    expect((await night.buildProducts({ maxDecodeCount: 4 })).products.frames).toHaveLength(7);
    expect(readStarShifts(night.timelapse)).toEqual(range(7));
  });

  it('reports a missing ffmpeg, still writes the images, and keeps the spool bounded', async () => {
    const night = createNight({ ffmpegPath: '/nonexistent/ffmpeg' });
    for (const index of range(65)) await night.addFrame(index);
    expect(readdirSync(path.join(night.workspace.workDirectory, 'spool'))).toHaveLength(5);

    expect((await night.buildProducts()).products.timelapseError.code).toBe('encoderMissing');
    expect([night.keogram, night.startrails, night.timelapse].map(existsSync)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('star trails', () => {
  it('use every starry frame of a bright sky, but not equally bright twilight or a flash', async () => {
    const night = createNight();
    for (const index of range(101)) {
      await night.addFrame(
        index,
        createSkyFrame({ shiftPx: index, hasStars: index >= 10, level: index === 50 ? 150 : 56 }),
      );
    }
    const { products } = await night.buildProducts();

    expect(products.trailExclusions).toEqual([
      { id: '50', reason: 'flash' },
      ...range(10).map((index) => ({ id: String(index), reason: 'noStars' })),
    ]);
    expect(min((await readRow(night.startrails, 10)).slice(20, 111))).toBeGreaterThan(230);
    expect(max(await readRow(night.startrails, 3))).toBeLessThan(60);
  });

  it('leave out a lamp that lights one corner of the first frame', async () => {
    const night = createNight();
    const litFrame = createSkyFrame();
    for (const y of range(100, 150)) litFrame.pixels.fill(200, y * 600, y * 600 + 120);
    await night.addFrame(0, litFrame);
    for (const index of range(1, 8)) await night.addFrame(index);

    expect((await night.buildProducts()).products.trailExclusions).toEqual([
      { id: '0', reason: 'flash' },
    ]);
    expect(max(await readRow(night.startrails, 147))).toBeLessThan(60);
  });

  it('leave out frames with the Sun above nautical twilight when the site is known', async () => {
    const night = createNight({ site: VIENNA });
    for (const index of range(3))
      await night.addFrame(index, undefined, Date.parse('2026-01-15T16:15:00Z') + index * HOUR_MS);
    expect((await night.buildProducts()).products.trailExclusions).toEqual([
      { id: '0', reason: 'twilight' },
    ]);
  });
});

describe('keogram', () => {
  it('gives equal widths to an hour at 10 s, an empty hour and an hour at 60 s', async () => {
    const night = createNight();
    const offsetsMs = [...range(0, HOUR_MS, 10_000), ...range(2 * HOUR_MS, 3 * HOUR_MS, 60_000)];
    for (const [index, offsetMs] of offsetsMs.entries()) {
      const frame = createSkyFrame({
        width: 32,
        height: 24,
        hasStars: false,
        level: offsetMs < HOUR_MS ? 100 : 200,
      });
      await night.addFrame(index, frame, START_MS + offsetMs);
    }
    await night.buildProducts();

    const row = (await readRow(night.keogram, 360)).map((value) => Math.round(value / 100));
    expect(row).toEqual([1, 0, 2].flatMap((value) => Array(640).fill(value)));
  });
});

describe('working state', () => {
  it('survives torn writes and a repeated frame', async () => {
    const night = createNight();
    const { workDirectory } = night.workspace;
    for (const index of range(3)) await night.addFrame(index);
    truncateSync(path.join(workDirectory, 'spool/1-200x150.yuv'), 100);
    appendFileSync(path.join(workDirectory, 'keogram-columns.rgb'), 'torn');
    appendFileSync(path.join(workDirectory, 'frames.ndjson'), '\n{"id":"3","take');
    for (const index of range(2, 6)) await night.addFrame(index);
    await night.buildProducts();

    expect(readStarShifts(night.timelapse)).toEqual(range(6));
    expect(new Set(await readRow(night.keogram, 2))).toEqual(new Set([56]));
  });

  it('skips a frame whose file is needed again but has vanished', async () => {
    const night = createNight();
    for (const index of range(4)) await night.addFrame(index);
    rmSync(night.frames[0].filePath);

    expect((await night.buildProducts()).skippedFrames).toEqual([
      { id: '0', reason: 'unreadable' },
    ]);
    expect(readStarShifts(night.timelapse)).toEqual([1, 2, 3]);
  });
});
