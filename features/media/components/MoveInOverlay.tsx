import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, Touchable, Typography } from '@/components/ui';

import { useFileUri } from '../hooks/useFileUri';
import { useMediaByIds } from '../hooks/useMedia';
import { FileImage } from './FileImage';

/** Shows a move-in photo through the viewfinder, so that the new photo has the same framing. */
export function MoveInOverlay({ mediaIds }: { mediaIds: string[] }) {
  const { t } = useTranslation();
  const photos = useMediaByIds(mediaIds).filter((media) => media.kind === 'photo');
  const [isVisible, setIsVisible] = useState(true);
  const [index, setIndex] = useState(0);
  const photo = photos[index];
  const fullSize = useFileUri(photo?.id);
  const thumbnail = useFileUri(photo?.thumbnailFileId);
  const uri = fullSize.uri ?? thumbnail.uri;
  if (!photo) return null;

  const label = thumbnail.isError && !uri ? 'overlayUnavailable' : 'overlay';
  return (
    <>
      {isVisible && uri && (
        <View testID="move-in-overlay" className="pointer-events-none absolute inset-0 opacity-40">
          <FileImage uri={uri} fit="contain" />
        </View>
      )}
      <View className="absolute bottom-3 flex-row items-center self-center rounded-full border border-border bg-black/75">
        <Touchable
          role="switch"
          aria-checked={isVisible}
          aria-label={t(`media.camera.${label}`)}
          onPress={() => setIsVisible(!isVisible)}
          className="min-h-11 flex-row items-center gap-2 px-4"
        >
          <Icon name={isVisible ? 'eye' : 'eye-off-outline'} size={20} color="content" />
          <Typography variant="label">
            {t(`media.camera.${label}`)}
            {photos.length > 1 && ` ${index + 1}/${photos.length}`}
          </Typography>
        </Touchable>
        {photos.length > 1 && (
          <IconButton
            variant="plain"
            icon="chevron-forward"
            label={t('media.camera.nextOverlay')}
            onPress={() => setIndex((index + 1) % photos.length)}
          />
        )}
      </View>
    </>
  );
}
