import { useState } from 'react';

import { useLanguage, useSaveForm } from '@/hooks';
import type { Property } from '@/services/database';

import {
  convertToPropertyFields,
  createPropertyFormValues,
  createPropertySchema,
  type PropertyFormValues,
} from '../domain/propertyForm';

/** Formik's configuration, and the function that saves its values. */
export function usePropertyForm(property: Partial<Property>) {
  const language = useLanguage();
  const saveForm = useSaveForm('property');
  const [initialValues] = useState(() => createPropertyFormValues(property, language));
  return {
    formProps: { initialValues, validationSchema: createPropertySchema(language) },
    saveProperty: (values: PropertyFormValues) =>
      saveForm({
        id: property.id,
        initialFields: convertToPropertyFields(initialValues, language),
        fields: convertToPropertyFields(values, language),
      }),
  };
}
