import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';

type Props = { isStorageFull?: boolean; onRetry: () => unknown };

export function MediaUnavailable({ isStorageFull = false, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 p-4">
      <EmptyState
        icon="cloud-offline-outline"
        title={t('media.viewer.unavailable.title')}
        message={t(
          isStorageFull ? 'media.captureErrors.storage_full' : 'media.viewer.unavailable.message',
        )}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </View>
  );
}
