import type { Services } from '@/state/services';

export { healthRoutes } from './routes';
export const HealthTiles = (_props: { date: string }): null => null;
export const HealthPermissionCard = (): null => null;
export const HealthSettingsRow = (): null => null;
export const startHealth =
  (_services: Services): (() => void) =>
  () => {};
