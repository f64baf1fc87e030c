export { progressRoutes } from './routes';
export const ProgressEntryCard = (): null => null;
export const DayProgress = (_props: { date: string }): null => null;
