import { TextField, type TextFieldProps } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/config/limits';

import type { FieldReference } from './saveTypedValue';
import { useAutosavedText } from './useAutosavedField';

export type AutosavedTextFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  reference: FieldReference;
  /** Pass a stored `null` as it is: it is the base that the server compares for conflicts. */
  storedValue: string | null;
  isRequired?: boolean;
};

export function AutosavedTextField({
  reference,
  storedValue,
  isRequired = false,
  ...props
}: AutosavedTextFieldProps) {
  const fieldProps = useAutosavedText(reference, storedValue, isRequired);
  const lineProps = props.multiline ? {} : { maxLength: MAX_NAME_LENGTH };
  return <TextField {...lineProps} {...props} {...fieldProps} />;
}
