import { button, expect, heading, startDemo, startFresh, test } from './app';

test('an address opens its screen, and reload and Back work', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(heading(page, 'Today')).toBeVisible();
  await page.goto('/day/2026-02-20');
  await page.reload();
  await expect(heading(page, 'Fri 20 Feb')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('no address leads around the notice', async ({ page }) => {
  await page.goto('/settings');
  await expect(button(page, 'I understand')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await startFresh(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(heading(second, 'Today')).toBeVisible();
});

test('the demo is labelled, stays under its own address and leaves real data alone', async ({ page }) => {
  await startDemo(page);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/demo/settings');
  await expect(page.getByText('Sample data. Nothing is saved.')).toBeVisible();
  await button(page, 'Leave the demo').click();
  await expect(button(page, 'I understand')).toBeVisible();
});
