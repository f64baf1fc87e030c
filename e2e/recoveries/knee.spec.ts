import type { Page } from '@playwright/test';
import { button, card, expect, openTab, returnAt, test } from '../app';
import { addMedicine, choose, field, saveMedicine } from '../medicines';
import { pasteText } from '../programs';
import { printToPdf, watchPrinting } from '../report';
import { describeCondition, expectShortToday, install, log, look, recordPain } from './living';

/** 13 + 3 + 2 = 18 sessions a day. */
const FIRST_SHEET = `Ankle pumps x20 every hour you're awake
Quad sets 3x10, 5 sec hold, 3x/day
Heel slides 10 reps, twice a day`;
/** 2 + 2 + 1 = 5 a day. */
const SECOND_SHEET = `Quad sets 3x15, 5 sec hold, twice a day
Heel slides 10 reps, twice a day
Bridges 3x10 once a day`;
/** 2 + 1 + 1 = 4 a day, with the heel slides carried on. */
const THIRD_SHEET = `Bridges 3x15 once a day
Squats 3x10 once a day`;

async function takeNewSheet(page: Page, sheet: string, ended: string, figureSoFar: string) {
  await openTab(page, 'Programs');
  await button(page, /Active/).click();
  await button(page, 'Paste an update').click();
  await pasteText(page, sheet);
  await page.getByRole('checkbox', { name: `End ${ended}` }).click();
  await look(page, `knee-sheet-without-${ended}`);
  await button(page, 'Update from today').click();
  await expect(card(page, 'Ended')).toContainText(ended);
  await expect(card(page, 'Sessions done')).toContainText(figureSoFar);
  await button(page, 'Back').click();
  await openTab(page, 'Today');
}

// The test sets the zone itself, because it changes on the way.
test.use({ timezoneId: '' });
test.slow();

test('knee surgery: hourly exercises, a taper, a new sheet each fortnight and a flight', async ({
  page,
  context,
}) => {
  const session = await context.newCDPSession(page);
  const landIn = (timezoneId: string) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  const saveAsPdf = await watchPrinting(page);
  const week = button(page, /^Last 7 days/);
  await landIn('Europe/London');

  await test.step('home from the ward, with a taper and a sheet', async () => {
    await install(page, '2026-03-03 07:30');
    await describeCondition(page, 'Left knee, ACL repair', '2026-03-02', 'Surgery');
    await openTab(page, 'Meds');
    await addMedicine(page, 'Oxycodone', '10 mg', '08:00', '14:00', '20:00');
    await button(page, /^Oxycodone 10 mg 3 times/).click();
    await button(page, 'Add a dated step').click();
    await field(page, 'Starts on').fill('2026-03-04');
    await field(page, 'Last day of the medicine').fill('2026-03-04');
    await button(page, 'Remove time 2').click();
    await field(page, 'Dose').fill('5 mg');
    // The first save's Undo, which would delete the medicine, has not followed into this form.
    expect(await button(page, 'Undo').count()).toBe(0);
    await saveMedicine(page);
    await button(page, 'Back').click();
    await openTab(page, 'Programs');
    await button(page, /^Paste a program/).click();
    await pasteText(page, FIRST_SHEET);
    await choose(page, 'Count every round');
    await button(page, 'Save program').click();
    await openTab(page, 'Today');
  });

  await test.step('the first days', async () => {
    await returnAt(page, '2026-03-03 08:05');
    await log(page, 'Mark Oxycodone 10 mg, 08:00, as taken');
    await log(page, /^Mark Ankle pumps, round 1 of 13/);
    await recordPain(page, 7);
    await returnAt(page, '2026-03-03 09:05');
    await log(page, /^All done: mark 3/);
    await returnAt(page, '2026-03-03 14:05');
    await log(page, 'Mark Oxycodone 10 mg, 14:00, as taken');
    await log(page, /^All done: mark 2/);
    await returnAt(page, '2026-03-03 19:10');
    await expectShortToday(page);
    await look(page, 'knee-first-evening');
    await log(page, /^All done: mark 3/);
    // Today's rounds that were let pass do not count until the day is over.
    await expect(week).toContainText('Exercises 100% · 9 of 9');

    await returnAt(page, '2026-03-04 03:00');
    await log(page, 'Mark Oxycodone 10 mg, Yesterday 20:00, as taken');
    await expect(week).toContainText('Exercises 50% · 9 of 18');
    await returnAt(page, '2026-03-04 08:05');
    await log(page, 'Mark Oxycodone 5 mg, 08:00, as taken');
    await returnAt(page, '2026-03-04 20:05');
    await log(page, 'Mark Oxycodone 5 mg, 20:00, as skipped');
    await returnAt(page, '2026-03-05 08:05');
    await expect(week).toContainText(/Exercises 25% · 9 of 36\s+Doses 80% · 4 of 5/);
    await expect(button(page, /^Mark Oxycodone/)).toHaveCount(0);
  });

  await test.step('a new sheet each fortnight leaves the past as it was', async () => {
    await returnAt(page, '2026-03-17 11:00');
    await takeNewSheet(page, SECOND_SHEET, 'Ankle pumps', '9 of 252'); // 14 × 18
    await expect(card(page, 'Exercises')).toContainText('Quad sets3 × 15');
    await log(page, /^All done: mark 3/);
    await recordPain(page, 4);
    await returnAt(page, '2026-03-31 11:00');
    await takeNewSheet(page, THIRD_SHEET, 'Quad sets', '12 of 322'); // 252 + 14 × 5
    await log(page, /^All done: mark 3/);
  });

  await test.step('a flight to New York neither repeats nor loses a dose', async () => {
    await returnAt(page, '2026-04-02 07:55');
    await openTab(page, 'Meds');
    await addMedicine(page, 'Aspirin', '75 mg', '08:00', '20:00');
    await openTab(page, 'Today');
    await log(page, 'Mark Aspirin 75 mg, 08:00, as taken');
    await landIn('America/New_York');
    await returnAt(page, '2026-04-02 20:05'); // 15:05 there
    await expect(page.getByText('the 20:00 dose falls at 15:00 here')).toBeVisible();
    await look(page, 'knee-landed');
    await log(page, 'Use London time');
    await log(page, /^Mark Aspirin 75 mg, 15:00.*as taken$/);
    await recordPain(page, 2);
    await expect(week).toContainText('Doses 100% · 2 of 2');
  });

  await test.step('the surgeon’s report', async () => {
    await button(page, 'Report').click();
    await choose(page, '90 days');
    await look(page, 'knee-report');
    const [first] = (await printToPdf(context, (await saveAsPdf()).html)).pages;
    expect(first).toContain('4 weeks 3 days since surgery');
    expect(first).toContain('Exercises: 5% (15 of 330)'); // 322 + 2 × 4
    expect(first).toContain('Medicines: 86% of scheduled doses (6 of 7)');
  });
});
