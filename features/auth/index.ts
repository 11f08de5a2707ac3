export { authRoutes } from './routes';
export { Screen as SignInScreen } from '@/components/ui';
