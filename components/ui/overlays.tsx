import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { subscribeToBack } from './subscribeToBack';

/** The close handlers of the open sheets and dialogs, topmost last. */
const useOverlayStack = create<{ closeHandlers: (() => void)[] }>(() => ({ closeHandlers: [] }));

/** Registers an overlay, so that Back closes it and screen readers skip what it covers. */
export function useOverlay(isOpen: boolean, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    const handler = () => closeOverlay();
    useOverlayStack.setState(({ closeHandlers }) => ({
      closeHandlers: [...closeHandlers, handler],
    }));
    return () =>
      useOverlayStack.setState(({ closeHandlers }) => ({
        closeHandlers: closeHandlers.filter((other) => other !== handler),
      }));
  }, [isOpen]);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStack(({ closeHandlers }) => closeHandlers.length > 0);
}

/** Wraps the content that overlays cover. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const closeTopmost = useOverlayStack(({ closeHandlers }) => closeHandlers.at(-1));
  useEffect(() => closeTopmost && subscribeToBack(closeTopmost), [closeTopmost]);
  const isCovered = closeTopmost !== undefined;
  return (
    // `inert` keeps the browser's keyboard focus out; React Native has no type for it.
    <View className="flex-1" collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }}>
      {children}
    </View>
  );
}
