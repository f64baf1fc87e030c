import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Backup: undefined;
    Restore: undefined;
  }
}

export const backupRoutes = defineRoutes(
  { Backup: 'settings/backup', Restore: 'restore' },
  () => import('./screens'),
);
