import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Conditions: undefined;
    ConditionForm: { id?: string } | undefined;
  }
}

export const conditionsRoutes = defineRoutes(
  { Conditions: 'conditions', ConditionForm: 'conditions/edit' },
  () => import('./screens'),
);
