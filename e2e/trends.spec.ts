import type { Page } from '@playwright/test';
import { button, card, expect, expectAccessible, heading, openTab, startDemo, test } from './app';
import { printToPdf, watchPrinting } from './report';

const chart = (page: Page, name: string) => page.getByRole('slider', { name: `${name} chart` });
const sheet = (page: Page) => page.getByRole('dialog').last();

async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a point is read by touch or keyboard, and its day is opened and corrected', async ({ page }) => {
  await startDemo(page, '/trends');
  const pain = chart(page, 'Pain');
  await expect(pain).toHaveAttribute(
    'aria-valuetext',
    /^Yesterday: \d+ of 10\. As-needed doses: .+ Steps: \d/,
  );
  await pain.click({ position: { x: 25, y: 80 } });
  await expect(pain).toHaveAttribute('aria-valuetext', /^Sun 29 Mar: /);
  await expect(card(page, 'Pain')).toContainText('30 Mar · Physio');
  await button(page, 'Pain: later').click();
  await pain.press('ArrowRight');
  await pain.press('Enter');
  await expect(heading(page, 'Tue 31 Mar')).toBeVisible();
  await page.getByRole('radio', { name: 'Pain 9 of 10' }).click();
  await button(page, 'Back').click();
  await expect(pain).toHaveAttribute('aria-valuetext', /^Tue 31 Mar: 9 of 10/);

  await button(page, 'Overlays').click();
  await page.getByRole('checkbox', { name: 'Time asleep' }).click();
  await page.getByRole('checkbox', { name: 'Exercises done' }).click();
  await closeSheet(page);
  await expect(pain).toHaveAttribute('aria-valuetext', /Exercises done: .+ Time asleep: \d\.\d h$/);

  await button(page, 'Pain as a table').click();
  await expect(sheet(page).getByRole('rowheader')).toHaveCount(30);
  await expect(page.getByRole('row', { name: /^Tue 31 Mar/ })).toContainText('9 of 10');
  await expect(page.getByRole('row', { name: /^Mon 20 Apr/ })).toContainText('Leg press 30 to 40 kg');
  await expectAccessible(page);
  await closeSheet(page);

  await button(page, /Choose another measurement/).click();
  await page.getByRole('radio', { name: /^Leg press/ }).click();
  await expect(chart(page, 'Leg press, left')).toHaveAttribute('aria-valuetext', 'Mon 20 Apr: 40 kg');

  await button(page, /Left knee, front/).click();
  await button(page, 'Left knee as a table').click();
  await button(page, 'Thu 16 Apr. Open day').click();
  await expect(heading(page, 'Thu 16 Apr')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Today, Trends and the PDF give the same percentages', async ({ page, context }) => {
  const saveAsPdf = await watchPrinting(page);
  await startDemo(page);
  const week = button(page, /^Last 7 days/);
  await expect(week).toContainText(/Exercises \d+%.+Doses \d+%/s);
  const before = await week.innerText();
  await button(page, /^Mark naproxen.+skipped$/i).click();
  await expect(week).not.toHaveText(before, { useInnerText: true });

  const [exercises, doses] = [...(await week.innerText()).matchAll(/(\d+)% · ([\d.]+) of (\d+)/g)].map(
    ([, percent, done, due]) => {
      expect(Number(percent)).toBe(Math.round((100 * Number(done)) / Number(due)));
      return { percent: `${percent}%`, counts: `${done} of ${due}` };
    },
  );
  await week.click();
  await expect(card(page, 'Exercises by day')).toContainText(
    `All together: ${exercises.percent} · ${exercises.counts}`,
  );
  await expect(card(page, 'Doses by day')).toContainText(`All together: ${doses.percent} · ${doses.counts}`);
  await button(page, /^Each medicine/).click();
  const naproxen = await sheet(page).getByRole('group', { name: 'Naproxen' }).innerText();
  const [, percent, due, split] = /(\d+%) · \d+ of (\d+)\s+(.+)/.exec(naproxen)!;
  await expectAccessible(page);
  await closeSheet(page);

  await button(page, 'Report').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('21 Apr – 27 Apr').filter({ visible: true }).first()).toBeVisible();
  const [first] = (await printToPdf(context, (await saveAsPdf()).html)).pages;
  expect(first).toContain(`Exercises: ${exercises.percent} (${exercises.counts})`);
  expect(first).toContain(`Medicines: ${doses.percent} of scheduled doses (${doses.counts})`);
  expect(first).toContain(`${percent} of ${due} doses: ${split}`);
});

test('notes are found whatever is typed, and open their day', async ({ page }) => {
  await startDemo(page, '/trends');
  await button(page, 'Search notes').click();
  const query = page.getByRole('textbox', { name: 'Search notes' });
  await query.fill("%' or 1=1 --");
  await expect(page.getByText('No notes match')).toBeVisible();
  await query.fill('STANDING long');
  await expect(page.getByText('1 match', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, /^16 Apr 2026 · Check-in/).click();
  await expect(card(page, 'Check-in')).toContainText('Long day standing');
});

test('choosing a condition leaves out the other’s exercises', async ({ page }) => {
  await startDemo(page, '/conditions/edit');
  await page.getByRole('textbox', { name: 'Injury or condition' }).fill('Calf strain');
  await button(page, 'Save').click();
  await openTab(page, 'Trends');
  await button(page, /^All conditions/).click();
  await page.getByRole('radio', { name: 'Calf strain' }).click();
  await expect(card(page, 'Overall pain')).toBeVisible();
  await expect(card(page, 'Exercises by week')).toHaveCount(0);
});
