import { afterAll, expect, it } from 'vitest';
import {
  createTestJpeg,
  serveDuringTest,
  startTestServer,
} from '../../../__tests__/test-server.ts';

const server = await startTestServer();
const user = server.createUser();
afterAll(() => server.close());

it.each([
  ['an own camera', () => ({ kind: 'own', deviceId: 'ND-TEST' })],
  ['a Type A camera that only pushes', () => ({})],
  ['an unreachable Type A camera', (url) => ({ baseUrl: url })],
  ['an unreachable Type B camera', (url) => ({ kind: 'typeB', imageUrl: url })],
])('accepts %s as it was returned, with one field changed', async (_name, getFields) => {
  const url = await serveDuringTest((_request, response) => response.writeHead(503).end());
  const route = `/cameras/${server.createCamera(user, getFields(url)).id}`;
  const camera = { ...(await user.client.get(route)).body, name: 'Roof' };

  const { body } = await user.client.patch(route).send(camera).expect(200);

  expect(body).toEqual(camera);
});

it('fetches an unchanged address that is sent alone, and a new one among other fields', async () => {
  const jpeg = await createTestJpeg();
  const requestedPaths = [];
  const url = await serveDuringTest((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(200, { 'Content-Type': 'image/jpeg' }).end(jpeg);
  });
  const { id, imageUrl } = server.createCamera(user, { kind: 'typeB', imageUrl: `${url}/old.jpg` });

  for (const changes of [{ imageUrl }, { name: 'Roof', imageUrl: `${url}/new.jpg` }])
    await user.client.patch(`/cameras/${id}`).send(changes).expect(200);

  expect(requestedPaths).toEqual(['/old.jpg', '/new.jpg']);
});

it('refuses to remove an address', async () => {
  const { id } = server.createCamera(user, { baseUrl: 'http://camera.invalid' });
  const { body } = await user.client.patch(`/cameras/${id}`).send({ baseUrl: null }).expect(400);
  expect(body.error.message).toBe('baseUrl can be replaced but not set to null');
});
