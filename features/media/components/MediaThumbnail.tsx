import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import type { Media } from '@/services/database';
import { formatClockTime } from '@/utils/format';

import { useFileUri } from '../hooks/useFileUri';
import { AnnotatedImage } from './AnnotatedImage';

type Props = {
  media: Media;
  /** Sets the size. */
  className?: string;
  label?: string;
  onPress?: () => unknown;
};

export const MediaThumbnail = memo(function MediaThumbnail({
  media,
  className = '',
  label,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { uri, isError } = useFileUri(media.thumbnailFileId);
  const placeholderIcon = media.kind === 'video' ? 'videocam-outline' : 'image-outline';
  const frameProps = {
    'aria-label': label ?? t(`media.kinds.${media.kind}`),
    'aria-busy': Boolean(media.thumbnailFileId) && !uri && !isError,
    className: `items-center justify-center overflow-hidden rounded-input bg-tint ${className}`,
  };
  const content = (
    <>
      {uri ? (
        <AnnotatedImage media={media} uri={uri} fit="cover" />
      ) : (
        <Icon name={isError ? 'cloud-offline-outline' : placeholderIcon} color="secondary" />
      )}
      {media.kind === 'video' && (
        <View className="absolute bottom-0.5 left-0.5 flex-row items-center gap-0.5 rounded-full bg-black/70 px-1 py-px">
          <Icon name="play" size={10} color="onPrimary" />
          <Typography variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {media.durationSeconds === null ? '' : formatClockTime(media.durationSeconds)}
          </Typography>
        </View>
      )}
    </>
  );
  return onPress ? (
    <Touchable {...frameProps} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View {...frameProps} accessible role="img">
      {content}
    </View>
  );
});
