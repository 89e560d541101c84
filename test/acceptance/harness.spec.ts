import { MINUTE_MS } from '@nightdome/contracts';
import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  setPalette,
  signInByEmail,
  test,
} from '../support/index.ts';

test('an emailed code opens the account, and the page follows the server clock', async ({
  page,
  server,
  user,
  advanceTime,
}) => {
  await server.ingestFrame(await server.createCamera(user, { name: 'Katschberg' }));
  const waitForCamera = () => expect(page.getByText('Katschberg')).toBeVisible();

  await signInByEmail(page, server.inbox, user.email);
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'cameras', waitForCamera);

  await advanceTime(90 * MINUTE_MS);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();

  await setPalette(page, 'red');
  await waitForCamera();
  await expectRedOnly(page);
  const clockLeadMs = (await page.evaluate(() => Date.now())) - server.clock.getTimeMs();
  expect(clockLeadMs).toBeGreaterThanOrEqual(0);
  expect(clockLeadMs).toBeLessThan(test.info().timeout);
});
