import { createIdealLens } from '@nightdome/astronomy';
import { EMPTY_FRAME_REPORT, formatTimestamp, HOUR_MS } from '@nightdome/contracts';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createFisheyeLens, createSkySimulator } from '../../../../../../dev/simulator/index.ts';
import {
  createTestJpeg,
  startTestServer,
  TEST_TIME_MS,
  VIENNA,
} from '../../../__tests__/test-server.ts';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
  user = server.createUser();
});
afterAll(() => server.close());

async function getJson(path) {
  return (await user.client.get(path).expect(200)).body;
}

async function ingestReport(camera, takenAtMs, azimuthOffsetDeg) {
  const calibration = {
    lens: { ...createIdealLens(96, 72), azimuthOffsetDeg },
    zenith: { x: 48, y: 36 },
    matchedStarCount: 50,
    rmsDeg: 0.05,
    solvedAt: formatTimestamp(takenAtMs),
  };
  const bytes = await createTestJpeg(azimuthOffsetDeg);
  await server.ingestFrame(camera, {
    takenAtMs,
    bytes,
    report: { ...EMPTY_FRAME_REPORT, calibration },
  });
  await server.runPendingWork();
}

it('serves nulls before the first frame', async () => {
  const camera = server.createCamera(user);

  expect(await getJson(`/cameras/${camera.id}/sky-now`)).toMatchObject({
    measuredAt: null,
    starCount: null,
    cloudPct: null,
    calibration: null,
    flatField: { state: 'waiting' },
  });
});

it('calibrates a camera from one starry frame', async () => {
  const camera = server.createCamera(user);
  const simulator = createSkySimulator({
    site: VIENNA,
    lens: createFisheyeLens(640, 480, { azimuthOffsetDeg: 100 }),
  });

  await server.ingestFrame(camera, {
    bytes: await simulator.renderJpeg({ startMs: TEST_TIME_MS, exposureMs: 10_000 }),
  });
  await server.runPendingWork();

  const skyNow = await getJson(`/cameras/${camera.id}/sky-now`);
  expect(skyNow.azimuthOffsetDeg).toBeCloseTo(100, 1);
  expect(skyNow.starCount).toBeGreaterThan(100);
  expect(skyNow.cloudPct).toBeLessThan(15);
  expect((await getJson(`/cameras/${camera.id}`)).azimuthOffsetDeg).toBe(skyNow.azimuthOffsetDeg);
});

it('does not let a backlog frame replace a newer report', async () => {
  const camera = server.createCamera(user);

  await ingestReport(camera, TEST_TIME_MS - 2 * HOUR_MS, 10);
  await ingestReport(camera, TEST_TIME_MS, 20);
  await ingestReport(camera, TEST_TIME_MS - HOUR_MS, 30);

  expect(await getJson(`/cameras/${camera.id}/sky-now`)).toMatchObject({
    measuredAt: formatTimestamp(TEST_TIME_MS),
    azimuthOffsetDeg: 20,
  });
  expect((await getJson(`/cameras/${camera.id}`)).azimuthOffsetDeg).toBe(20);
});
