export { Screen as HomeScreen } from '@/components/ui';
