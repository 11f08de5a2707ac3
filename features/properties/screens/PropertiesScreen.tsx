import { useTranslation } from 'react-i18next';

import { DirectoryScreen } from '@/components/DirectoryScreen';
import { usePullToRefresh } from '@/features/reports';
import { useRootNavigation } from '@/services/navigation';

import { describeProperty } from '../components/describeProperty';
import { PropertyDetail } from '../components/PropertyDetail';
import { getPropertySearchText, useProperties } from '../hooks/useProperties';

export function PropertiesScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <DirectoryScreen
      title={t('common.tabs.properties')}
      searchLabel={t('properties.search')}
      emptyState={{
        icon: 'business-outline',
        title: t('properties.emptyTitle'),
        message: t('properties.emptyMessage'),
      }}
      addAction={{ label: t('properties.new'), onPress: () => navigation.navigate('PropertyEdit') }}
      rows={useProperties()}
      pullToRefresh={usePullToRefresh()}
      getSearchText={getPropertySearchText}
      describeRow={describeProperty}
      onOpenRow={({ id }) => navigation.navigate('PropertyDetail', { propertyId: id })}
      renderDetail={(property) => <PropertyDetail variant="pane" property={property} />}
    />
  );
}
