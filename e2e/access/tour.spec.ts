import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import type { WebDavServer } from '../../test/webdav-server';
import { expect, startDemo, WCAG_AA } from '../app';
import { watchPrinting } from '../report';
import { test } from '../sync';
import { doubleTextSize, layoutFaults, settled, watchDatabase } from './layout';
import { LEGS, walk, type Stop } from './stops';

const source = (path: string) => readFileSync(path, 'utf8');

/** Each route's name, and the pattern of its address. */
const ROUTES = new Map(
  globSync('src/features/*/routes.ts')
    .flatMap((path) => [
      ...source(path)
        .split('defineRoutes(')[1]
        .matchAll(/(\w+): '(.*?)'/g),
    ])
    .map(([, name, address]) => {
      const pattern = `/${address}`.replace(/\/:\w+\?/g, '(/[^/]+)?').replace(/:\w+/g, '[^/]+');
      return [name, new RegExp(`^(/demo)?${pattern}${address ? '' : '?'}$`)];
    }),
);
const SHEETS = globSync('src/features/**/*.tsx')
  .filter((path) => /<Sheet\s/.test(source(path)))
  .map((path) => basename(path, '.tsx'));

test('the tour stops at every route and every sheet', () => {
  const visited = Object.values(LEGS).flatMap((stops) => stops.map(({ name }) => name));
  expect(new Set(visited)).toEqual(new Set([...ROUTES.keys(), ...SHEETS, 'QuestionSheet']));
});

async function tour(page: Page, server: WebDavServer, stops: Stop[], findFaults: () => Promise<string[]>) {
  await watchDatabase(page);
  await watchPrinting(page);
  await startDemo(page);
  for (const { name, steps } of stops) {
    await walk(page, steps, server);
    await settled(page);
    if (ROUTES.has(name)) await expect(page).toHaveURL(({ pathname }) => ROUTES.get(name).test(pathname));
    else await expect(page.getByRole('dialog').last()).toBeVisible();
    expect.soft(await findFaults(), name).toEqual([]);
  }
}

async function violations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.getByRole('heading').first()).toHaveCSS(
    'color',
    colorScheme === 'light' ? 'rgb(29, 38, 35)' : 'rgb(242, 239, 232)',
  );
  // Sending axe to the page again would take longer than the check.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false });
  // Dark mode changes nothing but colours.
  const found = await (
    colorScheme === 'light' ? axe.withTags(WCAG_AA) : axe.withRules('color-contrast')
  ).analyze();
  return found.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
  );
}

test.use({ viewport: { width: 320, height: 640 } });
test.slow();

for (const [leg, stops] of Object.entries(LEGS)) {
  test(`${leg}: WCAG 2.2 AA in light and dark, and a fit at 320 px`, ({ page, server }) =>
    tour(page, server, stops, async () => [
      ...(await layoutFaults(page)),
      ...(await violations(page, 'light')),
      ...(await violations(page, 'dark')),
    ]));

  test(`${leg}: a fit at 320 px with text at 200%`, async ({ page, server }) => {
    await doubleTextSize(page);
    await tour(page, server, stops, () => layoutFaults(page));
  });
}
