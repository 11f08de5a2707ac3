import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { saveFocus } from './overlayFocus';
import { subscribeToBack } from './subscribeToBack';

/** The close handlers of the open sheets and dialogs, topmost last. */
const useOverlayStack = create<{ closeHandlers: (() => void)[] }>(() => ({ closeHandlers: [] }));

/** Registers an overlay, so that Back closes it and screen readers skip what it covers. */
export function useOverlay(isOpen: boolean, onClose: () => void): void {
  const closeOverlay = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    const handler = () => closeOverlay();
    const restoreFocus = saveFocus();
    useOverlayStack.setState(({ closeHandlers }) => ({
      closeHandlers: [...closeHandlers, handler],
    }));
    return () => {
      useOverlayStack.setState(({ closeHandlers }) => ({
        closeHandlers: closeHandlers.filter((other) => other !== handler),
      }));
      restoreFocus();
    };
  }, [isOpen]);
}

export function useIsOverlayOpen(): boolean {
  return useOverlayStack(({ closeHandlers }) => closeHandlers.length > 0);
}

/** Wraps the content that overlays cover. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const closeTopmost = useOverlayStack(({ closeHandlers }) => closeHandlers.at(-1));
  useEffect(() => closeTopmost && subscribeToBack(closeTopmost), [closeTopmost]);
  return <CoveredView isCovered={closeTopmost !== undefined}>{children}</CoveredView>;
}

/** While covered, its content is out of reach of screen readers and the keyboard. */
export function CoveredView({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    // `inert` keeps the browser's keyboard focus out; React Native has no type for it.
    <View className="flex-1" collapsable={false} aria-hidden={isCovered} {...{ inert: isCovered }}>
      {children}
    </View>
  );
}
