export { teamRoutes } from './routes';
export { Screen as TeamScreen } from '@/components/ui';
