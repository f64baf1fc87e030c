import { expect, startDemo, test } from './app';

const PICTURES = [
  ['today', '', 'light', 'Pain today'],
  ['check-in', '/check-in?date=2026-04-24', 'light', '5 of 5 answered'],
  ['body-map', '/body-map/2026-04-25', 'light', 'Ache'],
  ['trends', '/trends', 'dark', 'Exercises by week'],
];

// `npm run screenshots` keeps the pictures; an ordinary run only checks that each screen shows.
for (const [name, path, colorScheme, text] of PICTURES) {
  test(`the demo shows ${name}`, async ({ page }, info) => {
    await page.emulateMedia({ colorScheme });
    await startDemo(page, path);
    await expect(page.getByText(text, { exact: true }).first()).toBeVisible();
    await page.screenshot({
      path: process.env.PICTURES ? `${process.env.PICTURES}/${name}.png` : info.outputPath('screen.png'),
    });
  });
}
