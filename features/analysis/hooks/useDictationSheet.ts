import { useState } from 'react';

import type { Language } from '@/config/i18n';

import { useDictation } from './useDictation';

/** Listens from the moment the sheet opens. Closing it keeps the text for the next opening. */
export function useDictationSheet(language: Language) {
  const dictation = useDictation(language);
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
