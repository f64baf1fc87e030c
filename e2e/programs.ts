import type { Page } from '@playwright/test';
import { button, expect, heading } from './app';

export const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Fills the open exercise form. The keys are its fields' labels. */
export async function typeExercise(page: Page, name: string, fields: Record<string, string> = {}) {
  for (const [label, text] of Object.entries({ Exercise: name, ...fields })) {
    await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }
}

/** From a Today with no programs, types a program of daily exercises and comes back. */
export async function addProgram(page: Page, exercises: Record<string, Record<string, string>>) {
  await button(page, 'Add a program').click();
  await button(page, 'Add an exercise').click();
  const entries = Object.entries(exercises);
  for (const [index, [name, fields]] of entries.entries()) {
    await expect(page.getByRole('textbox', { name: 'Exercise', exact: true })).toHaveValue('');
    await typeExercise(page, name, fields);
    await button(page, index < entries.length - 1 ? 'Add another' : 'Save exercise').click();
  }
  await button(page, 'Save program').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

export async function pasteText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Handout or message' }).fill(text);
  await button(page, 'Read it').click();
}

/** Undo ignores the second half of a double tap, so the clock moves on first. */
export async function undo(page: Page, scope: Pick<Page, 'getByRole'> = page) {
  await expect(button(scope, 'Undo')).toBeVisible();
  await page.clock.fastForward(1000);
  await button(scope, 'Undo').click();
}
