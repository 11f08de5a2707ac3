/** A ref callback that moves the focus into a sheet or a dialog, unless a field took it. */
export function focusOverlay(element: HTMLElement | null): void {
  if (!element || element.contains(document.activeElement)) return;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** Returns a function that focuses the current control again, once it is no longer inert. */
export function saveFocus(): () => void {
  const control = document.activeElement;
  return () => {
    if (!(control instanceof HTMLButtonElement)) return;
    requestAnimationFrame(() => control.focus({ preventScroll: true }));
  };
}
