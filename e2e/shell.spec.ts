import { strFromU8, unzipSync } from 'fflate';
import { button, expect, heading, startDemo, startFresh, test } from './app';
import { recordPainSixWithLeftKnee } from './check-in';
import { download } from './files';

test('an address opens its screen, and reload and Back work', async ({ page }) => {
  await startFresh(page);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(heading(page, 'Today')).toBeVisible();
  await page.goto('/day/2026-02-20');
  await page.reload();
  await expect(heading(page, 'Fri 20 Feb')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page, 'Today')).toBeVisible();
});

test('no address leads around the notice', async ({ page }) => {
  await page.goto('/settings');
  await expect(button(page, 'I understand')).toBeVisible();
});

test('a second tab says that the app is open elsewhere, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await startFresh(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await page.close();
  await expect(heading(second, 'Today')).toBeVisible();
});

test('the demo is labelled, stays under its own address and leaves real data alone', async ({ page }) => {
  await startDemo(page);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/demo/settings');
  await expect(page.getByText('Sample data. Nothing is saved.')).toBeVisible();
  await button(page, 'Leave the demo').click();
  await expect(button(page, 'I understand')).toBeVisible();
});

test('entries are still there after the browser is closed and opened again', async ({
  playwright,
  launchOptions,
  baseURL,
}, info) => {
  const launch = () =>
    playwright.chromium.launchPersistentContext(info.outputPath('profile'), { ...launchOptions, baseURL });
  const first = await launch();
  const page = await first.newPage();
  await startFresh(page);
  await recordPainSixWithLeftKnee(page);
  await first.close();

  const second = await launch();
  const again = await second.newPage();
  await again.goto('/day/2026-03-02');
  await expect(again.getByRole('radio', { name: 'Pain 6 of 10' })).toBeChecked();
  await expect(again.getByText('Left knee, front · 7')).toBeVisible();
  await second.close();
});

test.describe('with a damaged database', () => {
  test.use({ allowed: { errors: /not a database/ } });

  test('the app offers a copy of the file and leaves it as it is', async ({ page }) => {
    await startFresh(page);
    await page.goto('/favicon.ico');
    // The files are free once the app's worker has ended.
    await expect(() =>
      page.evaluate(async () => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        for await (const handle of pool.values()) {
          if ((await handle.getFile()).size <= 8192) continue;
          const file = await handle.createWritable({ keepExistingData: true });
          await file.write({ type: 'write', position: 4096, data: 'damaged header' });
          await file.close();
        }
      }),
    ).toPass();
    await page.goto('/');
    await expect(heading(page, 'Your data won’t open')).toBeVisible();
    const copy = unzipSync((await download(page, 'Save a copy of the database')).buffer)['recovery.db'];
    expect(strFromU8(copy.subarray(0, 14))).toBe('damaged header');
  });
});

test.describe('the content security policy', () => {
  test.use({ allowed: { errors: /Content Security Policy/ } });

  test('stops an inline script', async ({ page }) => {
    await page.goto('/');
    const title = await page.evaluate(() => {
      document.body.append(
        Object.assign(document.createElement('script'), { text: 'document.title = "ran"' }),
      );
      return document.title;
    });
    expect(title).toBe('Recovery Tracker');
  });
});
