import { View } from 'react-native';

import { type AutosavedTextFieldProps, useAutosavedText } from '@/components/autosave';
import { TextField } from '@/components/ui';
import { DictateTextButton } from '@/features/analysis';

type Props = Omit<AutosavedTextFieldProps, 'isRequired'>;

/** Free text that can also be dictated. */
export function NotesField({ reference, storedValue, ...props }: Props) {
  const fieldProps = useAutosavedText(reference, storedValue);
  const appendText = (text: string) =>
    fieldProps.onChangeText(`${fieldProps.value.trimEnd()} ${text}`.trimStart());
  return (
    <TextField
      multiline
      {...props}
      {...fieldProps}
      suffix={
        <View className="-mr-3 self-end">
          <DictateTextButton onText={appendText} />
        </View>
      }
    />
  );
}
