import {
  createFisheyeLens,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../dev/simulator/index.ts';
import { createSyncApiClient } from '../../dev/stand-ins/sync-api-client.ts';
import { expect, expectAccessible, saveScreenshots, test } from '../support/index.ts';

function renderSkyImage() {
  const simulator = createSkySimulator({ site: DARK_SITE, lens: createFisheyeLens(320, 240) });
  return simulator.renderJpeg({ startMs: DARK_NIGHT_MS });
}

async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function saveCamera(page) {
  const response = page.waitForResponse(
    (reply) => reply.request().method() === 'POST' && reply.url().endsWith('/cameras'),
  );
  await page.getByRole('button', { name: 'Save camera' }).click();
  return (await response).json();
}

const VALID_FIELDS = { Name: 'Roof', Latitude: '47.1', Longitude: '13.6', Elevation: '900' };

test('a Type B camera needs valid coordinates and a URL that returns an image', async ({
  signedInPage: page,
  typeBCamera,
}) => {
  typeBCamera.publishImage(await renderSkyImage(), DARK_NIGHT_MS);
  await page.goto('/app/cameras');
  await page.getByRole('button', { name: 'Add existing camera' }).click();
  const saveButton = page.getByRole('button', { name: 'Save camera' });

  await fillFields(page, {
    ...VALID_FIELDS,
    'Image URL': typeBCamera.pageUrl,
    Latitude: '-48.2S',
    Longitude: '',
  });
  await saveButton.click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use a sign or a letter, not both.',
    'Enter a value, such as 122.6 W.',
  ]);

  await fillFields(page, { Latitude: '48.2N', Longitude: '122.6W' });
  await expect(page.getByText(/Dusk tonight at 17:\d\d/)).toBeVisible();
  await expect(
    page.getByText('48.20° N, 122.60° W. Camera time, America/Los Angeles'),
  ).toBeVisible();
  await saveButton.click();
  await expect(page.getByRole('alert')).toContainText(/Not an image.*\/current\/tmp\/image\.jpg/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await fillFields(page, { 'Image URL': typeBCamera.imageUrl, Latitude: '48,2' });
  expect(await saveCamera(page)).toMatchObject({
    kind: 'typeB',
    lat: 48.2,
    lon: -122.6,
    elevationM: 900,
    inNetwork: false,
  });
  await expect(page).toHaveURL('/app/cameras');
  await expect(page.getByRole('button', { name: 'Roof' })).toContainText('Online');

  await page.getByRole('button', { name: 'Add existing camera' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('');
  await saveScreenshots(page, 'add-camera', () => saveButton.waitFor());
});

test('a polled Type A camera is added after its certificate is confirmed', async ({
  signedInPage: page,
  server,
  typeACamera,
}) => {
  typeACamera.publishImage(await renderSkyImage(), DARK_NIGHT_MS);
  const fingerprint = Array(32).fill('AB').join(':');
  // The stand-in speaks plain HTTP, so the server's certificate refusal is injected.
  await page.route(`${server.url}/cameras`, (route, request) => {
    if (
      request.method() !== 'POST' ||
      request.postDataJSON().certificateFingerprint === fingerprint
    )
      return route.fallback();
    const error = {
      code: 'CERTIFICATE_UNTRUSTED',
      message: 'Self-signed',
      details: { fingerprint },
    };
    return route.fulfill({ status: 422, json: { error } });
  });
  await page.goto('/app/cameras/add');
  await page.getByRole('radio', { name: 'Type A' }).click();
  await fillFields(page, {
    ...VALID_FIELDS,
    'Base URL': typeACamera.baseUrl,
    'API user': 'roof',
    'API key': 'secret',
  });
  await saveCamera(page);

  await expect(page.getByRole('dialog')).toContainText('AB:AB:AB');
  await page.getByRole('button', { name: 'Trust' }).click();
  await expect(page.getByRole('button', { name: 'Roof' })).toContainText('Online');
});

test('a camera behind a router uploads with the generated credentials', async ({
  signedInPage: page,
  server,
  advanceTime,
}) => {
  await page.goto('/app/cameras/add');
  await page.getByRole('radio', { name: 'behind a router' }).click();
  await fillFields(page, VALID_FIELDS);
  const { id: cameraId } = await saveCamera(page);

  await expect(page.getByText(`${server.url}/ingest/indi-allsky/${cameraId}`)).toBeVisible();
  await expect(page.getByText('Waiting for the first image')).toBeVisible();
  const apiUser = await page.getByText(/^camera-[0-9a-f]{8}$/).innerText();
  const apiKey = await page.getByText(/^[0-9a-f]{64}$/).innerText();
  await expectAccessible(page);

  const client = createSyncApiClient({
    serverUrl: server.url,
    cameraId,
    apiUser,
    apiKey,
    clock: server.clock,
  });
  await client.pushImage({
    bytes: await renderSkyImage(),
    startMs: DARK_NIGHT_MS - 20_000,
    exposureMs: 15_000,
  });
  await advanceTime(3000);
  await page.getByRole('button', { name: 'Open Live' }).click();
  await expect(page.getByRole('img', { name: 'Live image of Roof' })).toBeVisible();
  await expect(page.getByText('15 s', { exact: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(apiKey);
});

test('an owner who lost the upload settings copies them again with a new key', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const { id: cameraId } = await server.createCamera(user);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const copyValue = async (name) => {
    const row = page.getByRole('group', { name, exact: true });
    await row.getByRole('button').click();
    await expect(row.getByRole('status')).toHaveText('Copied');
    return page.evaluate(() => navigator.clipboard.readText());
  };

  await page.goto('/app/camera-settings');
  await page.getByRole('button', { name: 'Upload settings' }).click();
  expect(await copyValue('URL')).toBe(`${server.url}/ingest/indi-allsky/${cameraId}`);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create a new key' }).click();
  await page.getByRole('button', { name: 'Replace' }).click();

  const client = createSyncApiClient({
    serverUrl: server.url,
    cameraId,
    apiKey: await copyValue('API Key'),
    apiUser: await copyValue('Username'),
    clock: server.clock,
  });
  await client.pushImage({
    bytes: await renderSkyImage(),
    startMs: DARK_NIGHT_MS - 20_000,
    exposureMs: 15_000,
  });
  await server.runPendingWork();
  await page.goto('/app/live');
  await expect(page.getByRole('img', { name: 'Live image of Garden' })).toBeVisible();
});
