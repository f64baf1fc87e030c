import type { Page } from '@playwright/test';
import { at } from '../../test/time';
import { layoutFaults, settled, watchDatabase } from '../access/layout';
import { button, card, expect, heading } from '../app';
import { choose, field } from '../medicines';

/** A new phone, on the first screen after the notice. */
export async function install(page: Page, time: string) {
  await watchDatabase(page);
  await page.clock.install({ time: at(time) });
  await page.goto('/');
  await button(page, 'I understand').click();
}

export async function describeCondition(page: Page, title: string, startDate: string, startKind: string) {
  await field(page, 'Injury or condition').fill(title);
  await field(page, 'Start date').fill(startDate);
  await choose(page, startKind);
  await button(page, 'Continue').click();
  await button(page, 'Go to Today').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** Presses a button that logs something, and waits until it is stored and the button has gone. */
export async function log(page: Page, name: string | RegExp) {
  // A screen that has just come back into view shows its earlier rows until it has read again.
  await settled(page);
  await button(page, name).click();
  await expect(button(page, name)).toBeHidden();
}

export async function recordPain(page: Page, score: number) {
  await choose(page, `Pain ${score} of 10`);
  await expect(card(page, 'Pain today')).toContainText('Saved');
}

/** On a busy day, Today is at most two phone screens long. */
export async function expectShortToday(page: Page) {
  await settled(page);
  const length = await page.getByRole('main').evaluate((main) => main.firstElementChild.scrollHeight);
  expect(length).toBeLessThanOrEqual(2 * page.viewportSize().height);
}

/** Checks that the screen fits with the person's own data on it. With `PICTURES` set to a folder, keeps a picture. */
export async function look(page: Page, name: string) {
  await settled(page);
  expect.soft(await layoutFaults(page), name).toEqual([]);
  if (!process.env.PICTURES) return;
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, height: 2 * size.height });
  await settled(page);
  await page.screenshot({ path: `${process.env.PICTURES}/${name}.png` });
  await page.setViewportSize(size);
}
