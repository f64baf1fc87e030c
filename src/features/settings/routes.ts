import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Settings: undefined;
    Privacy: undefined;
  }
}

export const settingsRoutes = defineRoutes(
  { Settings: 'settings', Privacy: 'privacy' },
  () => import('./screens'),
);
