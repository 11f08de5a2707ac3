import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/config/i18n';
import type { ColorScheme } from '@/config/theme';

export type Preferences = { language: Language | 'system'; theme: ColorScheme | 'system' };

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: 'system', theme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
