import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/ui';
import { useFileUri } from '@/features/media';

/** The logo is shown on white in both themes, as it prints. */
export function TeamLogo({ fileId }: { fileId: string | null }) {
  const { t } = useTranslation();
  const { uri } = useFileUri(fileId);
  if (!uri) return <IconTile icon="briefcase-outline" isLarge />;
  return (
    <View className="h-[88px] w-[128px] rounded-sheet border border-border bg-paper p-2.5">
      <Image
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        accessible
        accessibilityLabel={t('team.company.logo')}
        style={{ flex: 1 }}
      />
    </View>
  );
}
