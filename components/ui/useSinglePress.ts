import { useRef } from 'react';

/** Returns a handler that ignores presses until the promise of the previous one has settled. */
export function useSinglePress(onPress: () => unknown): () => Promise<void> {
  const isPending = useRef(false);
  return async () => {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    await result.finally(() => (isPending.current = false));
  };
}
