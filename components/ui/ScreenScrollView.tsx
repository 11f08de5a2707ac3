import { forwardRef, use } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { FooterHeightContext } from './FooterHeightContext';

const FIELD_MARGIN = 32;

/** Scrolls the focused field above the keyboard and the footer. FlashList needs `forwardRef`. */
export const ScreenScrollView = forwardRef<KeyboardAwareScrollViewRef, ScrollViewProps>(
  function ScreenScrollView(props, ref) {
    return (
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={use(FooterHeightContext) + FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    );
  },
);
