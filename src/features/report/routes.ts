import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Report: undefined;
    ReportChoices: undefined;
    /** Without dates, the remembered period. */
    ReportPreview: { from?: string; to?: string } | undefined;
    EarlierReports: undefined;
  }
}

export const reportRoutes = defineRoutes(
  {
    Report: 'report',
    ReportChoices: 'report/choices',
    ReportPreview: 'report/preview',
    EarlierReports: 'report/earlier',
  },
  () => import('./screens'),
);
