import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, VIENNA } from '../../../__tests__/test-server.ts';
import { ENROLLMENT_TOKEN_LIFETIME_MS } from '../enrollment.ts';

const DEVICE_ID = '7K10-9QXD';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function createOwnCamera() {
  const user = server.createUser();
  const { id } = server.createCamera(user, { kind: 'own', deviceId: DEVICE_ID });
  const issueToken = async () =>
    (await user.client.post(`/cameras/${id}/enrollment`).expect(201)).body.enrollmentToken;
  return { id, issueToken };
}

function enrollDevice(enrollmentToken, deviceId = DEVICE_ID) {
  return server.visitor.post('/device/enroll').send({ enrollmentToken, deviceId });
}

describe('enrollment', () => {
  it('accepts a token once, and only from its own device', async () => {
    const { id, issueToken } = createOwnCamera();
    const token = await issueToken();

    await enrollDevice(token, 'ZZZZ-ZZZZ').expect(403);
    const { body } = await enrollDevice(token).expect(200);
    await enrollDevice(token).expect(403);

    expect(body).toMatchObject({ cameraId: id, site: VIENNA, settings: { version: 1 } });
    expect(server.logLines.join('')).not.toMatch(new RegExp(`${token}|${body.deviceToken}`));
  });

  it('refuses a replaced token and an expired one', async () => {
    const { issueToken } = createOwnCamera();
    const [replacedToken, token] = [await issueToken(), await issueToken()];
    await enrollDevice(replacedToken).expect(403);
    server.clock.timeMs += ENROLLMENT_TOKEN_LIFETIME_MS;
    expect((await enrollDevice(token)).body.error.code).toBe('ENROLLMENT_TOKEN_INVALID');
  });

  it('keeps the previous device token until the next exchange', async () => {
    const { issueToken } = createOwnCamera();
    const device = server.createClient((await enrollDevice(await issueToken())).body.deviceToken);
    const token = await issueToken();
    await device.get('/device/time').expect(200);
    await enrollDevice(token).expect(200);
    await device.get('/device/time').expect(401);
  });

  it('issues no token for a third-party camera', async () => {
    const user = server.createUser();
    await user.client.post(`/cameras/${server.createCamera(user).id}/enrollment`).expect(409);
  });
});
