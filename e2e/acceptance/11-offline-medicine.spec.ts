import { button, card, expect, startFresh, test } from '../app';
import { field, openNewMedicine, saveMedicine } from '../medicines';

const NAME_LIST = /\/medications-\w+\.js$/;

test.describe('offline', () => {
  // Other screens' code may still be on its way when the connection drops.
  test.use({ allowed: { errors: /ERR_INTERNET_DISCONNECTED/ } });

  test('check 11: offline, names are still suggested and free text saves', async ({ page, context }) => {
    await startFresh(page, '2026-03-02 07:30');
    const listLoaded = page.waitForResponse(NAME_LIST);
    await openNewMedicine(page);
    await (await listLoaded).finished();
    await context.setOffline(true);

    await field(page, 'Name').fill('ibu');
    await expect(button(page, /^Ibuprofen Advil/)).toBeVisible();
    await field(page, 'Name').fill('Gran’s knee rub');
    await saveMedicine(page);
    await expect(card(page, 'Medicines').getByText('Gran’s knee rub')).toBeVisible();
  });
});

test.describe('with a lookup that fails', () => {
  test.use({ serviceWorkers: 'block', allowed: { errors: /ERR_INTERNET_DISCONNECTED/ } });

  test('check 11: a failing lookup is skipped silently and free text saves', async ({ page }) => {
    await page.route(NAME_LIST, (route) => route.abort('internetdisconnected'));
    await startFresh(page, '2026-03-02 07:30');
    const lookupFailed = page.waitForEvent('requestfailed');
    await openNewMedicine(page);
    await field(page, 'Name').fill('Ibuprofen');
    await lookupFailed;
    await expect(page.getByRole('group', { name: 'Suggested names' })).toBeHidden();
    await expect(page.getByRole('alert')).toBeHidden();

    await saveMedicine(page);
    await expect(page).toHaveURL('/');
    await page.reload();
    await expect(card(page, 'Medicines').getByText('Ibuprofen')).toBeVisible();
  });
});
