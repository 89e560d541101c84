import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import {
  createFisheyeLens,
  createSkySimulator,
  DARK_NIGHT_MS,
  DARK_SITE,
} from '../../dev/simulator/index.ts';
import { createFrontGrid } from '../../packages/imaging/src/nowcast/__tests__/cloud-fixtures.ts';
import {
  createFrameFields,
  storeReadings,
} from '../../services/api/src/modules/readings/__tests__/reading-fixtures.ts';
import { expect, expectAccessible, saveScreenshots, setOffline, test } from '../support/index.ts';

test('frames with 10 % cloud all night give the verdict good, which stays readable offline', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user);
  await page.goto('/app/weather');
  const waitForEmptyState = () => expect(page.getByText('No forecast yet')).toBeVisible();
  await waitForEmptyState();
  await expect(page.getByRole('heading', { name: /Good|Partial|Poor/ })).toHaveCount(0);
  await saveScreenshots(page, 'weather-empty', waitForEmptyState);

  const simulator = createSkySimulator({
    site: DARK_SITE,
    lens: createFisheyeLens(640, 640),
    cloud: { coverPct: 10 },
  });
  for (let ageHours = 5; ageHours >= 0; ageHours--) {
    await server.ingestFrame(camera, {
      simulator,
      startMs: DARK_NIGHT_MS - ageHours * HOUR_MS - MINUTE_MS,
      sensorValues: { tempC: ageHours - 4, humidityPct: 70, meterSkyBrightness: null },
    });
  }
  await page.goto('/app/live');
  await page.getByRole('button', { name: /^Weather.*Good tonight/ }).click();
  const waitForVerdict = () => expect(page.getByRole('heading', { name: 'Good' })).toBeVisible();
  await waitForVerdict();
  await expect(page.getByRole('group', { name: 'Tonight' })).toContainText(
    /Best window00:00 – 06:\d\d.*Dusk17:\d\dDawn07:\d\d/,
  );
  await expect(page.getByText('−4 °C').first()).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'weather-good', waitForVerdict);

  await setOffline(page);
  await expect(page.getByRole('status').getByText('You are offline')).toBeVisible();
  await waitForVerdict();
});

test('an approaching front shows in the next hour, with its basis and the recent error', async ({
  signedInPage: page,
  server,
  user,
}) => {
  const camera = await server.createCamera(user);
  const history = { startMs: DARK_NIGHT_MS - 5 * DAY_MS, endMs: DARK_NIGHT_MS + HOUR_MS };
  storeReadings(server.context, camera, history, (atMs) => ({
    cloudPct: 20 + 15 * Math.sin(atMs / HOUR_MS),
    tempC: -3,
  }));
  await server.ingestFrame(camera, createFrameFields({ cloudPct: 12 }));
  server.clock.addTime(HOUR_MS);
  for (let minute = -15; minute <= -10; minute++) {
    server.clock.addTime(MINUTE_MS);
    await server.ingestFrame(
      camera,
      createFrameFields({ cloudPct: 18, cloudGrid: createFrontGrid(270, minute) }),
    );
  }

  await page.goto('/app/weather');
  const waitForTrend = () => expect(page.getByText('Clouding over')).toBeVisible();
  await waitForTrend();
  await expect(page.getByText(/Following cloud that arrives from the W/)).toBeVisible();
  await expect(page.getByText('5 recent days')).toBeVisible();
  await expect(page.getByText(/^1 forecast\./)).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Cloud in the next hour chart' });
  await expect(chart).toHaveAttribute('aria-valuetext', '18 % cloud, 01:05 · measured');
  await chart.click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^(9\d|100) % cloud, 01:40 · likely/);
  await saveScreenshots(page, 'weather-front', waitForTrend);
});

test.describe('in polar day', () => {
  test.use({ startTimeMs: Date.parse('2026-06-21T18:00:00Z') });

  test('there is no darkness and no verdict', async ({ signedInPage: page, server, user }) => {
    const camera = await server.createCamera(user, { lat: 69.65, lon: 18.96 });
    const endMs = server.clock.getTimeMs();
    storeReadings(server.context, camera, { startMs: endMs - HOUR_MS, endMs }, () => ({
      cloudPct: 5,
    }));
    await page.goto('/app/weather');
    const waitForPolarDay = () => expect(page.getByText('No darkness tonight')).toBeVisible();
    await waitForPolarDay();
    await expect(page.getByText('Now and the next hour')).toBeVisible();
    await expect(page.getByRole('heading', { name: /Good|Partial|Poor/ })).toHaveCount(0);
    await saveScreenshots(page, 'weather-polar-day', waitForPolarDay);
  });
});
