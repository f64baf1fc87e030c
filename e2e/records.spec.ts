import { existsSync, readFileSync } from 'node:fs';
import { button, card, expect, heading, openTab, returnAt, startDemo, startFresh, test } from './app';
import { chooseFile, download } from './files';

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an appointment booked for London keeps London time, on Today and in the calendar', async ({
    page,
  }) => {
    await startFresh(page, '2026-06-10 15:00');
    await openTab(page, 'Records');
    await button(page, 'Add a record').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Enter a title.')).toBeVisible();
    await page.getByLabel('Title').fill('Surgeon');
    await page.getByLabel('Date', { exact: true }).fill('2026-06-15');
    await page.getByLabel('Time', { exact: true }).fill('10:00');
    await button(page, /Time zone/).click();
    await page.getByLabel('City').fill('lond');
    await button(page, 'London').click();
    await button(page, 'Save').click();

    expect(String((await download(page, 'Add to calendar')).buffer)).toContain('DTSTART:20260615T090000Z');
    await button(page, 'Back').click();
    await openTab(page, 'Today');
    await expect(card(page, 'Next appointment')).toContainText('Mon 15 Jun 10:00 London time');
  });
});

test('a visit booked for the same day gets a reminder that can still ring', async ({ page }) => {
  await startFresh(page, '2026-03-02 09:00');
  await openTab(page, 'Records');
  await button(page, 'Add a record').click();
  await page.getByLabel('Title').fill('Physio');
  await page.getByLabel('Time', { exact: true }).fill('10:30');
  const choices = page.getByRole('radiogroup', { name: 'Reminder' }).getByRole('radio');
  await expect(choices).toHaveText(['None', '30 minutes before', '1 hour before']);
  await expect(choices.last()).toBeChecked();
  await button(page, 'Save').click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
  await expect(page.getByText('1 hour before')).toBeVisible();
  await returnAt(page, '2026-03-02 09:45');
  await expect(page.getByText('1 hour before')).toBeHidden();
});

test('a changed form is not left without a question, by its button or the browser’s', async ({ page }) => {
  await startFresh(page);
  await openTab(page, 'Records');
  await button(page, 'Add a record').click();
  await page.getByLabel('Title').fill('Physio');
  for (const goBack of [() => button(page, 'Back').click(), () => page.evaluate(() => history.back())]) {
    await goBack();
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel('Title')).toHaveValue('Physio');
    await expect(page).toHaveURL(/records\/edit/);
  }
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Records')).toBeVisible();
});

test('records are searched across kinds, and a delete can be undone', async ({ page }) => {
  await startDemo(page, '/records');
  await button(page, 'Search records').click();
  await page.getByLabel('Search all records').fill('hospital mri');
  await button(page, /MRI, left knee/).click();
  await button(page, 'Delete record').click();
  await expect(page.getByText('No records match')).toBeVisible();
  await expect(async () => {
    // Undo ignores taps for a moment.
    await button(page, /^Undo/).click({ timeout: 1000 });
    await expect(button(page, /^MRI, left knee/)).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a question is ticked off with what was said', async ({ page }) => {
  await startDemo(page, '/questions');
  await button(page, 'Add a question').click();
  await page.getByLabel('Your question').fill('Can I swim?');
  await button(page, 'Save').click();
  await button(page, 'Mark as asked: Can I swim?').click();
  await page.getByLabel('What was said').fill('From next week');
  await button(page, 'Save').click();
  await expect(card(page, 'Asked')).toContainText('Can I swim?Today · From next week');
  await expect(card(page, 'For your next appointment')).not.toContainText('swim');
});

test('a rotated photo shows upright, and a HEIC photo is offered as a file', async ({ page }) => {
  const samples = `${process.env.SAMPLES_DIR}/attachments`;
  test.skip(!existsSync(samples), 'Needs SAMPLES_DIR');
  const sample = (name: string) => ({ name, buffer: readFileSync(`${samples}/${name}`) });
  await startDemo(page, '/record/demo-mri');
  await chooseFile(page, 'Attach a photo', sample('Landscape_6.jpg'));
  await expect
    .poll(() => page.locator('img').evaluate((image) => image.naturalWidth / image.naturalHeight))
    .toBe(1.5);
  await chooseFile(page, 'Attach a file', sample('zPug_3.heic'));
  expect((await download(page, 'Open zPug_3.heic')).name).toBe('zPug_3.heic');
  await expect(page.locator('img')).toHaveCount(1);
});
