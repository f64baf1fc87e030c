import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    NoteSearch: undefined;
  }
}

export const trendsRoutes = defineRoutes(
  { Trends: 'trends', NoteSearch: 'notes' },
  () => import('./screens'),
);
