// The browser's database is not encrypted, so a non-extractable WebCrypto key wraps the file keys.
import { fromByteArray, toByteArray } from 'base64-js';
import { get, set } from 'idb-keyval';

const WRAPPING_KEY_NAME = 'palier.fileKeyWrappingKey';
const NONCE_BYTE_COUNT = 12;

function loadWrappingKey(): Promise<CryptoKey> {
  return navigator.locks.request(WRAPPING_KEY_NAME, async () => {
    const storedKey = await get<CryptoKey>(WRAPPING_KEY_NAME);
    if (storedKey) return storedKey;
    const algorithm = { name: 'AES-GCM', length: 256 };
    const key = await crypto.subtle.generateKey(algorithm, false, ['encrypt', 'decrypt']);
    await set(WRAPPING_KEY_NAME, key);
    return key;
  });
}

export async function wrapKey(key: string): Promise<string> {
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv },
    await loadWrappingKey(),
    new TextEncoder().encode(key),
  );
  return fromByteArray(Uint8Array.of(...iv, ...new Uint8Array(ciphertext)));
}

export async function unwrapKey(wrappedKey: string): Promise<string> {
  const message = toByteArray(wrappedKey);
  const plaintext = await crypto.subtle.decrypt(
    { name: 'AES-GCM', iv: message.slice(0, NONCE_BYTE_COUNT) },
    await loadWrappingKey(),
    message.slice(NONCE_BYTE_COUNT),
  );
  return new TextDecoder().decode(plaintext);
}
