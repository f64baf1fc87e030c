import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Report: undefined;
  }
}

export const reportRoutes = defineRoutes({ Report: 'report' }, () => import('./screens'));
