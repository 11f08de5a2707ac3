import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, Typography } from '@/components/ui';
import { useMediaByIds } from '@/features/media';
import { useLanguage } from '@/hooks';
import type { Item, Media, MoveInState } from '@/services/database';
import { joinDetails } from '@/utils/format';

import { describeItem, type ItemState } from '../../domain/itemDescription';
import { LatestPhoto } from '../LatestPhoto';
import { appendQuantity, describeCondition } from './itemText';

const PHOTO_CLASSES = 'mb-1.5 aspect-[3/2] max-h-44 w-full';
const PLACEHOLDER_CLASSES = `items-center justify-center rounded-input ${PHOTO_CLASSES}`;

type Props = { item: Item; moveIn: MoveInState; media: Media[]; onOpenCamera?: () => void };

/** The move-in state and photo beside the current ones. */
export function StateComparison({ item, moveIn, media, onOpenCamera }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const moveInMedia = useMediaByIds(moveIn.mediaIds);
  const hasPhotos = media.length > 0 || moveIn.mediaIds.length > 0;
  const { name } = item;

  const describeState = (state: ItemState) =>
    appendQuantity(describeCondition(state, language), state.quantity);
  const renderPhoto = (photos: Media[], label: string, onAdd?: () => void): ReactNode => {
    if (!hasPhotos) return null;
    if (photos.length === 0) return <PhotoPlaceholder onAdd={onAdd} />;
    return <LatestPhoto media={photos} label={label} className={PHOTO_CLASSES} />;
  };

  return (
    <View className="flex-row gap-2 pb-1">
      <StateColumn
        photo={renderPhoto(moveInMedia, t('inspection.moveIn.photosOf', { name }))}
        title={joinDetails(t('reports.type.move_in'), describeState(moveIn))}
        text={describeItem(moveIn, language)}
      />
      <StateColumn
        photo={renderPhoto(media, t('inspection.photosOf', { name }), onOpenCamera)}
        title={joinDetails(
          t('reports.type.move_out'),
          item.isMissing ? t('inspection.comparison.missing') : describeState(item),
        )}
        text={item.isMissing ? item.description : describeItem(item, language)}
      />
    </View>
  );
}

function StateColumn({ photo, title, text }: { photo: ReactNode; title: string; text: string }) {
  return (
    <View className="flex-1">
      {photo}
      <Typography variant="label" color="secondary">
        {title}
      </Typography>
      {text !== '' && (
        <Typography variant="metadata" numberOfLines={3}>
          {text}
        </Typography>
      )}
    </View>
  );
}

function PhotoPlaceholder({ onAdd }: { onAdd?: () => void }) {
  const { t } = useTranslation();
  if (!onAdd) {
    return (
      <View className={`bg-tint ${PLACEHOLDER_CLASSES}`}>
        <Typography variant="metadata">{t('inspection.moveIn.noPhoto')}</Typography>
      </View>
    );
  }
  return (
    <Touchable
      onPress={onAdd}
      className={`gap-1 border border-dashed border-accent ${PLACEHOLDER_CLASSES}`}
    >
      <Icon name="camera-outline" size={24} />
      <Typography variant="label" color="accent" className="text-center">
        {t('inspection.moveIn.retakePhoto')}
      </Typography>
    </Touchable>
  );
}
