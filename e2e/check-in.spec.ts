import { button, card, expect, expectAccessible, returnAt, startDemo, startFresh, test } from './app';
import { recordPainSixWithLeftKnee } from './check-in';

test('a check-in opened before midnight keeps its day', async ({ page }) => {
  await startFresh(page, '2026-03-02 23:58');
  await button(page, 'Full check-in').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Late');
  await returnAt(page, '2026-03-03 00:03');
  await button(page, 'Save').click();
  await button(page, 'Fill in an earlier day').click();
  await expect(page).toHaveURL('/day/2026-03-02');
  await expect(card(page, 'Check-in')).toContainText('Late');
});

test('the last pain areas are repeated in two taps, with their values shown', async ({ page }) => {
  await startFresh(page);
  await recordPainSixWithLeftKnee(page);
  await returnAt(page, '2026-03-04 09:00');
  await expect(card(page, 'Pain today')).toContainText('Not recorded yet');
  await button(page, 'Where it hurts').click();
  await expect(button(page, /Same areas as last time/)).toContainText('Left knee, front · 7');
  await button(page, /Same areas as last time/).click();
  await expect(button(page, 'Left knee, front · 7')).toBeVisible();
});

test('the check-in, the body map and Trends pass the accessibility rules', async ({ page }) => {
  await startDemo(page, '/trends');
  await expect(card(page, 'Where it hurt')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Today' }).click();
  await button(page, 'Full check-in').click();
  await expect(page.getByRole('slider')).toHaveCount(5);
  await expectAccessible(page);
  await button(page, /^Body map/).click();
  await button(page, 'Show as a list').click();
  await expect(button(page, 'Left knee')).toBeVisible();
  await expectAccessible(page);
});
