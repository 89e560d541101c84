import { HOUR_MS } from '@nightdome/contracts';
import { createMeteor, DARK_NIGHT_MS } from '../../dev/simulator/index.ts';
import { updateCamera } from '../../services/api/src/modules/cameras/update-camera.ts';
import { expect, expectAccessible, saveScreenshots, setOffline, test } from '../support/index.ts';

test('a visitor watches a shared camera until its owner stops sharing', async ({
  page,
  server,
  user,
  advanceTime,
}) => {
  // Chrome on macOS and Windows would open the system's share sheet.
  await page.addInitScript(() => delete Navigator.prototype.canShare);
  await page.goto('/app/public');
  const waitForEmptyList = () => expect(page.getByText('No public cameras yet')).toBeVisible();
  await waitForEmptyList();
  await saveScreenshots(page, 'public-empty', waitForEmptyList);

  const camera = await server.createCamera(user, {
    shared: true,
    publicPage: true,
    inNetwork: true,
  });
  await server.createCamera(user, { name: 'Private roof', shared: true });
  const meteor = createMeteor({
    startMs: DARK_NIGHT_MS - 88_000,
    from: { azimuthDeg: 100, altitudeDeg: 60 },
    to: { azimuthDeg: 120, altitudeDeg: 40 },
  });
  for (let index = 5; index > 0; index--) {
    await server.ingestFrame(camera, {
      startMs: DARK_NIGHT_MS - index * 30_000,
      transients: [meteor],
    });
  }
  await advanceTime(20 * HOUR_MS);
  await server.ingestFrame(camera);

  await page.reload();
  const card = page.getByRole('button', { name: /Garden/ });
  await expect(card).toContainText('47.1° N');
  await expect(page.getByText('Private roof')).toBeHidden();
  await expectAccessible(page);
  await saveScreenshots(page, 'public-list', () => expect(card).toBeVisible());

  await card.click();
  await expect(page).toHaveURL(`/app/public/${camera.slug}`);
  await page.reload();
  const waitForImage = () =>
    expect(page.getByRole('img', { name: 'Live image of Garden' })).toBeVisible();
  await waitForImage();
  await expect(page.getByText('1 meteor')).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'public-page', waitForImage);

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Share link' }).click();
  await expect(page.getByRole('heading', { name: 'Link copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^Play/ }).click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  const eventTile = page.getByRole('button', { name: /Meteor/ });
  await saveScreenshots(page, 'public-events', () => eventTile.scrollIntoViewIfNeeded());
  await eventTile.click();
  await expect(page.getByRole('heading', { name: 'Meteor' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await setOffline(page);
  await expect(page.getByText(/Stale since/)).toBeVisible();
  await setOffline(page, false);

  await updateCamera(server.context, camera, { shared: false });
  await advanceTime(30_000);
  await expect(page.getByText('This camera is not public')).toBeVisible();
  await expect(page.getByText('Garden')).toBeHidden();
});
