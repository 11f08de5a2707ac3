export { templatesRoutes } from './routes';
export { Screen as TemplatesScreen } from '@/components/ui';
