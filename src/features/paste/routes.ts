import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    PasteProgram: { programId?: string } | undefined;
  }
}

export const pasteRoutes = defineRoutes({ PasteProgram: 'paste' }, () => import('./screens'));
