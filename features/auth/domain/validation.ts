import { string } from 'yup';

export const CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;

/** Accepts accented domains, unlike Yup's `email`. Refuses a comma typed for a full stop. */
const EMAIL_PATTERN = /^[^\s@,;:<>()]+@[^\s@,;:<>().]+(\.[^\s@,;:<>().]+)+$/;

/** The server applies the full rules. This catches typing mistakes, also offline. */
export const optionalEmailRule = string()
  .trim()
  .matches(EMAIL_PATTERN, { message: 'common.validation.email', excludeEmptyString: true });

export const emailRule = optionalEmailRule.required('common.validation.required');

export const passwordRule = string().required('common.validation.required');

export const newPasswordRule = string().test(
  'length',
  'auth.password.tooShort',
  (value = '') => [...value].length >= MIN_PASSWORD_LENGTH,
);

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** A pasted code may come with spaces or with the rest of the mail's subject. */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
