import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, Typography } from '@/components/ui';
import { useLanguage } from '@/hooks';
import type { Item, MoveInState } from '@/services/database';

import { getMoveInValues, type ItemValues } from '../../domain/itemChanges';
import { useItemEdits } from '../../hooks/useItemEdits';
import { describeMoveInState } from './itemText';
import { MoveInPhotos } from './MoveInPhotos';

type Props = { item: Item; moveIn: MoveInState; isReadOnly: boolean };

export function MoveInCard({ item, moveIn, isReadOnly }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { applyWithUndo, updateItem } = useItemEdits(item.roomId);
  const missingValues: ItemValues = item.isMissing
    ? { isMissing: false }
    : { isMissing: true, condition: null };

  const copyMoveIn = () =>
    applyWithUndo(
      (storedItems) =>
        storedItems
          .filter(({ id }) => id === item.id)
          .map((storedItem) => ({ item: storedItem, values: getMoveInValues(moveIn) })),
      (count) => t('inspection.bulk.sameAsMoveIn.done', { count }),
    );

  return (
    <Card className="gap-2">
      <Typography>{describeMoveInState(moveIn, language)}</Typography>
      {moveIn.mediaIds.length > 0 && <MoveInPhotos mediaIds={moveIn.mediaIds} />}
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {!isReadOnly && moveIn.condition !== null && (
          <Chip
            role="button"
            icon="checkmark"
            label={t('inspection.moveIn.same')}
            onPress={copyMoveIn}
          />
        )}
        {(!isReadOnly || item.isMissing) && (
          <Chip
            icon="close-circle-outline"
            label={t('inspection.comparison.missing')}
            isChecked={item.isMissing}
            isDisabled={isReadOnly}
            onPress={() => updateItem(item.id, () => missingValues)}
          />
        )}
      </View>
    </Card>
  );
}
