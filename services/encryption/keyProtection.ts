// On a phone SQLCipher encrypts the whole database, so file keys are stored as they are.

export async function wrapKey(key: string): Promise<string> {
  return key;
}

export async function unwrapKey(wrappedKey: string): Promise<string> {
  return wrappedKey;
}
