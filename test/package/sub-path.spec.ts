import { execFileSync } from 'node:child_process';
import { button, card, expect, heading, onboard, openTab, test } from '../../e2e/app';
import { startStaticHost, untilStoredOffline } from '../../e2e/static-host';
import { at } from '../time';

// The host answers a screen's address with the app and the status 404.
test.use({ allowed: { origins: /^http:\/\/127\.0\.0\.1:/, errors: /status of 404/ } });

test('under a sub-path of a static host, deep links and the demo work, and so does offline', async ({
  page,
}) => {
  execFileSync('npm', ['run', '-s', 'build:web'], { env: { ...process.env, BASE_PATH: '/apps/tracker/' } });
  const host = await startStaticHost('dist/hosted', '/apps/tracker');
  await page.clock.install({ time: at('2026-03-02 09:00') });
  await page.goto(`${host.url}/demo/meds`);
  await expect(heading(page, 'Meds')).toBeVisible();
  await expect(page.getByText('Naproxen').first()).toBeVisible();
  await button(page, 'Leave the demo').click();

  await onboard(page);
  await page.getByRole('radio', { name: 'Pain 6 of 10' }).click();
  await expect(card(page, 'Pain today')).toContainText('Saved');
  await openTab(page, 'Trends');
  await expect(page).toHaveURL(`${host.url}/trends`);
  await untilStoredOffline(page);

  host.stop();
  await page.goto(`${host.url}/day/2026-03-02`);
  await expect(page.getByRole('radio', { name: 'Pain 6 of 10' })).toBeChecked();
  await button(page, 'Back').click();
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
});
