import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import type { Locator, Page } from '@playwright/test';
import { createFisheyeLens, createSkySimulator, DARK_SITE } from '../../dev/simulator/index.ts';
import { recordEvent } from '../../services/api/src/modules/events/record-event.ts';
import { ensureNight } from '../../services/api/src/modules/nights/ensure-night.ts';
import type { AcceptanceServer, TestUser } from '../support/acceptance-server.ts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setOffline,
  setPalette,
  test,
} from '../support/index.ts';

/** 18:00 at the camera. */
const FIRST_FRAME_MS = Date.parse('2026-01-17T17:00:00Z');
const FRAME_INTERVAL_MS = 20 * MINUTE_MS;
const FRAME_COUNT = 36;
const FRAMES_PER_SECOND = 6;
const NIGHT_TITLE = 'Sat 17 – Sun 18 Jan 2026';

test.use({ startTimeMs: Date.parse('2026-01-18T08:00:00Z') });

async function seedNight(server: AcceptanceServer, user: TestUser, frameCount: number) {
  const camera = await server.createCamera(user);
  const simulator = createSkySimulator({ site: DARK_SITE, lens: createFisheyeLens(400, 300) });
  for (let index = 0; index < frameCount; index++) {
    await server.ingestFrame(camera, {
      simulator,
      startMs: FIRST_FRAME_MS + index * FRAME_INTERVAL_MS,
    });
  }
  const meteorMs = FIRST_FRAME_MS + 8 * HOUR_MS;
  const meteorAt = new Date(meteorMs).toISOString();
  const detection = {
    type: 'meteor' as const,
    confidence: 0.9,
    frameTakenAt: meteorAt,
    startAt: meteorAt,
    endAt: meteorAt,
    startPx: { x: 100, y: 100 },
    endPx: { x: 140, y: 120 },
    cropBox: { left: 0, top: 0, width: 400, height: 300 },
    track: [],
    magnitude: null,
  };
  await recordEvent(
    server.context,
    camera,
    detection,
    await simulator.renderJpeg({ startMs: meteorMs }),
  );
  server.clock.addTime(MINUTE_MS);
  await server.runPendingWork();
}

function getVideoFrameIndex(page: Page) {
  return page
    .locator('video')
    .evaluate(
      (video: HTMLVideoElement, rate) =>
        video.seeking ? -1 : Math.floor(video.currentTime * rate),
      FRAMES_PER_SECOND,
    );
}

async function dragHorizontally(
  page: Page,
  element: Locator,
  fromFraction: number,
  toFraction: number,
) {
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.move(x + fromFraction * width, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + toFraction * width, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

async function getSharedFileName(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return (await download).suggestedFilename();
}

test('a night plays on one time axis, and its images open from the gallery', async ({
  signedInPage: page,
  server,
  user,
}) => {
  await seedNight(server, user, FRAME_COUNT);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const getHeading = (name: string) => page.getByRole('heading', { name });
  const keogram = page.getByRole('slider', { name: 'Time of night' });
  const expectMoment = async (time: string, frameIndex: number) => {
    await expect(keogram).toHaveAttribute('aria-valuetext', time);
    await expect.poll(() => getVideoFrameIndex(page)).toBe(frameIndex);
  };

  await test.step('the list summarises the night', async () => {
    await page.goto('/app/nights');
    const waitForList = () => expect(getButton(NIGHT_TITLE)).toContainText('36 images');
    await waitForList();
    await expect(getButton(NIGHT_TITLE)).toContainText('1 meteor');
    await expectAccessible(page);
    await saveScreenshots(page, 'nights', waitForList);
    await getButton(NIGHT_TITLE).click();
    await expectMoment('18:00:00', 0);
    await expectAccessible(page);
    await saveScreenshots(page, 'night-detail', () => expect(keogram).toBeVisible());
  });

  await test.step('playback moves the time axis', async () => {
    await getButton('Play timelapse').click();
    await expect.poll(() => getVideoFrameIndex(page)).toBeGreaterThan(1);
    await expect(keogram).not.toHaveAttribute('aria-valuetext', '18:00:00');
  });

  await test.step('the keogram, the strip and the events move the video', async () => {
    const { width } = (await keogram.boundingBox())!;
    await keogram.click({ position: { x: (width * 18.5) / FRAME_COUNT, y: 20 } });
    await expectMoment('00:00:00', 18);
    await keogram.press('ArrowRight');
    await expectMoment('00:20:00', 19);
    await dragHorizontally(page, keogram, 0.6, 9.5 / FRAME_COUNT);
    await expectMoment('21:00:00', 9);
    await getButton('Go to 21:20').click();
    await expectMoment('21:20:00', 10);
    await getButton('Jump to next event').click();
    await expectMoment('02:00:00', 24);
  });

  await test.step('the full-size frame is that of the selected moment', async () => {
    await getButton('Full-size image at 02:00:00').click();
    await expect(getHeading('18 Jan 2026, 02:00:00')).toBeVisible();
    await getButton('Next image').click();
    await getButton('Close').click();
    await expectMoment('02:20:00', 25);
  });

  await test.step('products can be shared', async () => {
    expect(await getSharedFileName(page, 'Share timelapse')).toBe('timelapse-2026-01-17.mp4');
    await getButton('Star trails').click();
    expect(await getSharedFileName(page, 'Share')).toBe('startrails-2026-01-17.jpg');
    await getButton('Close').click();
  });

  await test.step('an opened night stays readable offline', async () => {
    await getButton('Back').click();
    await page.getByRole('tab', { name: 'Nights' }).click();
    await expect(getButton(NIGHT_TITLE)).toBeVisible();
    await setOffline(page);
    await getButton(NIGHT_TITLE).click();
    await getButton('Go to 18:40').click();
    await expect(keogram).toHaveAttribute('aria-valuetext', '18:40:00');
    await expect(page.getByText('Darkness covered')).toBeVisible();
    await setOffline(page, false);
  });

  await test.step('red-light mode tints the video', async () => {
    await setPalette(page, 'red');
    await getButton('Go to 18:20').click();
    await expectMoment('18:20:00', 1);
    await expectRedOnly(page);
    await setPalette(page, 'light');
  });

  await test.step('the gallery pages through the images and shares them', async () => {
    await page.goto('/app/nights');
    await getButton('Gallery').click();
    const waitForGrid = () => expect(getButton('Image of 05:40:00')).toBeVisible();
    await waitForGrid();
    await expectAccessible(page);
    await saveScreenshots(page, 'gallery', waitForGrid);
    const openViewer = () => getButton('Image of 05:20:00').click();
    await openViewer();
    await expect(page.getByText('2 of 36')).toBeVisible();
    await expectAccessible(page);
    await saveScreenshots(page, 'gallery-viewer', openViewer);
    await dragHorizontally(
      page,
      page.getByRole('img', { name: '18 Jan 2026, 05:20:00' }),
      0.9,
      0.1,
    );
    await expect(getHeading('18 Jan 2026, 05:00:00')).toBeVisible();
    expect(await getSharedFileName(page, 'Share')).toBe('image-20260118050000.jpg');
    await getButton('Close').click();
    await page.getByRole('radio', { name: 'Day' }).click();
    await expect(page.getByText('No images here')).toBeVisible();
  });
});

test.describe('without ffmpeg', () => {
  test.use({ serverEnvironment: { FFMPEG_PATH: '/nonexistent/ffmpeg' } });

  test('a night shows the cause and its other products', async ({
    signedInPage: page,
    server,
    user,
  }) => {
    await seedNight(server, user, 4);
    await page.goto('/app/nights');
    await page.getByText('No timelapse').click();
    await expect(page.getByText('ffmpeg is not installed')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Play timelapse' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Star trails' })).toBeVisible();
  });
});

test.describe('in polar day', () => {
  test.use({ startTimeMs: Date.parse('2026-06-21T20:00:00Z') });

  test('the list starts empty, and a night says that it has no darkness', async ({
    signedInPage: page,
    server,
    user,
  }) => {
    const camera = await server.createCamera(user, { lat: 69.65, lon: 18.96 });
    await page.goto('/app/nights');
    await expect(page.getByText('No nights yet')).toBeVisible();

    const night = ensureNight(server.context, camera, server.clock.getTimeMs());
    await page.goto(`/app/nights/${night.id}`);
    await expect(page.getByText('No darkness tonight')).toBeVisible();
    await expect(page.getByText('No events this night')).toBeVisible();
  });
});
