import { Formik } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormTextField, SAVED_STATUS } from '@/components/form';
import { MissingRecordScreen } from '@/components/ui';
import { useRecord } from '@/hooks';
import type { Property } from '@/services/database';
import type { ScreenProps } from '@/services/navigation';

import { EssentialPropertyFields, SupplyFields } from '../components/PropertyFields';
import { usePropertyForm } from '../hooks/usePropertyForm';

export function PropertyEditScreen({ route }: ScreenProps<'PropertyEdit'>) {
  const propertyId = route.params?.propertyId;
  const property = useRecord('property', propertyId);
  if (propertyId && !property) return <MissingRecordScreen record={property} />;
  return <PropertyForm property={property ?? {}} />;
}

function PropertyForm({ property }: { property: Partial<Property> }) {
  const { t } = useTranslation();
  const { formProps, saveProperty } = usePropertyForm(property);
  return (
    <Formik
      {...formProps}
      onSubmit={async (values, { setStatus }) => {
        if (await saveProperty(values)) setStatus(SAVED_STATUS);
      }}
    >
      <FormScreen title={t(property.id ? 'properties.edit' : 'properties.new')}>
        <EssentialPropertyFields />
        <SupplyFields supply="heating" />
        <SupplyFields supply="hotWater" />
        <FormTextField
          name="notes"
          multiline
          label={t('properties.fields.notes')}
          hint={t('properties.fields.notesHint')}
        />
      </FormScreen>
    </Formik>
  );
}
