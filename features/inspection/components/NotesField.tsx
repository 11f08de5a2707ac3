import { View } from 'react-native';

import { type AutosavedTextFieldProps, useAutosavedText } from '@/components/autosave';
import { TextField } from '@/components/ui';
import type { Language } from '@/config/i18n';
import { DictateTextButton } from '@/features/analysis';

type Props = Omit<AutosavedTextFieldProps, 'isRequired'> & { language: Language };

/** Free text that can also be dictated, in `language`. */
export function NotesField({ language, reference, storedValue, ...props }: Props) {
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
          <DictateTextButton language={language} onText={appendText} />
        </View>
      }
    />
  );
}
