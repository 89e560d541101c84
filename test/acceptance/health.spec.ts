import { HOUR_MS, MINUTE_MS } from '@nightdome/contracts';
import { createFisheyeLens, createSkySimulator, DARK_SITE } from '../../dev/simulator/index.ts';
import { test } from '../support/fake-camera.ts';
import { expect, expectAccessible, saveScreenshots } from '../support/index.ts';

test('Health shows the board, and a hint for each failing check', async ({
  signedInPage: page,
  server,
  fakeCamera,
  pairedCameraId: _pairedCameraId,
  advanceTime,
}) => {
  const getText = (text: string) => page.getByText(text, { exact: true }).last();
  const simulator = createSkySimulator({ site: DARK_SITE, lens: createFisheyeLens(160, 120) });
  server.clock.addTime(3 * HOUR_MS);
  await page.clock.setSystemTime(server.clock.getTimeMs());
  await fakeCamera.captureScene(simulator, {
    startMs: server.clock.getTimeMs() - 30_000,
    exposureMs: 30_000,
  });
  await fakeCamera.flushUploads();
  await server.runPendingWork();

  await page.goto('/app/live');
  await page.getByRole('button', { name: /Health.*All good/ }).click();
  for (const text of [
    'CPU temperature',
    '24.0 GB',
    '3 h',
    'Last upload',
    'Off',
    'Night mode',
    'In sync',
  ]) {
    await expect(getText(text)).toBeVisible();
  }
  await saveScreenshots(page, 'health', () => getText('Uptime').waitFor());

  Object.assign(fakeCamera.board, { isUndervoltage: true, cpuTempC: 83 });
  fakeCamera.board.air.humidityPct = 97;
  await fakeCamera.agent.runPeriodicTasks();
  await advanceTime(MINUTE_MS);

  await expect(page.getByText('Use a stronger power supply')).toBeVisible();
  await expect(page.getByText('add a heat sink or a fan')).toBeVisible();
  await expect(getText('On')).toBeVisible();
  await expect(page.getByText('Needs attention')).toHaveCount(2);
  await expectAccessible(page);
  await saveScreenshots(page, 'health-issues', () => getText('Too weak').waitFor());
});
