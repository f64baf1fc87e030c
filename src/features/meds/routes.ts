import type { DoseAddress } from '@/data/medications';
import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Medication: { id: string };
    /** `step` is `new`, or the id of a step that has not begun. */
    MedicationForm: { id?: string; step?: string } | undefined;
    MedicationPause: { id: string };
    MedicationSupply: { id: string };
    DoseHistory: { id?: string } | undefined;
    Dose: DoseAddress;
  }
}

export const medsRoutes = defineRoutes(
  {
    Meds: 'meds',
    MedicationForm: 'meds/edit/:id?',
    DoseHistory: 'meds/history/:id?',
    Medication: 'medicine/:id',
    MedicationPause: 'medicine/:id/pause',
    MedicationSupply: 'medicine/:id/supply',
    Dose: 'medicine/:medicationId/dose',
  },
  () => import('./screens'),
);
