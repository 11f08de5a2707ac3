import type { ImagePickerAsset } from 'expo-image-picker';

export function readPickedImage(asset: ImagePickerAsset): Promise<ArrayBuffer> {
  return asset.file!.arrayBuffer();
}
