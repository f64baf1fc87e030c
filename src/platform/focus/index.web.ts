import type { Unsubscribe } from '@/core/listeners';

const lastFocused = new WeakMap<Element, HTMLElement>();

/** For a place that is read out but not operated, and so needs no ring. */
function focusQuietly(element: HTMLElement): void {
  if (!element.hasAttribute('tabindex')) {
    element.tabIndex = -1;
    element.style.outline = 'none';
  }
  element.focus({ preventScroll: true });
}

function enter(screen: HTMLElement): void {
  const active = document.activeElement;
  if (screen.contains(active) || active?.closest('[aria-modal]')) return;
  const last = lastFocused.get(screen);
  const isReturn = last?.isConnected && last.role === 'button' && active?.role !== 'tab';
  const target = isReturn ? last : screen.querySelector<HTMLElement>('h1');
  if (target) focusQuietly(target);
}

export function holdFocus(screen: unknown): Unsubscribe {
  if (!(screen instanceof HTMLElement)) return () => {};
  let path: HTMLElement[] = [];
  // "Taken" goes once it is pressed. Its row gets the focus; a neighbouring button would catch a second Enter.
  const removals = new MutationObserver(() => {
    const survivor = path.find((element) => element.isConnected);
    if (survivor && survivor !== path[0] && document.activeElement === document.body) focusQuietly(survivor);
  });
  const note = (event: FocusEvent): void => {
    path = event.composedPath().filter((step) => step instanceof HTMLElement);
    if (path[0]) lastFocused.set(screen, path[0]);
  };
  enter(screen);
  screen.addEventListener('focusin', note);
  removals.observe(screen, { childList: true, subtree: true });
  return () => {
    screen.removeEventListener('focusin', note);
    removals.disconnect();
  };
}

export function rememberFocus(): () => void {
  const active = document.activeElement;
  return () => {
    if (active instanceof HTMLElement && document.activeElement === document.body)
      active.focus({ preventScroll: true });
  };
}

// Otherwise the browser's Modal notes that control too, and scrolls to it a moment after closing, under the next tap.
export function dropFocusOutside(sheet: unknown): void {
  const active = document.activeElement;
  if (sheet instanceof HTMLElement && active instanceof HTMLElement && !sheet.contains(active)) active.blur();
}

const ARROWS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

// An arrow chooses nothing, because choosing a pain score saves it.
export function moveFocusInGroup(key: string): boolean {
  const active = document.activeElement;
  const group = active?.closest('[role=radiogroup], [role=tablist]');
  if (!ARROWS[key] || !group) return false;
  const members = [...group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]')];
  members.at((members.findIndex((member) => member === active) + ARROWS[key]) % members.length)?.focus();
  return true;
}

export const SKIPPED_BY_TAB: { tabIndex?: -1 } = { tabIndex: -1 };

// The navigator only stacks the tabs, which leaves the covered ones' controls in the Tab order.
export const OUT_OF_REACH: object = { visibility: 'hidden' };

export function focusClearOf(height: number): object {
  return { scrollPaddingBottom: height };
}
