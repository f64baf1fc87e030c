import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    HealthSettings: undefined;
  }
}

export const healthRoutes = defineRoutes({ HealthSettings: 'settings/health' }, () => import('./screens'));
