import { button, card, expect, heading, startDemo, test } from './app';
import { chooseFile, download, pdfOfSize } from './files';

test('a backup restores during onboarding with its files, and a second time changes nothing', async ({
  page,
}) => {
  await startDemo(page, '/record/demo-mri');
  await chooseFile(page, 'Attach a file', pdfOfSize('scan.pdf', 5000));
  await expect(button(page, 'Open scan.pdf')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await button(page, /Backup and export/).click();
  const backup = await download(page, 'Make a backup');
  expect(backup.name).toBe('recovery-tracker-2026-04-27-backup.zip');
  await expect(page.getByText(/Last backup: Today/).last()).toBeVisible();

  await button(page, 'Leave the demo').click();
  await button(page, 'I understand').click();
  await button(page, 'Restore a backup').click();
  await chooseFile(page, 'Choose a backup', { ...backup, buffer: backup.buffer.subarray(0, 9000) });
  await expect(page.getByText('This zip file is cut off or damaged')).toBeVisible();
  await chooseFile(page, 'Choose a backup', backup);
  await expect(card(page, 'Adds')).toContainText('Attached file1');
  await button(page, 'Restore').click();
  await expect(card(page, 'Already here')).toContainText('ACL');
  await button(page, 'Continue').click();
  await button(page, 'Go to Today').click();
  await expect(heading(page, 'Today')).toBeVisible();

  await page.goto('/record/demo-mri');
  await expect(button(page, 'Open scan.pdf')).toContainText('5 KB');
  await page.goto('/restore');
  await chooseFile(page, 'Choose a backup', backup);
  await expect(page.getByText('Nothing new')).toBeVisible();
});
