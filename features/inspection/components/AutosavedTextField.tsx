import { identity } from 'es-toolkit';

import { TextField, type TextFieldProps } from '@/components/ui';

import type { FieldReference } from '../data/saveTypedValue';
import { useAutosavedField } from '../hooks/useAutosavedField';

export const MAX_LINE_LENGTH = 200;

export type AutosavedTextFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  reference: FieldReference;
  storedValue: string;
  /** Blank text then saves the value that the field had before. */
  isRequired?: boolean;
};

export function AutosavedTextField({
  reference,
  storedValue,
  isRequired = false,
  error,
  ...props
}: AutosavedTextFieldProps) {
  const { fieldProps } = useAutosavedField<string>({
    reference,
    storedValue,
    formatValue: identity,
    parseText: (text, initialValue) => ({ value: isRequired ? text.trim() || initialValue : text }),
  });
  const lineProps = props.multiline ? {} : { maxLength: MAX_LINE_LENGTH };
  return <TextField {...lineProps} {...props} {...fieldProps} error={error} />;
}
