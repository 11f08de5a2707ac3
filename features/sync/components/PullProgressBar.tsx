import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Typography } from '@/components/ui';
import { formatNumber } from '@/utils/format';

import type { PullProgress } from '../engine/pull';

export function PullProgressBar({ pulledCount, totalCount }: PullProgress) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 self-stretch pt-3">
      <ProgressBar label={t('sync.firstSync.title')} fraction={pulledCount / totalCount} />
      <Typography variant="metadata" className="text-center">
        {t('sync.firstSync.progress', {
          pulled: formatNumber(pulledCount),
          total: formatNumber(totalCount),
        })}
      </Typography>
    </View>
  );
}
