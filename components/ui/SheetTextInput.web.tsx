/** The browser scrolls a focused field into view by itself. */
export { TextInput as SheetTextInput } from 'react-native';
