import { DAY_MS, HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { createPassingElements, generateCatalog, writeCatalog } from '../../dev/orbits/index.ts';
import { DARK_SITE } from '../../dev/simulator/index.ts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setOffline,
  setPalette,
  test,
} from '../support/index.ts';

/** 18:00 at the camera, with the Sun 12° below the horizon. */
const EVENING_MS = Date.parse('2026-01-17T17:00:00Z');

test.use({ startTimeMs: EVENING_MS });

function createEveningCatalog() {
  const catalog = generateCatalog(EVENING_MS - 6 * HOUR_MS);
  const identity = { name: 'Test Station', noradId: 990_000_001 };
  catalog.elementSets.push(
    createPassingElements({ site: DARK_SITE, timeMs: EVENING_MS + MINUTE_MS, ...identity }),
  );
  catalog.standardMagnitudes.push({ noradId: identity.noradId, standardMag: -1 });
  return catalog;
}

test('shows what is overhead, the passes and the globe', async ({
  signedInPage: page,
  server,
  user,
  advanceTime,
}) => {
  writeCatalog(server.elementsDirectory, createEveningCatalog());
  await server.createCamera(user);
  const selectSegment = (name: string) => page.getByRole('radio', { name }).click();
  // A satellite moves about a degree each second, so the page's clock must not run.
  const advanceFixedTime = async (durationMs: number) => {
    await advanceTime(durationMs);
    await page.clock.setFixedTime(server.clock.getTimeMs());
  };

  await test.step('the Live card announces the bright pass', async () => {
    await advanceFixedTime(0);
    await page.goto('/app/live');
    await page.getByRole('button', { name: /Satellites.*Visible now.*Test Station/ }).click();
  });

  await test.step('the satellite overhead moves', async () => {
    const row = page.getByText('Test Station').last().locator('../..');
    await expect(row).toContainText(/Rising.*31° high225° SW/);
    await expect(page.getByText('Orbit data for 221 satellites, from 6 h ago')).toBeVisible();
    await expectAccessible(page);
    await saveScreenshots(page, 'satellites-overhead', () => expect(row).toBeVisible());
    await advanceFixedTime(90_000);
    await expect(row).toContainText(/Setting.*70° high136° SE/);
  });

  await test.step('a pass has its times, elevation, magnitude and path', async () => {
    await selectSegment("Tonight's passes");
    const pass = page.getByRole('group', { name: 'Test Station' }).first();
    await expect(pass).toContainText(/mag\s−\d\.\d.*Bright.*Start17:58.*Highest18:0170°.*End18:04/);
    await expect(pass.getByRole('img', { name: 'Path from SW to ENE' })).toBeVisible();
    await saveScreenshots(page, 'satellites-passes', () => selectSegment("Tonight's passes"));

    await expect(page.getByText(/^mag\s[34]/).first()).toBeVisible();
    await selectSegment('Bright');
    await expect(page.getByText(/^mag\s[34]/)).toHaveCount(0);
    await expectAccessible(page);
  });

  await test.step('the globe turns by drag and returns to the camera', async () => {
    await selectSegment('Globe');
    const globe = page.getByRole('img', { name: /^Globe/ });
    await expect(globe).toHaveAccessibleName(/47° N, 14° E/);
    await selectSegment('Test Station');
    await expect(page.getByRole('heading', { name: 'Test Station' })).toBeVisible();
    await expect(page.getByText(/^4\d\d km$/)).toBeVisible();
    await expectAccessible(page);
    await saveScreenshots(page, 'satellites-globe', () => selectSegment('Globe'));

    await globe.dragTo(globe, {
      sourcePosition: { x: 60, y: 150 },
      targetPosition: { x: 260, y: 150 },
      steps: 5,
    });
    await expect(globe).toHaveAccessibleName(/° N, \d+° W/);
    await page.getByRole('button', { name: 'Centre on the camera' }).click();
    await expect(globe).toHaveAccessibleName(/47° N, 14° E/);
  });

  await test.step('the globe is red in red light, and passes remain offline', async () => {
    await setPalette(page, 'red');
    await selectSegment('Globe');
    await expectRedOnly(page);

    await setOffline(page);
    await advanceFixedTime(10 * MINUTE_MS);
    await selectSegment('Now overhead');
    await expect(page.getByText('No current positions')).toBeVisible();
    await page.getByRole('button', { name: "See tonight's passes" }).click();
    await expect(page.getByRole('heading', { name: 'Earlier tonight' })).toBeVisible();
  });
});

test('says when the orbit data is missing, old or expired', async ({
  signedInPage: page,
  server,
  user,
  advanceTime,
}) => {
  await server.createCamera(user);
  await page.goto('/app/satellites');
  const waitForEmptyState = () => expect(page.getByText('No orbit data')).toBeVisible();
  await waitForEmptyState();
  await saveScreenshots(page, 'satellites-missing', waitForEmptyState);

  writeCatalog(server.elementsDirectory, generateCatalog(EVENING_MS - 12 * DAY_MS));
  await advanceTime(MINUTE_MS);
  await expect(page.getByText('Orbit data is getting old')).toBeVisible();

  writeCatalog(server.elementsDirectory, generateCatalog(EVENING_MS - 40 * DAY_MS));
  await advanceTime(MINUTE_MS);
  await expect(page.getByText('Orbit data is too old')).toBeVisible();
});
