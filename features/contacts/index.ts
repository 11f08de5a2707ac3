export { ContactPickerSheet } from './components/ContactPickerSheet';
export { describeContact } from './components/describeContact';
export { contactsRoutes } from './routes';
export { ContactsScreen } from './screens/ContactsScreen';
