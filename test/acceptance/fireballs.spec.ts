import { readFile } from 'node:fs/promises';
import { parseEcsv } from '@nightdome/astronomy';
import { DAY_MS, MINUTE_MS } from '@nightdome/contracts';
import {
  createFisheyeLens,
  createMeteor,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../dev/simulator/index.ts';
import { simulateMeteoroid } from '../../dev/simulator/meteoroid.ts';
import { reportMeteor } from '../../services/api/src/modules/fireballs/__tests__/report-meteor.ts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setPalette,
  test,
} from '../support/index.ts';

const GARDEN = { name: 'Garden', lat: 46.62472, lon: 14.30528, elevationM: 446, inNetwork: true };
const HARBOUR = { name: 'Harbour', lat: 45.43713, lon: 12.33265, elevationM: 5, inNetwork: true };
const START_MS = DARK_NIGHT_MS - MINUTE_MS;
const meteoroid = simulateMeteoroid({
  startMs: START_MS,
  start: { lat: 46.6, lon: 12.3, heightKm: 86 },
  headingDeg: 120,
  slopeDeg: 48,
  groundSpeedKmS: 16,
  endHeightKm: 24,
});

function renderCrop() {
  const meteor = createMeteor({
    startMs: START_MS,
    from: { azimuthDeg: 300, altitudeDeg: 55 },
    to: { azimuthDeg: 150, altitudeDeg: 45 },
    peakMagnitude: -8,
  });
  const simulator = createSkySimulator({ site: DARK_SITE, lens: createFisheyeLens(240, 240) });
  return simulator.renderJpeg({ startMs: START_MS, transients: [meteor] });
}

async function downloadFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('a meteor that two network cameras report 1 s apart is solved, with a track and heights', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const cropJpeg = await renderCrop();
  const neighbour = server.createUser('neighbour@example.com');
  const ownCamera = await server.createCamera(user, GARDEN);
  const otherCamera = await server.createCamera(neighbour, { ...HARBOUR, shared: true });
  await reportMeteor(server.context, ownCamera, meteoroid, cropJpeg);
  await reportMeteor(server.context, otherCamera, meteoroid, cropJpeg, { clockErrorMs: 1000 });
  await server.runPendingWork();

  await page.goto('/app/fireballs');
  const row = page.getByRole('button', { name: /86 km to 24 km/ });
  await expect(row).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'fireball-list', () => expect(row).toBeVisible());
  await row.click();

  const map = page.getByRole('img', { name: /Map of the ground track from 46.60° N, 12.30° E/ });
  const waitForMap = () => expect(map).toContainText('Trieste');
  await waitForMap();
  await expect(map).toContainText(/Garden.*Harbour/);
  await expect(
    page.getByText('Solved', { exact: true }).filter({ visible: true }).last(),
  ).toBeVisible();
  await expect(page.getByText(/^86(\.0)? ± [\d.]+ km$/)).toBeVisible();
  await expect(page.getByText(/^24\.0 ± 0\.\d km$/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^The orbit/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /as seen by/ })).toHaveCount(2);
  await expectAccessible(page);
  await saveScreenshots(page, 'fireball-detail', waitForMap);

  await page.getByRole('radio', { name: 'Fall area' }).click();
  await expect(map).toContainText('10 kg');
  const fallArea = await downloadFile(page, 'Export fall area (GeoJSON)');
  expect(JSON.parse(fallArea.text).features[0].geometry.type).toBe('Polygon');
  const observation = await downloadFile(page, 'Export observation (ECSV)');
  expect(observation.fileName).toMatch(/_Nightdome_\w+\.ecsv$/);
  expect(parseEcsv(observation.text, '').site.lat).toBe(GARDEN.lat);

  await setPalette(page, 'red');
  await waitForMap();
  await expectRedOnly(page);
});

test('a visitor sees a lone fireball turn insufficient, and learns nothing of its camera', async ({
  page,
  server,
  user,
  advanceTime,
}) => {
  await page.goto('/app/fireballs');
  await expect(page.getByText('No fireballs measured yet')).toBeVisible();

  await reportMeteor(
    server.context,
    await server.createCamera(user, GARDEN),
    meteoroid,
    await renderCrop(),
  );
  await server.runPendingWork();
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('button', { name: /Pending/ }).click();
  await expect(page.getByText('Anonymous camera')).toBeVisible();
  await expect(page.getByText(/Garden|46\.6/)).toHaveCount(0);

  await advanceTime(DAY_MS);
  await expect(page.getByText('Not enough to work out a path')).toBeVisible();
  await expect(page.getByText(/Only one camera/)).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/fireballs/unknown');
  await page.getByRole('button', { name: 'Show all fireballs' }).click();
  await expect(page.getByRole('heading', { name: 'Fireballs', exact: true })).toBeVisible();
});
