import { card, expect, startFresh, test } from '../app';

test('check 1: with no permission given, Today shows its empty states', async ({ page }) => {
  await startFresh(page);
  await expect(card(page, 'Pain today')).toContainText('Not recorded yet');
  await expect(page.getByText('No programs yet')).toBeVisible();
  await expect(page.getByText('No medicines yet')).toBeVisible();
  await expect(page.getByText('Not connected')).toHaveCount(4);
});
