import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Record: { id: string };
    RecordForm: { id?: string; kind?: string } | undefined;
    Questions: undefined;
  }
}

export const recordsRoutes = defineRoutes(
  { Records: 'records', Record: 'record/:id', RecordForm: 'records/edit', Questions: 'questions' },
  () => import('./screens'),
);
