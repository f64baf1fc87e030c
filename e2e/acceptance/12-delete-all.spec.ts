import type { Page } from '@playwright/test';
import { button, card, expect, expectAccessible, onboard, openTab, returnAt, startFresh } from '../app';
import { connect, deleteEverything, field, test } from '../sync';

async function expectEmpty(page: Page) {
  await onboard(page);
  await openTab(page, 'Meds');
  await expect(page.getByText('No medicines yet').filter({ visible: true })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('recoveryCode');
}

test('check 12: delete-all empties the lists and the server, and another device asks first', async ({
  page,
  otherDevice,
  server,
}) => {
  await startFresh(page, '2026-03-02 07:30');
  await button(page, 'Add a medicine').click();
  await field(page, 'Name').fill('Knee rub');
  await button(page, 'Save').click();
  await expect(card(page, 'Medicines').getByText('Knee rub')).toBeVisible();
  const code = await connect(page, server);
  await startFresh(otherDevice, '2026-03-02 07:30');
  await connect(otherDevice, server, code);

  await deleteEverything(page);
  const onlyTheMarker = [expect.stringMatching(/^g1-\w+_marker$/)];
  await expect.poll(() => [...server.stored().keys()]).toEqual(onlyTheMarker);
  await expectEmpty(page);

  await returnAt(otherDevice, '2026-03-02 07:45');
  await expect(card(otherDevice, 'Medicines').getByText('Knee rub')).toBeVisible();
  await button(otherDevice, 'Choose what to do').click();
  await button(otherDevice, 'Erase here too').waitFor();
  await expectAccessible(otherDevice);
  await button(otherDevice, 'Erase here too').click();
  await button(otherDevice, 'Erase everything').click();
  await expectEmpty(otherDevice);
  expect([...server.stored().keys()]).toEqual(onlyTheMarker);
});
