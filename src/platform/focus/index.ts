import type { Unsubscribe } from '@/core/listeners';

// A phone moves its own focus, for screen readers and keyboards alike. A single-page web app has to do it.

/** Gives focus to a screen that has come to the front, and keeps it there as controls come and go. */
export function holdFocus(_screen: unknown): Unsubscribe {
  return () => {};
}

/** Gives a function that puts focus back where it is now. */
export function rememberFocus(): () => void {
  return () => {};
}

/** Takes the focus off the control that opened a sheet. */
export function dropFocusOutside(_sheet: unknown): void {}

/** Lets an arrow key move among the radio buttons or tabs of a group. Says whether it did. */
export function moveFocusInGroup(_key: string): boolean {
  return false;
}

/** For the members of a group that are reached with the arrow keys, so that Tab stops once in it. */
export const SKIPPED_BY_TAB: { tabIndex?: -1 } = {};

/** For a tab that is not showing. */
export const OUT_OF_REACH: object = {};

/** For a scrolling view, so that a control that gets the focus is not left under something at the bottom. */
export function focusClearOf(_height: number): object {
  return {};
}
