import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    ReminderSettings: undefined;
  }
}

export const remindersRoutes = defineRoutes(
  { ReminderSettings: 'settings/reminders' },
  () => import('./screens'),
);
