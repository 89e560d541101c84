import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS, systemClock } from '@nightdome/contracts';
import { randomLcg } from 'd3-random';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { createSyncApiClient } from '../../../../dev/stand-ins/sync-api-client.ts';
import {
  buildProductionServer,
  spawnProductionServer,
} from '../../../../test/support/server-process.ts';
import { createTemporaryDirectory, createTestEnvironment, startTestServer } from './test-server.ts';

const KILL_COUNT = 50;
const FRAMES_PER_RUN = 8;
const CREDENTIALS = { apiUser: 'pi', apiKey: 'key' };
/** On the equator at Greenwich, 20:00 to 04:00 UTC is night all year. */
const SITE = { lat: 0, lon: 0 };
const NIGHT_START_MS = (Math.floor(Date.now() / DAY_MS) - 2 + 20 / 24) * DAY_MS;

const getRandom = randomLcg(41);

function renderFrame() {
  const raw = { width: 160, height: 120, channels: 1 };
  const pixels = Uint8Array.from({ length: raw.width * raw.height }, () => 30 + 20 * getRandom());
  return sharp(pixels, { raw }).jpeg().toBuffer();
}

function countVideoFrames(video) {
  const options = '-v error -count_frames -show_entries stream=nb_read_frames -of csv=p=0 -';
  return Number(execFileSync('ffprobe', options.split(' '), { input: video }));
}

it(
  `loses and doubles no acknowledged frame over ${KILL_COUNT} kills`,
  { timeout: 10 * MINUTE_MS },
  async () => {
    const environment = createTestEnvironment(createTemporaryDirectory());
    onTestFinished(() => rmSync(environment.DATA_DIRECTORY, { recursive: true }));
    const setupServer = await startTestServer({ timeMs: Date.now(), environment });
    const owner = setupServer.createUser();
    const camera = setupServer.createCamera(owner, { ...SITE, ...CREDENTIALS });
    await setupServer.close();
    buildProductionServer();

    let server;
    onTestFinished(() => server.sendSignal('SIGKILL'));
    const fetchPath = (url) =>
      fetch(server.url + url.replace(environment.PUBLIC_URL, ''), {
        headers: { Authorization: `Bearer ${owner.token}` },
      });
    const fetchBytes = async (url) => Buffer.from(await (await fetchPath(url)).arrayBuffer());
    const fetchItems = async (url) => (await (await fetchPath(url)).json()).items;

    /** A product may be replaced between the two requests, but never served incomplete. */
    async function expectCompleteProducts() {
      const [night] = await fetchItems('/nights');
      for (const name of ['keogramUrl', 'startrailsUrl', 'timelapseUrl'].filter(
        (key) => night?.[key],
      )) {
        const reply = await fetchPath(night[name]);
        if (reply.status === 404) continue;
        const bytes = Buffer.from(await reply.arrayBuffer());
        if (name !== 'timelapseUrl') expect(bytes.subarray(-2).toString('hex')).toBe('ffd9');
        else
          expect(bytes.indexOf('mdat') - 4 + bytes.readUInt32BE(bytes.indexOf('mdat') - 4)).toBe(
            bytes.length,
          );
      }
    }

    const frames = [];
    let acknowledgedCount = 0;
    /** As a camera does, it sends a frame again until the server has acknowledged it. */
    async function uploadFrames(frameCount) {
      const client = createSyncApiClient({
        ...CREDENTIALS,
        serverUrl: server.url,
        cameraId: camera.id,
        clock: systemClock,
      });
      for (let index = 0; index < frameCount; index++) {
        const bytes = (frames[acknowledgedCount] ??= await renderFrame());
        const startMs = NIGHT_START_MS + acknowledgedCount * MINUTE_MS;
        await client.pushImage({ bytes, startMs, exposureMs: 10_000 });
        acknowledgedCount++;
      }
    }

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex++) {
      server = await spawnProductionServer(environment);
      await expectCompleteProducts();
      // Short runs end during an upload; long ones during frame processing or a product build.
      const lifetimeMs = getRandom() * (killIndex % 2 === 0 ? 120 : 1500);
      const uploads = uploadFrames(FRAMES_PER_RUN).catch((error) => error);
      await setTimeout(lifetimeMs);
      await server.sendSignal('SIGKILL');
      expect((await uploads)?.message ?? '').not.toContain('upload failed with');
      expect(server.errorEntries).toEqual([]);
    }

    server = await spawnProductionServer(environment);
    await uploadFrames(1);
    await expect
      .poll(() => fetchItems('/nights'), { timeout: 3 * MINUTE_MS, interval: 250 })
      .toMatchObject([{ imageCount: frames.length, isUpdating: false }]);
    const images = await fetchItems(`/cameras/${camera.id}/images?limit=500`);
    expect(images).toHaveLength(frames.length);
    for (const [index, { url }] of images.toReversed().entries()) {
      expect((await fetchBytes(url)).compare(frames[index])).toBe(0);
    }
    const [night] = await fetchItems('/nights');
    expect(countVideoFrames(await fetchBytes(night.timelapseUrl))).toBe(frames.length);
    expect(await server.sendSignal('SIGTERM')).toBe(0);
  },
);
