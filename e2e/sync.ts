import type { Page } from '@playwright/test';
import { startWebDavServer, type WebDavServer } from '../test/webdav-server';
import { test as base, button, expect, heading } from './app';

/** A test with a real WebDAV server and a second browser profile. Browsers log each refused or offline request. */
export const test = base.extend<{ server: WebDavServer; otherDevice: Page }>({
  allowed: { origins: /^http:\/\/127\.0\.0\.1:/, errors: /Failed to load resource|blocked by CORS policy/ },
  server: async ({ baseURL }, run) => {
    const server = await startWebDavServer({ allowOrigin: baseURL });
    await run(server);
    await server.stop();
  },
  otherDevice: async ({ browser }, run) => {
    const profile = await browser.newContext();
    await run(await profile.newPage());
    await profile.close();
  },
});

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function expectSyncStatus(page: Page, words: string | RegExp) {
  await expect(page.getByRole('status').filter({ hasText: words })).toBeVisible();
}

/** From Today. */
export async function openSyncSettings(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Sync/).click();
  await expect(heading(page, 'Sync')).toBeVisible();
}

async function backToToday(page: Page) {
  for (const next of ['Settings', 'Today']) {
    await button(page, 'Back').click();
    await expect(heading(page, next)).toBeVisible();
  }
}

export async function signIn(page: Page, { address, username, password }: WebDavServer['account']) {
  await field(page, 'WebDAV address').fill(address);
  await field(page, 'User name').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Continue').click();
}

export async function enterCode(page: Page, code: string) {
  await field(page, 'Recovery code').fill(code);
  await button(page, 'Start syncing').click();
}

export const shownCode = (page: Page) => page.getByText(/^(\w{4} ){6}\w{4}$/).innerText();

/** From Today and back. Without a code it sets the folder up, and gives the new one. */
export async function connect(page: Page, server: WebDavServer, knownCode?: string) {
  await openSyncSettings(page);
  await button(page, 'Connect a server').click();
  await signIn(page, server.account);
  const code = knownCode ?? (await shownCode(page));
  if (!knownCode) await button(page, 'I’ve saved it').click();
  await enterCode(page, code);
  await expectSyncStatus(page, 'Up to date');
  await backToToday(page);
  return code;
}

/** From Today and back. */
export async function syncNow(page: Page) {
  await openSyncSettings(page);
  const listed = page.waitForRequest((request) => request.method() === 'PROPFIND');
  // A sync that starts by itself can move the button between a click's press and its release.
  await button(page, 'Sync now').press('Enter');
  await listed;
  await expectSyncStatus(page, 'Up to date');
  await backToToday(page);
}

/** From Today. It ends on the first screen of onboarding. */
export async function deleteEverything(page: Page) {
  await button(page, 'Settings').click();
  await button(page, /^Delete all data/).click();
  await field(page, 'Type DELETE to confirm').fill('delete');
  await button(page, 'Delete everything').click();
  await expect(button(page, 'I understand')).toBeVisible();
}
