export { DayProgress } from './DayProgress';
export { ProgressEntryCard } from './ProgressEntryCard';
export { progressRoutes } from './routes';
