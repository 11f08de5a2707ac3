import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/context';

import { Typography } from './Typography';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-24 flex-1 items-center justify-center gap-3 p-4">
      <ActivityIndicator aria-label={message ?? t('common.loading')} color={usePalette().accent} />
      {message ? (
        <Typography color="secondary" className="text-center">
          {message}
        </Typography>
      ) : null}
    </View>
  );
}
