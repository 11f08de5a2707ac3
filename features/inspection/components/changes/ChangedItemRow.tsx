import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable, Typography } from '@/components/ui';
import { useLanguage } from '@/hooks';
import type { Item } from '@/services/database';

import { ComparisonBadge } from '../room/ComparisonBadge';
import { describeItemState } from '../room/itemText';

export function ChangedItemRow({ item, onPress }: { item: Item; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Touchable onPress={onPress} className="gap-1 rounded-card border border-border bg-card p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Typography variant="cardTitle" className="shrink">
          {item.name}
        </Typography>
        <ComparisonBadge item={item} />
      </View>
      {item.moveIn && (
        <Typography variant="metadata">
          {t('inspection.moveIn.before', { text: describeItemState(item.moveIn, language) })}
        </Typography>
      )}
      {!item.isMissing && (
        <Typography variant="metadata" color="content">
          {t('inspection.moveIn.after', { text: describeItemState(item, language) })}
        </Typography>
      )}
    </Touchable>
  );
}
