import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

import { FooterHeightContext } from './FooterHeightContext';
import { ScreenScrollView } from './ScreenScrollView';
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
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footer && !isInTab ? footerHeight : 0);
  const column = `w-full self-center ${widthClasses[width]}`;
  const paddingBottom = footer ? 0 : bottomInset;

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header ? <View className={`gap-3 px-4 pb-3 pt-3 ${column}`}>{header}</View> : null}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        {isScrollable ? (
          <ScreenScrollView
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1, paddingBottom }}
          >
            <View className={`grow gap-3 px-4 pb-4 ${column}`}>{children}</View>
          </ScreenScrollView>
        ) : (
          <View className={`flex-1 ${column}`} style={{ paddingBottom }}>
            {children}
          </View>
        )}
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: Math.max(0, bottomInset - MIN_BOTTOM_PADDING) }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="border-t border-border bg-background"
            style={{ paddingBottom: Math.max(bottomInset, MIN_BOTTOM_PADDING) }}
          >
            <View className={`gap-2.5 px-4 pt-3 ${column}`}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
