import {
  formatLabelPayload,
  PAIRING_POLL_INTERVAL_MS,
  PAIRING_TIMEOUT_MS,
} from '@nightdome/contracts';
import type { Locator, Page } from '@playwright/test';
import { encodeQR } from 'qr';
import { HOME_WIFI } from '../../dev/fake-camera/simulated-wifi.ts';
import { test } from '../support/fake-camera.ts';
import { expect, expectAccessible, saveScreenshots } from '../support/index.ts';

const getButton = (page: Page, name: string) => page.getByRole('button', { name });
const getField = (page: Page, name: string) => page.getByLabel(name, { exact: true });

/** Without fake labels, the development entry falls back to the production scanner. */
function enableRealScanner(page: Page) {
  return page.route('**/dev/fake-camera/labels', (route) => route.fulfill({ json: [] }));
}

/** Replaces the device camera with a canvas, and returns a function that shows it a QR code. */
async function installCanvasCamera(page: Page) {
  await page.addInitScript(() => {
    window.cameraCanvas = Object.assign(document.createElement('canvas'), {
      width: 320,
      height: 320,
    });
    navigator.mediaDevices.getUserMedia = async () => window.cameraCanvas.captureStream();
  });
  return (text: string) =>
    page.evaluate(
      (modules) => {
        const context = window.cameraCanvas.getContext('2d');
        context.fillStyle = 'silver';
        context.fillRect(0, 0, 320, 320);
        context.fillStyle = 'black';
        modules.forEach((row, y) =>
          row.forEach((isDark, x) => isDark && context.fillRect(73 + 6 * x, 73 + 6 * y, 6, 6)),
        );
      },
      encodeQR(text, 'raw'),
    );
}

async function submitWifi(page: Page, { ssid, password }: typeof HOME_WIFI) {
  await getField(page, 'Wi-Fi name').fill(ssid);
  await getField(page, 'Wi-Fi password').fill(password);
  await getButton(page, 'Connect camera').click();
}

/** Skips the wait between polls. */
async function pollUntilVisible(page: Page, locator: Locator) {
  await expect(async () => {
    await page.clock.fastForward(PAIRING_POLL_INTERVAL_MS);
    await expect(locator).toBeVisible({ timeout: 1000 });
  }).toPass();
}

function waitForLiveTab(page: Page) {
  return pollUntilVisible(page, page.getByRole('tab', { name: 'Live', selected: true }));
}

async function listCameras(page: Page, user: { token: string }) {
  const response = await page.request.get('/cameras', {
    headers: { Authorization: `Bearer ${user.token}` },
  });
  return (await response.json()).items;
}

test('a scanned camera comes online with the right Wi-Fi password', async ({
  signedInPage: page,
  context,
  fakeCamera,
  user,
}) => {
  const passwordRecipients = new Set();
  page.on('request', (request) => {
    if (`${request.url()}${request.postData()}`.includes(HOME_WIFI.password))
      passwordRecipients.add(request.url());
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 47.1, longitude: 13.6 });
  await enableRealScanner(page);
  const showQrCode = await installCanvasCamera(page);

  await page.goto('/app/cameras');
  await getButton(page, 'Pair camera').click();
  const showForeignCode = () =>
    expect(async () => {
      await showQrCode('https://example.com');
      await expect(page.getByText('not the QR code of a Nightdome camera')).toBeVisible({
        timeout: 1000,
      });
    }).toPass();
  await showForeignCode();
  await expectAccessible(page);
  await saveScreenshots(page, 'pairing-scan', showForeignCode);

  const fillDetails = async () => {
    await showForeignCode();
    await showQrCode(formatLabelPayload(fakeCamera.label));
    await getField(page, 'Name').fill('Roof');
    await getButton(page, 'Use my location').click();
    await expect(getField(page, 'Latitude')).toHaveValue('47.1');
    await getField(page, 'Elevation').fill('1200');
  };
  await fillDetails();
  await expectAccessible(page);
  await saveScreenshots(page, 'pairing-details', fillDetails);
  await submitWifi(page, HOME_WIFI);

  await waitForLiveTab(page);
  expect(await listCameras(page, user)).toMatchObject([
    { name: 'Roof', status: 'online', lat: 47.1, lon: 13.6 },
  ]);
  expect([...passwordRecipients]).toEqual([`${fakeCamera.hotspotUrl}/setup`]);
});

test('a wrong password ends in "Camera not seen", and a retry succeeds', async ({
  signedInPage: page,
  fakeCamera,
  user,
  advanceTime,
}) => {
  await enableRealScanner(page);
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await page.goto('/app/cameras/pair');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await getField(page, 'Device ID').fill(fakeCamera.label.deviceId.toLowerCase());
  await getField(page, 'Pairing code').fill('1234');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('exactly 12 letters and digits')).toBeVisible();
  await getField(page, 'Pairing code').fill(fakeCamera.label.pairingCode.replaceAll('-', ' '));
  await getButton(page, 'Continue').click();

  for (const [name, text] of Object.entries({
    Name: 'Roof',
    Latitude: '48,2',
    Longitude: '122.6W',
    Elevation: '30',
  })) {
    await getField(page, name).fill(text);
  }
  await submitWifi(page, { ...HOME_WIFI, password: 'cloudy-skies' });
  await expect(page.getByText(/ left$/)).toBeVisible();
  await expectAccessible(page);
  await advanceTime(PAIRING_TIMEOUT_MS / 2);
  await expect(page.getByText(/^1 min.* left$/)).toBeVisible();
  await advanceTime(PAIRING_TIMEOUT_MS / 2);

  await expect(page.getByText('Camera not seen; check Wi-Fi password')).toBeVisible();
  expect(await listCameras(page, user)).toMatchObject([
    { status: 'pairing', lat: 48.2, lon: -122.6 },
  ]);

  await getButton(page, 'Ask the camera what went wrong').click();
  await expect(page.getByText('The router refused the Wi-Fi password.')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: HOME_WIFI.ssid })).toBeChecked();
  await submitWifi(page, HOME_WIFI);
  await waitForLiveTab(page);
  expect(await listCameras(page, user)).toMatchObject([{ status: 'online' }]);
});

test('Change Wi-Fi keeps the camera, and removing it reopens its hotspot', async ({
  signedInPage: page,
  fakeCamera,
  pairedCameraId,
  user,
}) => {
  const newWifi = { ssid: 'New router', password: 'new password' };
  fakeCamera.wifi.networks.push(newWifi);
  await page.route('**/dev/fake-camera/join', (route) => route.abort());
  await page.goto('/app/camera-settings');
  await getButton(page, 'Change Wi-Fi').click();
  const startManualJoin = async () => {
    await getButton(page, fakeCamera.label.deviceId).click();
    await submitWifi(page, newWifi);
    await expect(page.getByText(`Nightdome-${fakeCamera.label.deviceId}`)).toBeVisible();
  };
  await startManualJoin();
  await saveScreenshots(page, 'pairing-progress', startManualJoin);
  await page.unroute('**/dev/fake-camera/join');

  await waitForLiveTab(page);
  expect(fakeCamera.wifi.savedNetwork).toMatchObject(newWifi);
  expect(await listCameras(page, user)).toMatchObject([{ id: pairedCameraId, status: 'online' }]);

  await getButton(page, 'Camera settings').click();
  await getButton(page, 'Remove camera').click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Cameras', selected: true })).toBeVisible();
  await expect.poll(() => fakeCamera.wifi.hotspot?.password).toBe(fakeCamera.label.pairingCode);
});
