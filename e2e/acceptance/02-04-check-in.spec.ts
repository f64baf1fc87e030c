import { button, card, expect, heading, openTab, startFresh, test } from '../app';
import { recordPainSixWithLeftKnee } from '../check-in';

async function openWeekOfTrends(page) {
  await openTab(page, 'Trends');
  await page.getByRole('radio', { name: '7 days' }).click();
}

test('check 2: pain 6 with a left knee mark shows in Trends', async ({ page }) => {
  await startFresh(page);
  await recordPainSixWithLeftKnee(page);
  await page.reload();
  await openWeekOfTrends(page);
  const chart = page.getByRole('slider', { name: 'Pain chart' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Today: 6 of 10');
  await expect(card(page, 'Pain')).toContainText('1 of 7 days');
  await expect(chart.locator('circle')).toHaveCount(1);
  await expect(page.getByRole('img', { name: 'Front of the body: left knee marked' })).toBeVisible();
  await expect(card(page, 'Where it hurt')).toContainText('Mean 7.0, peak 7');
  await button(page, 'Pain. Choose another score').click();
  await page.getByRole('radio', { name: 'Mood' }).click();
  await expect(card(page, 'Mood')).toContainText('0 of 7 days');
});

test('check 3: checking in again edits the day and keeps its mark and note', async ({ page }) => {
  await startFresh(page);
  await recordPainSixWithLeftKnee(page);
  await button(page, 'Full check-in').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('After the stairs');
  await button(page, 'Save').click();
  await button(page, 'Full check-in').click();
  const pain = page.getByRole('slider', { name: /^Pain/ });
  await expect(pain).toHaveAttribute('aria-valuenow', '6');
  await pain.press('ArrowLeft');
  await pain.press('ArrowLeft');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('After the stairs');
  await button(page, 'Save').click();
  await openWeekOfTrends(page);
  await expect(card(page, 'Pain')).toContainText('Mean 4.0 · 1 of 7 days');
  await page.goto('/day/2026-03-02');
  await expect(card(page, 'Check-in')).toContainText('Left knee, front · 7After the stairs');
});

test('check 4: tomorrow cannot be saved, and the form says why', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Full check-in').click();
  await expect(heading(page, 'Check-in')).toBeVisible();
  await button(page, 'Today, change the date').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-03-03');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByText('A check-in can’t be for a day that hasn’t come yet.')).toBeVisible();
});
