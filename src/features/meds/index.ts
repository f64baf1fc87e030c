export { medsRoutes } from './routes';
export const DosesCard = (_props: { date: string }): null => null;
