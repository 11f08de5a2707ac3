import { sha256 } from '@noble/hashes/sha2.js';
import { asyncLoop, bytesToHex } from '@noble/hashes/utils.js';

import type { ChunkSource } from '@/services/storage';

const SLICE_BYTE_COUNT = 32 * 1024;
/** Hashing runs on the JavaScript thread, which must also handle touches. */
const YIELD_INTERVAL_MS = 30;

/** Returns the SHA-256 of `source` in lower-case hexadecimal, with one chunk in memory. */
export async function computeDigestIncrementally(source: ChunkSource): Promise<string> {
  const hash = sha256.create();
  for (let chunkIndex = 0; chunkIndex < source.chunkCount; chunkIndex += 1) {
    const chunk = await source.readChunk(chunkIndex);
    const sliceCount = Math.ceil(chunk.length / SLICE_BYTE_COUNT);
    await asyncLoop(sliceCount, YIELD_INTERVAL_MS, (index) => {
      hash.update(chunk.subarray(index * SLICE_BYTE_COUNT, (index + 1) * SLICE_BYTE_COUNT));
    });
  }
  return bytesToHex(hash.digest());
}
