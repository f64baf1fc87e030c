import type { Page } from '@playwright/test';
import { button, expect, heading } from './app';

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

export async function openNewMedicine(page: Page) {
  await button(page, 'Add a medicine').click();
  await expect(heading(page, 'New medicine')).toBeVisible();
}

export async function saveMedicine(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** From the Meds tab, or from a Today that has no medicines. With no times, it is taken as needed. */
export async function addMedicine(page: Page, name: string, dose: string, ...times: string[]) {
  await openNewMedicine(page);
  await field(page, 'Name').fill(name);
  await field(page, 'Dose').fill(dose);
  if (times.length === 0) await choose(page, 'As needed');
  for (const [index, time] of times.entries()) {
    if (index > 0) await button(page, 'Add a time').click();
    await field(page, `Time ${index + 1}`).fill(time);
  }
  await saveMedicine(page);
}
