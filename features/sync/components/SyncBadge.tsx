import { useTranslation } from 'react-i18next';

import { Badge, Touchable } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import { getBadgeState } from '../domain/badgeState';
import { useSyncAnnouncements } from '../hooks/useSyncAnnouncements';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { badgeStyles } from './badgeStyles';

export function SyncBadge() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSyncSummary();
  useSyncAnnouncements();
  if (!summary) return null;
  const { name, count = 0 } = getBadgeState(summary);
  const label = t(`sync.badge.${name}`, { count });
  return (
    <Touchable
      aria-label={t('sync.badge.label', { state: label })}
      onPress={() => navigation.navigate('SyncDetail')}
      className="min-h-11 max-w-[180px] shrink flex-row items-center"
    >
      <Badge label={label} {...badgeStyles[name]} />
    </Touchable>
  );
}
