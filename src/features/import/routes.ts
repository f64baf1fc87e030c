import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Import: undefined;
  }
}

export const importRoutes = defineRoutes({ Import: 'settings/import' }, () => import('./screens'));
