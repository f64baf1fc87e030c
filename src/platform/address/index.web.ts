import type { Unsubscribe } from '@/core/listeners';

export const basePath = `${process.env.EXPO_BASE_URL ?? ''}/`;

export function currentPath(): string {
  return location.pathname;
}

export function loadPath(path: string): boolean {
  location.assign(path);
  return true;
}

export function warnBeforeClosing(): Unsubscribe {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
