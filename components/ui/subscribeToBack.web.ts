/** Calls `onBack` on Escape, and on the browser's Back instead of navigating. Returns the unsubscriber. */
export function subscribeToBack(onBack: () => void): () => void {
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape') onBack();
  }

  function handleNavigate(event: NavigateEvent): void {
    const isBack =
      event.navigationType === 'traverse' &&
      event.destination.index < window.navigation.currentEntry!.index;
    // React Navigation also moves through the history, after the app has left a screen.
    if (!isBack || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  const controller = new AbortController();
  const { signal } = controller;
  // Text inputs stop the event from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true, signal });
  window.navigation?.addEventListener('navigate', handleNavigate, { signal });
  return () => controller.abort();
}
