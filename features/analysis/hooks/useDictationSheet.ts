import { useState } from 'react';

import { useLanguage } from '@/hooks';

import { useDictation } from './useDictation';

/** Listens from the moment the sheet opens. Closing it keeps the text for the next opening. */
export function useDictationSheet() {
  const dictation = useDictation(useLanguage());
  const [isOpen, setIsOpen] = useState(false);
  return {
    dictation,
    isOpen,
    openSheet() {
      setIsOpen(true);
      void dictation.startListening();
    },
    closeSheet() {
      setIsOpen(false);
      dictation.abortListening();
    },
  };
}
