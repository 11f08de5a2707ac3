import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ComponentProps,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';

import { animationDurations } from '@/config/theme';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';

import { IconButton } from './IconButton';
import { focusOverlay } from './overlayFocus';
import { CoveredView, useOverlay } from './overlays';
import { SheetScrollView } from './SheetScrollView';
import { Typography } from './Typography';

export const IsInSheetContext = createContext(false);

const MAX_WIDTH = 560;
const TOP_MARGIN = 32;
const MIN_BOTTOM_PADDING = 4;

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
  /** Follows the content. A tall sheet pins it at the bottom. */
  footer?: ReactNode;
  /** Fills the screen and pins its header, for long content or content that changes in height. */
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

type ContentProps = { openState: StoreApi<boolean>; children: ReactNode };

/** The portal keeps a closed sheet's content while it slides out, and no longer passes it props. */
function SheetContent({ openState, children }: ContentProps) {
  return (
    <CoveredView isCovered={!useStore(openState)}>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </CoveredView>
  );
}

function PresentedSheet({
  onClose,
  title,
  subtitle,
  leading,
  trailing,
  footer,
  isTall = false,
  isLocked = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modal = useRef<BottomSheetModal>(null);
  /** Outlives this component, unlike `modal`. */
  const dismissModal = useRef<() => void>(undefined);
  const [openState] = useState(() => createStore(() => true));
  useOverlay(true, onClose);

  useEffect(() => {
    openState.setState(true);
    modal.current?.present();
    dismissModal.current = modal.current?.dismiss;
    return () => openState.setState(false);
  }, [openState]);

  /** A modal that is unmounted before its animation starts stays in the portal, and slides in. */
  function dismissIfClosed(index: number): void {
    if (index >= 0 && !openState.getState()) dismissModal.current?.();
  }

  const isFooterPinned = isTall && Boolean(footer);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) };
  const header = (
    <View className="flex-row items-center gap-3 px-4 pb-3">
      {leading}
      <View className="flex-1">
        <Typography variant="screenTitle" numberOfLines={2}>
          {title}
        </Typography>
        {subtitle ? <Typography variant="metadata">{subtitle}</Typography> : null}
      </View>
      {trailing ?? <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
    </View>
  );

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
      onChange={dismissIfClosed}
      onDismiss={() => openState.getState() && onClose()}
    >
      <SheetContent openState={openState}>
        <View ref={focusOverlay} role="dialog" aria-modal aria-label={title} className="flex-1">
          {isTall && header}
          <SheetScrollView>
            {!isTall && header}
            <View className="gap-3 px-4 pb-3">
              {children}
              {!isFooterPinned && footer}
            </View>
            {!isFooterPinned && <View style={bottomPadding} />}
          </SheetScrollView>
          {isFooterPinned && (
            <View style={bottomPadding}>
              <View className="gap-2.5 border-t border-border px-4 py-3">{footer}</View>
            </View>
          )}
        </View>
      </SheetContent>
    </BottomSheetModal>
  );
}
