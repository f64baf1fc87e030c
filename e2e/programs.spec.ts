import {
  button,
  card,
  expect,
  expectAccessible,
  heading,
  openTab,
  returnAt,
  startDemo,
  startFresh,
  test,
} from './app';
import { chooseFile } from './files';
import { addProgram, choice, typeExercise, undo } from './programs';

const SIX = ['Heel slides', 'Quad sets', 'Bridges', 'Clams', 'Calf raises', 'Squats'];

test('a round of six takes one tap, and four with one partial and its pain', async ({ page }) => {
  await startFresh(page);
  await addProgram(
    page,
    Object.fromEntries(SIX.map((name, index) => [name, index ? {} : { 'Times a day': '2' }])),
  );
  const exercises = card(page, 'Exercises');
  const allDone = button(exercises, /^All done/);

  await allDone.click();
  await expect(exercises.getByText('Done', { exact: true })).toHaveCount(6);
  await expect(exercises).toContainText('Round 1 of 2');
  await undo(page, exercises);
  await allDone.click();
  await button(exercises, 'Next round').click();

  await button(exercises, /^Squats/).click();
  await choice(page, 'Partial').click();
  await choice(page, 'Pain during 4 of 10').click();
  await allDone.click();
  await expect(button(exercises, /^Squats/)).toContainText('Partial · pain 4');
  await openTab(page, 'Programs');
  await expect(card(page, 'Last 7 days')).toContainText('96% (11.5 of 12)');
});

test('a guided session survives a reload and ends with a result, a reason and pain', async ({ page }) => {
  await startFresh(page);
  await addProgram(page, {
    'Calf stretch': { Reps: '2', 'Hold in seconds': '90' },
    Squats: { Sets: '2', Reps: '8' },
  });
  await button(page, 'Start with timer').click();
  await button(page, 'Start').click();
  await page.clock.fastForward(100_000);
  await expect(page.getByText('Rep 2 of 2', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await button(page, 'Continue').click();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Hold, \d+ seconds left/);
  await expect(page.getByText('Rep 2 of 2', { exact: true })).toBeVisible();
  await page.clock.fastForward(90_000);
  await button(page, 'Finish as done').click();
  await button(page, 'Next: Squats').click();

  await button(page, 'Set done').click();
  await expect(page.getByText('Set 2 of 2', { exact: true })).toBeVisible();
  await button(page, 'Mark Squats as partial').click();
  await choice(page, 'Tired').click();
  await choice(page, 'Pain during 5 of 10').click();
  await expect(choice(page, 'Tired')).toBeChecked();
  await button(page, 'Finish').click();
  await expect(button(card(page, 'Exercises'), /^Squats/)).toContainText('Partial · pain 5');
});

test('an as-needed exercise has a timer, and a photo from before it was saved', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Add a program').click();
  await button(page, 'Add an exercise').click();
  await typeExercise(page, 'Child’s pose', { 'Hold in seconds': '30' });
  await choice(page, 'As needed').click();
  await chooseFile(page, 'Attach a photo', { name: 'pose.png', buffer: await page.screenshot() });
  await expect(card(page, 'Photos')).toContainText('pose.png');
  await button(page, 'Save exercise').click();
  await button(page, 'Save program').click();

  await button(page, 'Start Child’s pose with timer').click();
  await expect(card(page, 'Photos')).toContainText('pose.png');
  await button(page, 'Start').click();
  await page.clock.fastForward(40_000);
  await button(page, 'Finish as done').click();
  await choice(page, 'Pain during 2 of 10').click();
  await button(page, 'Finish').click();
  await expect(card(page, 'Exercises')).toContainText('As needed · 1 logged');
});

test('a session is put off to another day, or done there in its place', async ({ page }) => {
  await startDemo(page);
  await button(card(page, 'Exercises'), /^Leg press/).click();
  await button(page, 'Move to Tue 28 Apr').click();
  await expect(card(page, 'Exercises')).not.toContainText('Leg press');

  await returnAt(page, '2026-04-28 09:00');
  await expect(card(page, 'Exercises')).toContainText('moved from Mon 27 Apr');
  await button(page, /Session log$/).click();
  await button(page, 'Log a session of Step-downs').click();
  await button(page, 'Count as Monday’s session').click();
  const moved = button(card(page, 'Round 1 of 2'), /^Step-downs.*moved from Mon 27 Apr/s);
  await expect(moved).toContainText('Done');
  await moved.click();
  await expectAccessible(page);
});

test('fixing a typo shows what it does to past figures, and a changed form is not lost', async ({ page }) => {
  await startDemo(page, '/programs');
  await button(page, /^Knee rehab/).click();
  await button(page, /^Leg press/).click();
  await button(page, /^From 20 Apr 2026/).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await typeExercise(page, 'Leg press', { Load: '45' });
  await button(page, 'Continue').click();
  await expect(page.getByText('Write it like 5 kg, 10 lb or yellow band.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await typeExercise(page, 'Leg press', { Load: '45 kg' });
  await button(page, 'Continue').click();
  await expect(page.getByRole('dialog')).toContainText(/Sessions done go from .* of 12\) to .* of 13\)/);
  await button(page, 'Correct from 20 Apr').click();
  await expect(button(page, /^From 20 Apr 2026/)).toContainText('45 kg');
});

test('a program is paused, archived, restored, deleted and brought back', async ({ page }) => {
  await startDemo(page, '/programs');
  await expectAccessible(page);
  await button(page, /^Knee rehab/).click();
  await button(page, 'Pause').click();
  await page.getByLabel('First day').fill('2026-04-23');
  await button(page, 'Save pause').click();
  await button(page, 'Resume today').click();
  await expect(card(page, 'Sessions done')).toContainText('4 days paused');
  await expectAccessible(page);

  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(/Also deletes \d{3} logged sessions/);
  await button(page, 'Archive instead').click();
  await button(page, 'Restore').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(heading(page, 'Programs')).toBeVisible();
  await expect(page.getByText('No programs yet')).toBeVisible();
  await undo(page);
  await expect(button(page, /^Knee rehab/)).toContainText('Active');
});

test('exercises are duplicated, reordered and ended', async ({ page }) => {
  await startDemo(page, '/programs');
  await button(page, /^Knee rehab/).click();
  await button(page, /^Step-downs/).click();
  await button(page, 'Duplicate').click();
  await page.getByRole('textbox', { name: 'Exercise', exact: true }).fill('step up');
  await button(page, 'Use the name Step-ups').click();
  await button(page, 'Save exercise').click();
  await button(page, 'End').click();
  await button(page, 'End from today').click();
  await expect(card(page, 'Ended')).toContainText(/Step-downs.*Last day 26 Apr/s);

  await button(page, 'Reorder').click();
  await button(page, 'Move Step-ups up').click();
  await button(page, 'Finish reordering').click();
  await expect(card(page, 'Exercises')).toContainText(/Heel slides.*Step-ups3 × 8 · left.*Leg press/s);
});
