import { button, card, expect, openTab, returnAt, startFresh, test } from '../app';
import { choice, typeExercise } from '../programs';

test('check 5: three sessions a week, two done and one partial, is 83%', async ({ page }) => {
  await startFresh(page, '2026-03-02 09:00');
  await button(page, 'Add a program').click();
  await page.getByLabel('End date', { exact: true }).fill('2026-03-08');
  await button(page, 'Add an exercise').click();
  await typeExercise(page, 'Squats', { Sets: '3', Reps: '10' });
  await choice(page, 'Set days').click();
  for (const name of ['Monday', 'Wednesday', 'Friday']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save exercise').click();
  await button(page, 'Save program').click();

  const exercises = card(page, 'Exercises');
  for (const day of ['2026-03-04', '2026-03-06']) {
    await button(exercises, 'Mark Squats as done').click();
    await expect(exercises).toContainText('1 of 1 logged');
    await returnAt(page, `${day} 09:00`);
  }
  await expect(button(exercises, 'Mark Squats as done')).toBeVisible();
  await button(exercises, /^Squats/).click();
  await choice(page, 'Partial').click();
  await expect(choice(page, 'Partial')).toBeChecked();
  await button(page, 'Close').click();

  await returnAt(page, '2026-03-10 09:00');
  await openTab(page, 'Programs');
  await button(page, /^My exercises/).click();
  await expect(card(page, 'Sessions done')).toContainText('83%2.5 of 3');
});
