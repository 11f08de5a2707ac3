import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import type { CaptureTarget } from '../domain/captures';
import { useTargetMedia } from '../hooks/useMedia';
import { MediaThumbnail } from './MediaThumbnail';
import { PendingCaptureTile } from './PendingCaptureTile';

const MAX_TILE_COUNT = 3;
const TILE_CLASSES = 'h-16 max-w-[23.5%] flex-1 sm:max-w-[96px]';

type Props = Omit<CaptureTarget, 'meterId'> & { overlayMediaIds?: string[]; isReadOnly?: boolean };

/** The latest media of a room or an item. The camera tile stays in view however many there are. */
export const MediaStrip = memo(function MediaStrip({
  overlayMediaIds,
  isReadOnly = false,
  ...target
}: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { saved, pending } = useTargetMedia(target);
  const pendingCapture = pending.find((capture) => capture.errorCode) ?? pending[0];
  const slotCount = pendingCapture ? MAX_TILE_COUNT - 1 : MAX_TILE_COUNT;
  const hiddenCount = saved.length > slotCount ? saved.length - slotCount + 1 : 0;
  const mediaIds = saved.map((media) => media.id);

  return (
    <View className="flex-row gap-2">
      {hiddenCount > 0 && (
        <Touchable
          aria-label={t('media.strip.showAll', { count: saved.length })}
          onPress={() => navigation.navigate('Gallery', target)}
          className={`items-center justify-center rounded-input bg-tint ${TILE_CLASSES}`}
        >
          <Typography variant="cardTitle" color="accent">{`+${hiddenCount}`}</Typography>
        </Touchable>
      )}
      {saved.slice(hiddenCount).map((media, index) => (
        <MediaThumbnail
          key={media.id}
          media={media}
          label={t(`media.numbered.${media.kind}`, { number: hiddenCount + index + 1 })}
          className={TILE_CLASSES}
          onPress={() => navigation.navigate('MediaViewer', { mediaIds, initialMediaId: media.id })}
        />
      ))}
      {pendingCapture && <PendingCaptureTile capture={pendingCapture} className={TILE_CLASSES} />}
      {!isReadOnly && (
        <Touchable
          aria-label={t('media.strip.addPhoto')}
          onPress={() => navigation.navigate('Camera', { ...target, overlayMediaIds })}
          className={`items-center justify-center rounded-input border border-dashed border-accent bg-card ${TILE_CLASSES}`}
        >
          <Icon name="camera-outline" size={24} />
        </Touchable>
      )}
    </View>
  );
});
