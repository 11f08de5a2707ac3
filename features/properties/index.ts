export { describeProperty } from './components/describeProperty';
export { PropertyPickerSheet } from './components/PropertyPickerSheet';
export { propertiesRoutes } from './routes';
export { PropertiesScreen } from './screens/PropertiesScreen';
