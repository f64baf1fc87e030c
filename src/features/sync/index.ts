import type { Services } from '@/state/services';

export { syncRoutes } from './routes';
export const SyncSettingsRow = (): null => null;
export const SyncNotice = (): null => null;
export const startSync =
  (_services: Services): (() => void) =>
  () => {};
