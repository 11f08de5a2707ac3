import { AESEncryptionKey } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { SQLiteDatabase } from 'expo-sqlite';

// Background sync opens the database while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const getKeyName = (name: string) => `databaseKey.${name}`;

/**
 * Returns false if the file exists without its key, as after restoring a phone from a backup.
 * A secure store that is merely unavailable throws instead, so that no readable data is discarded.
 */
export async function unlockDatabase(database: SQLiteDatabase, name: string): Promise<boolean> {
  const storedKey = await SecureStore.getItemAsync(getKeyName(name), keychainOptions);
  const hexKey = storedKey ?? (await (await AESEncryptionKey.generate()).encoded('hex'));
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  try {
    await database.execAsync('SELECT count(*) FROM sqlite_master');
  } catch (error) {
    if (storedKey === null && String(error).includes('not a database')) return false;
    throw error;
  }
  // The key is saved before the first write, so a crash leaves no file that nothing can decrypt.
  if (storedKey === null) await SecureStore.setItemAsync(getKeyName(name), hexKey, keychainOptions);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return true;
}

export function deleteDatabaseKey(name: string): Promise<void> {
  return SecureStore.deleteItemAsync(getKeyName(name), keychainOptions);
}
