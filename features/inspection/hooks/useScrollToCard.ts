import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

/** Returns `CardList` props that bring the row `rowId` into view, once it is in `rows`. */
export function useScrollToCard<Row extends { id: string }>(
  rows: Row[],
  rowId: string | undefined,
) {
  const ref = useRef<FlashListRef<Row>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const index = rows.findIndex((row) => row.id === rowId);
  useEffect(() => {
    if (isLoaded && index !== -1) void ref.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [isLoaded, index]);
  return { ref, onLoad: () => setIsLoaded(true) };
}
