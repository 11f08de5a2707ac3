import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Typography } from '@/components/ui';
import { useRootNavigation } from '@/services/navigation';

export function SignHeader({ caption, title }: { caption: string; title: string }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Typography variant="metadata">{caption}</Typography>
        <Typography variant="tabTitle" numberOfLines={2}>
          {title}
        </Typography>
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
    </View>
  );
}
