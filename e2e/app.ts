import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { at } from '../test/time';

export { expect };

/** Every test fails on a console error, an uncaught exception, or a request to another origin. */
export const test = base.extend<{ allowed: { errors?: RegExp; origins?: RegExp }; watch: void }>({
  allowed: [{}, { option: true }],
  watch: [
    async ({ context, baseURL, allowed }, run) => {
      const problems: string[] = [];
      const noteError = (text: string) => allowed.errors?.test(text) || problems.push(text);
      context.on('console', (message) => message.type() === 'error' && noteError(message.text()));
      context.on('weberror', (error) => noteError(String(error.error().stack)));
      context.on('request', (request) => {
        const { origin, protocol } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== baseURL && !allowed.origins?.test(origin))
          problems.push(`request to ${origin}`);
      });
      await run();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export const button = (scope: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true, level: 1 });
export const card = (page: Page, name: string | RegExp) => page.getByRole('region', { name, exact: true });

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
  await expect(heading(page, name)).toBeVisible();
}

export async function onboard(page: Page) {
  await button(page, 'I understand').click();
  await button(page, 'Skip').click();
  await button(page, 'Go to Today').click();
  await expect(heading(page, 'Today')).toBeVisible();
}

/** A new user on Today, at a London time such as "2026-03-02 09:00". The clock runs on from there. */
export async function startFresh(page: Page, time = '2026-03-02 09:00') {
  await page.clock.install({ time: at(time) });
  await page.goto('/');
  await onboard(page);
}

/** The demo, by default on a Monday eight weeks after a surgery on 2 March. */
export async function startDemo(page: Page, path = '', time = '2026-04-27 08:05') {
  await page.clock.install({ time: at(time) });
  await page.goto(`/demo${path}`);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
}

/** Moves the clock, as if the app had been in the background until then. */
export async function returnAt(page: Page, time: string) {
  await page.clock.setSystemTime(at(time));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

export const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`)).toEqual(
    [],
  );
}
