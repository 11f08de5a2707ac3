import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui';
import type { TranslationKey } from '@/config/i18n';

type Props = Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> & { name: string };

/** Yup messages are translation keys. The error shows after the field loses focus. */
export function FormTextField({ name, ...props }: Props) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<string>(name);
  return (
    <TextField
      value={value}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      error={touched && error ? t(error as TranslationKey) : undefined}
      {...props}
    />
  );
}
