import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ProgressBar, Typography } from '@/components/ui';

import { useOfflineMedia } from '../hooks/useOfflineMedia';

/** Downloads the move-in photos, and says whether the visit can go ahead without a connection. */
export function OfflineMediaNotice({ mediaIds }: { mediaIds: string[] }) {
  const { t } = useTranslation();
  const { availableCount, totalCount, isInterrupted } = useOfflineMedia(mediaIds);
  if (totalCount === 0) return null;

  const isComplete = availableCount === totalCount;
  const message = isComplete
    ? t('media.offline.complete', { count: totalCount })
    : t(isInterrupted ? 'media.offline.interrupted' : 'media.offline.downloading', {
        availableCount,
        totalCount,
      });
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon
          name={isComplete ? 'checkmark-circle' : 'cloud-download-outline'}
          color={isComplete ? 'success' : 'accent'}
          size={18}
        />
        <Typography variant="metadata" className="flex-1">
          {message}
        </Typography>
      </View>
      {!isComplete && <ProgressBar label={message} fraction={availableCount / totalCount} />}
    </View>
  );
}
