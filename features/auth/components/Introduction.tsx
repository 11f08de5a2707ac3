import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile, PrimaryGradient, Typography } from '@/components/ui';

const benefits = [
  { name: 'offline', icon: 'cloud-offline-outline' },
  { name: 'compliant', icon: 'document-text-outline' },
  { name: 'archived', icon: 'shield-checkmark-outline' },
] as const;

export function Headline() {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <View className="mb-3 flex-row items-center gap-3">
        <View className="h-12 w-12 items-center justify-center overflow-hidden rounded-tile bg-primary">
          <PrimaryGradient />
          <Icon name="key" size={24} color="onPrimary" />
        </View>
        <Typography variant="screenTitle">{t('common.appName')}</Typography>
      </View>
      <Typography variant="display">{t('auth.headline')}</Typography>
      <Typography color="secondary">{t('auth.tagline')}</Typography>
    </View>
  );
}

export function Benefits() {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      {benefits.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <IconTile icon={icon} />
          <View className="flex-1">
            <Typography variant="cardTitle">{t(`auth.benefits.${name}.title`)}</Typography>
            <Typography variant="metadata">{t(`auth.benefits.${name}.message`)}</Typography>
          </View>
        </View>
      ))}
    </View>
  );
}
