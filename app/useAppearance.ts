import { useLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { i18n } from '@/config/i18n';
import { type ColorScheme, palettes } from '@/config/theme';
import { usePreferences } from '@/services/preferences';

/** Applies the language preference, and returns the colour scheme to use. */
export function useAppearance(): ColorScheme {
  const preferences = usePreferences();
  const systemLanguage = useLocales()[0].languageCode === 'fr' ? 'fr' : 'en';
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;
  const scheme = preferences.theme === 'system' ? systemScheme : preferences.theme;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].background);
  }, [scheme]);

  return scheme;
}
