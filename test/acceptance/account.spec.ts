import {
  expect,
  expectAccessible,
  expectRedOnly,
  saveScreenshots,
  signInByEmail,
  submitSignIn,
  test,
} from '../support/index.ts';

function countStoredMedia(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('nightdome'));
    return awaitRequest(database.transaction('media').objectStore('media').count());
  });
}

function readLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function populateCaches(page, server, user) {
  await server.ingestFrame(await server.createCamera(user));
  await page.goto('/app/cameras');
  await expect.poll(() => readLocalStorage(page)).toContain('Garden');
  await expect.poll(() => countStoredMedia(page)).toBe(1);
}

async function expectSignedOut(page, user) {
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toContain('Garden');
  expect(await readLocalStorage(page)).not.toContain(user.token);
  await expect.poll(() => countStoredMedia(page)).toBe(0);
}

async function fetchStatus(server, user, method, path) {
  const headers = { Authorization: `Bearer ${user.token}` };
  return (await fetch(server.url + path, { method, headers })).status;
}

test('a new user signs in with a pasted code and sees both ways to add a camera', async ({
  page,
  server,
}) => {
  await page.goto('/');
  const emailField = page.getByRole('textbox', { name: 'Email' });
  await emailField.waitFor();
  await expectAccessible(page);
  await saveScreenshots(page, 'sign-in', () => emailField.waitFor());

  await emailField.fill('ada@');
  await emailField.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await emailField.fill(' Ada@Example.com');
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  const code = server.inbox.findSignInCode('ada@example.com');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expectAccessible(page);
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)} `);

  const emptyTitle = page.getByRole('heading', { name: 'No camera yet' });
  await expect(emptyTitle).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pair camera' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add existing camera' })).toBeVisible();
  await expect(page).toHaveURL('/app/cameras');
  await saveScreenshots(page, 'cameras-empty', () => emptyTitle.waitFor());
});

test('a private link opens after sign-in, and not again in the next session', async ({
  page,
  server,
}) => {
  await page.goto('/app/settings');
  await submitSignIn(page, server.inbox, 'ada@example.com');
  await expect(page).toHaveURL('/app/settings');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'App settings' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, server.inbox, 'grace@example.com');
  await expect(page).toHaveURL('/app/cameras');
});

test('the server address must belong to a Nightdome server', async ({
  page,
  server,
  typeBCamera,
}) => {
  await page.goto('/app/live');
  await page.getByRole('button', { name: 'Server' }).click();
  const addressField = page.getByRole('textbox', { name: 'Server address' });
  await addressField.fill(typeBCamera.pageUrl);
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');

  await addressField.fill(`${server.url}/app/cameras`);
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByText(server.url, { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Continue as visitor' }).click();
  await expect(page).toHaveURL('/app/public');
  await page.reload();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/app/sign-in');
});

test('settings persist, and sign-out revokes the token and clears the caches', async ({
  signedInPage: page,
  server,
  user,
}) => {
  await populateCaches(page, server, user);
  await page.getByRole('button', { name: 'App settings' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ada <b>');
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  const displayName = page.getByText('Ada <b>');
  await expect(displayName).toBeVisible();
  await expectAccessible(page);
  await saveScreenshots(page, 'app-settings', () => displayName.waitFor());

  await page.getByRole('switch', { name: 'Red-light mode' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await expectRedOnly(page);
  await page.getByRole('button', { name: 'Display name' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).selectText();
  await expectRedOnly(page);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expectSignedOut(page, user);
  await expect.poll(() => fetchStatus(server, user, 'GET', '/account')).toBe(401);
});

test('a 401 returns to Sign-in, and a deleted account starts empty', async ({
  signedInPage: page,
  server,
  user,
  advanceTime,
}) => {
  await populateCaches(page, server, user);
  expect(await fetchStatus(server, user, 'DELETE', '/auth/session')).toBe(204);
  await advanceTime(30_000);
  await expectSignedOut(page, user);

  await signInByEmail(page, server.inbox, 'owner@example.com');
  await expect(page.getByRole('button', { name: 'Garden' })).toBeVisible();
  await page.getByRole('button', { name: 'App settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expectSignedOut(page, user);

  await signInByEmail(page, server.inbox, 'owner@example.com');
  await expect(page.getByRole('heading', { name: 'No camera yet' })).toBeVisible();
});
