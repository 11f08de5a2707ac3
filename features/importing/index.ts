export { importingRoutes } from './routes';
