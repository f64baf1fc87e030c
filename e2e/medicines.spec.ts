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
import { addMedicine, choose, field, openNewMedicine, saveMedicine } from './medicines';

const UNDO_ARMS_MS = 600;

test('a group and an as-needed dose take one tap each, move nothing, and can be undone', async ({ page }) => {
  await startDemo(page);
  const medicines = card(page, 'Medicines');
  await expect(medicines).toContainText('0 in 24 h');
  await expect(medicines).toContainText('Last logged Sat 21:');
  const before = await medicines.boundingBox();
  // A jump that lasts one frame is enough to make the next tap miss.
  const heights = await medicines.evaluateHandle((element) => {
    const seen = new Set();
    const note = () => seen.add(element.getBoundingClientRect().height);
    new MutationObserver(note).observe(element, { subtree: true, childList: true });
    return seen;
  });

  await button(medicines, /^Both taken/).click();
  await expect(medicines).toContainText('2 of 2 taken');
  await button(medicines, 'Log dose of Paracetamol 1 g').dblclick();
  await expect(medicines).toContainText('Last logged just now');
  await expect(medicines).toContainText('1 in 24 h');
  expect(await medicines.boundingBox()).toEqual(before);
  await expectAccessible(page);

  await page.clock.runFor(UNDO_ARMS_MS);
  await button(medicines, /^Undo Naproxen/).click();
  await button(medicines, 'Undo Paracetamol 1 g').click();
  await expect(button(medicines, /^Both taken/)).toBeVisible();
  await expect(medicines).toContainText('0 in 24 h');
  expect(await heights.evaluate((seen) => [...seen])).toEqual([before.height]);
});

test('after midnight last night’s dose is carried over, and tonight’s asks first', async ({ page }) => {
  await startFresh(page, '2026-03-02 21:00');
  await addMedicine(page, 'Amitriptyline', '10 mg', '22:00');
  await returnAt(page, '2026-03-03 00:30');
  await button(page, 'Mark Amitriptyline 10 mg, Yesterday 22:00, as taken').click();
  await expect(button(page, 'Amitriptyline 10 mg, Taken Tue 00:30, due Yesterday 22:00')).toBeVisible();

  await button(page, 'Next at 22:00 · Amitriptyline').click();
  await expect(page.getByRole('heading', { name: '22:00 · not due yet' })).toBeVisible();
  await button(page, 'Mark Amitriptyline 10 mg, 22:00, as taken').click();
  await expect(page.getByText('Not due until 22:00')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Amitriptyline 10 mg, Later, due 22:00')).toBeVisible();
});

test('a taper is entered ahead, with a dose for each time, and each day shows its own step', async ({
  page,
}) => {
  await startFresh(page, '2026-03-02 07:00');
  await openTab(page, 'Meds');
  await addMedicine(page, 'Prednisolone', '10 mg', '08:00', '14:00', '20:00');
  await button(page, /^Prednisolone 10 mg 3 times daily/).click();

  await button(page, 'Add a dated step').click();
  await field(page, 'Starts on').fill('2026-03-05');
  await field(page, 'Last day of the medicine').fill('2026-03-04');
  await button(page, 'Remove time 2').click();
  await page.getByRole('checkbox', { name: 'A different dose at each time' }).click();
  await field(page, 'Dose 2').fill('5 mg');
  await button(page, 'Save').click();
  await expect(page.getByText('The last day is before this step starts.')).toBeVisible();
  await field(page, 'Last day of the medicine').fill('2026-03-06');
  await expect(card(page, 'Next doses')).toContainText('Thu 5 Mar08:00 · 10 mg 20:00 · 5 mg');
  await expectAccessible(page);
  await saveMedicine(page);
  await expect(card(page, 'Schedule')).toContainText('10 mg at 08:00, 5 mg at 20:00, daily5 Mar – 6 Mar');

  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await returnAt(page, '2026-03-05 20:00');
  await expect(button(page, /as taken$/)).toHaveAccessibleName('Mark Prednisolone 5 mg, 20:00, as taken');
  await returnAt(page, '2026-03-07 09:00');
  await expect(page.getByText('No doses are scheduled today.')).toBeVisible();
});

test('the form names what is wrong, keeps what was typed, and asks about a duplicate', async ({ page }) => {
  await startDemo(page, '/meds', '2026-04-27 15:00');
  await openNewMedicine(page);
  await button(page, 'Add a time').click();
  await field(page, 'Time 2').fill('08:00');
  await choose(page, 'Certain weekdays');
  await button(page, 'Save').click();
  for (const problem of [
    'Enter the name of the medicine.',
    'This time is already in the list.',
    'Choose at least one day.',
  ]) {
    await expect(page.getByText(problem)).toBeVisible();
  }

  await field(page, 'Name').fill('napr');
  await page.getByRole('group', { name: 'Suggested names' }).getByRole('button').first().click();
  await field(page, 'Time 2').fill('21:00');
  await choose(page, 'Every few weeks');
  await expect(card(page, 'Next doses')).toContainText('Today08:00 · not counted 21:00Mon 11 May');
  await button(page, 'Save').click();
  await expect(page.getByText('Naproxen is already in your list')).toBeVisible();
});

test('a dose is corrected with its real time or a reason, and the supply follows', async ({ page }) => {
  await startFresh(page, '2026-03-02 07:00');
  await openTab(page, 'Meds');
  await addMedicine(page, 'Naproxen', '250 mg', '08:00');
  await button(page, /^Naproxen 250 mg Daily/).click();
  await button(page, /^Supply/).click();
  await field(page, 'How many you have now').fill('20');
  await field(page, 'Each dose of 250 mg uses').fill('2');
  await saveMedicine(page);
  await expect(button(page, 'Supply 20 left · enough for 10 days')).toBeVisible();

  await returnAt(page, '2026-03-02 13:00');
  await button(page, /Today 08:00 Due$/).click();
  await choose(page, 'Taken');
  await field(page, 'Taken at').fill('14:00');
  await button(page, 'Save').click();
  await expect(page.getByText('This time has not come yet.')).toBeVisible();
  await field(page, 'Taken at').fill('08:10');
  await expectAccessible(page);
  await saveMedicine(page);
  await expect(button(page, /^Supply 18 left/)).toBeVisible();

  await button(page, /Taken 08:10$/).click();
  await choose(page, 'Skipped');
  await choose(page, 'Not needed');
  await saveMedicine(page);
  await expect(page.getByText('0%: 0 taken, 1 skipped (not needed)')).toBeVisible();
  await expect(button(page, /^Supply 20 left/)).toBeVisible();

  await returnAt(page, '2026-03-09 08:01');
  await button(page, 'See all doses').click();
  await button(page, /not needed Skipped$/).click();
  await expect(page.getByText('Answers can be changed for 7 days.')).toBeVisible();
  await field(page, 'Note').fill('Felt <fine> & rested');
  await saveMedicine(page);
  await expect(button(page, /Felt <fine> & rested Skipped$/)).toBeVisible();
});

test('pausing takes a medicine off Today, and deleting it can keep its history', async ({ page }) => {
  await startDemo(page, '/medicine/demo-naproxen', '2026-04-27 07:00');
  await expectAccessible(page);
  await button(page, 'Pause').click();
  await button(page, 'Save pause').click();
  await expect(page.getByText('Paused since today')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Medicines')).toContainText('Naproxen is paused');
  await expect(button(page, /^Mark Naproxen/)).toHaveCount(0);

  await openTab(page, 'Meds');
  await expectAccessible(page);
  await button(page, /^Naproxen 250 mg Twice daily/).click();
  await button(page, 'Delete medicine').click();
  await button(page, 'Delete and keep history').click();
  await expect(heading(page, 'Meds')).toBeVisible();
  await expect(button(page, /^Naproxen/)).toHaveCount(0);
  await button(page, 'See all doses').click();
  await expect(button(page, /^Naproxen 250 mg 20:00/).first()).toBeVisible();
  await expectAccessible(page);
});

test('an earlier day is filled in at the scheduled time', async ({ page }) => {
  await startFresh(page, '2026-03-02 07:00');
  await addMedicine(page, 'Naproxen', '250 mg', '08:00');
  await returnAt(page, '2026-03-03 10:00');
  await button(page, 'Fill in an earlier day').click();
  await button(page, 'Mark Naproxen 250 mg, Yesterday 08:00, as taken').click();
  await expect(button(page, 'Naproxen 250 mg, Taken 08:00, due Yesterday 08:00')).toBeVisible();
});
