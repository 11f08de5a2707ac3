import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '@/services/navigation';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

type Props = {
  title: string;
  subtitle?: string;
  /** `tab` has a large title and `pane` a normal one. Neither has a back button. */
  variant?: 'screen' | 'tab' | 'pane';
  onBack?: () => void;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, variant = 'screen', onBack, trailing }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {variant === 'screen' && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View className="flex-1">
        <Typography variant={variant === 'tab' ? 'tabTitle' : 'screenTitle'} numberOfLines={3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="metadata" numberOfLines={2}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
