import { EMPTY_FRAME_REPORT, formatTimestamp } from '@nightdome/contracts';
import { mean } from 'd3-array';
import { createPassingElements, writeElementsFile } from '../../dev/orbits/index.ts';
import { createFisheyeLens, createSkySimulator, DARK_SITE } from '../../dev/simulator/index.ts';
import { createCamera } from '../../services/api/src/modules/cameras/create-camera.ts';
import { saveReceiverReport } from '../../services/api/src/modules/overflights/receiver-store.ts';
import { test } from '../support/fake-camera.ts';
import { expect, expectAccessible, saveScreenshots } from '../support/index.ts';

/** 23:00:00 at the camera. */
const START_MS = Date.parse('2026-01-18T22:00:00Z');
const FRAME_INTERVAL_MS = 30_000;

test.use({ startTimeMs: START_MS });

function createSimulator(lensOverrides) {
  return createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(960, 800, lensOverrides),
    hasTrees: false,
  });
}

const getOverlay = (page) => page.getByRole('img', { name: 'Overlays' });
const getToggle = (page, name) => page.getByRole('checkbox', { name });

/**
 * The fraction of constellation line ends, as positioned on the screen and then moved by `shiftPx`
 * image pixels, that point to a star in the displayed picture. Zoomed out, lines stop about 2 pt short.
 */
async function measureStarHitRate(page, shiftPx = 0) {
  const contrasts = await page.getByTestId('constellation-lines').evaluate((path, shiftPx) => {
    const image = document.querySelector('[aria-label^="Live image"] img');
    const { naturalWidth, naturalHeight } = image;
    const context = new OffscreenCanvas(naturalWidth, naturalHeight).getContext('2d');
    context.drawImage(image, 0, 0);
    const box = image.getBoundingClientRect();
    return [...path.getAttribute('d').matchAll(/M(\S+) (\S+?)L(\S+) ([^M]+)/g)].flatMap((match) => {
      const [startX, startY, endX, endY] = match.slice(1).map(Number);
      const length = Math.hypot(endX - startX, endY - startY);
      if (length < 9) return [];
      const point = new DOMPoint(
        endX + (2 * (endX - startX)) / length,
        endY + (2 * (endY - startY)) / length,
      ).matrixTransform(path.getScreenCTM());
      const x = Math.floor(((point.x - box.x) / box.width) * naturalWidth) + shiftPx;
      const y = Math.floor(((point.y - box.y) / box.height) * naturalHeight);
      const [core, surroundings] = [1, 5].map((radius) =>
        context
          .getImageData(x - radius, y - radius, 2 * radius + 1, 2 * radius + 1)
          .data.filter((_value, index) => index % 4 === 1)
          .sort(),
      );
      return core.at(-1) - surroundings[surroundings.length >> 1];
    });
  }, shiftPx);
  expect(contrasts.length).toBeGreaterThan(30);
  return mean(contrasts, (contrast) => Number(contrast > 8));
}

async function verifyConstellationOverlay(page, publishNextFrame) {
  await page.goto('/app/live');
  const captureTime = page.getByText(/^2[23]:\d\d:\d\d$/);
  const firstTime = await captureTime.textContent();
  await expect(getToggle(page, 'Constellations')).not.toBeChecked();
  await expect(getOverlay(page)).toBeHidden();
  await getToggle(page, 'Constellations').click();
  await expect(getOverlay(page)).toContainText('Orion');
  await expect(page.locator('[aria-label^="Live image"] img')).toHaveJSProperty(
    'naturalWidth',
    960,
  );
  expect(await measureStarHitRate(page)).toBeGreaterThan(0.75);
  expect(await measureStarHitRate(page, 5)).toBeLessThan(0.3);

  const lines = page.getByTestId('constellation-lines');
  const firstPath = await lines.getAttribute('d');
  await publishNextFrame();
  await page.clock.fastForward(FRAME_INTERVAL_MS);
  await expect(captureTime).not.toHaveText(firstTime);
  await expect(lines).not.toHaveAttribute('d', firstPath);
}

test('constellations land on the stars of an own camera and follow its next image', async ({
  signedInPage: page,
  server,
  fakeCamera,
  pairedCameraId: _pairedCameraId,
}) => {
  const simulator = createSimulator({ azimuthOffsetDeg: 20 });
  async function captureFrame() {
    await fakeCamera.captureScene(simulator, {
      startMs: server.clock.getTimeMs() - FRAME_INTERVAL_MS,
      exposureMs: FRAME_INTERVAL_MS,
    });
    await fakeCamera.flushUploads();
    await server.runPendingWork();
  }
  await captureFrame();
  await verifyConstellationOverlay(page, () => {
    server.clock.addTime(FRAME_INTERVAL_MS);
    return captureFrame();
  });
});

test('constellations land on the stars of a mirrored, tilted Type B camera', async ({
  signedInPage: page,
  server,
  user,
  typeBCamera,
}) => {
  const simulator = createSimulator({
    azimuthOffsetDeg: 100,
    isMirrored: true,
    tiltEastDeg: 5,
    centerX: 520,
  });
  async function publishFrame(endMs) {
    typeBCamera.publishImage(
      await simulator.renderJpeg({ startMs: endMs - 20_000, exposureMs: 20_000 }),
      endMs,
    );
  }
  await publishFrame(server.clock.getTimeMs());
  await createCamera(server.context, user.id, {
    ...DARK_SITE,
    kind: 'typeB',
    name: 'Garden',
    imageUrl: typeBCamera.imageUrl,
    inNetwork: false,
  });
  await server.runPendingWork();
  await verifyConstellationOverlay(page, async () => {
    // The poll can start as soon as the clock moves, so the frame is published first.
    await publishFrame(server.clock.getTimeMs() + FRAME_INTERVAL_MS);
    server.clock.addTime(FRAME_INTERVAL_MS);
    await server.runPendingWork();
  });

  await test.step('Sky now gives each value with its reading', async () => {
    await page.getByRole('button', { name: /Sky now.*\d+ stars/ }).click();
    await expect(page.getByRole('group', { name: 'Cloud cover' })).toContainText(/clear/i);
    await expect(page.getByRole('img', { name: 'Map of the cloud' })).toBeVisible();
    await expect(page.getByText(/^Bortle [34] · Rural/)).toBeVisible();
    await expect(page.getByText('100° E', { exact: true })).toBeVisible();
    await expect(page.getByText(/mirrored image faces E\. Tilted (4\.9|5\.[01])°/)).toBeVisible();
    await expectAccessible(page);
  });
});

test('overlays say what they lack, then draw each layer and remember the toggles', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user);
  const lens = createFisheyeLens(800, 800);
  const createCloudySimulator = (coverPct) =>
    createSkySimulator({ site: DARK_SITE, lens, cloud: { coverPct } });
  await server.ingestFrame(camera, {
    simulator: createCloudySimulator(100),
    startMs: START_MS - 3_600_000,
  });
  await page.goto('/app/live');
  for (const name of ['Constellations', 'Stars', 'Grid', 'Planets', 'Satellites', 'Balloons']) {
    await getToggle(page, name).click();
  }
  await expect(page.getByText('Overlays are waiting for a clear night')).toBeVisible();
  await expect(page.getByText('Weather balloons need a receiver')).toBeVisible();
  await expect(getOverlay(page)).toBeHidden();
  await saveScreenshots(page, 'overlays-waiting', () => getToggle(page, 'Grid').waitFor());

  writeElementsFile(server.elementsDirectory, [
    createPassingElements({
      site: DARK_SITE,
      timeMs: START_MS,
      name: 'TESTSAT',
      noradId: 90_001,
      direction: { azimuthDeg: 70, altitudeDeg: 45 },
    }),
  ]);
  saveReceiverReport(server.context, camera, {
    kind: 'balloon',
    positions: [30_000, 0].map((ageMs) => ({
      objectId: 'W123',
      name: 'Sonde W123',
      at: formatTimestamp(START_MS - ageMs),
      lat: DARK_SITE.lat + 0.15,
      lon: DARK_SITE.lon - 0.2 - ageMs / 1e6,
      heightM: 20_000,
    })),
  });
  await server.ingestFrame(camera, { simulator: createCloudySimulator(30) });
  await page.clock.fastForward(FRAME_INTERVAL_MS);
  await expect(getOverlay(page)).toContainText('Sonde W123');
  await page.reload();
  for (const expectedText of ['Sirius', 'NE', 'Jupiter', 'TESTSAT', 'Sonde W123']) {
    await expect(getOverlay(page)).toContainText(expectedText);
  }
  await expectAccessible(page);
  await saveScreenshots(page, 'overlays', () => getOverlay(page).waitFor());

  await test.step('a zoom enlarges the overlay with the image but not its text', async () => {
    const image = page.getByRole('img', { name: 'Live image' });
    const label = getOverlay(page).getByText('Jupiter').last();
    const { width: labelWidth } = await label.boundingBox();
    await image.hover({ force: true });
    await page.mouse.wheel(0, -600);
    await expect(getOverlay(page)).toContainText('Menkalinan');
    expect((await label.boundingBox()).width).toBeCloseTo(labelWidth, -1);
    const [imageBox, overlayBox] = [
      await image.boundingBox(),
      await getOverlay(page).boundingBox(),
    ];
    for (const key of ['x', 'y', 'width']) expect(overlayBox[key]).toBeCloseTo(imageBox[key], 0);
  });

  await page.goto('/app/sky-now');
  await saveScreenshots(page, 'sky-now', () => page.getByText('Flat field').waitFor());
});

test('Sky now explains an empty camera and a wrong clock', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user, { kind: 'own', deviceId: 'garden' });
  await page.goto('/app/sky-now');
  await expect(page.getByRole('heading', { name: 'Nothing measured yet' })).toBeVisible();
  await server.ingestFrame(camera, {
    report: { ...EMPTY_FRAME_REPORT, diagnosis: { code: 'clockOffset', offsetHours: -2 } },
  });
  await page.clock.fastForward(FRAME_INTERVAL_MS);
  await expect(page.getByText(/image times are 2 h behind/)).toBeVisible();
  await saveScreenshots(page, 'sky-now-diagnosis', () => page.getByText('Flat field').waitFor());
});
