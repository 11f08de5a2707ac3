import { union } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card, Chip, IconButton, type Tone, Touchable, Typography } from '@/components/ui';
import { getDefectName } from '@/features/catalog';
import { useLanguage } from '@/hooks';
import type { Item, Media } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { compareItem } from '../../domain/comparison';
import { isItemAnswered } from '../../domain/itemChanges';
import { describeItem } from '../../domain/itemDescription';
import { getItemOptions, lacksDefectDescription } from '../../domain/itemOptions';
import { useItemEdits } from '../../hooks/useItemEdits';
import { LatestPhoto } from '../LatestPhoto';
import { ComparisonBadge } from './ComparisonBadge';
import { ItemConditionPicker } from './ItemConditionPicker';
import { describeMoveInState, getItemTitle } from './itemText';
import { SettledItemRow } from './SettledItemRow';
import { StateComparison } from './StateComparison';

const NO_MEDIA: Media[] = [];

type Props = {
  reportId: string;
  item: Item;
  media?: Media[];
  /** The report is a move-out that has a move-in to compare with. */
  hasBaseline: boolean;
  isReadOnly: boolean;
  isHighlighted: boolean;
  onOpen: (itemId: string) => void;
};

/** Every prop keeps its identity while the item is unchanged, so a tap re-renders one row. */
export const ItemRow = memo(function ItemRow({
  reportId,
  item,
  media = NO_MEDIA,
  hasBaseline,
  isReadOnly,
  isHighlighted,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useRootNavigation();
  const { id: itemId, roomId, name, moveIn } = item;
  const comparison = hasBaseline ? compareItem(item) : null;

  const isSettled = comparison === 'same' || comparison === 'fewer' || comparison === 'missing';
  if (isSettled && media.length === 0) {
    return <SettledItemRow item={item} onPress={() => onOpen(itemId)} />;
  }

  const hasComparisonPhotos = media.length > 0 || Boolean(moveIn?.mediaIds.length);
  const isCompared = moveIn !== null && (comparison !== 'pending' || hasComparisonPhotos);
  const summary = moveIn
    ? describeMoveInState(moveIn, language)
    : describeItem(item, language) || (isReadOnly ? '' : t('inspection.item.addDescription'));
  const idleTone: Tone = comparison === 'degraded' ? 'poor' : 'neutral';
  const openCamera = () =>
    navigation.navigate('Camera', {
      reportId,
      roomId,
      itemId,
      overlayMediaIds: moveIn?.mediaIds,
      isSingleShot: true,
    });

  return (
    <Card
      role="group"
      aria-label={name}
      borderTone={isHighlighted && !isItemAnswered(item) ? 'accent' : idleTone}
      className="gap-1.5 pt-1.5"
    >
      <View className={`flex-row items-center ${isReadOnly ? 'gap-2' : '-mr-2 gap-1'}`}>
        <Touchable
          accessibilityHint={t('inspection.item.openHint')}
          onPress={() => onOpen(itemId)}
          className="min-h-11 flex-1 justify-center"
        >
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
            <Typography variant="cardTitle" className="shrink">
              {getItemTitle(item)}
            </Typography>
            {comparison && <ComparisonBadge item={item} />}
          </View>
          {!isCompared && summary !== '' && (
            <Typography variant="metadata" numberOfLines={2}>
              {summary}
            </Typography>
          )}
        </Touchable>
        {!isCompared && (
          <LatestPhoto
            media={media}
            label={t('inspection.photosOf', { name })}
            className="h-11 w-11"
          />
        )}
        {!isReadOnly && (
          <IconButton
            variant="plain"
            icon="camera-outline"
            label={t('inspection.takePhotoOf', { name })}
            onPress={openCamera}
          />
        )}
      </View>
      {isCompared && (
        <StateComparison
          item={item}
          moveIn={moveIn}
          media={media}
          onOpenCamera={isReadOnly ? undefined : openCamera}
        />
      )}
      <ItemConditionPicker item={item} isReadOnly={isReadOnly} />
      {!isReadOnly && lacksDefectDescription(item) && <DefectSuggestions item={item} />}
    </Card>
  );
});

/** Names the defect in one tap, without opening the item's sheet. */
function DefectSuggestions({ item }: { item: Item }) {
  const language = useLanguage();
  const { updateItem } = useItemEdits(item.roomId);
  const defects = getItemOptions(item).defects.filter((key) => !item.defects.includes(key));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-3 -mb-1.5"
      contentContainerClassName="gap-2 px-3"
    >
      {defects.map((key) => (
        <Chip
          key={key}
          role="button"
          label={getDefectName(key, language)}
          onPress={() =>
            updateItem(item.id, (stored) => ({ defects: union(stored.defects, [key]) }))
          }
        />
      ))}
    </ScrollView>
  );
}
