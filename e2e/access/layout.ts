import type { Page } from '@playwright/test';
import { expect } from '../app';

/** Makes the browser's own text size 200%, as its settings do. Call it before the app loads. */
export async function doubleTextSize(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** Lets `settled` know when the database's worker has questions left to answer. Call it before the app loads. */
export async function watchDatabase(page: Page) {
  await page.addInitScript(() => {
    const traffic = (window.databaseTraffic = { asked: 0, answered: 0 });
    window.Worker = class extends Worker {
      constructor(...args: ConstructorParameters<typeof Worker>) {
        super(...args);
        this.addEventListener('message', ({ data }) => 'id' in data && traffic.answered++);
      }
      postMessage(...args: Parameters<Worker['postMessage']>) {
        if ('id' in args[0]) traffic.asked++;
        super.postMessage(...args);
      }
    };
  });
}

/** Waits until a screen has all its data and has stopped changing. */
export async function settled(page: Page) {
  const look = () =>
    page.evaluate(() => {
      const { asked, answered } = window.databaseTraffic;
      const hasTitle = [...document.querySelectorAll('h1')].some((title) =>
        title.checkVisibility({ visibilityProperty: true }),
      );
      return hasTitle && answered >= asked && `${asked} ${document.body.innerHTML}`;
    });
  let last;
  const hasStopped = async () => last === (last = await look()) && last !== false;
  await expect.poll(hasStopped, { intervals: [60] }).toBe(true);
}

/** Runs in the page, on the sheet in front or else the whole screen. */
function findLayoutFaults() {
  const TARGET = 48;
  const SLACK = 1;
  const scope = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const faults = new Set<string>();
  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const ancestorsOf = (element: Element): Element[] =>
    element === scope ? [scope] : [element, ...ancestorsOf(element.parentElement)];
  const scrolls = (element: Element) => getComputedStyle(element).overflowY === 'auto';
  const nameOf = (element: Element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 50)}"`;
  const shared = (a: DOMRect, b: DOMRect) => ({
    across: Math.min(a.right, b.right) - Math.max(a.left, b.left),
    down: Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top),
  });

  /** A thing must stay inside the screen, and inside any card, button or other box that shows or clips. */
  function checkInside(name: string, box: DOMRect, parent: Element) {
    let canScroll = false;
    for (const ancestor of ancestorsOf(parent)) {
      const { backgroundColor, overflowX } = getComputedStyle(ancestor);
      canScroll ||= scrolls(ancestor);
      if (backgroundColor === 'rgba(0, 0, 0, 0)' && overflowX === 'visible') continue;
      const { across, down } = shared(box, ancestor.getBoundingClientRect());
      // A line's box is taller than its letters.
      if (across < box.width - SLACK || (!canScroll && down < box.height * 0.8))
        faults.add(`${name} sticks out`);
    }
  }

  type Placed = { name: string; box: DOMRect; layer?: Element };
  function checkApart(things: Placed[], allowedDown: (box: DOMRect) => number) {
    things.forEach((a, index) => {
      for (const b of things.slice(index + 1)) {
        const { across, down } = shared(a.box, b.box);
        if (a.layer === b.layer && across > SLACK && down > allowedDown(a.box))
          faults.add(`${a.name} overlaps ${b.name}`);
      }
    });
  }
  // What is pinned, and a toast, may cover what scrolls under them.
  const layerOf = (element: Element) =>
    ancestorsOf(element).find((each) => scrolls(each) || each.querySelector(':scope > [role=alert][dir]'));

  const lines: Placed[] = [];
  const texts = document.createTreeWalker(scope, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const parent = text.parentElement;
    if (!isShown(parent) || parent.closest('textarea')) continue;
    // A server's address has nowhere better to break.
    const isAddress = text.textContent.includes('127.0.0.1');
    const range = document.createRange();
    const layer = layerOf(parent);
    for (const { 0: word, index } of text.textContent.matchAll(/[\p{L}\d:%]+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.length > 1 && !isAddress) faults.add(`"${word}" is broken across lines`);
      for (const box of boxes) {
        checkInside(`"${word}"`, box, parent);
        lines.push({ name: `"${word}"`, box, layer });
      }
    }
  }
  checkApart(lines, (box) => box.height * 0.3);

  const controls =
    'button, input, textarea, a, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]';
  const targets = [...scope.querySelectorAll(controls)].filter(isShown).map((element) => ({
    element,
    name: nameOf(element),
    box: element.getBoundingClientRect(),
    layer: layerOf(element),
  }));
  for (const { element, name, box, layer } of targets) {
    checkInside(name, box, element.parentElement);
    const inRow = targets.filter(
      (other) => other.layer === layer && Math.abs(other.box.top - box.top) <= SLACK,
    );
    // Seven days across a card, which is 64 narrower than the screen, cannot each be 48 wide.
    const leastWidth = inRow.length * TARGET > innerWidth - 64 ? 24 : TARGET;
    if (box.height < TARGET - SLACK || box.width < leastWidth - SLACK)
      faults.add(`${name} is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
  }
  checkApart(targets, () => SLACK);

  for (const area of [...scope.querySelectorAll('div')].filter((each) => isShown(each) && scrolls(each))) {
    if (area.scrollHeight > area.clientHeight + SLACK && area.clientHeight < innerHeight / 3)
      faults.add(`only ${area.clientHeight} of height is left to scroll in`);
  }
  return [...faults];
}

export const layoutFaults = (page: Page) => page.evaluate(findLayoutFaults);
