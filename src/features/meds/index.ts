export { medsRoutes } from './routes';
export { DosesCard } from './today/DosesCard';
