import { button, card, expect, startFresh } from '../app';
import { connect, expectSyncStatus, field, openSyncSettings, test } from '../sync';

test('check 11: a medicine saved offline syncs later by itself', async ({
  page,
  context,
  otherDevice,
  server,
}) => {
  await startFresh(page, '2026-03-02 07:30');
  const code = await connect(page, server);
  await button(page, 'Add a medicine').click();
  await field(page, 'Name').waitFor();
  await context.setOffline(true);
  await field(page, 'Name').fill('Gran’s knee rub');
  await button(page, 'Save').click();
  await expect(card(page, 'Medicines').getByText('Gran’s knee rub')).toBeVisible();
  await openSyncSettings(page);
  await expectSyncStatus(page, /Not syncing.*can’t be reached/);

  await context.setOffline(false);
  await page.clock.fastForward('05:00');
  await expectSyncStatus(page, 'Up to date');

  await startFresh(otherDevice, '2026-03-02 07:40');
  await connect(otherDevice, server, code);
  await expect(card(otherDevice, 'Medicines').getByText('Gran’s knee rub')).toBeVisible();
});
