import type { Page } from '@playwright/test';
import { button, card, expect, heading, openTab, returnAt, startDemo, test } from '../app';
import { recordPainSixWithLeftKnee } from '../check-in';
import { choice, typeExercise } from '../programs';
import { watchPrinting } from '../report';

/** Counts the presses that reach the page during a job that starts on Today. */
async function tapsFor(page: Page, job: () => Promise<unknown>) {
  await expect(heading(page, 'Today')).toBeVisible();
  const counter = await page.evaluateHandle(() => {
    const seen = { taps: 0 };
    addEventListener('pointerdown', () => seen.taps++, true);
    return seen;
  });
  await job();
  return counter.evaluate(({ taps }) => taps);
}

async function addThreeDailyExercises(page: Page) {
  await openTab(page, 'Programs');
  await button(page, /^Knee rehab/).click();
  await button(page, 'Add an exercise').click();
  for (const name of ['Bridges', 'Clams', 'Squats']) {
    await expect(page.getByRole('textbox', { name: 'Exercise', exact: true })).toHaveValue('');
    await typeExercise(page, name);
    await choice(page, 'Every day').click();
    await button(page, name === 'Squats' ? 'Save exercise' : 'Add another').click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

test('every daily job is done within its budget of taps', async ({ page }) => {
  const saveAsPdf = await watchPrinting(page);
  await startDemo(page);
  await addThreeDailyExercises(page);
  const [medicines, exercises] = [card(page, 'Medicines'), card(page, 'Exercises')];
  const job = (name: string, budget: number, work: () => Promise<unknown>) =>
    test.step(name, async () => expect(await tapsFor(page, work), name).toBeLessThanOrEqual(budget));

  await job('every dose due at one time', 1, async () => {
    await button(medicines, /^Both taken/).click();
    await expect(medicines).toContainText('2 of 2 taken');
  });
  await job('see when an as-needed dose was last taken', 0, () =>
    expect(medicines).toContainText('Last logged Sat 21:'),
  );
  await job('an as-needed dose', 1, async () => {
    await button(medicines, 'Log dose of Paracetamol 1 g').click();
    await expect(medicines).toContainText('1 in 24 h');
  });
  await job('pain 6 and the left knee at 7, and leaving the map', 5 + 1, () =>
    recordPainSixWithLeftKnee(page),
  );
  await job('a round of six exercises', 1, async () => {
    await button(exercises, /^All done: mark 6/).click();
    await expect(button(exercises, /Done$/)).toHaveCount(6);
  });

  await returnAt(page, '2026-04-29 08:05');
  await job('one dose', 1, async () => {
    await button(medicines, 'Mark Naproxen 250 mg, 08:00, as taken').click();
    await expect(medicines).toContainText('Taken 08:0');
  });
  await job('pain only', 1, async () => {
    await choice(page, 'Pain 3 of 10').click();
    await expect(card(page, 'Pain today')).toContainText('Saved');
  });
  await choice(page, 'Pain 4 of 10').dblclick();
  await job('a round of six, one partial with a pain score', 4, async () => {
    await button(exercises, /^Squats/).click();
    await choice(page, 'Partial').click();
    await choice(page, 'Pain during 4 of 10').click();
    await button(exercises, /^All done: mark 5/).click();
    await expect(button(exercises, /Done$/)).toHaveCount(5);
    await expect(button(exercises, /^Squats/)).toContainText('Partial · pain 4');
  });
  await job('all five scores', 7, async () => {
    // An unsteady double tap chose 4, and did not clear it again.
    await expect(choice(page, 'Pain 4 of 10')).toBeChecked();
    await button(page, 'Full check-in').click();
    await expect(page.getByRole('slider')).toHaveCount(5);
    for (const slider of await page.getByRole('slider').all()) await slider.click();
    await expect(page.getByText('5 of 5 answered')).toBeVisible();
    await button(page, 'Save').click();
    await expect(choice(page, 'Pain 5 of 10')).toBeChecked();
  });
  await job('the last pain areas again, with their values shown', 2, async () => {
    await button(page, 'Where it hurts').click();
    await button(page, /^Same areas as last time Left knee, front · 7/).click();
    await expect(button(page, 'Left knee, front · 7')).toBeVisible();
  });
  await button(page, 'Done').click();
  await job('yesterday’s pain and a round', 4, async () => {
    await button(page, 'Fill in an earlier day').click();
    await expect(heading(page, 'Yesterday')).toBeVisible();
    await choice(page, 'Pain 2 of 10').click();
    await button(exercises, /^All done: mark 4/).click();
    await expect(button(exercises, /Done$/)).toHaveCount(4);
    await expect(card(page, 'Pain')).toContainText('Saved');
    await button(page, 'Back').click();
  });
  await job('the report since the last appointment', 3, async () => {
    await button(page, 'Report').click();
    await expect(button(page, /^Preview/)).toBeVisible();
    expect((await saveAsPdf()).html).toContain('since last appointment');
  });
});
