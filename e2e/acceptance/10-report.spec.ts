import { button, expect, heading, startDemo, test } from '../app';
import { expectFooterOnEveryPage, printToPdf, watchPrinting } from '../report';

test('check 10: 30 days with all sections make a PDF with charts, percentages and the disclaimer', async ({
  page,
  context,
}) => {
  const saveAsPdf = await watchPrinting(page);
  await startDemo(page);
  await button(page, 'Report').click();
  await expect(heading(page, 'Report')).toBeVisible();
  await page.getByRole('radio', { name: '30 days' }).click();

  const { html, fileName } = await saveAsPdf();
  const pdf = await printToPdf(context, html);
  expect(fileName).toBe('Recovery report 2026-03-29 to 2026-04-27 Sam Example');
  expectFooterOnEveryPage(pdf);
  expect(pdf.pages[0]).toMatch(/Pain by day.*Where.*Worst 10.*None 0/);
  expect(pdf.unwrapped[0]).toMatch(
    /Exercises:\d+%\([\d.]+of\d+\).*Medicines:\d+%ofscheduleddoses\(\d+of\d+\)/,
  );
  expect(pdf.pages[0]).toContain('Not included: private notes.');
  expect(pdf.pages.join(' ')).toMatch(/Other scores.*Records.*Activity/);
});
