import { useTranslation } from 'react-i18next';

import { type IconName, ListRow } from '@/components/ui';
import { useLanguage } from '@/hooks';
import type { Item } from '@/services/database';
import { joinDetails } from '@/utils/format';

import { ComparisonBadge } from './ComparisonBadge';
import { describeMoveInState } from './itemText';

const categoryIcons: Record<Item['category'], IconName> = {
  floor: 'grid-outline',
  walls: 'tablet-portrait-outline',
  ceiling: 'tablet-landscape-outline',
  equipment: 'construct-outline',
  furniture: 'cube-outline',
};

/** The compact form of a move-out item that needs no further description. */
export function SettledItemRow({ item, onPress }: { item: Item; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { moveIn, quantity } = item;
  const subtitle =
    moveIn && quantity !== moveIn.quantity && !item.isMissing
      ? joinDetails(
          t('inspection.moveIn.before', { text: moveIn.quantity }),
          t('inspection.moveIn.after', { text: quantity }),
        )
      : moveIn && describeMoveInState(moveIn, language);
  return (
    <ListRow
      icon={categoryIcons[item.category]}
      title={item.name}
      subtitle={subtitle ?? undefined}
      trailing={<ComparisonBadge item={item} />}
      onPress={onPress}
    />
  );
}
