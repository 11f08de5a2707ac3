import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { usePalette } from '@/context';
import type { PendingCapture } from '@/services/database/schema/files';

import { useFailedCaptureDialog } from '../hooks/useFailedCaptureDialog';

type Props = { capture: PendingCapture; className: string };

export function PendingCaptureTile({ capture, className }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const showFailure = useFailedCaptureDialog();
  const frame = `items-center justify-center rounded-input ${className}`;
  return capture.errorCode ? (
    <Touchable
      aria-label={t('media.capture.failed')}
      onPress={() => showFailure(capture)}
      className={`border border-danger bg-danger-tint ${frame}`}
    >
      <Icon name="alert-circle-outline" color="danger" />
    </Touchable>
  ) : (
    <View className={`bg-tint ${frame}`}>
      <ActivityIndicator aria-label={t('media.capture.processing')} color={palette.accent} />
    </View>
  );
}
