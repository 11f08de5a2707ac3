// The browser has no secure store, so a non-extractable WebCrypto key encrypts the token.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { unwrapKey, wrapKey } from '@/services/encryption';

const KEY = 'sessionToken';

export const tokenStorage = {
  async read(): Promise<string | null> {
    const ciphertext = await AsyncStorage.getItem(KEY);
    return ciphertext && unwrapKey(ciphertext);
  },
  write: async (value: string) => AsyncStorage.setItem(KEY, await wrapKey(value)),
  remove: () => AsyncStorage.removeItem(KEY),
};
