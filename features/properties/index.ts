export { propertiesRoutes } from './routes';
export { Screen as PropertiesScreen } from '@/components/ui';
