import { randomBytes } from 'node:crypto';
import { gunzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { newRecoveryCode } from '../src/core/sync/recovery-code';
import { at } from '../test/time';
import { startWebDavServer } from '../test/webdav-server';
import { button, expect, expectAccessible, heading, openTab, startFresh } from './app';
import { chooseFile } from './files';
import { connect, enterCode, expectSyncStatus, field, openSyncSettings, signIn, syncNow, test } from './sync';

const SCAN = Buffer.from('%PDF-1.4\nRadiology: partial tear\n%%EOF');

/** From Today and back. */
async function onVisit(page: Page, work: () => Promise<void>) {
  await openTab(page, 'Records');
  await button(page, /Physio review/).click();
  await work();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

const score = (page: Page, name: string) => page.getByRole('slider', { name });

/** From Today and back. */
async function checkIn(page: Page, scale: string, value: number, note: string) {
  await button(page, 'Full check-in').click();
  await score(page, scale).press('Home');
  for (let step = 0; step < value; step++) await score(page, scale).press('ArrowRight');
  await page.getByRole('textbox', { name: /^Note/ }).fill(note);
  await button(page, 'Save').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

test('two profiles keep both offline edits of one day and an attachment, and the server can read nothing', async ({
  page,
  otherDevice,
  server,
}) => {
  await startFresh(page);
  await openTab(page, 'Records');
  await button(page, 'Add a record').click();
  await field(page, 'Title').fill('Physio review');
  await chooseFile(page, 'Attach a file', { name: 'knee-scan.pdf', buffer: SCAN });
  await expect(button(page, 'Open knee-scan.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await expect(heading(page, 'Appointment')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  const code = await connect(page, server);
  await startFresh(otherDevice);
  await connect(otherDevice, server, code.toLowerCase());
  await onVisit(otherDevice, () => expect(button(otherDevice, 'Open knee-scan.pdf')).toBeVisible());

  const devices = [page, otherDevice];
  for (const device of devices) await device.context().setOffline(true);
  await checkIn(page, 'Pain', 6, 'Sore after Riverside');
  await checkIn(otherDevice, 'Mood', 7, 'Wore the brace');
  for (const device of devices) await device.context().setOffline(false);
  for (const device of [...devices, page]) await syncNow(device);
  for (const device of devices) {
    // Or one device's choice of note could reach the other first.
    await device.context().setOffline(true);
    await button(device, 'Full check-in').click();
    await expect(score(device, 'Pain')).toHaveAttribute('aria-valuenow', '6');
    await expect(score(device, 'Mood')).toHaveAttribute('aria-valuenow', '7');
    await button(device, 'Keep both').click();
    const note = device.getByRole('textbox', { name: /^Note/ });
    for (const text of [/Sore after Riverside/, /Wore the brace/]) await expect(note).toHaveValue(text);
  }

  const stored = [...server.stored()];
  expect(stored.filter(([name]) => name.includes('attachment'))).toHaveLength(1);
  for (const [name, bytes] of stored) {
    expect(name + bytes.toString('latin1')).not.toMatch(/Physio|Riverside|brace|Radiology|knee-scan|%PDF/);
    // Compressed text would pass the search above.
    expect(() => gunzipSync(bytes)).toThrow();
  }
});

test('set-up names a CORS refusal, a wrong password and a wrong code, and overwrites nothing', async ({
  page,
  otherDevice,
  server,
}) => {
  await startFresh(otherDevice);
  await connect(otherDevice, server);
  const before = server.stored();
  await startFresh(page);
  await openSyncSettings(page);
  await expectAccessible(page);
  await button(page, 'Connect a server').click();

  const closedToBrowsers = await startWebDavServer();
  try {
    await signIn(page, closedToBrowsers.account);
    await expect(page.getByText(/refuses requests from a web browser \(CORS\)/)).toBeVisible();
  } finally {
    await closedToBrowsers.stop();
  }
  await signIn(page, { ...server.account, password: 'wrong' });
  await expect(page.getByText('The server refused the user name or password.')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, server.account);
  await enterCode(page, newRecoveryCode(randomBytes));
  await expect(page.getByText(/different recovery code/)).toBeVisible();
  expect(server.stored()).toEqual(before);
});

test('“Sync now” pressed during a sync looks at the server again', async ({ page, server }) => {
  await startFresh(page);
  await connect(page, server);
  await openSyncSettings(page);
  // With the clock still, only a press starts a sync.
  await page.clock.pauseAt(at('2026-03-02 10:00'));
  await button(page, 'Sync now').press('Enter');
  await expect(page.getByText('Last synced: Today, 10:00')).toBeVisible();
  await expectSyncStatus(page, 'Up to date');

  const slowAnswer = Promise.withResolvers<void>();
  let listings = 0;
  await page.route(`${server.account.address}**`, async (route) => {
    if (route.request().method() === 'PROPFIND') {
      listings += 1;
      await slowAnswer.promise;
    }
    await route.continue();
  });
  await button(page, 'Sync now').press('Enter');
  await expect.poll(() => listings).toBe(1);
  await expectSyncStatus(page, 'Syncing');
  await button(page, 'Sync now').click();
  slowAnswer.resolve();
  await expect.poll(() => listings).toBe(2);
  await expectSyncStatus(page, 'Up to date');
});
