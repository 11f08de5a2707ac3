import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { showToast } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { api } from '@/services/api';

import { readPickedImage } from './readPickedImage';

const MAX_LOGO_BYTE_COUNT = 2 * 1024 * 1024;

/** Lets the user pick an image, and uploads it. The server checks its type by content. */
export async function pickAndUploadLogo(): Promise<void> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    // iOS then converts HEIC to JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return;
  if ((asset.fileSize ?? 0) > MAX_LOGO_BYTE_COUNT) {
    return showToast({ tone: 'danger', message: i18n.t('auth.errors.logo_too_large') });
  }
  await api.put('/team/logo', await readPickedImage(asset), {
    headers: { 'Content-Type': asset.mimeType ?? 'image/jpeg' },
  });
}
