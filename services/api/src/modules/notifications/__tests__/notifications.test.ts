import { rmSync } from 'node:fs';
import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  createTemporaryDirectory,
  createTestDetection,
  startTestServer,
} from '../../../__tests__/test-server.ts';
import { updateCameraRow } from '../../cameras/camera-queries.ts';
import { recordEvent } from '../../events/record-event.ts';

const ALL_TYPES = { meteor: true, aurora: true, fireball: true, cameraOffline: true };
let environment, server, owner, camera;

beforeEach(async () => {
  environment = { DATA_DIRECTORY: createTemporaryDirectory() };
  server = await startTestServer({ environment });
  owner = server.createUser();
  camera = server.createCamera(owner);
});
afterEach(async () => {
  await server.close();
  rmSync(environment.DATA_DIRECTORY, { recursive: true });
});

async function restartServer(downtimeMs) {
  await server.close();
  server = await startTestServer({ environment, timeMs: server.clock.timeMs + downtimeMs });
  owner.client = server.createClient(owner.token);
}

function setPreferences(preferences) {
  return owner.client.patch('/account/notifications').send(preferences).expect(200);
}

function recordDetection(type, ageMs = 0) {
  const detection = createTestDetection(server.clock.timeMs - ageMs, { type, track: [] });
  return recordEvent(server.context, camera, detection, Buffer.from('crop'));
}

function markSeen({ id }) {
  updateCameraRow(server.context, id, { lastSeenAtMs: server.clock.timeMs });
}

async function listMessageTypes(query = {}) {
  return (await owner.client.get('/notifications').query(query)).body.items.map(({ type }) => type);
}

it('sends nothing before the user opts in, and only the chosen types afterwards', async () => {
  await recordDetection('meteor', MINUTE_MS);
  expect((await owner.client.get('/account')).body.pushToken).toBeNull();
  await setPreferences({ aurora: true });
  for (const type of ['meteor', 'aurora', 'satellite', 'lightning']) await recordDetection(type);
  await server.runPendingWork();
  expect(await listMessageTypes()).toEqual(['aurora']);
  expect((await owner.client.get('/account')).body.pushToken).toEqual(expect.any(String));
  expect(server.sentMails).toEqual([]);
});

it('sends one of each type in 15 minutes, across a restart', async () => {
  await setPreferences(ALL_TYPES);
  await recordDetection('meteor');
  await restartServer(14 * MINUTE_MS);
  await recordDetection('meteor');
  await recordDetection('aurora');
  await server.advanceTime(MINUTE_MS);
  await recordDetection('meteor');
  expect(await listMessageTypes()).toEqual(['meteor', 'aurora', 'meteor']);
});

it('sends nothing for a backlog', async () => {
  await setPreferences(ALL_TYPES);
  await recordDetection('meteor', HOUR_MS);
  expect(await listMessageTypes()).toEqual([]);
});

it('answers a waiting device with only what it has not received', async () => {
  await setPreferences(ALL_TYPES);
  await recordDetection('meteor');
  const [{ id }] = (await owner.client.get('/notifications')).body.items;
  const pendingTypes = listMessageTypes({ after: id, waitMs: 50_000 });
  await server.visitor.get('/healthz');
  const fireball = { fireballId: 'fireball', atMs: server.clock.timeMs, cameraIds: [camera.id] };
  server.context.events.emit('fireballSolved', fireball);
  expect(await pendingTypes).toEqual(['fireball']);
});

it('withdraws missed messages once the camera is back or the event is corrected', async () => {
  await setPreferences(ALL_TYPES);
  markSeen(camera);
  await server.advanceTime(61 * MINUTE_MS);
  for (const type of ['meteor', 'aurora']) await recordDetection(type);
  expect(await listMessageTypes()).toEqual(['aurora', 'meteor', 'cameraOffline']);

  markSeen(camera);
  for (const { id, type } of (await owner.client.get('/events')).body.items) {
    const changes = type === 'meteor' ? { type: 'aircraft' } : { isDismissed: true };
    await owner.client.patch(`/events/${id}`).send(changes).expect(200);
  }
  expect(await listMessageTypes()).toEqual([]);
});

it('emails the local time and a link to the event', async () => {
  await setPreferences({ meteor: true, byEmail: true });
  await recordDetection('meteor');
  await server.runPendingWork();
  const [{ id }] = (await owner.client.get('/events')).body.items;
  expect(server.sentMails).toMatchObject([{ to: owner.email, subject: 'Meteor over Garden' }]);
  expect(server.sentMails[0].text).toContain(
    `15 January at 23:00.\n\n${server.url}/app/events/${id}`,
  );
});

it('reports each outage once after 60 minutes, spacing two cameras by the limit', async () => {
  await setPreferences(ALL_TYPES);
  markSeen(camera);
  markSeen(server.createCamera(owner));
  const messageCounts = [];
  for (const minuteCount of [60, 1, 14, 1, 30]) {
    await server.advanceTime(minuteCount * MINUTE_MS);
    messageCounts.push((await listMessageTypes()).length);
  }
  expect(messageCounts).toEqual([0, 1, 1, 2, 2]);
});

it("does not blame a camera for the server's own downtime", async () => {
  await setPreferences(ALL_TYPES);
  markSeen(camera);
  await restartServer(2 * HOUR_MS);
  await server.advanceTime(MINUTE_MS);
  expect(await listMessageTypes()).toEqual([]);
});
