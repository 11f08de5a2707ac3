import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export function readPickedImage(asset: ImagePickerAsset): Promise<ArrayBuffer> {
  return new File(asset.uri).arrayBuffer();
}
