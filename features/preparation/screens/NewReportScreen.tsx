import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, LoadingState, Screen, ScreenHeader } from '@/components/ui';
import { useWorkspace } from '@/context';
import { describeProperty, PropertyPickerSheet } from '@/features/properties';
import { useTemplates } from '@/features/templates';
import { useLiveQuery, useRecord } from '@/hooks';
import type { ScreenProps } from '@/services/navigation';

import { NewReportForm } from '../components/NewReportForm';
import { readInspectorProfile } from '../data/inspectorProfile';
import { readPropertyHistory } from '../data/propertyHistory';

export function NewReportScreen({ route }: ScreenProps<'NewReport'>) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();

  const [propertyId, setPropertyId] = useState(route.params?.propertyId);
  const [isPickerOpen, setIsPickerOpen] = useState(propertyId === undefined);
  const property = useRecord('property', propertyId);
  const templates = useTemplates();
  const inspector = useLiveQuery(['inspectorProfile'], (queries) =>
    readInspectorProfile(queries, userId),
  );
  const history = useLiveQuery(['propertyHistory', propertyId], async (queries) =>
    propertyId ? readPropertyHistory(queries, propertyId) : null,
  );
  const openPicker = () => setIsPickerOpen(true);

  return (
    <>
      {property && history && templates && inspector !== undefined ? (
        <NewReportForm key={property.id} {...{ property, history, templates, inspector }}>
          <ListRow {...describeProperty(property)} onPress={openPicker} />
        </NewReportForm>
      ) : (
        <Screen width="form" header={<ScreenHeader title={t('reports.newReport')} />}>
          {property === null ? (
            <EmptyState
              icon="business-outline"
              title={t('preparation.propertyTitle')}
              message={t('preparation.propertyMessage')}
              action={{ label: t('properties.pick'), onPress: openPicker }}
            />
          ) : (
            <LoadingState />
          )}
        </Screen>
      )}
      {isPickerOpen && (
        <PropertyPickerSheet
          onClose={() => setIsPickerOpen(false)}
          onPick={(pickedId) => {
            setPropertyId(pickedId);
            setIsPickerOpen(false);
          }}
        />
      )}
    </>
  );
}
