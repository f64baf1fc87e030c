import { button, card, expect, openTab, returnAt, startFresh, test } from './app';
import { addProgram, choice, typeExercise } from './programs';

test('a sheet of six is followed for a week, then updated with that week’s figure unchanged', async ({
  page,
}) => {
  await startFresh(page, '2026-03-02 09:00');
  await addProgram(page, {
    'Quad sets': { Reps: '2', 'Hold in seconds': '90' },
    'Heel slides': { Reps: '10' },
    Bridges: { Sets: '3', Reps: '10' },
    Clams: { Reps: '15' },
    'Calf raises': { Reps: '12' },
    'Mini squats': { Reps: '8' },
  });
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
