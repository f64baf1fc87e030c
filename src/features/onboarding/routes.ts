import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Onboarding: undefined;
  }
}

export const onboardingRoutes = defineRoutes({ Onboarding: 'welcome' }, () => import('./screens'));
