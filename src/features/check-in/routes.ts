import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    CheckIn: { date?: string } | undefined;
    BodyMap: { date: string };
  }
}

export const checkInRoutes = defineRoutes(
  { CheckIn: 'check-in', BodyMap: 'body-map/:date' },
  () => import('./screens'),
);
