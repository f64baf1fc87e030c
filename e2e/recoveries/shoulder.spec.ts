import type { Page } from '@playwright/test';
import { doubleTextSize, settled } from '../access/layout';
import { button, card, expect, heading, openTab, returnAt, test } from '../app';
import { chooseFile, download } from '../files';
import { addMedicine, choose } from '../medicines';
import { pasteText } from '../programs';
import { describeCondition, install, log, look, recordPain } from './living';

const SHEET = `Pendulums, out of sling: 30 seconds each direction, twice a day. Let it hang, do NOT lift the arm yourself
Table slides 2x10, twice a day`;

async function markShoulder(page: Page, intensity: number) {
  await button(page, 'Where it hurts').click();
  await button(page, 'Show as a list').click();
  await button(page, 'Right shoulder').click();
  await choose(page, `Intensity ${intensity} of 10`);
  await look(page, 'shoulder-mark');
  await log(page, 'Save mark');
  await button(page, 'Done').click();
}

/** Pain 8 and 5, and the shoulder at 8 and 4. Of 8 sessions, 5 were done and one in part. */
async function expectTheRecord(page: Page) {
  await expect(button(page, /^Last 7 days/)).toContainText('Exercises 69% · 5.5 of 8');
  await expect(card(page, 'Medicines')).toContainText('1 in 24 h');
  await openTab(page, 'Trends');
  await choose(page, '7 days');
  await expect(card(page, 'Pain')).toContainText('Mean 6.5 · 2 of 7 days');
  await expect(button(page, /Right shoulder/)).toContainText('Mean 6.0, peak 8');
  await look(page, 'shoulder-trends');
  await openTab(page, 'Today');
}

test.use({ viewport: { width: 360, height: 740 } });
test.slow();

test('a shoulder in a sling: one hand, text at 200% and a new phone', async ({ page, browser }) => {
  await test.step('setting up', async () => {
    await doubleTextSize(page);
    await install(page, '2026-03-03 09:00');
    await describeCondition(page, 'Rotator cuff repair', '2026-03-02', 'Surgery');
    await addMedicine(page, 'Ibuprofen', '400 mg');
    await openTab(page, 'Programs');
    await button(page, /^Paste a program/).click();
    await pasteText(page, SHEET);
    await look(page, 'shoulder-sheet');
    await button(page, 'Save program').click();
    await openTab(page, 'Today');
    await expect(card(page, 'Exercises')).toContainText('do NOT lift the arm yourself');
  });

  await test.step('two days with one thumb', async () => {
    await recordPain(page, 8);
    await markShoulder(page, 8);
    const nextRowTop = async () =>
      (await button(page, /^Mark Table slides/).boundingBox()).y -
      (await card(page, 'Exercises').boundingBox()).y;
    // Nothing moves under the thumb, at this size too.
    await settled(page);
    const before = await nextRowTop();
    await log(page, /^Mark Pendulums/);
    expect(await nextRowTop()).toBe(before);
    await log(page, /^Mark Table slides/);
    await returnAt(page, '2026-03-03 19:00');
    // The second half of a double tap lands on the sheet that the first has opened, and must answer nothing.
    await button(page, /^Table slides/).dblclick({ delay: 100 });
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toHaveCount(0);
    await choose(page, 'Partial');
    await look(page, 'shoulder-partial');
    await choose(page, 'Pain during 6 of 10');
    await log(page, /^Mark Pendulums.*round 2/);

    await returnAt(page, '2026-03-04 09:00');
    await recordPain(page, 5);
    await markShoulder(page, 4);
    await log(page, /^All done: mark 2 exercises, round 1/);
    await returnAt(page, '2026-03-04 22:00');
    await button(page, 'Log dose of Ibuprofen 400 mg').dblclick();
    await expect(card(page, 'Medicines')).toContainText('1 in 24 h');
    await look(page, 'shoulder-today');
    await returnAt(page, '2026-03-05 08:00');
    await expectTheRecord(page);
  });

  await test.step('the new phone shows the same record, and carries it on', async () => {
    await button(page, 'Settings').click();
    await button(page, /^Backup and export/).click();
    const backup = await download(page, 'Make a backup');
    await page.close();

    const newPhone = await (await browser.newContext()).newPage();
    await doubleTextSize(newPhone);
    await install(newPhone, '2026-03-05 09:00');
    await button(newPhone, 'Restore a backup').click();
    await chooseFile(newPhone, 'Choose a backup', backup);
    await expect(card(newPhone, 'Adds')).toBeVisible();
    await look(newPhone, 'shoulder-restore');
    await button(newPhone, 'Restore').click();
    await button(newPhone, 'Continue').click();
    await button(newPhone, 'Go to Today').click();
    await expect(heading(newPhone, 'Today')).toBeVisible();
    await expect(newPhone.getByText('3 days since surgery')).toBeVisible();
    await expectTheRecord(newPhone);
    await log(newPhone, /^All done: mark 2 exercises, round 1/);
    await expect(button(newPhone, /^Last 7 days/)).toContainText('Exercises 75% · 7.5 of 10');
    await newPhone.context().close();
  });
});
