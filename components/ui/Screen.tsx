import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

import { useToastClearance } from './toast';

const widthClasses = { form: 'max-w-form', content: 'max-w-content', full: '' };
const MIN_BOTTOM_PADDING = 12;

type Props = {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, the children get no padding and scroll by themselves. */
  isScrollable?: boolean;
  width?: keyof typeof widthClasses;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable = true,
  width = 'content',
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab && !isWide ? 0 : insets.bottom;
  const onFooterLayout = useToastClearance(Boolean(footer) && !isInTab);
  const column = `w-full self-center ${widthClasses[width]}`;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {header ? <View className={`gap-3 px-4 pb-3 pt-3 ${column}`}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            className="flex-1"
            contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : bottomInset }}
            keyboardShouldPersistTaps="handled"
          >
            <View className={`grow gap-3 px-4 pb-4 ${column}`}>{children}</View>
          </ScrollView>
        ) : (
          <View className={`flex-1 ${column}`} style={{ paddingBottom: footer ? 0 : bottomInset }}>
            {children}
          </View>
        )}
        {footer ? (
          <View
            onLayout={onFooterLayout}
            className="border-t border-border"
            style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}
          >
            <View className={`gap-2.5 px-4 pt-3 ${column}`}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
