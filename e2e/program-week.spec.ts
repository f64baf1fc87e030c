import { button, card, expect, openTab, returnAt, startFresh, test } from './app';
import { choice, pasteText, typeExercise } from './programs';

const SHEET = `Riverside Physiotherapy
Do each of these once a day:
1. Quad sets x2, hold 90 s
2. Heel slides - 10 reps
3. Bridges 3x10
4. Clams x15
5. Calf raises, 12 repetitions
6. Mini squats x8`;

test('a sheet of six is pasted, followed for a week, then updated with that week’s figure unchanged', async ({
  page,
}) => {
  await startFresh(page, '2026-03-02 09:00');
  await button(page, 'Add a program').click();
  await button(page, /^Paste it instead/).click();
  await pasteText(page, SHEET);
  await expect(card(page, 'Bridges')).toContainText('“Bridges 3x10”3 × 10Daily');
  await expect(card(page, 'Not read')).toContainText('Riverside Physiotherapy');
  await button(page, 'Save program').click();
  const exercises = card(page, 'Exercises');
  await button(exercises, /^All done: mark 6 exercises/).click();
  await expect(exercises).toContainText('6 of 6 logged');

  await returnAt(page, '2026-03-03 09:00');
  await button(exercises, 'Start with timer').click();
  await button(page, 'Start').click();
  await page.clock.fastForward(10_000);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Hold, \d+ seconds left/);
  await page.clock.fastForward(180_000);
  await button(page, 'Finish as done').click();
  await expect(choice(page, 'Done')).toBeChecked();
  await button(page, 'Close').click();

  await returnAt(page, '2026-03-09 09:00');
  await openTab(page, 'Programs');
  await button(page, /Active/).click();
  await expect(card(page, 'Sessions done')).toContainText('17%7 of 42');
  await button(page, /^Bridges/).click();
  await button(page, 'Update Bridges').click();
  await typeExercise(page, 'Bridges', { Reps: '15', 'Times a day': '2' });
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText(/3 × 10.*3 × 15.*Past figures stay as they are/s);
  await button(page, 'Update from today').click();
  await expect(card(page, 'History')).toContainText('From 9 Mar 2026');
  await button(page, 'Back').click();
  await expect(card(page, 'Changes')).toContainText('Bridges 3 × 10 to 3 × 15; daily to twice a day');
  await expect(card(page, 'Sessions done')).toContainText('17%7 of 42');
});
