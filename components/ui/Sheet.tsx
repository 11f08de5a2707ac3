import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ComponentProps, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animationDurations } from '@/config/theme';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';

import { IconButton } from './IconButton';
import { useOverlay } from './overlays';
import { Typography } from './Typography';

export const IsInSheetContext = createContext(false);

const MAX_WIDTH = 560;
const TOP_MARGIN = 32;

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      opacity={0.55}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function LockedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

function Background({ style, pointerEvents }: BottomSheetBackgroundProps) {
  return (
    <View
      style={[style, { pointerEvents }]}
      className="rounded-t-sheet border border-b-0 border-border bg-sheet"
    />
  );
}

function Handle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-[5px] w-9 rounded-full bg-border" />
    </View>
  );
}

export type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button. The content must then offer a way to close. */
  trailing?: ReactNode;
  /** Fills the screen, for content whose height changes while the user types. */
  isTall?: boolean;
  /** Dragging and the backdrop no longer close it, so `onClose` may refuse. */
  isLocked?: boolean;
  children: ReactNode;
};

/** Its children render at the root, outside the contexts of the screen. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // A sheet hides while another screen, such as the camera, covers its own.
  const isScreenFocused = useIsScreenFocused();
  return isOpen && isScreenFocused ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  leading,
  trailing,
  isTall = false,
  isLocked = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  useOverlay(true, onClose);

  useEffect(() => {
    isMounted.current = true;
    modal.current?.present();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? ['100%'] : undefined}
      topInset={insets.top + TOP_MARGIN}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: animationDurations.medium }}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      enablePanDownToClose={!isLocked}
      backdropComponent={isLocked ? LockedBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={() => isMounted.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center gap-3">
            {leading}
            <View className="flex-1">
              <Typography variant="screenTitle">{title}</Typography>
              {subtitle ? <Typography variant="metadata">{subtitle}</Typography> : null}
            </View>
            {trailing ?? <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
