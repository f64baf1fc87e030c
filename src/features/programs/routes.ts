import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Program: { id: string };
    ProgramForm: { id?: string } | undefined;
    SessionLog: { date: string };
  }
}

export const programsRoutes = defineRoutes({ Programs: 'programs' }, () => import('./screens'));
