import { object, string } from 'yup';

import { optionalEmailRule } from '@/features/auth';
import type { Contact, EntityFields } from '@/services/database';
import { cleanOptionalText, cleanText } from '@/utils/text';

import { normalizePhoneNumber } from './phoneNumber';

export function createContactFormValues(contact: Partial<Contact>) {
  return {
    fullName: contact.fullName ?? '',
    role: contact.role ?? 'tenant',
    isCompany: contact.isCompany ?? false,
    email: contact.email ?? '',
    phone: contact.phone ?? '',
    address: contact.address ?? '',
  };
}

export type ContactFormValues = ReturnType<typeof createContactFormValues>;

export const contactSchema = object({
  fullName: string().trim().required('common.validation.required'),
  email: optionalEmailRule,
  phone: string().test(
    'phone',
    'contacts.validation.phone',
    (text = '') => text.trim() === '' || normalizePhoneNumber(text) !== null,
  ),
});

export function convertToContactFields(values: ContactFormValues): EntityFields<'contact'> {
  return {
    ...values,
    fullName: cleanText(values.fullName),
    email: cleanOptionalText(values.email.toLowerCase()),
    phone: normalizePhoneNumber(values.phone),
    address: cleanOptionalText(values.address),
  };
}
