import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The browser scrolls a focused field into view by itself. */
export function ScreenScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
