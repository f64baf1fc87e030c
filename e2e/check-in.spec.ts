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

test('a slider follows a sideways drag and ignores a scroll, and another day’s answers are not replaced unasked', async ({
  page,
}) => {
  await startDemo(page, '/check-in');
  const pain = page.getByRole('slider', { name: /^Pain/ });
  const { x, y, width, height } = await pain.boundingBox();
  const moveTo = (score: number, down = 0) =>
    page.mouse.move(x + ((score + 0.5) / 11) * width, y + height / 2 + down, { steps: 4 });

  await moveTo(2);
  await page.mouse.down();
  await moveTo(2, 60);
  await page.mouse.up();
  await expect(pain).toHaveAttribute('aria-valuetext', 'Not answered');

  await moveTo(2);
  await page.mouse.down();
  await moveTo(7, 30);
  await expect(pain).toHaveAttribute('aria-valuetext', '7 of 10');
  await moveTo(11);
  await page.mouse.up();
  await expect(pain).toHaveAttribute('aria-valuetext', '10 of 10');

  await button(page, 'Today, change the date').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-04-26');
  await expect(page.getByText('5 of 5 answered')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Yesterday already has other answers');
});

test('the last pain areas are repeated in two taps, with their values shown', async ({ page }) => {
  await startFresh(page);
  await recordPainSixWithLeftKnee(page);
  await returnAt(page, '2026-03-04 09:00');
  await expect(card(page, 'Pain today')).toContainText('Not recorded yet');
  await button(page, 'Where it hurts').click();
  await expect(button(page, /Same areas as last time/)).toContainText('Left knee, front · 7');
  await button(page, /Same areas as last time/).click();
  await button(page, 'Left knee, front · 7').click();

  // Both views stay in sight above the sheet.
  const back = page.locator('[aria-label^="Back of the body"]');
  await expect(back).toBeVisible();
  const [figure, title] = [
    await back.boundingBox(),
    await page.getByRole('heading', { name: 'Left knee' }).boundingBox(),
  ];
  expect(figure.y + figure.height).toBeLessThan(title.y);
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
