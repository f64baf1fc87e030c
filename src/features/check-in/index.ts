export { CheckInSummary } from './CheckInSummary';
export { PainCard } from './PainCard';
export { checkInRoutes } from './routes';
