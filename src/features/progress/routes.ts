import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Progress: undefined;
    Conditions: undefined;
  }
}

export const progressRoutes = defineRoutes({ Progress: 'progress' }, () => import('./screens'));
