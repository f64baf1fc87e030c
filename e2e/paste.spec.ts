import {
  button,
  card,
  expect,
  expectAccessible,
  openTab,
  returnAt,
  startDemo,
  startFresh,
  test,
} from './app';
import { pasteText, typeExercise } from './programs';

const SHEET = `Clamshells 2x15
Glute bridge 10x3
Wall sit 3 x 30 s
Ankle pumps x20 hourly
Naproxen 250 mg twice a day`;
const MESSAGE =
  'Good work today! Drop the clams, take bridges up to 3x15 and add side plank 3 x 20-30s each side. Rest stays the same';

test('an unclear sheet is asked about before it is saved, and a later message changes it', async ({
  page,
}) => {
  const answer = (exercise: string, label: string) =>
    card(page, exercise).getByRole('radio', { name: label, exact: true }).click();
  await startFresh(page);
  await openTab(page, 'Programs');
  await button(page, /^Paste a program/).click();
  await pasteText(page, 'See you on Tuesday');
  await expect(page.getByRole('alert')).toContainText('No exercise was found');
  await pasteText(page, SHEET);
  await expect(card(page, 'Not read')).toContainText('Naproxen 250 mg twice a day');
  await button(page, 'Save program').click();
  await expect(page.getByText('4 exercises still need an answer.')).toBeVisible();
  await expectAccessible(page);

  await answer('Clamshells', 'Twice a day');
  await button(page, 'Same for 2 other exercises').click();
  await answer('Glute bridge', '3 sets of 10');
  await page.getByLabel('Last round').fill('18:00');
  await answer('Ankle pumps', 'Reminder only, not counted');
  await button(page, 'Edit Wall sit').click();
  await typeExercise(page, 'Wall squat', { 'Hold in seconds': '45' });
  await button(page, 'Save exercise').click();
  await button(page, 'Save program').click();
  await button(page, /Active/).click();
  await expect(card(page, 'Exercises')).toContainText(
    /Glute bridge3 × 10\nTwice a day.*Wall squat3 × 45 s hold\nTwice a day.*18:00 · reminder only/s,
  );

  await returnAt(page, '2026-03-09 09:00');
  await button(page, 'Paste an update').click();
  await pasteText(page, MESSAGE);
  await expect(card(page, 'Clamshells')).toContainText('Ends');
  await expect(card(page, 'Glute bridge')).toContainText('Amount before3 × 10Amount after3 × 15');
  await answer('Side plank', 'Once a day');
  await page.getByRole('checkbox', { name: 'End Ankle pumps' }).click();
  await button(page, 'Update from today').click();
  await expect(card(page, 'Changes')).toContainText('Glute bridge 3 × 10 to 3 × 15');
  await expect(card(page, 'Ended')).toContainText(/Clamshells.*Ankle pumps/s);
  await expect(card(page, 'Sessions done')).toContainText('0 of 42');
  await button(page, 'Show the pasted text').click();
  await expect(card(page, 'Pasted text')).toContainText(/Good work today!.*Naproxen/s);
});

test('a pasted program joins the only condition, and its hourly rounds are folded in the log', async ({
  page,
}) => {
  await startDemo(page, '', '2026-04-27 17:05');
  await openTab(page, 'Programs');
  await button(page, /^Paste a program/).click();
  await pasteText(page, 'Ankle pumps x20 hourly');
  await page.getByRole('radio', { name: 'Count every round' }).click();
  await expect(page.getByRole('radio', { name: /^ACL/ })).toBeChecked();
  await button(page, 'Save program').click();
  await button(page, 'Session log').click();
  await expect(button(page, /^Mark Ankle pumps/)).toHaveCount(1);
  await button(page, /^Round 13 of 13/).click();
  await expect(card(page, /^Round 13 of 13/)).toContainText('Ankle pumps');
});
