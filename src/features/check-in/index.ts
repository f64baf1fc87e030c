export { checkInRoutes } from './routes';
export const PainCard = (_props: { date: string }): null => null;
export const CheckInSummary = (_props: { date: string }): null => null;
