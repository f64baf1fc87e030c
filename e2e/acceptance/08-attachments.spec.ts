import { button, expect, openTab, startFresh, test } from '../app';
import { chooseFile, pdfOfSize } from '../files';

const MB = 1024 * 1024;

test('check 8: a 25 MB PDF is refused with its size, and a 2 MB PDF is attached and opens', async ({
  page,
  context,
}) => {
  await startFresh(page);
  await openTab(page, 'Records');
  await page.getByRole('radio', { name: 'Imaging' }).click();
  await button(page, 'Add a record').click();
  await page.getByLabel('Title').fill('MRI, left knee');

  await chooseFile(page, 'Attach a file', pdfOfSize('big.pdf', 25 * MB));
  await expect(page.getByText('“big.pdf” is 25 MB, and the limit is 20 MB.')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('MRI, left knee');
  await button(page, 'Dismiss').click();

  await chooseFile(page, 'Attach a file', pdfOfSize('scan.pdf', 2 * MB));
  await expect(button(page, 'Open scan.pdf')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/record\//);
  await page.reload();

  const opening = context.waitForEvent('page');
  await button(page, 'Open scan.pdf').click();
  const viewer = await opening;
  await expect(viewer).toHaveURL(/^blob:/);
  expect(await viewer.evaluate(() => document.contentType)).toBe('application/pdf');
  await expect(button(page, 'Open big.pdf')).toHaveCount(0);
});
