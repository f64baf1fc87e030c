import type { Locator, Page } from '@playwright/test';
import { button, card, expect, heading, openTab, startDemo, test } from '../app';
import { choice } from '../programs';

const MOST_TABS = 60;

/** Presses Tab until the target has the focus. Every control on the way must be on show, with a ring. */
async function tabTo(page: Page, target: Locator) {
  const element = await target.elementHandle();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    await page.keyboard.press('Tab');
    const { isThere, fault } = await element.evaluate((wanted) => {
      const active = document.activeElement as HTMLElement;
      // The browser draws its own ring on the parts of a date or time.
      const hasRing =
        getComputedStyle(active).outlineStyle !== 'none' || active.matches('[type=date], [type=time]');
      const isSound = active.tabIndex < 0 || (hasRing && !active.closest('[aria-hidden=true]'));
      return { isThere: active === wanted, fault: isSound ? null : active.outerHTML.slice(0, 200) };
    });
    expect(fault).toBeNull();
    if (isThere) return;
  }
  throw new Error(`Tab never reached ${target}`);
}

async function keys(page: Page, ...pressed: string[]) {
  for (const key of pressed) await page.keyboard.press(key);
}

async function use(page: Page, target: Locator, ...pressed: string[]) {
  await tabTo(page, target);
  await keys(page, ...(pressed.length > 0 ? pressed : ['Enter']));
}

const spoken = (page: Page) => page.getByRole('status').or(page.getByRole('alert'));

test('the whole daily loop is done by keyboard alone, and each result is announced', async ({ page }) => {
  await startDemo(page);
  const expectSpoken = (words: RegExp) => expect(spoken(page).filter({ hasText: words })).toHaveCount(1);
  await expect(heading(page, 'Today')).toBeFocused();

  await use(page, button(page, 'Mark Naproxen 250 mg, 08:00, as taken'));
  await expectSpoken(/Naproxen.*taken/);
  // The button has gone, and its row has the focus.
  await expect(page.locator(':focus')).toHaveText(/^Naproxen.*Taken 08:0\d$/);
  await use(page, button(page, 'Log dose of Paracetamol 1 g'), 'Space');
  await expectSpoken(/Paracetamol/);

  await use(page, page.getByRole('radio', { name: 'Pain 0 of 10' }), 'ArrowRight', 'ArrowRight');
  await expect(card(page, 'Pain today')).toContainText('Not recorded yet');
  await keys(page, 'Space');
  await expectSpoken(/Pain 2 saved/);

  await keys(page, 'Tab', 'Enter');
  await expect(heading(page, 'Body map')).toBeFocused();
  await use(page, button(page, 'Show as a list'));
  await use(page, button(page, 'Left shoulder'));
  await use(page, page.getByRole('radio', { name: 'Intensity 0 of 10' }), 'ArrowLeft', 'Space');
  await use(page, button(page, 'Save mark'));
  await expectSpoken(/Left shoulder marked/);
  await expect(button(page, /^Left shoulder Marked/)).toBeFocused();
  await use(page, button(page, 'Done'));
  await expect(button(page, 'Where it hurts')).toBeFocused();

  await use(page, button(page, 'Full check-in'));
  await use(page, page.getByRole('slider', { name: /^Stiffness/ }), '4', 'Tab', '6', 'ArrowRight');
  await use(page, button(page, 'Save'));
  await expectSpoken(/Check-in saved/);

  await use(page, button(page, /^Step-downs/));
  await use(page, choice(page, 'Partial'), 'Space');
  await expect(choice(page, 'Partial')).toBeChecked();
  await keys(page, 'Escape');
  await expect(button(page, /^Step-downs.*Partial/)).toBeFocused();
  await use(page, button(page, /^All done/));
  await expectSpoken(/2 exercises done/);

  await use(page, page.getByRole('tab', { name: 'Today' }), 'ArrowRight', 'ArrowRight', 'Enter');
  await expect(heading(page, 'Meds')).toBeFocused();
  await use(page, button(page, /^Naproxen 250 mg Today 08:00 Taken/));
  await expect(heading(page, 'Naproxen')).toBeFocused();
  await use(page, button(page, 'Back'));
  await use(page, page.getByRole('tab', { name: 'Today' }));
  await use(page, button(page, 'Full check-in'));
  await expect(page.getByRole('slider').nth(2)).toHaveAttribute('aria-valuetext', '7 of 10');
  await expect(button(page, /^Body map/)).toContainText('Left shoulder, front · 10');
});

test('a sheet keeps the focus, and no way out of it loses what was typed', async ({ page }) => {
  await startDemo(page);
  await openTab(page, 'Records');
  await button(page, /^Questions to ask/).click();
  await button(page, 'Add a question').click();
  const question = page.getByRole('textbox', { name: 'Your question' });
  await question.fill('Can I swim?');
  for (const key of ['Tab', 'Shift+Tab'].flatMap((each) => Array(5).fill(each))) {
    await keys(page, key);
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }

  for (const leave of [
    () => keys(page, 'Escape'),
    () => button(page, 'Close').click(),
    () => page.mouse.click(200, 100),
    () => page.evaluate(() => history.back()),
  ]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(question).toHaveValue('Can I swim?');
    await expect(page).toHaveURL('/demo/questions');
  }
  const warning = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await warning).dismiss();
  await expect(question).toHaveValue('Can I swim?');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Add a question')).toBeFocused();
});

test('a sheet stays with its tab when the browser goes back', async ({ page }) => {
  await startDemo(page, '/meds');
  await openTab(page, 'Today');
  await button(page, /^Step-downs/).click();
  await page.goBack();
  await expect(heading(page, 'Meds')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast covers neither the focus nor a tall sheet’s Close', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await startDemo(page);
  await use(page, page.getByRole('radio', { name: 'Pain 0 of 10' }), 'Space');
  const toast = page.getByRole('alert').locator('..');
  await expect(toast).toBeVisible();
  // The toast stays for as long as the clock stands still.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 4000));
  await tabTo(page, button(page, /^Step-downs/));
  const row = await button(page, /^Step-downs/).boundingBox();
  expect(row.y + row.height).toBeLessThanOrEqual((await toast.boundingBox()).y);

  await keys(page, 'Enter');
  await expect(async () => {
    await page.clock.runFor(20);
    const [notice, close] = [await toast.boundingBox(), await button(page, 'Close').boundingBox()];
    expect(notice.x + notice.width).toBeLessThanOrEqual(close.x);
  }).toPass();
});

test('a sheet rises as it opens, unless motion is reduced', async ({ page }) => {
  await startDemo(page);
  const panel = '[aria-modal] [style*=translateY]';
  // A busy machine may draw no frame between the start and the end, so only those two are compared.
  const openingDrop = async () => {
    const opening = await page.evaluateHandle((selector) => {
      const seen = { transform: undefined };
      new MutationObserver(() => {
        seen.transform ??= document.querySelector<HTMLElement>(selector)?.style.transform;
      }).observe(document.body, { subtree: true, childList: true });
      return seen;
    }, panel);
    await button(page, /^Step-downs/).click();
    await expect(page.locator(panel)).toHaveAttribute('style', /translateY\(0px\)/);
    await button(page, 'Close').click();
    return opening.evaluate(({ transform }) => transform);
  };
  expect(await openingDrop()).toBe('translateY(0px)');
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
  expect(await openingDrop()).toBe('translateY(32px)');
});

test('a control pressed the moment that a sheet closes keeps the focus', async ({ page }) => {
  await startDemo(page);
  await button(page, /^Step-downs/).click();
  await page.getByRole('radio', { name: 'Partial' }).click();
  const next = page.locator('[aria-label^="Mark Naproxen" i][aria-label$="as taken"]');
  await next.evaluate((control) => {
    const closing = new MutationObserver(() => {
      if (document.querySelector('[aria-modal]')) return;
      closing.disconnect();
      control.focus();
    });
    closing.observe(document.body, { childList: true, subtree: true });
  });
  await page.getByRole('radio', { name: 'Pain during 6 of 10' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('Step-downs');
  await expect(next).toBeFocused();
});
