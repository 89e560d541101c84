import { readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { SCENES } from '../../dev/scenes/scenes.ts';
import { generateSceneReadings } from '../../dev/seed/scene-readings.ts';
import { DARK_NIGHT_MS, DARK_SITE } from '../../dev/simulator/index.ts';
import { runTransaction } from '../../services/api/src/database/open-database.ts';
import { createFrameFields } from '../../services/api/src/modules/readings/__tests__/reading-fixtures.ts';
import { createReadingRecorder } from '../../services/api/src/modules/readings/reading-recorder.ts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setOffline,
  setPalette,
  test,
} from '../support/index.ts';

const SCENE = {
  ...SCENES[0],
  site: DARK_SITE,
  climate: { cloudPct: 35, tempC: 7, humidityPct: 70 },
};

function storeHistory({ database }, camera, dayCount, spacingMs) {
  const interval = { startMs: DARK_NIGHT_MS - dayCount * DAY_MS, endMs: DARK_NIGHT_MS };
  const readings = [...generateSceneReadings(SCENE, camera, interval, spacingMs)].flat();
  runTransaction(database, () => createReadingRecorder(database)(camera, readings));
}

test('an owner browses, exports and rereads their readings offline and in red light', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user);
  storeHistory(server.context, camera, 2, 2 * MINUTE_MS);
  storeHistory(server.context, camera, 800, 3 * HOUR_MS);
  const temperatureChart = page.getByRole('slider', { name: 'Temperature chart' });
  const waitForCharts = () => expect(page.getByTestId('chart-line')).toHaveCount(4);
  async function selectRange(name, expectedTitle) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(page.getByText(expectedTitle, { exact: true }).first()).toBeVisible();
  }

  await page.goto('/app/live');
  await page.getByRole('button', { name: /^Readings.*°C.*humidity/ }).click();
  await waitForCharts();
  await expect(page.getByRole('button', { name: 'Later' })).toBeDisabled();
  await page.getByRole('button', { name: 'Earlier' }).click();
  await expect(page.getByText('Fri 16 – Sat 17 Jan 2026')).toBeVisible();
  await expect(temperatureChart).toHaveAttribute('aria-valuetext', /°C, Average/);
  await temperatureChart.click({ position: { x: 2, y: 50 } });
  await expect(temperatureChart).toHaveAttribute('aria-valuetext', /°C, 12:15/);
  await temperatureChart.press('ArrowRight');
  await expect(page.getByRole('slider', { name: 'Humidity chart' })).toHaveAttribute(
    'aria-valuetext',
    /%, 12:20/,
  );
  await temperatureChart.click();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export this period as CSV' }).click();
  const lines = (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
  expect(lines[0]).toBe('at,skyBrightness,tempC,humidityPct,starCount,starFwhmPx,cloudPct');
  expect(lines).toHaveLength(721);
  await page.getByRole('radiogroup').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'readings-night', waitForCharts);

  await selectRange('Month', 'January 2026');
  await saveScreenshots(page, 'readings-month', () => selectRange('Month', 'January 2026'));
  await selectRange('Year', '2026');
  const selectAllYears = () => selectRange('All years', '9 Nov 2023 – 17 Jan 2026');
  await selectAllYears();
  await saveScreenshots(page, 'readings-all', selectAllYears);
  const yearCard = page.getByRole('group', { name: '2025' });
  await expect(yearCard).toContainText(/Clear nights\d+of 365.*Median sky21\.\d\d/);
  await yearCard.scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'readings-years', () => yearCard.scrollIntoViewIfNeeded());

  await setPalette(page, 'red');
  await selectAllYears();
  await temperatureChart.click();
  await expectRedOnly(page);
  for (const card of [page.getByRole('group', { name: 'Star size' }), yearCard]) {
    await card.scrollIntoViewIfNeeded();
    await expectRedOnly(page);
  }

  await setOffline(page);
  await selectRange('Night', 'Sat 17 – Sun 18 Jan 2026');
  await expect(page.getByRole('status').getByText('You are offline')).toBeVisible();
  await waitForCharts();
  await expect(page.getByRole('button', { name: /^Export/ })).toBeDisabled();
});

test('a failed sensor read is a gap with a hint, in imperial units', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user);
  await page.request.patch('/account', {
    data: { units: 'imperial' },
    headers: { Authorization: `Bearer ${user.token}` },
  });
  await page.goto('/app/readings');
  const waitForEmptyState = () => expect(page.getByText('No readings yet')).toBeVisible();
  await waitForEmptyState();
  await saveScreenshots(page, 'readings-empty', waitForEmptyState);

  for (const [index, tempC] of [10, null, 12].entries()) {
    await server.ingestFrame(camera, {
      startMs: DARK_NIGHT_MS - (3 - index) * HOUR_MS,
      ...createFrameFields({ tempC }),
    });
  }
  await page.reload();
  const card = page.getByRole('group', { name: 'Temperature' });
  const waitForMean = () => expect(card).toContainText('51.8°FAverage · 50.0 to 53.6');
  await waitForMean();
  await expect(card).toContainText('The sensor gave no value for 1 of 3 pictures');
  await expect(card.getByTestId('chart-line')).toHaveAttribute('d', '');
  await expect(card.getByTestId('chart-dots')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await expect(page.getByRole('group', { name: 'Humidity' })).toContainText('Not measured');
  await saveScreenshots(page, 'readings-gap', waitForMean);
});
