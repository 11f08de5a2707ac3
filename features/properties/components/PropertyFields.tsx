import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormCheckbox, FormChoiceField, FormTextField, useFieldOrder } from '@/components/form';
import { SectionHeader } from '@/components/ui';
import { properties } from '@/services/database';

import { propertyTypeIcons } from './describeProperty';

/** What a report needs to know of a property. */
export function EssentialPropertyFields() {
  const { t } = useTranslation();
  const getFieldProps = useFieldOrder([
    'addressLine1',
    'addressLine2',
    'postcode',
    'city',
    'roomCount',
    'surfaceM2',
    'floorNumber',
    'doorNumber',
  ]);
  const typeOptions = properties.type.enumValues.map((value) => ({
    value,
    label: t(`properties.type.${value}`),
    icon: propertyTypeIcons[value],
  }));
  return (
    <>
      <FormTextField
        {...getFieldProps('addressLine1')}
        label={t('properties.fields.address')}
        autoComplete="address-line1"
        autoCorrect={false}
      />
      <FormTextField
        {...getFieldProps('addressLine2')}
        label={t('properties.fields.addressLine2')}
        autoComplete="address-line2"
      />
      <View className="flex-row gap-3">
        <FormTextField
          {...getFieldProps('postcode')}
          className="flex-[2]"
          label={t('properties.fields.postcode')}
          inputMode="numeric"
          autoComplete="postal-code"
        />
        <FormTextField
          {...getFieldProps('city')}
          className="flex-[3]"
          label={t('properties.fields.city')}
          autoCapitalize="words"
          textContentType="addressCity"
        />
      </View>
      <FormChoiceField name="type" label={t('properties.fields.type')} options={typeOptions} />
      <View className="flex-row gap-3">
        <FormTextField
          {...getFieldProps('roomCount')}
          className="flex-1"
          label={t('properties.fields.roomCount')}
          inputMode="numeric"
        />
        <FormTextField
          {...getFieldProps('surfaceM2')}
          className="flex-1"
          label={t('properties.fields.surface')}
          inputMode="decimal"
          suffix={t('properties.surfaceUnit')}
        />
      </View>
      <View className="flex-row gap-3">
        <FormTextField
          {...getFieldProps('floorNumber')}
          className="flex-1"
          label={t('properties.fields.floorNumber')}
        />
        <FormTextField
          {...getFieldProps('doorNumber')}
          className="flex-1"
          label={t('properties.fields.doorNumber')}
        />
      </View>
      <FormCheckbox name="isFurnished" label={t('properties.fields.isFurnished')} />
    </>
  );
}

export function SupplyFields({ supply }: { supply: 'heating' | 'hotWater' }) {
  const { t } = useTranslation();
  const modes = properties.heatingMode.enumValues.map((value) => ({
    value,
    label: t(`properties.supplyMode.${value}`),
  }));
  const energies = properties.heatingEnergy.enumValues.map((value) => ({
    value,
    label: t(`properties.energy.${value}`),
  }));
  return (
    <>
      <SectionHeader title={t(`properties.fields.${supply}`)} />
      <FormChoiceField
        isOptional
        name={`${supply}Mode`}
        label={t('properties.fields.supplyMode')}
        options={modes}
      />
      <FormChoiceField
        isOptional
        name={`${supply}Energy`}
        label={t('properties.fields.energy')}
        options={energies}
      />
    </>
  );
}
