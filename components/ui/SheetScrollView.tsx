import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Platform, TextInput, View } from 'react-native';

const FIELD_MARGIN = 32;

export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  /** The keyboard shortens the sheet, and iOS does not then scroll to the focused field. */
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (Platform.OS !== 'ios' || !content.current) return;
    const field = TextInput.State.currentlyFocusedInput();
    field?.measureLayout(content.current, (_x, y, _width, height) => {
      const offset = y + height + FIELD_MARGIN - layout.height;
      if (offset > 0) scrollView.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
