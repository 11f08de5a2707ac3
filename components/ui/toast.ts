import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { i18n } from '@/config/i18n';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { playErrorHaptic } from '@/services/haptics';

export type Toast = {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => unknown };
};

type ToastState = { toast: Toast | null; footerHeight: number };

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

export function showToast(toast: Toast): void {
  if (toast.tone === 'danger') playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(toast.message);
  useToastStore.setState({ toast });
}

export function showUndoToast(message: string, onUndo: () => unknown): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Keeps toasts above the footer of the focused screen. */
export function useToastClearance(footerHeight: number): void {
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (!isFocused || footerHeight === 0) return;
    useToastStore.setState({ footerHeight });
    return () => useToastStore.setState({ footerHeight: 0 });
  }, [isFocused, footerHeight]);
}
