import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { DialogHost } from './DialogHost';
import { OverlayBackground } from './overlays';
import { ToastHost } from './ToastHost';

/** Draws sheets, toasts and dialogs above its children, in that order. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  return (
    <>
      <BottomSheetModalProvider>
        <OverlayBackground>{children}</OverlayBackground>
      </BottomSheetModalProvider>
      <ToastHost />
      <DialogHost />
    </>
  );
}
