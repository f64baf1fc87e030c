import { defineRoutes } from '@/state/routes';

declare module '@/state/routes' {
  interface RouteParams {
    Program: { id: string };
    ProgramForm: { id?: string } | undefined;
    /** With `programId`, the text changes that program. */
    PasteProgram: { programId?: string } | undefined;
    Exercise: { id: string };
    /** With `version`, the date of the version to correct. */
    ExerciseUpdate: { id: string; version?: string };
    SessionLog: { date: string };
    /** A round by its key, or by its id an exercise that has no rounds to log. */
    GuidedSession: { date: string; round?: string; exercise?: string };
  }
}

export const programsRoutes = defineRoutes(
  {
    Programs: 'programs',
    Program: 'program/:id',
    ProgramForm: 'program-form',
    PasteProgram: 'paste-program',
    Exercise: 'exercise/:id',
    ExerciseUpdate: 'exercise/:id/update',
    SessionLog: 'sessions/:date',
    GuidedSession: 'sessions/:date/guided',
  },
  () => import('./screens'),
);
