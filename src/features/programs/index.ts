import { lazy } from 'react';

export { ExercisesCard } from './log/ExercisesCard';
export { programsRoutes } from './routes';

/** Render it inside a Suspense. */
export const ExerciseEditor = lazy(async () => ({ default: (await import('./screens')).ExerciseEditor }));
