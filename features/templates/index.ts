export { templatesRoutes } from './routes';
export { TemplatePickerSheet } from './components/TemplatePickerSheet';
export { saveRoomAsTemplate } from './data/saveRoomAsTemplate';
export { useTemplates } from './hooks/useTemplates';
export { TemplatesScreen } from './screens/TemplatesScreen';
