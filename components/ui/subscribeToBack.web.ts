/** Calls `onBack` on the Escape key. Returns the unsubscriber. */
export function subscribeToBack(onBack: () => void): () => void {
  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Escape') onBack();
  };
  // Text inputs stop the event from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
