import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Day: { date: string };
  }
}

export const todayRoutes = defineRoutes({ Today: '', Day: 'day/:date' }, () => import('./screens'));
