import { button, card, expect, openTab, returnAt, startFresh, test } from '../app';
import { addMedicine } from '../medicines';

test('check 7: a dose left unconfirmed for 12 hours becomes missed and adherence falls', async ({ page }) => {
  await startFresh(page, '2026-03-02 07:30');
  await addMedicine(page, 'Naproxen', '250 mg', '08:00');
  await button(card(page, 'Medicines'), 'Mark Naproxen 250 mg, 08:00, as taken').click();
  await openTab(page, 'Meds');

  await returnAt(page, '2026-03-03 19:58');
  await expect(button(page, 'Naproxen 250 mg Today 08:00 Due')).toBeVisible();
  await expect(page.getByText('100% · 1 of 1 taken')).toBeVisible();

  await returnAt(page, '2026-03-03 20:00');
  await expect(button(page, 'Naproxen 250 mg Today 08:00 Missed')).toBeVisible();
  await expect(page.getByText('50% · 1 of 2 taken')).toBeVisible();
  await openTab(page, 'Today');
  await expect(button(page, 'Naproxen 250 mg, Missed, due 08:00')).toBeVisible();
  await expect(button(page, /as taken$/)).toBeHidden();
});
