import { button, expect, expectAccessible, heading, startDemo, startFresh, test } from './app';
import { watchPrinting } from './report';

test('the report since the last appointment is two taps from Today, and is the previewed document', async ({
  page,
}) => {
  const saveAsPdf = await watchPrinting(page);
  await startDemo(page);
  await button(page, 'Report').click();
  const { html } = await saveAsPdf();
  expect(html).toContain('since last appointment');
  await expectAccessible(page);

  await button(page, /^Preview, \d pages/).click();
  const preview = page
    .getByTitle(/^Recovery report/)
    .filter({ visible: true })
    .contentFrame();
  expect(html).toContain(await preview.locator('main').innerHTML());
  await button(page, 'Enlarge').click();
  await expect(button(page, 'Fit to width')).toBeVisible();
});

test('a name and what is left out are remembered, and printed', async ({ page }) => {
  const saveAsPdf = await watchPrinting(page);
  await startFresh(page);
  await button(page, 'Report').click();
  await button(page, /^What to include/).click();
  await page.getByRole('switch', { name: /^Medications/ }).click();
  await button(page, /^Add your name/).click();
  await page.getByRole('textbox', { name: /^Name/ }).fill('Ana <Díaz>');
  await button(page, 'Save').click();
  await expect(page.getByText('Ana <Díaz>')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/report');
  await expect(page.getByText('Everything except medications and private notes')).toBeVisible();
  const { html } = await saveAsPdf();
  expect(html).toContain('Ana &lt;Díaz&gt;');
  expect(html).toContain('Not included: medications, private notes');
});

test('dates that cover more than 365 days are refused, with the reason', async ({ page }) => {
  await startDemo(page, '/report');
  await page.getByRole('radio', { name: 'Other dates' }).click();
  await page.getByLabel('First day').fill('2025-04-27');
  await expect(page.getByText('A report covers at most 365 days, and these dates cover 366.')).toBeVisible();
  await expect(button(page, 'Save as PDF')).toBeDisabled();
  await page.getByLabel('First day').fill('2025-04-28');
  await expect(button(page, 'Save as PDF')).toBeEnabled();
});

test('an earlier report outlives a reload, prints as it was made, and can be deleted', async ({ page }) => {
  const saveAsPdf = await watchPrinting(page);
  await startFresh(page);
  await button(page, 'Report').click();
  const original = await saveAsPdf();
  await page.getByRole('radio', { name: '7 days' }).click();

  await page.reload();
  await button(page, /^Earlier reports/).click();
  await expect(heading(page, 'Earlier reports')).toBeVisible();
  expect(await saveAsPdf(/^Save as PDF: report for 1 Feb – 2 Mar/)).toEqual(original);
  await expectAccessible(page);

  await button(page, /^Delete report for/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No earlier reports')).toBeVisible();
});
