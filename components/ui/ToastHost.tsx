import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Icon } from './Icon';
import { useIsOverlayOpen } from './overlays';
import { hideToast, type Toast, useToastStore } from './toast';
import { Typography } from './Typography';

const DISPLAY_DURATION_MS = 6000;
/** Clears the tab bar and the floating button. */
const DEFAULT_BOTTOM_OFFSET = 132;

// A browser announces a toast only in a live region that was already mounted.
const liveRegionProps = Platform.select({ web: { 'aria-live': 'polite' } as const });

export function ToastHost() {
  const { toast, footerHeight } = useToastStore();
  const insets = useSafeAreaInsets();
  const isOverlayOpen = useIsOverlayOpen();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const bottom = footerHeight > 0 ? footerHeight + 8 : insets.bottom + DEFAULT_BOTTOM_OFFSET;
  return (
    <View
      {...liveRegionProps}
      pointerEvents="box-none"
      className="absolute inset-x-4 items-center"
      style={isOverlayOpen ? { top: insets.top + 8 } : { bottom }}
    >
      {toast && <ToastCard {...toast} />}
    </View>
  );
}

function ToastCard({ message, tone = 'success', action }: Toast) {
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="min-h-[52px] w-full max-w-form flex-row items-center gap-2 rounded-card border border-border bg-sheet py-1 pl-3 pr-1 shadow-lg"
    >
      <Icon name={tone === 'danger' ? 'alert-circle' : 'checkmark-circle'} color={tone} />
      <Typography className="flex-1 py-2">{message}</Typography>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
