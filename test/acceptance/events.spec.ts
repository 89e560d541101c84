import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@nightdome/contracts';
import {
  createOrbitSource,
  createPassingElements,
  writeElementsFile,
} from '../../dev/orbits/index.ts';
import {
  createFisheyeLens,
  createMeteor,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../dev/simulator/index.ts';
import { createCamera } from '../../services/api/src/modules/cameras/create-camera.ts';
import { expect, expectAccessible, saveScreenshots, setOffline, test } from '../support/index.ts';

/** The sky is dark, but low satellites are still sunlit. */
const EVENING_MS = DARK_NIGHT_MS - 5.4 * HOUR_MS;
const FRAME_INTERVAL_MS = 30 * SECOND_MS;

test.use({ startTimeMs: EVENING_MS });

function createMeteorAt(startMs, azimuthDeg) {
  return createMeteor({
    startMs: startMs + 5 * SECOND_MS,
    from: { azimuthDeg, altitudeDeg: 55 },
    to: { azimuthDeg: azimuthDeg + 15, altitudeDeg: 38 },
  });
}

/** A Type B camera, whose pictures have no EXIF, that films `transients`. */
async function startCamera({ server, user, typeBCamera }, transients) {
  const simulator = createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(800, 800),
    transients,
  });
  async function publishFrame() {
    const bytes = await simulator.renderJpeg({
      startMs: server.clock.getTimeMs(),
      exposureMs: 20 * SECOND_MS,
    });
    server.clock.addTime(FRAME_INTERVAL_MS);
    typeBCamera.publishImage(bytes, server.clock.getTimeMs());
    await server.runPendingWork();
  }
  await publishFrame();
  await createCamera(server.context, user.id, {
    ...DARK_SITE,
    kind: 'typeB',
    name: 'Garden',
    imageUrl: typeBCamera.imageUrl,
    inNetwork: false,
  });
  return async function publishFrames(frameCount) {
    for (let index = 0; index < frameCount; index++) await publishFrame();
  };
}

test('three rendered meteors are counted, and two satellites are named instead', async ({
  signedInPage: page,
  server,
  user,
  typeBCamera,
}) => {
  const elementSets = [
    {
      name: 'TESTSAT 1',
      noradId: 90_001,
      frameIndex: 4,
      direction: { azimuthDeg: 250, altitudeDeg: 55 },
    },
    {
      name: 'TESTSAT 2',
      noradId: 90_002,
      frameIndex: 7,
      direction: { azimuthDeg: 300, altitudeDeg: 50 },
      headingDeg: 150,
    },
  ].map(({ frameIndex, ...pass }) =>
    createPassingElements({
      ...pass,
      site: DARK_SITE,
      timeMs: EVENING_MS + frameIndex * FRAME_INTERVAL_MS,
    }),
  );
  await writeElementsFile(server.elementsDirectory, elementSets);
  const publishFrames = await startCamera({ server, user, typeBCamera }, [
    ...elementSets.map((elementSet) => createOrbitSource(elementSet)),
    ...[2, 6, 9].map((frameIndex) =>
      createMeteorAt(EVENING_MS + frameIndex * FRAME_INTERVAL_MS, frameIndex * 18),
    ),
  ]);

  await page.goto('/app/events');
  const waitForEmptyState = () => expect(page.getByText('Nothing caught yet')).toBeVisible();
  await waitForEmptyState();
  await saveScreenshots(page, 'events-empty', waitForEmptyState);

  await publishFrames(11);
  server.clock.addTime(4 * MINUTE_MS);
  await server.runPendingWork();
  await page.reload();
  const waitForCount = () => expect(page.getByText('3 meteors')).toBeVisible();
  await waitForCount();
  await expect(page.getByText(/identified/)).toHaveText([
    /identified: TESTSAT [12]/,
    /identified: TESTSAT [12]/,
  ]);
  await expect(page.getByText('identified: TESTSAT 2')).toHaveCount(1);
  await expectAccessible(page);
  await saveScreenshots(page, 'events', waitForCount);

  await page.getByRole('radio', { name: 'Meteors' }).click();
  await expect(page.getByText(/identified/)).toHaveCount(0);
  const meteorRows = page.getByRole('button', { name: /^Meteor/ });
  await expect(meteorRows).toHaveCount(3);
  await meteorRows.first().click();
  const waitForCrop = () =>
    expect(page.getByRole('img', { name: 'Meteor, close-up' })).toBeVisible();
  await waitForCrop();
  await expect(page.getByText(/4\d° above the horizon/)).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'event-detail', waitForCrop);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  expect((await download).suggestedFilename()).toMatch(/^meteor-\d{14}\.jpg$/);

  const correctButton = page.getByRole('button', { name: /Change the type/ });
  await saveScreenshots(page, 'event-review', () => correctButton.scrollIntoViewIfNeeded());
  await correctButton.click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Aircraft' }).click();
  await expect(page.getByRole('heading', { name: 'Aircraft' })).toBeVisible();
  await page.goto('/app/events');
  await expect(page.getByText('2 meteors')).toBeVisible();

  await meteorRows.first().click();
  await page.getByRole('button', { name: /^Dismiss/ }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Meteor (dismissed)' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('1 meteor', { exact: true })).toBeVisible();

  await setOffline(page);
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(meteorRows).toHaveCount(1);

  await setOffline(page, false);
  await page.goto('/app/sky-view');
  const skyViewRow = page.getByRole('button', { name: /^Meteor .*° high/ });
  const altitudeDeg = parseInt(await skyViewRow.getByText(/° high/).innerText());
  await skyViewRow.click();
  await expect(page.getByText(`${altitudeDeg}° above the horizon`)).toBeVisible();
  await setOffline(page);
  await expect(correctButton).toBeDisabled();
});

test('switches keep their positions while several saves are pending', async ({
  signedInPage: page,
}) => {
  await page.route('**/account/notifications', (route) =>
    route.request().method() === 'PATCH' ? undefined : route.continue(),
  );
  await page.goto('/app/settings');
  const switches = ['Meteors', 'Aurora'].map((name) => page.getByRole('switch', { name }));
  for (const control of switches) await control.click();
  for (const control of switches.toReversed()) await expect(control).toBeChecked();
});

test('a device that was never asked can allow the notifications of its account', async ({
  signedInPage: page,
  user,
}) => {
  await page.request.patch('/account/notifications', {
    headers: { authorization: `Bearer ${user.token}` },
    data: { meteor: true },
  });
  await page.addInitScript(() => {
    window.Notification = {
      permission: 'default',
      requestPermission: async () => (window.Notification.permission = 'granted'),
    };
  });
  await page.goto('/app/settings');
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText('This device does not show notifications')).toBeHidden();
});

test('an opted-in owner gets one notification for two meteors, and it opens the event', async ({
  signedInPage: page,
  server,
  user,
  typeBCamera,
}) => {
  // Headless Chromium has no notification centre, so the page records what it would show.
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class {
      static permission = 'granted';
      static requestPermission = async () => 'granted';
      constructor(title) {
        window.shownNotifications.push(Object.assign(this, { title }));
      }
      close() {}
    };
  });
  const publishFrames = await startCamera(
    { server, user, typeBCamera },
    [1, 3].map((frameIndex) =>
      createMeteorAt(EVENING_MS + frameIndex * FRAME_INTERVAL_MS, frameIndex * 60),
    ),
  );
  await page.goto('/app/settings');
  const meteorSwitch = page.getByRole('switch', { name: 'Meteors' });
  await expect(meteorSwitch).not.toBeChecked();
  await saveScreenshots(page, 'notifications', () =>
    page.getByText('Also by email').scrollIntoViewIfNeeded(),
  );
  await Promise.all([page.waitForRequest(/\/notifications\?after=/), meteorSwitch.click()]);

  await publishFrames(4);
  const listTitles = () => page.evaluate(() => window.shownNotifications.map(({ title }) => title));
  await expect.poll(listTitles).toEqual(['Meteor over Garden']);
  await page.evaluate(() => window.shownNotifications[0].onclick());
  await expect(page.getByRole('img', { name: 'Meteor, close-up' })).toBeVisible();

  await page.reload();
  await page.waitForFunction(() => window.emitTestPush);
  await page.evaluate(() => Promise.all(['meteor', 'cameraOffline'].map(window.emitTestPush)));
  expect(await listTitles()).toEqual(['Garden is offline']);
});
