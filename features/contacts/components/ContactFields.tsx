import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormCheckbox, FormChoiceField, FormTextField, useFieldOrder } from '@/components/form';
import { contacts } from '@/services/database';

import type { ContactFormValues } from '../domain/contactForm';

export function ContactFields({ isRoleFixed = false }: { isRoleFixed?: boolean }) {
  const { t } = useTranslation();
  const { role, isCompany } = useFormikContext<ContactFormValues>().values;
  const getFieldProps = useFieldOrder(['fullName', 'email', 'phone', 'address']);
  const roleOptions = contacts.role.enumValues.map((value) => ({
    value,
    label: t(`contacts.role.${value}`),
  }));
  const isAddressRequiredByLaw = role === 'landlord' || role === 'agent';
  return (
    <>
      {!isRoleFixed && (
        <FormChoiceField name="role" label={t('contacts.fields.role')} options={roleOptions} />
      )}
      <FormTextField
        {...getFieldProps('fullName')}
        label={t(isCompany ? 'contacts.fields.companyName' : 'contacts.fields.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormCheckbox name="isCompany" label={t('contacts.fields.isCompany')} />
      <FormTextField
        {...getFieldProps('email')}
        label={t('contacts.fields.email')}
        hint={t('contacts.fields.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <FormTextField
        {...getFieldProps('phone')}
        label={t('contacts.fields.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        {...getFieldProps('address')}
        multiline
        label={t(isCompany ? 'contacts.fields.registeredOffice' : 'contacts.fields.address')}
        hint={isAddressRequiredByLaw ? t('contacts.fields.addressHint') : undefined}
        autoComplete="street-address"
      />
    </>
  );
}
