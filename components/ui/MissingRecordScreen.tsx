import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '@/services/navigation';

import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';
import { Screen } from './Screen';

/** Stands in for a screen whose record is loading (`undefined`) or absent (`null`). */
export function MissingRecordScreen({ record }: { record: null | undefined }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      {record === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="help-outline"
          title={t('common.notFound.title')}
          message={t('common.notFound.message')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
