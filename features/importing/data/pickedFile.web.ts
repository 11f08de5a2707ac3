import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Bytes } from '@/services/encryption';

export async function readPickedFile(
  asset: DocumentPickerAsset,
  maxByteCount: number,
): Promise<Bytes | null> {
  URL.revokeObjectURL(asset.uri);
  const file = asset.file!;
  return file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer());
}
