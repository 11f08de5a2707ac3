import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Bytes } from '@/services/encryption';

/** Returns null, without reading, above `maxByteCount`. Deletes the picker's plaintext copy. */
export async function readPickedFile(
  asset: DocumentPickerAsset,
  maxByteCount: number,
): Promise<Bytes | null> {
  const file = new File(asset.uri);
  try {
    return file.size > maxByteCount ? null : await file.bytes();
  } finally {
    if (file.exists) file.delete();
  }
}
