import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { CaptureError, type CaptureSource, parseExifTime } from '../domain/captures';
import { MAX_PHOTO_PIXEL_COUNT, MAX_VIDEO_BYTE_COUNT } from '../domain/limits';

/** The system picker needs no library permission. */
export async function pickFromLibrary(isSinglePhoto: boolean): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: isSinglePhoto ? ['images'] : ['images', 'videos'],
    allowsMultipleSelection: !isSinglePhoto,
    orderedSelection: true,
    exif: true,
    // iOS may keep only a preview on the device, and the original in iCloud.
    shouldDownloadFromNetwork: true,
  });
  return assets ?? [];
}

/** Throws `CaptureError` for an asset over the limits, before it is copied or decoded. */
export function convertAsset(asset: ImagePickerAsset): CaptureSource {
  const isVideo = asset.type === 'video';
  const isTooLarge = isVideo
    ? (asset.fileSize ?? 0) > MAX_VIDEO_BYTE_COUNT
    : asset.width * asset.height > MAX_PHOTO_PIXEL_COUNT;
  if (isTooLarge) throw new CaptureError('too_large');
  return {
    uri: asset.uri,
    origin: 'library',
    kind: isVideo ? 'video' : 'photo',
    mimeType: asset.mimeType ?? (isVideo ? 'video/mp4' : 'image/jpeg'),
    capturedAt:
      parseExifTime(asset.exif?.DateTimeOriginal) ??
      new Date(asset.file?.lastModified ?? Date.now()).toISOString(),
  };
}
