import type { Page } from '@playwright/test';
import { createFisheyeLens, createSkySimulator, DARK_SITE } from '../../dev/simulator/index.ts';
import { test } from '../support/fake-camera.ts';
import { expect, expectAccessible, saveScreenshots, setOffline } from '../support/index.ts';

const getSaveButton = (page: Page) => page.getByRole('button', { name: 'Save', exact: true });

test('a save reaches the camera, but never over a newer version or while offline', async ({
  signedInPage: page,
  fakeCamera,
  pairedCameraId: _pairedCameraId,
}) => {
  const gainField = page.getByLabel('Highest gain');
  const reloadMessage = page.getByText('Settings changed on camera; reload');
  const getCameraGain = () => fakeCamera.settings.readSettings().values.gain;
  const saveGain = async (text: string) => {
    await gainField.fill(text);
    await getSaveButton(page).click();
  };
  await page.goto('/app/camera-settings');
  await expect(gainField).toHaveValue('16');
  await expectAccessible(page);
  await saveScreenshots(page, 'camera-settings', () => gainField.waitFor());

  await test.step('acknowledged', async () => {
    await saveGain('0');
    await expect(page.getByText('Enter a value from 1 to 256.')).toBeVisible();
    await saveGain('7,5');
    await expect(page.getByText('Applied on the camera')).toBeVisible();
    expect(getCameraGain()).toBe(7.5);
  });

  await test.step('changed on the camera during editing', async () => {
    await gainField.fill('9');
    fakeCamera.settings.applyLocalChange({ gain: 3 });
    await expect.poll(() => fakeCamera.settings.readSettings().isLocalChange).toBe(false);
    await getSaveButton(page).click();
    await expect(reloadMessage).toBeVisible();
    expect(getCameraGain()).toBe(3);
    await page.getByRole('button', { name: 'Reload' }).click();
    await expect(gainField).toHaveValue('3');
  });

  await test.step('changed on the camera while it was offline', async () => {
    await fakeCamera.agent.stop();
    fakeCamera.settings.applyLocalChange({ gain: 5 });
    await saveGain('12');
    await expect(page.getByText('Waiting for camera')).toBeVisible();
    await fakeCamera.restartAgent();
    await expect(reloadMessage).toBeVisible();
    await saveScreenshots(page, 'camera-settings-conflict', () => reloadMessage.waitFor());
    expect(getCameraGain()).toBe(5);
    await page.getByRole('button', { name: 'Reload' }).click();
    await expect(reloadMessage).toBeHidden();
    await expect(gainField).toHaveValue('5');
  });

  await test.step('phone offline', async () => {
    await gainField.fill('6');
    await setOffline(page);
    await expect(page.getByText('You are offline').filter({ visible: true })).toBeVisible();
    await expect(getSaveButton(page)).toBeDisabled();
    await expect(page.getByRole('switch', { name: 'Share this camera' })).toBeDisabled();
    await setOffline(page, false);
    await expect(getSaveButton(page)).toBeEnabled();
    await expect(gainField).toHaveValue('6');
  });
});

test('a Type B camera has sharing, name and address, but no capture settings', async ({
  signedInPage: page,
  server,
  user,
  typeBCamera,
}) => {
  const nowMs = server.clock.getTimeMs();
  const simulator = createSkySimulator({ site: DARK_SITE, lens: createFisheyeLens(160, 120) });
  typeBCamera.publishImage(await simulator.renderJpeg({ startMs: nowMs }), nowMs);
  await server.createCamera(user, { kind: 'typeB', imageUrl: `${typeBCamera.imageUrl}.old` });
  const dialog = page.getByRole('dialog');
  await page.goto('/app/camera-settings');
  await expect(page.getByRole('switch', { name: 'Meteors' })).toBeChecked();
  await expect(page.getByText(/Highest gain|Change Wi-Fi/)).toHaveCount(0);

  await page.getByRole('switch', { name: 'Share this camera' }).click();
  await page.getByRole('switch', { name: 'Public page' }).click();
  await expect(page.getByText(`${server.url}/app/public/garden-`)).toBeVisible();

  await page.getByRole('button', { name: 'Name and location' }).click();
  await dialog.getByLabel('Name', { exact: true }).fill('Roof');
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /Name and location.*Roof/ })).toBeVisible();

  await page.getByRole('button', { name: 'Image address' }).click();
  await dialog.getByRole('textbox').fill(typeBCamera.pageUrl);
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByText('Not an image')).toBeVisible();
  await dialog.getByRole('textbox').fill(typeBCamera.imageUrl);
  await dialog.getByRole('button', { name: 'Save' }).click();
  const address = page.getByText(typeBCamera.imageUrl, { exact: true });
  await expect(address).toBeVisible();
  await saveScreenshots(page, 'camera-settings-type-b', () => address.waitFor());
});
