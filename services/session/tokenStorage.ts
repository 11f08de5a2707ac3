import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
// Background sync reads the token while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  read: () => SecureStore.getItemAsync(KEY, keychainOptions),
  write: (value: string) => SecureStore.setItemAsync(KEY, value, keychainOptions),
  remove: () => SecureStore.deleteItemAsync(KEY, keychainOptions),
};
