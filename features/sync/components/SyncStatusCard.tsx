import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, type IconName, IconTile, type Tone, Typography } from '@/components/ui';

import type { SyncSummary } from '../domain/badgeState';
import { useSyncActivity } from '../hooks/useSync';
import { badgeStyles } from './badgeStyles';
import { formatEditTime } from './formatEditTime';
import { PullProgressBar } from './PullProgressBar';

const statusStyles = {
  synced: badgeStyles.synced,
  sending: badgeStyles.pending,
  attention: { tone: 'warning', icon: 'alert-circle-outline' },
  offline: badgeStyles.offline,
  server: badgeStyles.paused,
  device: badgeStyles.failures,
  unauthorized: { tone: 'warning', icon: 'lock-closed-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function getStatusName(summary: SyncSummary): keyof typeof statusStyles {
  if (summary.failure) return summary.failure === 'epochChanged' ? 'server' : summary.failure;
  if (summary.conflictCount + summary.failureCount > 0) return 'attention';
  return summary.pendingCount > 0 || !summary.hasSynced ? 'sending' : 'synced';
}

export function SyncStatusCard({ summary }: { summary: SyncSummary }) {
  const { t } = useTranslation();
  const lastSyncedAt = useSyncActivity((activity) => activity.lastSyncedAt);
  const progress = useSyncActivity((activity) => activity.progress);
  const name = getStatusName(summary);
  return (
    <Card className="items-center gap-2 px-5 py-5">
      <IconTile isLarge {...statusStyles[name]} />
      <View aria-live="polite" className="gap-1">
        <Typography variant="section" className="text-center">
          {t(`sync.status.${name}.title`)}
        </Typography>
        <Typography color="secondary" className="text-center">
          {t(`sync.status.${name}.message`)}
        </Typography>
      </View>
      {lastSyncedAt ? (
        <Typography variant="metadata" className="text-center">
          {t('sync.detail.lastSync', { time: formatEditTime(lastSyncedAt) })}
        </Typography>
      ) : null}
      {progress && <PullProgressBar {...progress} />}
    </Card>
  );
}
