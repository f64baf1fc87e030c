import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Medication: { id: string };
    MedicationForm: { id?: string } | undefined;
  }
}

export const medsRoutes = defineRoutes({ Meds: 'meds' }, () => import('./screens'));
