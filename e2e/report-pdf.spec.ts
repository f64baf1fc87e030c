import type { Page } from '@playwright/test';
import type { ReportDocument } from '@/core/report';
import { createFormats } from '@/core/time';
import { march } from '@test/programs';
import {
  putCheckIns,
  reportOf,
  seedThirtyDays,
  seedWorstCase,
  storeWith,
  THIRTY_DAYS,
  WHOLE_YEAR,
} from '@test/report';
import { british } from '@test/time';
import { expect, expectAccessible, test } from './app';
import { expectFooterOnEveryPage, printToPdf, unwrap } from './report';

const NOW = '2026-04-01 09:00';
const american = createFormats({ tag: 'en-US', hour12: true, firstWeekday: 0 });

/** Measures the pages as printed: what is taller than its sheet, outside the margins, smaller than 10 pt or on top of a label. */
async function layoutFaults(page: Page, { html, paper }: ReportDocument, font?: string) {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(html);
  if (font) await page.addStyleTag({ content: `body { font-family: ${font} }` });
  return page.evaluate((sheetHeight) => {
    const faults: string[] = [];
    const points = (pixels: number) => pixels * 0.75;
    document.querySelectorAll('.page').forEach((sheet, index) => {
      const bounds = sheet.getBoundingClientRect();
      const note = (fault: string) => faults.push(`page ${index + 1}: ${fault}`);
      if (points(bounds.height) > sheetHeight - 19) note(`${points(bounds.height)} pt tall`);
      if (!sheet.querySelector('.body')!.textContent) note('blank');

      const texts = document.createTreeWalker(sheet, NodeFilter.SHOW_TEXT);
      while (texts.nextNode()) {
        const owner = texts.currentNode.parentElement!;
        const range = document.createRange();
        range.selectNode(texts.currentNode);
        const { left, right, width } = range.getBoundingClientRect();
        const frame = owner.closest('td, th, svg, .body, .foot')!.getBoundingClientRect();
        const size = parseFloat(getComputedStyle(owner).fontSize);
        if (width > 0 && (left < frame.left - 4 || right > frame.right + 4))
          note(`“${owner.textContent}” sticks out`);
        if ((owner.closest('svg') ? size : points(size)) < 9.99) note(`“${owner.textContent}” is small`);
      }
    });
    return faults;
  }, paper.height);
}

test('one check-in makes a single, deliberate page', async ({ page, context }) => {
  const { store } = await storeWith(NOW, (tx) => putCheckIns(tx, [{ date: march(31), pain: 6 }]));
  const report = await reportOf(store, { from: march(31), to: march(31) });
  const pdf = await printToPdf(context, report.html);

  expect(pdf.pages).toHaveLength(1);
  expectFooterOnEveryPage(pdf);
  expect(pdf.pages[0]).toContain('31 Mar 2026 · check-ins on 1 of 1 day');
  expect(pdf.pages[0]).toContain('Pain, mean (10 = worst) 6.0 (1 day)');
  expect(pdf.pages[0]).toContain('No medicines were entered for this period.');
  expect(await layoutFaults(page, report)).toEqual([]);
});

test('30 days print the figures that were worked out on paper', async ({ page, context }) => {
  const { store } = await storeWith(NOW, seedThirtyDays);
  const report = await reportOf(store, THIRTY_DAYS, []);
  const pdf = await printToPdf(context, report.html);
  const [first, ...later] = pdf.unwrapped;

  expect(pdf).toMatchObject({ size: '595 x 842', images: 0, pages: { length: report.pages } });
  expectFooterOnEveryPage(pdf);
  for (const text of [
    'Sam Example born 4 May 1994',
    'LEFT knee, ACL reconstruction · 4 weeks 1 day since surgery (2 Mar 2026)',
    'check-ins on 28 of 30 days · 1 flare day',
    'Can I cycle outdoors?',
    'Pain, mean (10 = worst) 4.3 (6 days) 2.5 (6 days)',
    'As-needed doses logged 2 1',
    'Knee bend 60° on 3 Mar 118° on 30 Mar',
    'Mean 3.8, 28 of 30 days',
    'Left knee, front · ache · 20 of 28 check-in days · mean 2.0, peak 2',
    'Right hip · 1 of 28 check-in days · mean 9.0, peak 9',
    'Exercises: 81% (28.5 of 35)',
    '75% of 24 doses: 18 taken, 4 skipped (not needed), 2 missed (no answer)',
    '3 doses on 2 days, at most 2 in a day',
  ]) {
    expect(first).toContain(unwrap(text));
  }
  expect(first).toMatch(/Squats40kgMon100420%6\.0\(1rating\)Anklepumps20repsDaily2711192%notrated/);
  for (const text of [
    'Squats 30 to 40 kg',
    'Naproxen 2 Mar – 11 Mar 500 mg daily',
    'Naproxen 12 Mar – 25 Mar 250 mg daily',
    'Steps mean 6,000 (5 of 30 days)',
    'pain <3 & easing',
    'Bring the brace',
  ]) {
    expect(later.join('')).toContain(unwrap(text));
  }
  expect(await layoutFaults(page, report)).toEqual([]);
  await expectAccessible(page);
});

test('the worst year loses no row and overflows no page, on A4 or Letter, in any font', async ({
  page,
  context,
}) => {
  const { store } = await storeWith(NOW, seedWorstCase);
  for (const [formats, size] of [
    [british, '595 x 842'],
    [american, '612 x 792'],
  ] as const) {
    const report = await reportOf(store, WHOLE_YEAR, [], formats);
    const pdf = await printToPdf(context, report.html);
    expect(pdf).toMatchObject({ size, pages: { length: report.pages } });
    expectFooterOnEveryPage(pdf);

    // Exercise n was done on n + 1 days, and each medicine taken 5 times: 465 of 30 × 365, and 75 doses.
    expect(pdf.unwrapped[0]).toContain(unwrap('4% (465 of 10950)'));
    expect(pdf.pages[0]).toContain('(75 of 7650)');
    const text = pdf.pages.join(' ');
    for (const [label, count] of Object.entries({
      Exercise: 30,
      Medicine: 15,
      Question: 8,
      Note: 13,
      Letter: 3,
      Condition: 3,
    })) {
      expect(new Set(text.match(new RegExp(`${label}\\d+`, 'g'))).size, label).toBe(count);
    }
    for (const font of [undefined, '"DejaVu Sans", Verdana, sans-serif']) {
      expect(await layoutFaults(page, report, font)).toEqual([]);
    }
  }
});
