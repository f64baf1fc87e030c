import type { Page } from '@playwright/test';
import { button, card, expect, expectAccessible, heading, openTab, startDemo, startFresh, test } from './app';
import { addMedicine } from './medicines';
import { clickNotification, fakeNotifications, notificationsShowing } from './reminders';

async function startWithAReminder(page: Page) {
  await fakeNotifications(page, 'granted');
  await startFresh(page, '2026-03-02 07:00');
  await openTab(page, 'Meds');
  await addMedicine(page, 'Naproxen', '250 mg', '08:00');
  await button(page, 'Allow notifications').click();
  await expect(page.getByText('Next reminder today at 08:00, if this app is open')).toBeVisible();
}

test('an open app rings for a dose, opens Today on a click, and takes the alert down once it is logged', async ({
  page,
}) => {
  await startWithAReminder(page);
  await page.clock.fastForward('01:00:00');
  await expect.poll(() => notificationsShowing(page)).toEqual(['Dose due at 08:00: Naproxen 250 mg']);
  await expect(page.getByText(/^Next reminder tomorrow at 08:00/)).toBeVisible();

  await clickNotification(page);
  await expect(heading(page, 'Today')).toBeVisible();
  await button(page, 'Mark Naproxen 250 mg, 08:00, as taken').click();
  await expect.poll(() => notificationsShowing(page)).toEqual([]);
});

test('the settings say what a browser can do, send a test, and can hide names', async ({ page }) => {
  await startWithAReminder(page);
  await page.goto('/settings/reminders');
  await expect(card(page, 'Next reminder')).toContainText('Today at 08:00');
  await expect(card(page, 'Next reminder')).toContainText(
    'A browser can only remind you while this app is open',
  );
  await button(page, 'Send a test reminder').click();
  await page.getByRole('switch', { name: /^Hide names/ }).click();
  await expect(page.getByRole('switch', { name: /^Hide names/ })).toBeChecked();
  await page.getByRole('switch', { name: /^Daily check-in/ }).click();
  await page.getByLabel('Check-in time').fill('07:30');
  await expect(card(page, 'Next reminder')).toContainText('Today at 07:30');
  await expectAccessible(page);

  await page.clock.fastForward('01:00:00');
  await expect
    .poll(async () => (await notificationsShowing(page)).sort())
    .toEqual([
      'Daily check-in: How was today?',
      'Dose due at 08:00: Open the app to see the details.',
      'Test reminder: Reminders can reach you on this device.',
    ]);
});

test('the demo never asks for the permission, and a new appointment starts with the usual reminder', async ({
  page,
}) => {
  await fakeNotifications(page, 'granted');
  await startDemo(page, '/settings/reminders');
  await expect(page.getByText(/^The demo sends no reminders/)).toBeVisible();
  await expect(button(page, /Allow notifications|Send a test/)).toBeHidden();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');

  await page.getByRole('radio', { name: '2 hours before' }).click();
  await button(page, 'Back').click();
  await openTab(page, 'Records');
  await button(page, 'Add a record').click();
  await page.getByLabel('Time', { exact: true }).fill('16:00');
  await expect(page.getByRole('radio', { name: '2 hours before' })).toBeChecked();
});
