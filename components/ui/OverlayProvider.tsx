import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { useDialogStore } from './dialog';
import { DialogHost } from './DialogHost';
import { CoveredView, OverlayBackground } from './overlays';
import { ToastHost } from './ToastHost';

/** Draws sheets, toasts and dialogs above its children, in that order. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  return (
    <>
      <CoveredView isCovered={isDialogOpen}>
        <BottomSheetModalProvider>
          <OverlayBackground>{children}</OverlayBackground>
        </BottomSheetModalProvider>
      </CoveredView>
      <ToastHost />
      <DialogHost />
    </>
  );
}
