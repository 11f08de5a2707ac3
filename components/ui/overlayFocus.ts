import { AccessibilityInfo, type View } from 'react-native';

/** A ref callback that moves the screen reader to a sheet or a dialog as it mounts. */
export function focusOverlay(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** The system returns a screen reader to the uncovered screen by itself. */
export function saveFocus(): () => void {
  return () => undefined;
}
