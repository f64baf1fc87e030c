import { button, expect, expectAccessible, heading, openTab, test } from '../app';
import { addMedicine } from '../medicines';
import { fakeNotifications } from '../reminders';
import { at } from '../../test/time';

test('check 1: with notifications refused, Meds and Settings show a banner and doses still appear on Today', async ({
  page,
}) => {
  await fakeNotifications(page, 'denied');
  await page.clock.install({ time: at('2026-03-02 07:00') });
  await page.goto('/');
  await button(page, 'I understand').click();
  await button(page, 'Skip').click();
  await button(page, 'Allow notifications').click();
  const banner = page.getByText(/^Notifications are blocked/).filter({ visible: true });
  await expect(banner).toBeVisible();
  await button(page, 'Go to Today').click();

  await openTab(page, 'Meds');
  await addMedicine(page, 'Naproxen', '250 mg', '08:00');
  await expect(banner).toBeVisible();
  await expect(page.getByText(/^Next reminder/)).toBeHidden();
  await expectAccessible(page);

  await openTab(page, 'Today');
  await expect(button(page, 'Mark Naproxen 250 mg, 08:00, as taken')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(banner).toBeVisible();
});
