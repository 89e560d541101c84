import { convertEnuToHorizontal, createSkyTransform, getCatalogStars } from '@nightdome/astronomy';
import { formatTimestamp, HOUR_MS } from '@nightdome/contracts';
import sharp from 'sharp';
import { createPassingElements, generateCatalog, writeCatalog } from '../../dev/orbits/index.ts';
import { DARK_SITE } from '../../dev/simulator/index.ts';
import { recordEvent } from '../../services/api/src/modules/events/record-event.ts';
import { installDeviceCamera } from '../support/device-camera.ts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setOffline,
  setPalette,
  test,
} from '../support/index.ts';

/** 19:00 at the camera, with a waxing Moon. */
const EVENING_MS = Date.parse('2026-01-24T18:00:00Z');
/** Far from the camera, with a magnetic declination of about 26.7° west. */
const CAPE_TOWN = { lat: -33.92, lon: 18.42, elevationM: 0 };
const CAPE_TOWN_DECLINATION_DEG = -26.7;

test.use({ startTimeMs: EVENING_MS });

const getChart = (page) => page.getByRole('img', { name: 'Chart of the sky over Garden' });
const getSelection = (page) => page.getByRole('group', { name: 'Identified object' });
const getArToggle = (page) => page.getByRole('button', { name: 'AR', exact: true });

function getStarDirection(name, site) {
  const { directionJ2000 } = getCatalogStars().find((star) => star.name === name);
  return convertEnuToHorizontal(
    createSkyTransform(site, EVENING_MS).convertJ2000ToApparentEnu(directionJ2000),
  );
}

/** Taps a direction on the unzoomed stereographic chart. */
async function tapDirection(page, { azimuthDeg, altitudeDeg }) {
  const { width, height } = await getChart(page).boundingBox();
  const radius =
    (Math.min(width, height) / 2 - 22) * Math.tan(((90 - altitudeDeg) * Math.PI) / 360);
  const azimuthRad = (azimuthDeg * Math.PI) / 180;
  await getChart(page).tap({
    position: {
      x: width / 2 - radius * Math.sin(azimuthRad),
      y: height / 2 - radius * Math.cos(azimuthRad),
    },
  });
}

async function pinchChart(page) {
  const session = await page.context().newCDPSession(page);
  for (let spreadPt = 30; spreadPt <= 120; spreadPt += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: spreadPt === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side) => ({ x: 195 + side * spreadPt, y: 285 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function recordMeteor(server, camera, timeMs) {
  const at = formatTimestamp(timeMs);
  const detection = {
    type: 'meteor',
    confidence: 0.9,
    frameTakenAt: at,
    startAt: at,
    endAt: at,
    startPx: { x: 4, y: 4 },
    endPx: { x: 28, y: 28 },
    cropBox: { left: 0, top: 0, width: 32, height: 32 },
    track: [
      { azimuthDeg: 340, altitudeDeg: 45, offsetMs: null },
      { azimuthDeg: 330, altitudeDeg: 28, offsetMs: null },
    ],
    magnitude: -3,
  };
  const crop = sharp({ create: { width: 32, height: 32, channels: 3, background: 'black' } });
  await recordEvent(server.context, camera, detection, await crop.jpeg().toBuffer());
}

/** Sends the event of a real compass to the browser adapter. */
function aimDevice(page, { azimuthDeg, altitudeDeg }) {
  const angles = {
    alpha: 360 - (azimuthDeg - CAPE_TOWN_DECLINATION_DEG),
    beta: 90 + altitudeDeg,
    gamma: 0,
  };
  return page.evaluate(
    (angles) =>
      dispatchEvent(
        new DeviceOrientationEvent('deviceorientationabsolute', { ...angles, absolute: true }),
      ),
    angles,
  );
}

test('the chart identifies objects, zooms, opens a meteor and works offline', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const satelliteDirection = { azimuthDeg: 285, altitudeDeg: 55 };
  const catalog = generateCatalog(EVENING_MS);
  catalog.elementSets.push(
    createPassingElements({
      site: DARK_SITE,
      timeMs: EVENING_MS,
      name: 'TESTSAT',
      noradId: 990_000_001,
      direction: satelliteDirection,
    }),
  );
  catalog.standardMagnitudes.push({ noradId: 990_000_001, standardMag: -1 });
  writeCatalog(server.elementsDirectory, catalog);
  const camera = await server.createCamera(user);
  await recordMeteor(server, camera, EVENING_MS - HOUR_MS / 4);
  await recordMeteor(server, camera, EVENING_MS - 40 * HOUR_MS);
  await page.clock.setFixedTime(EVENING_MS);
  await page.goto('/app/live');
  await page.getByRole('button', { name: /Sky view.*2 planets up.*Moon up/ }).click();
  await expect(getChart(page)).toContainText('TESTSAT');
  await expectAccessible(page);
  await saveScreenshots(page, 'sky-view', () => expect(getChart(page)).toContainText('TESTSAT'));

  await tapDirection(page, satelliteDirection);
  await expect(getSelection(page)).toContainText(/TESTSAT.*Satellite.*55°/);
  await tapDirection(page, getStarDirection('Betelgeuse', DARK_SITE));
  await expect(getSelection(page)).toContainText(/Betelgeuse.*Star/);

  await expect(getChart(page)).not.toContainText('Alhena');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(getChart(page)).toContainText('Alhena');
  await page.getByRole('button', { name: 'Zoom out' }).click();
  await pinchChart(page);
  await expect(getChart(page)).toContainText('Mirfak');
  await getChart(page).hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeDisabled();

  await page.getByRole('button', { name: /^Capella/ }).click();
  await expect(getSelection(page)).toContainText('Capella');
  await expect(getChart(page)).toBeInViewport({ ratio: 1 });

  await expect(page.getByRole('button', { name: /^Meteor/ })).toHaveCount(1);
  await tapDirection(page, { azimuthDeg: 333, altitudeDeg: 34 });
  await getSelection(page)
    .getByRole('button', { name: /Meteor.*18:45/ })
    .click();
  await expect(page).toHaveURL(/\/app\/events\/.+/);
  await page.goBack();

  await setOffline(page);
  await page.clock.setFixedTime(EVENING_MS + 9 * HOUR_MS);
  await expect(getChart(page)).toContainText('Arcturus');
  await expect(getChart(page)).not.toContainText('TESTSAT');
});

test("AR shows the sky of the phone's position, follows a drag and turns red", async ({
  signedInPage: page,
  context,
  server,
  user,
}) => {
  await server.createCamera(user);
  await installDeviceCamera(page);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: CAPE_TOWN.lat, longitude: CAPE_TOWN.lon });
  async function aimAtStar(name) {
    await expect(async () => {
      await aimDevice(page, getStarDirection(name, CAPE_TOWN));
      await expect(getSelection(page)).toContainText(name, { timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  }
  async function openAr() {
    await getArToggle(page).click();
    await expect(page.locator('video')).toHaveJSProperty('videoWidth', 480);
    await aimAtStar('Betelgeuse');
  }
  await page.goto('/app/sky-view');
  await openAr();
  await expectAccessible(page);
  await saveScreenshots(page, 'ar', openAr);
  // Canopus never rises at the camera.
  await aimAtStar('Canopus');

  const label = page.getByRole('img', { name: 'The sky in front' }).getByText('Canopus').last();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 5 });
  await page.mouse.up();
  await expect(getSelection(page)).not.toContainText('Canopus');
  await expect.poll(async () => Math.abs((await label.boundingBox()).x - 302)).toBeLessThan(12);
  await page.getByRole('button', { name: /Undo compass correction/ }).click();
  await expect(getSelection(page)).toContainText('Canopus');

  await setPalette(page, 'red');
  await openAr();
  await expectRedOnly(page);
  await page.getByRole('button', { name: 'Close AR' }).click();
  await expect(getChart(page)).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(() => globalThis.deviceCamera.tracks.map((track) => track.readyState)),
    )
    .toEqual(['ended']);
});

test('AR explains a denied camera, accepts a typed position and is hidden without a compass', async ({
  signedInPage: page,
  context,
  server,
  user,
}) => {
  await server.createCamera(user);
  await installDeviceCamera(page, { isDenied: true });
  await context.grantPermissions([]);
  await page.goto('/app/sky-view');
  await getArToggle(page).click();
  await expect(page.getByText('AR needs the camera')).toBeVisible();
  await expect(getArToggle(page)).toBeDisabled();

  await page.evaluate(() => (globalThis.deviceCamera.isDenied = false));
  await page.getByRole('button', { name: 'Try again' }).click();
  const sky = page.getByRole('img', { name: 'The sky in front' });
  await expect(sky).toContainText('Eridanus');
  await page.getByRole('button', { name: /Showing the sky at Garden/ }).click();
  await page.getByRole('textbox', { name: 'Latitude' }).fill('-33.9');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(sky).toContainText('Crux');

  await page.addInitScript(() => (globalThis.fakeCompass = null));
  await page.reload();
  await expect(getChart(page)).toContainText('Jupiter');
  await page.clock.runFor(1000);
  await expect(getArToggle(page)).toBeHidden();
});
