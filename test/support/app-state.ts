import type { PaletteName } from '@nightdome/design-tokens';
import { expect, type Page } from '@playwright/test';
import type { MailInbox } from '../../dev/stand-ins/mail-inbox.ts';
import type { TestUser } from './acceptance-server.ts';

/** Stores the session before the first page load only, so that a sign-out survives a reload. */
export async function storeSession(page: Page, serverUrl: string, user: TestUser) {
  const state = { serverUrl, token: user.token, userId: user.id, selectedCameraId: null };
  await page.addInitScript((state) => {
    if (location.origin !== state.serverUrl || sessionStorage.getItem('hasStoredSession')) return;
    sessionStorage.setItem('hasStoredSession', 'true');
    localStorage.setItem('nightdome.session', JSON.stringify({ state, version: 0 }));
  }, state);
}

/** Completes the open Sign-in screen with the code that arrives by SMTP. */
export async function submitSignIn(page: Page, inbox: MailInbox, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(inbox.findSignInCode(email) ?? '');
}

export async function signInByEmail(page: Page, inbox: MailInbox, email: string) {
  await page.goto('/app/sign-in');
  await submitSignIn(page, inbox, email);
  await expect(page.getByRole('heading', { name: 'Cameras', exact: true })).toBeVisible();
}

/** Reloads the open page when red light is switched, because that is a stored preference. */
export async function setPalette(page: Page, palette: PaletteName) {
  await page.emulateMedia({ colorScheme: palette === 'light' ? 'light' : 'dark' });
  const hasChanged = await page.evaluate((redLight) => {
    const key = 'nightdome.preferences';
    const stored = JSON.parse(localStorage.getItem(key) ?? '{"state":{},"version":0}');
    localStorage.setItem(key, JSON.stringify({ ...stored, state: { ...stored.state, redLight } }));
    return Boolean(stored.state.redLight) !== redLight;
  }, palette === 'red');
  if (hasChanged) await page.reload();
}

export async function setOffline(page: Page, isOffline = true) {
  await page.context().setOffline(isOffline);
}
