export { signingRoutes } from './routes';
