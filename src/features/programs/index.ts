export { programsRoutes } from './routes';
export const ExercisesCard = (_props: { date: string }): null => null;
