import { useState } from 'react';

import { useSaveForm } from '@/hooks';
import type { Contact } from '@/services/database';

import {
  type ContactFormValues,
  contactSchema,
  convertToContactFields,
  createContactFormValues,
} from '../domain/contactForm';

/** Formik's configuration, and the function that saves its values. */
export function useContactForm(contact: Partial<Contact>) {
  const saveForm = useSaveForm('contact');
  const [initialValues] = useState(() => createContactFormValues(contact));
  return {
    formProps: { initialValues, validationSchema: contactSchema },
    saveContact: (values: ContactFormValues) =>
      saveForm({
        id: contact.id,
        initialFields: convertToContactFields(initialValues),
        fields: convertToContactFields(values),
      }),
  };
}
