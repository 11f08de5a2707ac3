import { useTranslation } from 'react-i18next';

import { Badge, type IconName, type Tone } from '@/components/ui';
import type { Item } from '@/services/database';

import { compareItem, type ItemComparison } from '../../domain/comparison';

const badgeStyles: Record<Exclude<ItemComparison, 'pending'>, { tone: Tone; icon?: IconName }> = {
  same: { tone: 'success', icon: 'checkmark' },
  missing: { tone: 'danger' },
  fewer: { tone: 'danger' },
  added: { tone: 'info', icon: 'add' },
  degraded: { tone: 'poor', icon: 'trending-down' },
  improved: { tone: 'info', icon: 'trending-up' },
  changed: { tone: 'warning' },
};

export function ComparisonBadge({ item }: { item: Item }) {
  const { t } = useTranslation();
  const comparison = compareItem(item);
  if (comparison === 'pending') return null;
  const label =
    comparison === 'fewer'
      ? t('inspection.comparison.fewer', { count: item.moveIn!.quantity - item.quantity })
      : t(`inspection.comparison.${comparison}`);
  return <Badge label={label} {...badgeStyles[comparison]} />;
}
