import { button, card, expect, expectAccessible, heading, startDemo, test } from './app';
import { undo } from './programs';

test('a measurement, a goal and a milestone are added, corrected, deleted and brought back', async ({
  page,
}) => {
  await startDemo(page, '/progress');
  const sheet = page.getByRole('dialog');

  await button(page, 'Add a measurement').click();
  await sheet.getByLabel('Name').fill('Knee straightening');
  await sheet.getByRole('radio', { name: 'Degrees' }).click();
  await sheet.getByRole('radio', { name: 'Right' }).click();
  await button(sheet, 'Save measurement').click();

  await button(page, 'Log Knee straightening, right').click();
  await sheet.getByLabel('Date').fill('2026-04-28');
  await button(sheet, 'Save reading').click();
  await expect(sheet.getByText('Enter a number, such as 95 or 37.5.')).toBeVisible();
  await expect(sheet.getByText('That day has not come yet.')).toBeVisible();
  await sheet.getByLabel('Value (°)').fill('-5');
  await sheet.getByLabel('Date').fill('2026-04-26');
  await button(sheet, 'Save reading').click();
  await expect(card(page, 'Measurements')).toContainText('-5° · Yesterday');

  await button(page, 'Rate Stairs').click();
  await sheet.getByRole('radio', { name: 'Rating 0 of 10, cannot do it' }).click();
  await button(sheet, 'Save rating').click();
  await expect(card(page, 'Goals')).toContainText('0 of 10 · Today');

  await button(page, 'Add a milestone').click();
  await sheet.getByLabel('What happened').fill('First swim');
  await button(sheet, 'Save milestone').click();
  await button(page, /^First swim/).click();
  await button(sheet, 'Delete this milestone').click();
  await expect(card(page, 'Milestones')).not.toContainText('First swim');
  await undo(page);
  await expect(card(page, 'Milestones')).toContainText('First swim');
  await expectAccessible(page);

  await button(page, /^Knee straightening, right/).click();
  await button(page, /^-5°/).click();
  await sheet.getByLabel('Value (°)').fill('-2,5');
  await button(sheet, 'Save reading').click();
  await expect(card(page, '1 reading')).toContainText('-2.5°');
  await button(page, 'Delete measurement').click();
  await expect(sheet).toContainText('Also deletes 1 reading.');
  await button(sheet, 'Delete').click();
  await expect(card(page, 'Measurements')).not.toContainText('Knee straightening');
  await undo(page);
  await expect(card(page, 'Measurements')).toContainText('-2.5° · Yesterday');
});

test('one condition is ended and another added, with its regions and a program', async ({ page }) => {
  await startDemo(page, '/settings');
  await button(page, /^Conditions/).click();
  await button(page, /^ACL reconstruction/).click();
  await page.getByLabel('End date', { exact: true }).fill('2026-03-01');
  await button(page, 'Save').click();
  await expect(page.getByText('The end cannot be before the start.')).toBeVisible();
  await page.getByLabel('End date', { exact: true }).fill('2026-04-20');
  await button(page, 'Save').click();
  await expect(button(page, /^ACL reconstruction/)).toContainText('Ended 20 Apr 2026');

  await button(page, 'Add a condition').click();
  await page.getByLabel('Injury or condition').fill('Hip strain');
  await page.getByLabel('Start date').fill('2026-04-24');
  await page.getByRole('radio', { name: 'Injury' }).click();
  await button(page, 'Choose from a list').click();
  await page.getByRole('checkbox', { name: 'Right hip' }).click();
  const program = card(page, 'Programs').getByRole('checkbox').first();
  await program.click();
  await expect(program).toContainText('Moves here from ACL reconstruction');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const hip = button(page, /^Hip strain/);
  await expect(hip).toContainText(/3 days since injury\sRight hip\s\w+/);
  await hip.click();
  await button(page, /^Delete condition/).click();
  await expect(heading(page, 'Conditions')).toBeVisible();
  await expect(hip).toHaveCount(0);
  await undo(page);
  await expect(hip).toContainText(/Right hip\s\w+/);
});
