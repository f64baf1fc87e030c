export { trendsRoutes } from './routes';
