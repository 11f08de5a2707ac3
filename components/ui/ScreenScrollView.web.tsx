import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The browser scrolls a focused field into view by itself. The tab stop lets keys scroll it. */
export function ScreenScrollView(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}
