import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView } from 'react-native';

import { Button, EmptyState } from '@/components/ui';

type Props = { reason: 'denied' | 'failed'; onRetry: () => unknown; onImport: () => unknown };

export function CameraUnavailable({ reason, onRetry, onImport }: Props) {
  const { t } = useTranslation();
  const isDeniedInBrowser = reason === 'denied' && Platform.OS === 'web';
  const action =
    reason === 'denied' && !isDeniedInBrowser
      ? { label: t('media.camera.openSettings'), onPress: () => Linking.openSettings() }
      : { label: t('common.retry'), onPress: onRetry };
  return (
    <ScrollView contentContainerClassName="grow p-4">
      <EmptyState
        icon="camera-outline"
        title={t(`media.camera.${reason}.title`)}
        message={t(
          isDeniedInBrowser
            ? 'media.camera.denied.browserMessage'
            : `media.camera.${reason}.message`,
        )}
        action={action}
      >
        <Button
          variant="text"
          icon="images-outline"
          label={t('media.camera.import')}
          onPress={onImport}
        />
      </EmptyState>
    </ScrollView>
  );
}
