import { cpSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createSyncApiClient } from '../../../../dev/stand-ins/sync-api-client.ts';
import { createTemporaryDirectory, createTestJpeg, startTestServer } from './test-server.ts';

/** One data directory for each release: two cameras that saw a fireball in a night of three frames. */
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const NEXT_EVENING_MS = Date.parse('2026-01-18T20:00:00Z');

it.each(readdirSync(FIXTURE_DIRECTORY))('opens the data of release %s whole', async (release) => {
  const environment = { DATA_DIRECTORY: createTemporaryDirectory() };
  onTestFinished(() => rmSync(environment.DATA_DIRECTORY, { recursive: true }));
  cpSync(path.join(FIXTURE_DIRECTORY, release), environment.DATA_DIRECTORY, { recursive: true });
  const server = await startTestServer({ timeMs: NEXT_EVENING_MS, environment });
  onTestFinished(server.close);
  const { client } = server.createUser('owner@example.com');
  const getBody = async (url) => (await client.get(url).expect(200)).body;

  const { items: cameras } = await getBody('/cameras');
  expect(cameras).toMatchObject([
    { name: 'Garden', publicPage: true },
    { name: 'Roof', publicPage: false },
  ]);
  const cameraId = cameras[0].id;
  const { items: images } = await getBody(`/cameras/${cameraId}/images`);
  const { items: nights } = await getBody(`/nights?cameraId=${cameraId}`);
  const { items: events } = await getBody(`/events?cameraId=${cameraId}`);
  expect(images).toHaveLength(3);
  expect(nights).toMatchObject([{ date: '2026-01-17', imageCount: 3, meteorCount: 1 }]);
  expect(await getBody(`/cameras/${cameraId}/readings/latest`)).toMatchObject({
    reading: { tempC: -1 },
  });
  expect(await getBody(`/fireballs/${events[0].fireballId}`)).toMatchObject({
    status: 'solved',
    endHeightKm: expect.closeTo(32, -1),
  });

  const { timelapseUrl, keogramUrl, startrailsUrl } = nights[0];
  const frameUrls = images.flatMap(({ url, thumbUrl }) => [url, thumbUrl]);
  for (const url of [timelapseUrl, keogramUrl, startrailsUrl, events[0].imageUrl, ...frameUrls]) {
    expect((await fetch(url)).status).toBe(200);
  }

  const credentials = { cameraId, apiUser: 'garden', apiKey: 'garden-key' };
  await createSyncApiClient({
    ...credentials,
    serverUrl: server.url,
    clock: server.clock,
  }).pushImage({
    bytes: await createTestJpeg(),
    startMs: NEXT_EVENING_MS - 10_000,
    exposureMs: 10_000,
  });
  expect((await getBody(`/cameras/${cameraId}`)).status).toBe('online');
});
