// Jest applies this file automatically. jest-expo's own mock of the native module computes nothing.
import * as crypto from 'node:crypto';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

type AesOptions = { additionalData: Uint8Array };

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const randomUUID = crypto.randomUUID;

export async function digest(algorithm: string, data: Uint8Array) {
  return new Uint8Array(crypto.createHash(algorithm).update(data).digest()).buffer;
}

export async function digestStringAsync(algorithm: string, data: string) {
  return crypto.createHash(algorithm).update(data).digest('hex');
}

export class AESEncryptionKey {
  constructor(readonly bytes: Buffer) {}

  static async generate() {
    return new AESEncryptionKey(crypto.randomBytes(32));
  }

  static async import(text: string, encoding: BufferEncoding) {
    return new AESEncryptionKey(Buffer.from(text, encoding));
  }

  async encoded(encoding: BufferEncoding) {
    return this.bytes.toString(encoding);
  }
}

export class AESSealedData {
  constructor(readonly bytes: Uint8Array) {}

  static fromCombined(bytes: Uint8Array) {
    return new AESSealedData(bytes);
  }

  async combined() {
    return this.bytes;
  }
}

export async function aesEncryptAsync(
  plaintext: Uint8Array,
  key: AESEncryptionKey,
  { additionalData }: AesOptions,
) {
  const nonce = crypto.randomBytes(NONCE_BYTE_COUNT);
  const cipher = crypto.createCipheriv('aes-256-gcm', key.bytes, nonce).setAAD(additionalData);
  const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
  return new AESSealedData(new Uint8Array(Buffer.concat(parts)));
}

export async function aesDecryptAsync(
  { bytes }: AESSealedData,
  key: AESEncryptionKey,
  { additionalData }: AesOptions,
) {
  const decipher = crypto
    .createDecipheriv('aes-256-gcm', key.bytes, bytes.subarray(0, NONCE_BYTE_COUNT))
    .setAAD(additionalData)
    .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
  const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
  return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}
