import type { Unsubscribe } from '@/core/listeners';

/** The folder that the app is served from, such as `/` or `/tracker/`. Phones have no address bar. */
export const basePath = '/';

export function currentPath(): string {
  return basePath;
}

/** Loads the app afresh at a path, where there is an address bar. Says whether it did. */
export function loadPath(_path: string): boolean {
  return false;
}

/** Has the browser ask before the page closes or reloads. */
export function warnBeforeClosing(): Unsubscribe {
  return () => {};
}
