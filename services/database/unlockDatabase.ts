import { AESEncryptionKey } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import type { SQLiteDatabase } from 'expo-sqlite';

// Background sync opens the database while the phone is locked.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function unlockDatabase(database: SQLiteDatabase, name: string): Promise<void> {
  const keyName = `databaseKey.${name}`;
  let hexKey = await SecureStore.getItemAsync(keyName, keychainOptions);
  if (hexKey === null) {
    hexKey = await (await AESEncryptionKey.generate()).encoded('hex');
    await SecureStore.setItemAsync(keyName, hexKey, keychainOptions);
  }
  await database.execAsync(`PRAGMA key = "x'${hexKey}'"; PRAGMA journal_mode = WAL;`);
}
