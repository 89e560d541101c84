import { createHmac } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { ApiError, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestJpeg, startTestServer } from '../../../__tests__/test-server.ts';
import { getActiveCamera } from '../../cameras/camera-queries.ts';
import { getTemporaryDirectory } from '../../media/media-files.ts';
import { parseSyncMetadata } from '../metadata.ts';

const API_KEY = 'schlüssel-0123456789';
const SLOT_LABELS = {
  sensor_user_10: 'MLX90614 - Sky Temperature',
  sensor_user_12: 'BME280 - Temperature',
  sensor_user_13: 'BME280 - Relative Humidity',
};

const server = await startTestServer();
const owner = server.createUser();
const jpeg = await createTestJpeg();
afterAll(() => server.close());

let camera;
let processedFrames;
server.context.events.on('frameProcessed', (frame) => processedFrames.push(frame));
beforeEach(async () => {
  await server.runPendingWork();
  camera = server.createCamera(owner, { apiUser: 'pi', apiKey: API_KEY });
  processedFrames = [];
});

function putAsset(asset, fields, { media = jpeg, user = 'pi', key = API_KEY, shiftMs = 0 } = {}) {
  const clockMs = server.clock.timeMs + shiftMs;
  const defaults = { createDate: Math.floor(clockMs / SECOND_MS) - 3, file_size: media.length };
  const metadata = JSON.stringify({ ...defaults, ...fields }).replaceAll('"NaN"', 'NaN');
  const mac = createHmac('sha3-512', key)
    .update(`${Math.floor(clockMs / (5 * MINUTE_MS))}${metadata}`)
    .digest('hex');
  return server
    .createClient(`${user}:${mac}`)
    .put(`/ingest/indi-allsky/${camera.id}/sync/v1/${asset}`)
    .attach('metadata', Buffer.from(metadata), 'metadata.json')
    .attach('media', media, 'ccd1.jpg');
}

function putImage(fields = {}, options = {}) {
  return putAsset(
    'image',
    { type: 2, exposure: 15, exp_elapsed: 17, gain: 22, ...fields },
    options,
  );
}

describe('uploads', () => {
  it('stores a frame once, with an exposure that ends before createDate', async () => {
    const createDate = server.clock.timeMs / SECOND_MS - 3;
    expect((await putImage({ createDate }).expect(200)).body).toEqual({ id: expect.any(Number) });
    await putImage({ createDate: createDate + 0.4, exp_elapsed: null }).expect(200);
    await server.runPendingWork();
    expect((await owner.client.get(`/cameras/${camera.id}/images`)).body.items).toMatchObject([
      {
        timeSource: 'syncApi',
        windowStartAt: '2026-01-15T21:59:40.000Z',
        takenAt: '2026-01-15T21:59:41.500Z',
        windowEndAt: '2026-01-15T21:59:58.000Z',
        exposureMs: 15_000,
        gain: 22,
      },
    ]);
  });

  it('accepts only the new key once the owner has replaced it', async () => {
    const key = 'replacement-key';
    const reply = await owner.client
      .patch(`/cameras/${camera.id}`)
      .send({ apiKey: key })
      .expect(200);
    expect(reply.text).not.toContain(key);
    await putImage().expect(403);
    await putImage({}, { key }).expect(200);
  });

  it('names a changed SECRET_KEY as the cause of a refusal', async () => {
    const { config } = server.context;
    const { secretKey } = config;
    config.secretKey = `${secretKey}-changed`;
    onTestFinished(() => void (config.secretKey = secretKey));
    await putImage().expect(403);
    expect(server.logLines.join('')).toContain('another SECRET_KEY');
  });

  it('acknowledges other assets, empty media and excluded frames without storing them', async () => {
    await putAsset('video', { type: 3 }, { media: Buffer.alloc(45 * 2 ** 20) }).expect(200);
    await putAsset('thumbnail', { type: 15 }).expect(200);
    await putImage({}, { media: Buffer.alloc(0) }).expect(200);
    await putImage({ exclude: true }).expect(200);
    await server.runPendingWork();
    expect((await owner.client.get(`/cameras/${camera.id}`)).body).toMatchObject({
      status: 'online',
      latestImage: null,
    });
  });

  it.each([
    ['a wrong key', {}, { key: 'other' }, 403],
    ['a wrong user', {}, { user: 'other' }, 403],
    ['an expired signature', {}, { shiftMs: -21 * MINUTE_MS }, 403],
    ['a signature from the future', {}, { shiftMs: 10 * MINUTE_MS }, 403],
    ['a type that contradicts the path', { type: 4 }, {}, 400],
    ['a wrong file_size', { file_size: 1 }, {}, 400],
    ['a wrong media_sha256', { media_sha256: '00' }, {}, 400],
    ['a frame dated 1970', { createDate: 90 }, {}, 422],
    ['media that is not an image', {}, { media: Buffer.from('<html>') }, 422],
  ])('refuses %s and keeps nothing', async (_name, fields, options, expectedStatus) => {
    await putImage(fields, options).expect(expectedStatus);
    await server.runPendingWork();
    expect((await owner.client.get(`/nights?cameraId=${camera.id}`)).body.items).toEqual([]);
    expect(readdirSync(getTemporaryDirectory(server.dataDirectory))).toEqual([]);
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data; boundary=b', '--b--'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="metadata"; filename="m"\r\n\r\n{"ty',
    ],
  ])('refuses a malformed body of type %s', async (contentType, body) => {
    const path = `/ingest/indi-allsky/${camera.id}/sync/v1/image`;
    const reply = await server.createClient('pi:00').put(path).type(contentType).send(body);
    expect(reply.body.error.code).toBe('VALIDATION_FAILED');
  });

  it('keeps the API key out of replies, logs and the database', async () => {
    await putImage({}, { key: 'other' });
    const { text } = await owner.client.get('/cameras');
    const storedText = server.context.database.$client.serialize().toString();
    expect([text, storedText, ...server.logLines].join()).not.toContain(API_KEY);
  });
});

describe('sensor values', () => {
  it.each([
    ['Celsius', { temp_display: 'c', sensor_user_12: -2.5, sensor_user_13: 83 }, -2.5, 83],
    ['Fahrenheit', { temp_display: 'f', sensor_user_12: 27.5, sensor_user_13: 83 }, -2.5, 83],
    [
      'an unstated unit',
      { sensor_user_0: 39.2, sensor_user_12: 27.5, sensor_user_13: 83 },
      -2.5,
      83,
    ],
    ['freezing point', { temp_display: 'c', sensor_user_12: 0, sensor_user_13: 83 }, 0, 83],
    [
      'a failed sensor',
      { temp_display: 'c', sensor_user_12: 'NaN', sensor_user_13: 'NaN' },
      null,
      null,
    ],
    ['an unread sensor', { temp_display: 'c', sensor_user_12: 0, sensor_user_13: 0 }, null, null],
  ])('reads %s from the labelled slots', async (_name, data, tempC, humidityPct) => {
    await putAsset('camera', { type: 1, data: SLOT_LABELS }, { media: Buffer.alloc(0) }).expect(
      200,
    );
    await putImage({ temp: 4, data: { sensor_user_7: 0, sensor_user_10: -30, ...data } }).expect(
      200,
    );
    await server.runPendingWork();
    expect(processedFrames[0].sensorValues).toEqual({
      tempC,
      humidityPct,
      meterSkyBrightness: null,
    });
  });
});

describe('clock offset', () => {
  const getClockOffsetMs = () => getActiveCamera(server.context, camera.id).clockOffsetMs;

  it('measures a fast clock from one frame', async () => {
    await putImage({}, { shiftMs: 90 * SECOND_MS });
    expect(getClockOffsetMs()).toBe(87 * SECOND_MS);
  });

  it('tells a slow clock from one late upload', async () => {
    await putImage({}, { shiftMs: -90 * SECOND_MS });
    expect(getClockOffsetMs()).toBe(0);
    for (let index = 0; index < 9; index++) await putImage({}, { shiftMs: -90 * SECOND_MS });
    expect(getClockOffsetMs()).toBe(-93 * SECOND_MS);
  });
});

describe('parseSyncMetadata', () => {
  const text = '{"type": 2, "temp": NaN, "data": {"note": "a \\"NaN\\" \\\\", "low": -Infinity}}';

  it('turns non-finite literals into null, except inside strings', () => {
    expect(parseSyncMetadata(Buffer.from(text), 'image')).toMatchObject({
      temp: null,
      data: { note: 'a "NaN" \\', low: null },
    });
  });

  it('accepts mutated metadata or refuses it as invalid', () => {
    fc.assert(
      fc.property(
        fc.nat(text.length),
        fc.nat(6),
        fc.string({ maxLength: 4 }),
        (start, length, insert) => {
          const mutated = text.slice(0, start) + insert + text.slice(start + length);
          try {
            expect(parseSyncMetadata(Buffer.from(mutated), 'image').type).toBe(2);
          } catch (error) {
            expect(error).toBeInstanceOf(ApiError);
          }
        },
      ),
      { seed: 31, numRuns: 1000 },
    );
  });
});
