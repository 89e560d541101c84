import { readdirSync } from 'node:fs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { afterAll, beforeEach, expect, it } from 'vitest';
import {
  createTestDetection,
  startTestServer,
  TEST_TIME_MS,
} from '../../../__tests__/test-server.ts';
import { getMediaPath } from '../../media/media-files.ts';
import { recordEvent } from '../record-event.ts';

const server = await startTestServer({ timeMs: TEST_TIME_MS + 6 * HOUR_MS });
const owner = server.createUser();
afterAll(() => server.close());

let camera;
beforeEach(() => {
  camera = server.createCamera(owner);
});

function recordAt(minute, fields = {}) {
  const detection = createTestDetection(TEST_TIME_MS + minute * MINUTE_MS, fields);
  return recordEvent(server.context, camera, detection, Buffer.from(`crop ${minute}`));
}

function recordAurora(minute, confidence = 0.6) {
  return recordAt(minute, { type: 'aurora', confidence, track: [], startPx: null, endPx: null });
}

async function listEvents(query = {}) {
  return (
    await owner.client
      .get('/events')
      .query({ cameraId: camera.id, ...query })
      .expect(200)
  ).body;
}

async function getSummary() {
  return (await owner.client.get(`/cameras/${camera.id}/event-summary`)).body;
}

it('counts only meteors as meteors, once each, for the latest night and in total', async () => {
  const types = ['meteor', 'satellite', 'meteor', 'aircraft', 'lightning'];
  for (const [minute, type] of [...types.entries(), ...types.entries()])
    await recordAt(minute, { type });
  await recordAt(-DAY_MS / MINUTE_MS);
  expect(await getSummary()).toEqual({
    total: { meteor: 3, satellite: 1, aircraft: 1, lightning: 1, aurora: 0 },
    latestNight: {
      date: '2026-01-15',
      counts: { meteor: 2, satellite: 1, aircraft: 1, lightning: 1, aurora: 0 },
    },
  });
});

it('pages through events of the same instant without losing one', async () => {
  for (const x of [1, 2, 3]) await recordAt(0, { startPx: { x, y: 0 } });
  await recordAt(1, { type: 'satellite' });
  const firstPage = await listEvents({ type: 'meteor', limit: 2 });
  const lastPage = await listEvents({ type: 'meteor', limit: 2, cursor: firstPage.nextCursor });
  expect([...firstPage.items, ...lastPage.items].map(({ startPx }) => startPx.x).sort()).toEqual([
    1, 2, 3,
  ]);
  expect(lastPage.nextCursor).toBeNull();
});

it('lets the counts follow a correction, a dismissal and a restoration', async () => {
  await recordAt(0, { type: 'satellite' });
  const [{ id }] = (await listEvents()).items;
  const updateEvent = async (changes) => {
    await owner.client.patch(`/events/${id}`).send(changes).expect(200);
    return (await getSummary()).total;
  };
  expect(await updateEvent({ type: 'meteor' })).toMatchObject({ meteor: 1, satellite: 0 });
  expect(await updateEvent({ isDismissed: true })).toMatchObject({ meteor: 0, satellite: 0 });
  expect((await listEvents()).items).toEqual([]);
  expect((await listEvents({ state: 'dismissed' })).items).toMatchObject([{ id }]);
  expect(await updateEvent({ isDismissed: false })).toMatchObject({ meteor: 1 });
});

it('links an event to a frame that arrives after it', async () => {
  await recordAt(0);
  const [{ id }] = (await listEvents()).items;
  expect((await owner.client.get(`/events/${id}`)).body.frame).toBeNull();
  const image = await server.ingestFrame(camera, { takenAtMs: TEST_TIME_MS });
  await server.runPendingWork();
  expect((await owner.client.get(`/events/${id}`)).body.frame.id).toBe(image.id);
});

it('makes one event of an aurora display, in any order, with its best frame as the crop', async () => {
  await recordAurora(1);
  await recordAurora(0);
  await recordAurora(100, 0.9);
  expect((await listEvents()).items).toHaveLength(2);
  await recordAurora(50);
  await recordAurora(100, 0.9);

  const { items } = await listEvents();
  expect(items).toMatchObject([
    { at: '2026-01-15T22:00:00.000Z', endAt: '2026-01-15T23:40:10.000Z', confidence: 0.9 },
  ]);
  expect(await (await fetch(items[0].imageUrl)).text()).toBe('crop 100');
  expect(
    readdirSync(getMediaPath(server.dataDirectory, `${camera.id}/2026-01-15/events`)),
  ).toHaveLength(1);
});

it('does not bring back a dismissed aurora with its next frame', async () => {
  await recordAurora(0);
  await owner.client
    .patch(`/events/${(await listEvents()).items[0].id}`)
    .send({ isDismissed: true });
  await recordAurora(1);
  expect((await listEvents()).items).toEqual([]);
});
