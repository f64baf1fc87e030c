import { addDays } from '../../src/core/time';
import { button, card, expect, heading, openTab, returnAt, test } from '../app';
import { chooseImport, openImport } from '../import-file';
import { addMedicine, choose, field, openNewMedicine, saveMedicine } from '../medicines';
import { describeCondition, expectShortToday, install, log, look, recordPain } from './living';

/** Monday 2 March 2020 to Sunday 1 March 2026, which is 313 weeks. Pain goes 3, 4, 5, 6, 7 and round again. */
const DAYS = 2191;
const DIARY = Array.from({ length: DAYS }, (_, day) => `${addDays('2020-03-02', day)},${3 + (day % 5)}`);

test.slow();

test('six years of back pain: eight doses a day, a weekly injection and night shifts', async ({ page }) => {
  await test.step('the medicines are entered, and six years pass in a spreadsheet', async () => {
    await install(page, '2020-03-02 13:00');
    await describeCondition(page, 'Low back pain', '2020-03-02', 'First symptoms');
    await openTab(page, 'Meds');
    await addMedicine(page, 'Gabapentin', '300 mg', '01:30', '08:00', '16:00', '22:00');
    await addMedicine(page, 'Paracetamol', '1 g', '04:00', '08:00', '16:00', '22:00');
    await openNewMedicine(page);
    await field(page, 'Name').fill('Methotrexate');
    await field(page, 'Dose').fill('15 mg injection');
    await field(page, 'Time 1').fill('16:00');
    await choose(page, 'Certain weekdays');
    await page.getByRole('checkbox', { name: 'Monday' }).click();
    await saveMedicine(page);
    await openTab(page, 'Today');

    await returnAt(page, '2026-03-02 16:05');
    await openImport(page);
    await chooseImport(page, 'diary.csv', ['date,pain', ...DIARY].join('\n'));
    await button(page, 'Import').click();
    await expect(heading(page, 'Settings')).toBeVisible({ timeout: 60_000 });
    await button(page, 'Back').click();
    await expect(page.getByText('6 years since first symptoms')).toBeVisible();
    await expectShortToday(page);
  });

  await test.step('a night shift, with the injection put off until it is over', async () => {
    await log(page, 'Mark Gabapentin 300 mg, 16:00, as taken');
    await log(page, 'Mark Paracetamol 1 g, 16:00, as taken');
    await recordPain(page, 6);
    await returnAt(page, '2026-03-03 00:20');
    await log(page, /^Both taken: Gabapentin 300 mg, Yesterday 22:00/);
    await returnAt(page, '2026-03-03 02:15');
    await look(page, 'back-night');
    await log(page, 'Mark Gabapentin 300 mg, 01:30, as taken');
    await returnAt(page, '2026-03-03 04:10');
    await log(page, 'Mark Paracetamol 1 g, 04:00, as skipped');
    await returnAt(page, '2026-03-03 08:20');
    await log(page, /^Both taken: Gabapentin 300 mg, 08:00/);
    await returnAt(page, '2026-03-03 16:30');
    await look(page, 'back-afternoon');
    await log(page, /^Both taken: Gabapentin 300 mg, 16:00/);
    await log(page, 'Mark Methotrexate 15 mg injection, Yesterday 16:00, as taken');
    // Six whole days of eight, six more today, and one injection.
    await expect(button(page, /^Last 7 days/)).toContainText('Doses 18% · 10 of 55');
  });

  await test.step('all six years', async () => {
    await openTab(page, 'Trends');
    await choose(page, 'All');
    await expect(card(page, 'Pain')).toContainText(/Mean 5\.0 · 2,?192 of 2,?193 days/);
    // 4 on the first day, 2,191 days of 8, 6 today and 314 Mondays.
    await expect(button(page, /^Each medicine/)).toContainText(/1% · 10 of 17,?852/);
    await look(page, 'back-six-years');
    await openTab(page, 'Meds');
    await look(page, 'back-meds');
    await openTab(page, 'Today');
  });

  await test.step('on the night that the clocks skip 01:30, its dose is due once', async () => {
    await returnAt(page, '2026-03-28 22:05');
    await log(page, /^Both taken: Gabapentin 300 mg, 16:00/);
    await log(page, /^Both taken: Gabapentin 300 mg, 22:00/);
    await returnAt(page, '2026-03-29 02:35');
    await log(page, 'Mark Gabapentin 300 mg, 02:30, as taken');
    await expect(button(page, /^Mark Gabapentin 300 mg, 0[12]:30/)).toHaveCount(0);
    await expectShortToday(page);
    await look(page, 'back-clocks-change');
  });
});
