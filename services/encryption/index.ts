export { unwrapKey, wrapKey } from './keyProtection';
export {
  computeDigest,
  countSegments,
  decryptSegment,
  encryptSegment,
  generateFileKey,
  SEGMENT_BYTE_COUNT,
  type Bytes,
  type FileCipher,
} from './segments';
