import sharp from 'sharp';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setOffline,
  setPalette,
  test,
} from '../support/index.ts';

const MINUTE_MS = 60_000;

// 23:00:00 at the camera, which is in Austria.
test.use({ startTimeMs: Date.parse('2026-01-18T22:00:00Z') });

function getLiveImage(page) {
  return page.getByRole('img', { name: 'Live image of Garden' });
}

function expectDecodedImage(page) {
  return expect(getLiveImage(page).locator('img')).toHaveJSProperty('naturalWidth', 640);
}

function ingestCurrentFrame(server, camera) {
  return server.ingestFrame(camera, {
    startMs: server.clock.getTimeMs() - 20_000,
    exposureMs: 20_000,
  });
}

async function openLive(page, server, user) {
  const camera = await server.createCamera(user);
  await ingestCurrentFrame(server, camera);
  await page.goto('/app/live');
  await expectDecodedImage(page);
  return camera;
}

async function dragTouchPoints(page, getTouchPoints) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: getTouchPoints(step / 10),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('Live loads each image once, releases the old ones and stops polling when hidden', async ({
  signedInPage: page,
  server,
  user,
  advanceTime,
}) => {
  const paths = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  const countPolls = () => paths.filter((path) => path.endsWith('/latest')).length;
  const camera = await openLive(page, server, user);
  await expect(page.getByText('22:59:40')).toBeVisible();
  await expect(page.getByText('20 s', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'live', () => expectDecodedImage(page));

  for (const expectedTime of ['23:00:10', '23:00:40']) {
    const previousUri = await getLiveImage(page).locator('img').getAttribute('src');
    server.clock.addTime(30_000);
    await ingestCurrentFrame(server, camera);
    await page.clock.fastForward(30_000);
    await expect(page.getByText(expectedTime)).toBeVisible();
    const isReleased = () =>
      page.evaluate(
        (uri) =>
          fetch(uri).then(
            () => false,
            () => true,
          ),
        previousUri,
      );
    await expect.poll(isReleased).toBe(true);
    await expectDecodedImage(page);
  }
  await Promise.all([page.waitForResponse('**/latest'), advanceTime(30_000)]);
  const mediaPaths = paths.filter((path) => path.startsWith('/media/'));
  expect([mediaPaths.length, new Set(mediaPaths).size]).toEqual([3, 3]);

  await page.getByRole('tab', { name: 'Cameras' }).click();
  const cameraCard = page.getByRole('button', { name: 'Garden' });
  await expect(cameraCard).toContainText('Online');
  const pollCount = countPolls();
  await advanceTime(20 * MINUTE_MS);
  await expect(cameraCard).toContainText('Stale');
  await advanceTime(8 * 60 * MINUTE_MS);
  await expect(cameraCard).toContainText('Offline');
  expect(countPolls()).toBe(pollCount);
});

test('a camera last seen 20 minutes ago is stale', async ({
  signedInPage: page,
  server,
  user,
  advanceTime,
}) => {
  await ingestCurrentFrame(server, await server.createCamera(user));
  await server.createCamera(user, { name: 'Observatory of the Upper Valley Astronomy Club' });
  await advanceTime(20 * MINUTE_MS);
  await page.goto('/app/cameras');
  const cameraCard = page.getByRole('button', { name: 'Garden' });
  await expect(cameraCard).toContainText('Stale');
  await expect(cameraCard).toContainText('22:59 · 20 min ago');
  await expect(page.getByRole('button', { name: 'Observatory' })).toContainText('Waiting');
  await expectAccessible(page);
  await saveScreenshots(page, 'cameras', () => cameraCard.waitFor());

  await page.route('**/media/**', (route) => route.fulfill({ status: 404 }));
  await cameraCard.click();
  await expect(page.getByText('Stale since 18 Jan, 22:59')).toBeVisible();
  await expect(getLiveImage(page).getByLabel('Image not available')).toBeVisible();
  await page.getByRole('button', { name: 'Switch camera' }).click();
  await page.getByRole('radio', { name: 'Observatory' }).click();
  await expect(page.getByRole('heading', { name: 'Waiting for the first image' })).toBeVisible();
});

test('the image follows pinch, drag, double tap and wheel, and turns red', async ({
  signedInPage: page,
  server,
  user,
}) => {
  await openLive(page, server, user);
  const getBounds = () => getLiveImage(page).boundingBox();
  const initial = await getBounds();
  const getScale = async () => (await getBounds()).width / initial.width;
  const x = initial.x + initial.width / 2;
  const y = initial.y + initial.height / 2;

  await dragTouchPoints(page, (progress) =>
    [-1, 1].map((sign, id) => ({ id, x: x + sign * (30 + 120 * progress), y })),
  );
  await expect.poll(getScale).toBeGreaterThan(1.8);
  const zoomedLeft = (await getBounds()).x;
  await dragTouchPoints(page, (progress) => [{ x: x + 100 * progress, y }]);
  await expect.poll(async () => (await getBounds()).x - zoomedLeft).toBeGreaterThan(40);
  await page.mouse.dblclick(x, y);
  await expect.poll(getScale).toBeCloseTo(1, 5);
  await page.mouse.wheel(0, -400);
  await expect.poll(getScale).toBeGreaterThan(1.2);

  await setPalette(page, 'red');
  await expectDecodedImage(page);
  await expectRedOnly(page);
  const { channels } = await sharp(await getLiveImage(page).screenshot()).stats();
  expect(channels[0].mean).toBeGreaterThan(10);
});

test('a request times out after 15 s and offers a retry', async ({
  signedInPage: page,
  server,
}) => {
  // The request timeout is native to XMLHttpRequest, so the controlled clock cannot advance it.
  await page.addInitScript(() => {
    const { send } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.send = function (body) {
      if (this.timeout === 15_000 && !window.hasRecovered) this.timeout = 200;
      send.call(this, body);
    };
  });
  await page.route(`${server.url}/cameras`, () => undefined);
  await page.goto('/app/cameras');
  await expect(page.getByText('The server took too long to answer')).toBeVisible();
  await page.evaluate(() => (window.hasRecovered = true));
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('heading', { name: 'No camera yet' })).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('offline, Live shows the cached image as stale, also after a restart', async ({
    signedInPage: page,
    server,
    user,
  }) => {
    await openLive(page, server, user);
    await page.waitForFunction(
      () =>
        navigator.serviceWorker.controller &&
        localStorage['nightdome.queries']?.includes('getLatestImage'),
    );
    const banner = page.getByText('Stale since 18 Jan, 22:59');
    await expect(banner).toBeHidden();

    await setOffline(page);
    await expect(banner).toBeVisible();
    await page.reload();
    await expect(banner).toBeVisible();
    await expectDecodedImage(page);

    await setOffline(page, false);
    await expect(banner).toBeHidden();
  });
});

test('the screen stays awake only while Live is shown', async ({
  signedInPage: page,
  server,
  user,
}) => {
  await server.createCamera(user);
  await page.context().grantPermissions(['screen-wake-lock']);
  await page.addInitScript(() => {
    const requestLock = navigator.wakeLock.request.bind(navigator.wakeLock);
    globalThis.sentinels = [];
    navigator.wakeLock.request = async (type) => {
      const sentinel = await requestLock(type);
      globalThis.sentinels.push(sentinel);
      return sentinel;
    };
  });
  const countHeldLocks = () =>
    page.evaluate(() => globalThis.sentinels.filter(({ released }) => !released).length);

  await page.goto('/app/live');
  await expect.poll(countHeldLocks).toBe(1);
  await page.getByRole('tab', { name: 'Nights' }).click();
  await expect.poll(countHeldLocks).toBe(0);
});
