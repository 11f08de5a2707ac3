import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form';
import { SearchChoices } from '@/components/SearchChoices';
import { Sheet } from '@/components/ui';

import { getPropertySearchText, useProperties } from '../hooks/useProperties';
import { usePropertyForm } from '../hooks/usePropertyForm';
import { describeProperty } from './describeProperty';
import { EssentialPropertyFields } from './PropertyFields';

type Props = { onPick: (propertyId: string) => void; onClose: () => void };

/** Picks a property or creates one. Mount it to open it. */
export function PropertyPickerSheet({ onPick, onClose }: Props) {
  const { t } = useTranslation();
  const properties = useProperties();
  const [newAddress, setNewAddress] = useState<string | null>(null);
  if (!properties) return null;
  if (newAddress !== null || properties.length === 0) {
    return <NewPropertySheet addressLine1={newAddress ?? ''} onPick={onPick} onClose={onClose} />;
  }
  return (
    <Sheet isOpen isTall title={t('properties.pick')} onClose={onClose}>
      <SearchChoices
        searchLabel={t('properties.search')}
        createLabel={t('properties.new')}
        rows={properties}
        getSearchText={getPropertySearchText}
        describeRow={describeProperty}
        onPick={(property) => onPick(property.id)}
        onCreate={setNewAddress}
      />
    </Sheet>
  );
}

function NewPropertySheet({ addressLine1, onPick, onClose }: Props & { addressLine1: string }) {
  const { t } = useTranslation();
  const { formProps, saveProperty } = usePropertyForm({ addressLine1 });
  return (
    <Formik
      {...formProps}
      onSubmit={async (values) => {
        const propertyId = await saveProperty(values);
        if (propertyId) onPick(propertyId);
      }}
    >
      <FormSheet title={t('properties.new')} onClose={onClose}>
        <EssentialPropertyFields />
      </FormSheet>
    </Formik>
  );
}
