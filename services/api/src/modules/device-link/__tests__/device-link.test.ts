import { EMPTY_FRAME_REPORT, formatTimestamp } from '@nightdome/contracts';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestJpeg, startTestServer, TEST_TIME_MS } from '../../../__tests__/test-server.ts';

const NOW = formatTimestamp(TEST_TIME_MS);

let server;
let user;
let camera;
let device;
beforeAll(async () => {
  server = await startTestServer();
  user = server.createUser();
  camera = server.createCamera(user, { kind: 'own', deviceId: '7K10-9QXD' });
  device = server.createDeviceClient(camera);
});
afterAll(() => server.close());

function uploadFile(path, metadata, field, bytes) {
  return device
    .post(path)
    .field('metadata', JSON.stringify(metadata))
    .attach(field, bytes, 'a.jpg');
}

describe('device link', () => {
  it('answers a long poll with a changed location', async () => {
    const { revision } = (await device.get('/device/configuration')).body;
    const poll = device
      .get('/device/configuration')
      .query({ revision })
      .then(({ body }) => body);
    await user.client.patch(`/cameras/${camera.id}`).send({ lat: 47 }).expect(200);
    expect((await poll).site.lat).toBe(47);
  });

  it('refuses an image that ends before it starts', async () => {
    const metadata = {
      takenAt: NOW,
      endAt: formatTimestamp(TEST_TIME_MS - 1),
      exposureMs: 1000,
      gain: 1,
      report: EMPTY_FRAME_REPORT,
      sensors: { tempC: null, humidityPct: null },
    };
    const { body } = await uploadFile(
      '/device/images',
      metadata,
      'image',
      await createTestJpeg(),
    ).expect(400);
    expect(body.error.message).toContain('endAt');
  });

  it('stores a repeated detection once, and refuses a crop that is not an image', async () => {
    const detection = {
      type: 'lightning',
      confidence: 0.9,
      frameTakenAt: NOW,
      startAt: NOW,
      endAt: NOW,
      startPx: null,
      endPx: null,
      cropBox: { left: 0, top: 0, width: 96, height: 72 },
      track: [],
      magnitude: null,
    };
    const uploadCrop = (bytes) => uploadFile('/device/detections', detection, 'crop', bytes);
    const eventTypes = [];
    server.context.events.on('eventRecorded', ({ event }) => eventTypes.push(event.type));

    await uploadCrop(Buffer.from('<html></html>')).expect(422);
    await uploadCrop(await createTestJpeg()).expect(204);
    await uploadCrop(await createTestJpeg()).expect(204);

    expect(eventTypes).toEqual(['lightning']);
  });

  it('does not confuse device tokens with session tokens', async () => {
    await device.get('/cameras').expect(401);
    await user.client.get('/device/configuration').expect(401);
  });
});
