import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
} from 'expo-crypto';

/** Plaintext size of every segment but the last. */
export const SEGMENT_BYTE_COUNT = 4 * 1024 * 1024;

export type Bytes = Uint8Array<ArrayBuffer>;

/** Binds each segment to its file, its index and the segment count, as the server does. */
export type FileCipher = {
  fileId: string;
  /** Base64 of the file's 256-bit key. */
  key: string;
  segmentCount: number;
};

export function countSegments(byteCount: number): number {
  return Math.max(1, Math.ceil(byteCount / SEGMENT_BYTE_COUNT));
}

export async function generateFileKey(): Promise<string> {
  const key = await AESEncryptionKey.generate();
  return key.encoded('base64');
}

function buildAssociatedData({ fileId, segmentCount }: FileCipher, index: number): Uint8Array {
  return new TextEncoder().encode(`${fileId}:${index}:${segmentCount}`);
}

/** Returns a random 12-byte nonce, the AES-256-GCM ciphertext and its 16-byte tag, concatenated. */
export async function encryptSegment(
  cipher: FileCipher,
  index: number,
  plaintext: Bytes,
): Promise<Bytes> {
  const key = await AESEncryptionKey.import(cipher.key, 'base64');
  const additionalData = buildAssociatedData(cipher, index);
  const sealed = await aesEncryptAsync(plaintext, key, { additionalData });
  return (await sealed.combined()) as Bytes;
}

/** Rejects if `segment` was altered, or belongs to another file or index. */
export async function decryptSegment(
  cipher: FileCipher,
  index: number,
  segment: Bytes,
): Promise<Bytes> {
  const key = await AESEncryptionKey.import(cipher.key, 'base64');
  const additionalData = buildAssociatedData(cipher, index);
  const sealed = AESSealedData.fromCombined(segment);
  return (await aesDecryptAsync(sealed, key, { additionalData })) as Bytes;
}

/** Returns the SHA-256 of `bytes` in lower-case hexadecimal. */
export async function computeDigest(bytes: Bytes): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
