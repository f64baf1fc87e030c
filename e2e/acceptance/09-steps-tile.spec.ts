import { strToU8, zipSync } from 'fflate';
import { healthXml, sleep, steps } from '../../test/health-export';
import { button, card, expect, expectAccessible, startFresh, test } from '../app';
import { chooseImport, openImport } from '../import-file';

test('check 9: after importing a Health export, the steps tile matches its total for the day', async ({
  page,
}) => {
  const xml = healthXml(
    steps('Watch', '2026-03-01 12:00', '2026-03-01 12:30', 900),
    steps('Watch', '2026-03-02 07:00', '2026-03-02 08:00', 6400),
    steps('iPhone', '2026-03-02 07:00', '2026-03-02 08:00', 5900),
    steps('iPhone', '2026-03-02 08:30', '2026-03-02 08:35', 100),
    sleep('AsleepCore', '2026-03-01 23:20', '2026-03-02 06:30'),
  );
  const zip = zipSync({ 'apple_health_export/export.xml': strToU8(xml) });
  const tile = (name: string) => page.getByRole('group', { name, exact: true });
  await startFresh(page);
  await expect(tile('Steps')).toContainText('Not connected');

  await openImport(page);
  await chooseImport(page, 'export.zip', zip);
  await expect(card(page, 'Apple Health export')).toContainText('New2 days');
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported 2 days of health data')).toBeVisible();

  await page.goto('/');
  await expect(tile('Steps')).toContainText('6,500');
  await expect(tile('Time asleep')).toContainText('7 h 10 min');
  await expect(tile('Active minutes')).toContainText('No data');

  await openImport(page);
  await chooseImport(page, 'export.zip', zip);
  await expect(page.getByText('There is nothing new to import.')).toBeVisible();
});
