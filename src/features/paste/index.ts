export { pasteRoutes } from './routes';
