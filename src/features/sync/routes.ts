import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    SyncSettings: undefined;
    DeleteAll: undefined;
  }
}

export const syncRoutes = defineRoutes(
  { SyncSettings: 'settings/sync', DeleteAll: 'settings/delete' },
  () => import('./screens'),
);
