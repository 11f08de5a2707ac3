import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from './IconTile';
import { Typography } from './Typography';

export function NoResults({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="items-center gap-2 px-4 py-8">
      <IconTile icon="search" />
      <Typography variant="cardTitle">{t('common.noResults.title')}</Typography>
      <Typography color="secondary" className="text-center">
        {message ?? t('common.noResults.message')}
      </Typography>
    </View>
  );
}
