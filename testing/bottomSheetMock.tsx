// Jest has no layout, so the sheet's content renders at once, in the library's own portal.
import { Portal, PortalProvider } from '@gorhom/portal';
import { ScrollView, TextInput } from 'react-native';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;

export function BottomSheetModal({ children }) {
  return <Portal>{children}</Portal>;
}
