import { MAX_IMAGE_BYTES, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import {
  createTestJpeg,
  serveDuringTest,
  startTestServer,
  VIENNA,
} from '../../../__tests__/test-server.ts';
import { findSource } from '../poll-source.ts';

const server = await startTestServer();
const { client } = server.createUser();
afterAll(() => server.close());
afterEach(async () => {
  for (const { id } of (await client.get('/cameras')).body.items)
    await client.delete(`/cameras/${id}`);
});

function addCamera(fields) {
  return client.post('/cameras').send({ kind: 'typeB', name: 'Roof', ...VIENNA, ...fields });
}

async function addProcessedCamera(imageUrl) {
  const { body } = await addCamera({ imageUrl }).expect(201);
  await server.runPendingWork();
  return (await client.get(`/cameras/${body.id}`)).body;
}

/** A source whose reply the test changes through the returned object. */
async function startSource() {
  const source = {
    status: 200,
    version: 0,
    replyStatuses: [],
    publishImage(bytes) {
      Object.assign(source, {
        bytes,
        version: source.version + 1,
        modifiedMs: server.clock.timeMs,
      });
    },
  };
  source.publishImage(await createTestJpeg(10));
  source.url = await serveDuringTest((request, response) => {
    const etag = `"${source.version}"`;
    const isCached = source.status === 200 && request.headers['if-none-match'] === etag;
    source.replyStatuses.push(isCached ? 304 : source.status);
    response.writeHead(source.replyStatuses.at(-1), {
      'Content-Type': 'image/jpeg',
      'Last-Modified': new Date(source.modifiedMs).toUTCString(),
      ETag: etag,
    });
    response.end(source.bytes);
  });
  return source;
}

async function startPolledCamera() {
  const source = await startSource();
  const camera = await addProcessedCamera(source.url);
  return {
    source,
    camera,
    getCamera: async () => (await client.get(`/cameras/${camera.id}`)).body,
    listImages: async () => (await client.get(`/cameras/${camera.id}/images`)).body.items,
  };
}

describe('adding a camera by its address', () => {
  it('makes the validating picture the first frame', async () => {
    const { source, camera } = await startPolledCamera();
    expect(camera).toMatchObject({ status: 'online', timeZone: 'Europe/Vienna', shared: false });
    const frame = await fetch(camera.latestImage.url);
    expect(Buffer.from(await frame.arrayBuffer())).toEqual(source.bytes);
    expect((await fetch(camera.latestImage.thumbUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  it.each([
    ['an HTML page', 200, { 'Content-Type': 'text/html' }, '<html>', 'NOT_AN_IMAGE'],
    ['text labelled as an image', 200, { 'Content-Type': 'image/jpeg' }, '<html>', 'NOT_AN_IMAGE'],
    [
      'an SVG',
      200,
      { 'Content-Type': 'image/svg+xml' },
      '<svg width="9" height="9"/>',
      'NOT_AN_IMAGE',
    ],
    ['a missing file', 404, {}, '', 'SOURCE_NOT_FOUND'],
    ['a login prompt', 401, {}, '', 'SOURCE_LOGIN_REQUIRED'],
    ['a server error', 503, {}, '', 'SOURCE_UNREACHABLE'],
    ['a redirect loop', 302, { Location: '/' }, '', 'SOURCE_UNREACHABLE'],
    [
      'a declared size over the limit',
      200,
      { 'Content-Type': 'image/png', 'Content-Length': MAX_IMAGE_BYTES + 1 },
      '',
      'IMAGE_TOO_LARGE',
    ],
  ])('refuses %s and stores no camera', async (_name, status, headers, body, expectedCode) => {
    const imageUrl = await serveDuringTest((_request, response) =>
      response.writeHead(status, headers).end(body),
    );
    const reply = await addCamera({ imageUrl }).expect(422);
    expect(reply.body.error.code).toBe(expectedCode);
    expect((await client.get('/cameras')).body.items).toEqual([]);
  });

  it('refuses a picture that is cut off', async () => {
    const source = await startSource();
    const jpeg = await createTestJpeg(10, 640, 480);
    source.publishImage(jpeg.subarray(0, jpeg.length / 2));
    expect((await addCamera({ imageUrl: source.url })).body.error.code).toBe('IMAGE_CORRUPT');
  });

  it('shows a dim 16-bit PNG stretched', async () => {
    const source = await startSource();
    const pixels = Uint16Array.from({ length: 200 * 200 }, (_value, index) => 100 + (index % 97));
    const raw = { width: 200, height: 200, channels: 1 };
    source.publishImage(await sharp(pixels, { raw }).toColourspace('grey16').png().toBuffer());
    const camera = await addProcessedCamera(source.url);
    const { channels } = await sharp(
      await (await fetch(camera.latestImage.url)).arrayBuffer(),
    ).stats();
    expect(channels[0].mean).toBeGreaterThan(30);
  });

  it("follows indi-allsky's redirect from a bare host, without sending the key", async () => {
    const jpeg = await createTestJpeg();
    const requests = [];
    const baseUrl = await serveDuringTest(({ url, headers }, response) => {
      requests.push({ url, headers });
      if (url === '/indi-allsky/latestimage')
        response.writeHead(302, { Location: 'images/ccd1.jpg' });
      else if (url === '/indi-allsky/images/ccd1.jpg')
        response.setHeader('Content-Type', 'image/jpeg');
      else response.writeHead(404);
      response.end(jpeg);
    });
    const reply = await addCamera({ kind: 'typeA', baseUrl, apiUser: 'pi', apiKey: 'private-key' });
    expect(reply.body).toMatchObject({ status: 'online', apiUser: 'pi' });
    expect(JSON.stringify([requests, reply.body, server.logLines])).not.toContain('private-key');
  });
});

describe('polling', () => {
  it('asks conditionally and dates a new picture between two publications', async () => {
    const { source, listImages } = await startPolledCamera();
    await server.advanceTime(30 * SECOND_MS);
    source.publishImage(await createTestJpeg(20));
    await server.advanceTime(15 * SECOND_MS);

    expect(source.replyStatuses).toEqual([200, 304, 200]);
    const [second, first] = await listImages();
    expect(second).toMatchObject({
      timeSource: 'lastModified',
      takenAt: new Date(source.modifiedMs).toISOString(),
      windowStartAt: first.takenAt,
      exposureMs: null,
    });
  });

  it.each([
    ['a slow clock', -90, {}, -90],
    ['a fast clock', 90, {}, 90],
    ['a correct clock', 0, {}, 0],
    ['a cached reply', -90, { Age: '90' }, null],
  ])('measures the clock offset of %s', async (_name, shiftS, headers, expectedOffsetS) => {
    const jpeg = await createTestJpeg();
    const imageUrl = await serveDuringTest((_request, response) => {
      const date = new Date(Date.now() + shiftS * SECOND_MS).toUTCString();
      response.writeHead(200, { 'Content-Type': 'image/jpeg', Date: date, ...headers }).end(jpeg);
    });
    const { body: camera } = await addCamera({ imageUrl }).expect(201);
    expect((await client.get(`/cameras/${camera.id}/health`)).body).toMatchObject({
      clockOffsetMs: expectedOffsetS && expect.closeTo(expectedOffsetS * SECOND_MS, -4.5),
      issues: expectedOffsetS ? [{ code: 'CLOCK_OFFSET' }] : [],
    });
  });

  it('does not count republished bytes as seen', async () => {
    const { source, getCamera, listImages } = await startPolledCamera();
    source.publishImage(source.bytes);
    await server.advanceTime(20 * MINUTE_MS);
    expect((await getCamera()).status).toBe('stale');
    await server.advanceTime(41 * MINUTE_MS);
    expect((await getCamera()).status).toBe('offline');
    expect(await listImages()).toHaveLength(1);
  });

  it('counts a text placard as seen but keeps it out of the frames', async () => {
    const { source, camera, getCamera } = await startPolledCamera();
    await server.advanceTime(20 * MINUTE_MS);
    const placard = `<svg width="480" height="360"><rect width="480" height="360" fill="#404040"/>
      <path d="M100 180H380" stroke="#fff" stroke-width="40" stroke-dasharray="5 14"/></svg>`;
    source.publishImage(await sharp(Buffer.from(placard)).jpeg().toBuffer());
    await server.advanceTime(15 * SECOND_MS);
    expect(await getCamera()).toMatchObject({
      status: 'online',
      latestImage: { id: camera.latestImage.id },
    });
  });

  it('backs off while the source fails and recovers afterwards', async () => {
    const { source, camera } = await startPolledCamera();
    source.status = 500;
    for (let step = 0; step < 16; step++) await server.advanceTime(15 * SECOND_MS);
    expect(findSource(server.context, camera.id)).toMatchObject({
      failureCount: 5,
      errorCode: 'SOURCE_UNREACHABLE',
    });
    source.status = 200;
    await server.advanceTime(5 * MINUTE_MS);
    expect(findSource(server.context, camera.id)).toMatchObject({
      failureCount: 0,
      errorCode: null,
    });
  });

  it('keeps the history when the address changes, and the old address when the new one fails', async () => {
    const { camera, getCamera, listImages } = await startPolledCamera();
    const newSource = await startSource();
    newSource.publishImage(await createTestJpeg(30));
    newSource.status = 403;
    await client.patch(`/cameras/${camera.id}`).send({ imageUrl: newSource.url }).expect(422);
    expect((await getCamera()).imageUrl).toBe(camera.imageUrl);
    newSource.status = 200;
    await client.patch(`/cameras/${camera.id}`).send({ imageUrl: newSource.url }).expect(200);
    await server.runPendingWork();
    expect(await listImages()).toHaveLength(2);
  });
});
