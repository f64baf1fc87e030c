export { ExercisesCard } from './log/ExercisesCard';
export { programsRoutes } from './routes';
