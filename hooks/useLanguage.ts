import { useTranslation } from 'react-i18next';

import { getLanguage, type Language } from '@/config/i18n';

/** The interface language. The component re-renders when it changes. */
export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}
