import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, it } from 'vitest';
import {
  createTestDetection,
  createTestJpeg,
  startTestServer,
} from '../../../__tests__/test-server.ts';
import { recordEvent } from '../../events/record-event.ts';

const server = await startTestServer();
afterAll(() => server.close());

const owner = server.createUser();
const camera = server.createCamera(owner, { name: 'Müllerhügel <Süd>' });
const taggedJpeg = await sharp(await createTestJpeg())
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 12/1 3056/100' } })
  .toBuffer();
await server.ingestFrame(camera, { takenAtMs: server.clock.timeMs - MINUTE_MS });
await server.ingestFrame(camera, { bytes: taggedJpeg });
for (const type of ['meteor', 'satellite', 'aircraft']) {
  const detection = createTestDetection(server.clock.timeMs, { type });
  await recordEvent(server.context, camera, detection, await createTestJpeg());
}
await server.runPendingWork();
await server.advanceTime(DAY_MS / 2);

async function setSharing(switches) {
  return (await owner.client.patch(`/cameras/${camera.id}`).send(switches).expect(200)).body;
}

let slug;
beforeEach(async () => {
  ({ slug } = await setSharing({ shared: true, publicPage: true, inNetwork: true }));
});

async function getPublicPage() {
  return (await server.visitor.get(`/public/cameras/${slug}`).expect(200)).body;
}

it('shows visitors a rounded position and nothing about the owner or the source', async () => {
  const page = await getPublicPage();
  const { body: list } = await server.visitor.get('/public/cameras');
  expect(slug).toMatch(/^mullerhugel-sud-\w{8}$/);
  expect([page, ...list.items]).toMatchObject([
    { slug, lat: 48.2, lon: 16.4 },
    { slug, lat: 48.2, lon: 16.4 },
  ]);
  expect(JSON.stringify([page, list])).not.toMatch(
    new RegExp(`48\\.208|16\\.372|elevationM|apiUser|baseUrl|audience=owner|${owner.id}`),
  );
});

it('serves the public image without the tags that the owner still gets', async () => {
  const readExif = async ({ latestImage }) =>
    (await sharp(await (await fetch(latestImage.url)).arrayBuffer()).metadata()).exif;
  expect(await readExif(await setSharing({}))).toBeDefined();
  expect(await readExif(await getPublicPage())).toBeUndefined();
});

it('lists meteors but no satellites or aircraft', async () => {
  expect((await getPublicPage()).events).toEqual([
    {
      id: expect.any(String),
      type: 'meteor',
      at: expect.any(String),
      imageUrl: expect.any(String),
    },
  ]);
});

it.each(['shared', 'publicPage'])('ends all access at once when %s is turned off', async (name) => {
  const { latestImage, lastNight, events } = await getPublicPage();
  const urls = [
    `${server.url}/public/cameras/${slug}`,
    latestImage.url,
    latestImage.thumbUrl,
    lastNight.timelapseUrl,
    lastNight.keogramUrl,
    events[0].imageUrl,
  ];
  const fetchStatuses = () => Promise.all(urls.map(async (url) => (await fetch(url)).status));
  expect(await fetchStatuses()).toEqual(urls.map(() => 200));

  await setSharing({ [name]: false });
  expect(await fetchStatuses()).toEqual(urls.map(() => 404));
  expect((await server.visitor.get('/public/cameras')).body.items).toEqual([]);
});

it("refuses a public address that is relabelled as the owner's", async () => {
  const { latestImage } = await getPublicPage();
  expect((await fetch(latestImage.url.replace('=publicPage', '=owner'))).status).toBe(403);
});
