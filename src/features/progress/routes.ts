import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    /** With a date, new entries are for that day. */
    Progress: { date?: string } | undefined;
    Measure: { id: string };
  }
}

export const progressRoutes = defineRoutes(
  { Progress: 'progress', Measure: 'measure/:id' },
  () => import('./screens'),
);
