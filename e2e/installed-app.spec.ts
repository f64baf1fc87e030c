import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { writeServiceWorker } from '../scripts/web/service-worker';
import { at } from '../test/time';
import { button, card, expect, heading, onboard, openTab, test } from './app';
import { startStaticHost, untilStoredOffline } from './static-host';

test.use({ serviceWorkers: 'allow', allowed: { origins: /^http:\/\/127\.0\.0\.1:/ } });

const painSix = (page) => page.getByRole('radio', { name: 'Pain 6 of 10' });

async function hostAndLogPain(page, folder: string) {
  const host = await startStaticHost(folder);
  await page.clock.install({ time: at('2026-03-02 09:00') });
  await page.goto(host.url);
  await onboard(page);
  await painSix(page).click();
  await expect(card(page, 'Pain today')).toContainText('Saved');
  await untilStoredOffline(page);
  return host;
}

test('the browser finds nothing against installing the app', async ({
  playwright,
  launchOptions,
  baseURL,
}, info) => {
  const context = await playwright.chromium.launchPersistentContext(
    info.outputPath('profile'),
    launchOptions,
  );
  const page = await context.newPage();
  await page.goto(`${baseURL}/settings`);
  const devTools = await context.newCDPSession(page);
  expect((await devTools.send('Page.getAppManifest')).manifest).toMatchObject({
    name: 'Injury Recovery Tracker',
    startUrl: `${baseURL}/`,
  });
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await context.close();
});

test('with the server gone, any address opens with its data, and so do screens never seen', async ({
  page,
}) => {
  const host = await hostAndLogPain(page, 'dist/web');
  host.stop();
  await page.goto(`${host.url}/day/2026-03-02`);
  await expect(painSix(page)).toBeChecked();
  await button(page, 'Back').click();
  await openTab(page, 'Meds');
  await button(page, 'Add a medicine').click();
  await page.getByLabel('Name', { exact: true }).fill('ibu');
  await expect(button(page, /^Ibuprofen Advil/)).toBeVisible();
});

test('an update waits for the next start, leaving a half-filled form and the stored data alone', async ({
  page,
  context,
}, info) => {
  const folder = info.outputPath('site');
  cpSync('dist/web', folder, { recursive: true });
  const host = await hostAndLogPain(page, folder);
  await openTab(page, 'Records');
  await button(page, /^Add/).first().click();
  await page.getByLabel('Title').fill('Half typed');

  const index = `${folder}/index.html`;
  writeFileSync(index, readFileSync(index, 'utf8').replace('<html ', '<html data-version="next" '));
  writeServiceWorker(folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
    .toBe(true);

  const second = await context.newPage();
  await second.goto(host.url);
  await expect(heading(second, 'Open in another tab')).toBeVisible();
  await expect(page.getByLabel('Title')).toHaveValue('Half typed');
  await expect(page.locator('html')).not.toHaveAttribute('data-version');

  await page.close();
  await expect(second.locator('html')).toHaveAttribute('data-version', 'next');
  await second.goto(`${host.url}/day/2026-03-02`);
  await expect(painSix(second)).toBeChecked();
  host.stop();
});
