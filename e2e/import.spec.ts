import { strToU8, zipSync } from 'fflate';
import { healthXml, steps } from '../test/health-export';
import { button, card, expect, expectAccessible, startDemo, startFresh, test } from './app';
import { chooseImport, openImport } from './import-file';

const walk = steps('Watch', '2026-03-02 07:00', '2026-03-02 08:00', 6400);

test('a diary’s questions are asked, its bad rows listed, and entered answers kept', async ({ page }) => {
  await startFresh(page, '2026-04-27 09:00');
  await openImport(page);
  await chooseImport(page, 'first.csv', 'date,pain\n2026-03-02,6\n');
  await button(page, 'Import').click();
  await button(page, /^Import a file/).click();

  const diary = 'My knee\nDay;Pain AM;Pain PM;Mood\n02/03/2026;4;9;7\n03/03/2026;3;9;\n04/03/2026;2,5;9;8\n';
  const answerQuestions = async () => {
    await chooseImport(page, 'knee.csv', diary);
    await expect(button(page, 'Import')).toBeDisabled();
    await button(card(page, 'Columns'), /^Pain/).click();
    await button(page.getByRole('dialog'), /^Pain AM/).click();
    await page.getByRole('radio', { name: 'Day first: 02/03/2026 is 2 Mar 2026' }).click();
  };
  await answerQuestions();
  await expect(card(page, '1 row left out')).toContainText('Line 5Pain “2,5” is not a whole number');
  await expect(card(page, 'Different here')).toContainText('Pain 6 here, 4 in the file');
  await expectAccessible(page);
  await button(page, 'Import').click();
  await button(page, 'Keep what I entered').click();
  await expect(page.getByText('Imported 2 days')).toBeVisible();

  await button(page, /^Import a file/).click();
  await answerQuestions();
  await expect(card(page, 'Diary')).toContainText('Different here1 dayAlready here1 day');
  await expect(card(page, 'To be added')).toBeHidden();
});

test('a cut-off export is refused, and a long one can be cancelled, with nothing stored', async ({
  page,
}) => {
  await startFresh(page);
  await openImport(page);
  await chooseImport(page, 'export.xml', healthXml(walk, walk).slice(0, -40));
  await expect(page.getByRole('alert').filter({ hasText: 'cut off' })).toBeVisible();
  await expectAccessible(page);

  const long = zipSync({ 'export.xml': strToU8(healthXml(`${walk}\n`.repeat(900_000))) }, { level: 1 });
  await chooseImport(page, 'export.zip', long);
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('group', { name: 'Steps' })).toContainText('Not connected');
});

test('health data can be removed', async ({ page }) => {
  await startDemo(page, '/settings/health');
  await expect(card(page, 'Kept on this device')).toContainText('57 days');
  await expectAccessible(page);
  await button(page, 'Remove health data').click();
  await button(page, 'Remove').click();
  await expect(card(page, 'Kept on this device')).toBeHidden();
});
