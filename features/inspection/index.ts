export { inspectionRoutes } from './routes';
