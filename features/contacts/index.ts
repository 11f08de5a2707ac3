export { contactsRoutes } from './routes';
export { Screen as ContactsScreen } from '@/components/ui';
