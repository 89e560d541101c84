import { once } from 'node:events';
import http from 'node:http';
import { buildRoutePath, routes } from '@nightdome/contracts';
import { afterAll, describe, expect, it } from 'vitest';
import { recordEvent } from '../modules/events/record-event.ts';
import { events } from '../modules/events/tables.ts';
import { createTestDetection, createTestJpeg, startTestServer, VIENNA } from './test-server.ts';

const server = await startTestServer();
afterAll(() => server.close());

const owner = server.createUser('private-owner@example.com');
const camera = server.createCamera(owner, { name: 'Private garden', inNetwork: true });
const image = await server.ingestFrame(camera);
const detection = createTestDetection(server.clock.timeMs, { magnitude: -9 });
await recordEvent(server.context, camera, detection, await createTestJpeg());
await server.runPendingWork();
const event = server.context.database.select().from(events).get();
const cameraBefore = (await owner.client.get(`/cameras/${camera.id}`).expect(200)).body;

const PRIVATE_VALUES = [
  owner.id,
  owner.email,
  camera.id,
  camera.name,
  image.id,
  event.id,
  VIENNA.lat,
];
const RESOURCE_IDS = {
  cameras: camera.id,
  nights: image.nightId,
  events: event.id,
  fireballs: event.fireballId,
};
const OTHER_CAMERA = { kind: 'own', name: 'Other', deviceId: 'other', lat: 10, lon: 10 };

const CALLERS = {
  'a visitor': { access: 'visitor', createClient: () => server.visitor },
  'another user': { access: 'user', createClient: () => server.createUser().client },
  'another camera': {
    access: 'device',
    createClient: () =>
      server.createDeviceClient(server.createCamera(server.createUser(), OTHER_CAMERA)),
  },
};

function findCollectionName(route) {
  return /(\w+)\/:id\b/.exec(route.path)?.[1];
}

/** Calls `route` with the owner's resources in every parameter that names one. */
function callRoute(client, route) {
  const collectionName = findCollectionName(route);
  if (collectionName) expect(RESOURCE_IDS[collectionName]).toEqual(expect.any(String));
  const path = buildRoutePath(route, {
    id: RESOURCE_IDS[collectionName],
    cameraId: camera.id,
    slug: camera.id,
    nightDate: image.nightDate,
    category: 'frames',
    fileName: `${image.id}.jpg`,
    asset: 'image',
  });
  return client[route.method.toLowerCase()](path)
    .query({ cameraId: camera.id, waitMs: 0 })
    .send(route.body && {});
}

function getExpectedStatus(route, callerAccess) {
  if (route.access === 'signature') return 403;
  if (route.access === 'visitor') return null;
  if (route.access !== callerAccess) return 401;
  const collectionName = findCollectionName(route);
  const namesPrivateResource =
    (collectionName && collectionName !== 'fireballs') || route.query?.shape.cameraId;
  return namesPrivateResource ? 404 : null;
}

describe.each(Object.values(routes))('$method $path', (route) => {
  it.each(Object.entries(CALLERS))("shows %s nothing of the owner's", async (_name, caller) => {
    const reply = await callRoute(caller.createClient(), route);
    expect(reply.text).not.toContain('No route matches');
    expect(reply.status).toBeLessThan(500);
    expect(reply.status).toBe(getExpectedStatus(route, caller.access) ?? reply.status);
    expect(PRIVATE_VALUES.filter((value) => reply.text.includes(value))).toEqual([]);
  });

  if (route.method === 'GET' && route.access === 'user') {
    it('answers the owner', async () => {
      expect((await callRoute(owner.client, route)).status).toBe(200);
    });
  }

  if (route.body) {
    it('refuses a gigabyte body before reading it', async () => {
      const client = route.access === 'device' ? server.createDeviceClient(camera) : owner.client;
      const { url, header } = callRoute(client, route);
      const headers = { ...header, 'Content-Length': 2 ** 30 };
      const request = http.request(url, { method: route.method, headers });
      request.write('{');
      const [response] = await once(request, 'response');
      request.destroy();
      expect(response.statusCode).toBe(413);
    });
  }
});

it("leaves the owner's camera unchanged after all those requests", async () => {
  expect((await owner.client.get(`/cameras/${camera.id}`)).body).toEqual(cameraBefore);
});
