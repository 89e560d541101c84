import { MINUTE_MS } from '@nightdome/contracts';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import {
  captureFireball,
  createSiteSimulator,
  FIREBALL_PATH,
  FIREBALL_SITES,
} from '../../../../../../dev/seed/fireball-scene.ts';
import { createFireball } from '../../../../../../dev/simulator/index.ts';
import { createSyncApiClient } from '../../../../../../dev/stand-ins/sync-api-client.ts';
import { startTypeBCamera } from '../../../../../../dev/stand-ins/type-b-camera.ts';
import { startTestServer } from '../../../__tests__/test-server.ts';

const FRAME_SIZE_PX = 640;
const FRAME_INTERVAL_MS = 30_000;
const EXPOSURE_MS = 20_000;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getSolvedFireball(user, camera) {
  const { items: events } = (await user.client.get('/events').query({ cameraId: camera.id })).body;
  expect(events).toMatchObject([{ type: 'meteor' }]);
  const { body: fireball } = await user.client.get(`/account/fireballs/${events[0].fireballId}`);
  expect(fireball).toMatchObject({ status: 'solved', fallArea: { type: 'Polygon' } });
  expect(Math.abs(fireball.startHeightKm - FIREBALL_PATH.start.heightKm)).toBeLessThan(1);
  expect(Math.abs(fireball.endHeightKm - FIREBALL_PATH.end.heightKm)).toBeLessThan(1);
  return fireball;
}

it('measures heights and speed from rendered subframes, through agent, upload and solver', async () => {
  const user = server.createUser();
  const cameras = FIREBALL_SITES.map((site) =>
    server.createCamera(user, { ...site, kind: 'own', deviceId: site.name, inNetwork: true }),
  );
  const capture = {
    startMs: server.clock.timeMs - 10 * MINUTE_MS,
    frameSizePx: FRAME_SIZE_PX,
    exposureMs: 1000,
  };
  for (const camera of cameras) await captureFireball(server, camera, capture);
  await server.runPendingWork();

  const { speedKmS, cameraIds } = await getSolvedFireball(user, cameras[0]);
  expect(cameraIds).toHaveLength(3);
  expect(Math.abs(speedKmS / FIREBALL_PATH.speedKmS - 1)).toBeLessThan(0.05);
});

it('solves a fireball in the long exposures of a Type A and a Type B camera, with no speed', async () => {
  const user = server.createUser();
  const transients = [
    createFireball({
      ...FIREBALL_PATH,
      startMs: server.clock.timeMs + 2 * FRAME_INTERVAL_MS - 12_000,
    }),
  ];
  const simulators = FIREBALL_SITES.slice(0, 2).map((site) =>
    createSiteSimulator(site, FRAME_SIZE_PX),
  );
  const renderFrame = async (index, endMs) => {
    const timing = { startMs: endMs - EXPOSURE_MS, exposureMs: EXPOSURE_MS };
    return { ...timing, bytes: await simulators[index].renderJpeg({ ...timing, transients }) };
  };

  const credentials = { apiUser: 'lienz', apiKey: 'lienz-key' };
  const typeA = server.createCamera(user, {
    ...FIREBALL_SITES[0],
    ...credentials,
    inNetwork: true,
  });
  const syncClient = createSyncApiClient({
    ...credentials,
    serverUrl: server.url,
    cameraId: typeA.id,
    clock: server.clock,
  });
  const typeB = await startTypeBCamera();
  onTestFinished(() => typeB.close());
  typeB.publishImage((await renderFrame(1, server.clock.timeMs)).bytes, server.clock.timeMs);
  await user.client
    .post('/cameras')
    .send({ ...FIREBALL_SITES[1], kind: 'typeB', imageUrl: typeB.imageUrl, inNetwork: true })
    .expect(201);

  for (let frameIndex = 0; frameIndex < 3; frameIndex++) {
    const endMs = server.clock.timeMs + FRAME_INTERVAL_MS;
    typeB.publishImage((await renderFrame(1, endMs)).bytes, endMs);
    await server.advanceTime(FRAME_INTERVAL_MS);
    await syncClient.pushImage(await renderFrame(0, endMs));
  }
  await server.runPendingWork();

  expect(await getSolvedFireball(user, typeA)).toMatchObject({ speedKmS: null, orbit: null });
});
