export { templatesRoutes } from './routes';
export { Screen as TemplatesScreen } from '@/components/ui';
export { TemplatePickerSheet } from './components/TemplatePickerSheet';
export { saveRoomAsTemplate } from './data/saveRoomAsTemplate';
export { useTemplates } from './hooks/useTemplates';
