import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Icon,
  type IconName,
  type Tone,
  toneStyles,
  Touchable,
  Typography,
} from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

import { getBadgeState } from '../domain/badgeState';
import { useSyncAnnouncements } from '../hooks/useSyncAnnouncements';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { badgeStyles } from './badgeStyles';

/** With `isCompact`, shows only the icon and the count, to leave room for a title. */
export function SyncBadge({ isCompact = false }: { isCompact?: boolean }) {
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
      className="min-h-11 shrink flex-row items-center rounded-full"
    >
      {isCompact ? (
        <CompactBadge count={count} {...badgeStyles[name]} />
      ) : (
        <Badge label={label} {...badgeStyles[name]} />
      )}
    </Touchable>
  );
}

function CompactBadge({ count, tone, icon }: { count: number; tone: Tone; icon: IconName }) {
  const { color, tint } = toneStyles[tone];
  return (
    <View
      aria-hidden
      className={`h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-[11px] ${tint}`}
    >
      <Icon name={icon} color={color} />
      {count > 0 && (
        <Typography variant="label" color={color} maxFontSizeMultiplier={1.2}>
          {count}
        </Typography>
      )}
    </View>
  );
}
