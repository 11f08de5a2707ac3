export const MAX_PHOTO_EDGE = 2048;
export const MAX_THUMBNAIL_EDGE = 480;
/** A phone's “50 megapixel” photo measures up to 8,192 × 6,144. */
export const MAX_PHOTO_PIXEL_COUNT = 8192 * 6144;
export const MAX_VIDEO_BYTE_COUNT = 1024 ** 3;
export const VIDEO_LOAD_TIMEOUT_MS = 20_000;
/** A recorder overshoots its limit by the data that it has buffered. */
const MAX_RECORDING_BYTE_COUNT = 1000 ** 3;
/** The platform's SHA-256 is far faster than JavaScript's, but needs the whole file in memory. */
export const MAX_NATIVE_DIGEST_BYTE_COUNT = 64 * 1024 ** 2;
/** Capture stops early enough for the database to keep saving text and signatures. */
export const RESERVED_BYTE_COUNT = 50 * 1024 ** 2;

/** A recording needs twice its size, because it is deleted only once its encrypted copy exists. */
export function getMaxRecordingByteCount(freeByteCount: number): number {
  const usableByteCount = Math.floor((freeByteCount - RESERVED_BYTE_COUNT / 2) / 2);
  return Math.min(MAX_RECORDING_BYTE_COUNT, usableByteCount);
}
