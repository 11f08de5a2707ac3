import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, LoadingState } from '@/components/ui';
import type { Media } from '@/services/database';

import { useFileUri } from '../hooks/useFileUri';
import { AnnotatedImage } from './AnnotatedImage';
import { MediaUnavailable } from './MediaUnavailable';
import { ZoomableView } from './ZoomableView';

type Props = { media: Media; onSwipe: (step: 1 | -1) => void; onTap?: () => void };

/** Shows the thumbnail until the full photo is on the device. */
export function PhotoView({ media, onSwipe, onTap }: Props) {
  const { t } = useTranslation();
  const fullSize = useFileUri(media.id);
  const thumbnail = useFileUri(media.thumbnailFileId);
  const uri = fullSize.uri ?? thumbnail.uri;
  if (!uri) {
    return fullSize.isError ? <MediaUnavailable onRetry={fullSize.retry} /> : <LoadingState />;
  }
  return (
    <>
      <ZoomableView onSwipe={onSwipe} onTap={onTap}>
        <View accessible role="img" aria-label={t('media.kinds.photo')} className="flex-1">
          <AnnotatedImage media={media} uri={uri} fit="contain" />
        </View>
      </ZoomableView>
      {fullSize.isError && (
        <View className="p-4">
          <Banner icon="cloud-offline-outline" message={t('media.viewer.thumbnailOnly')} />
        </View>
      )}
    </>
  );
}
