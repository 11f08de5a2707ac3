import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';

const MAX_LABEL_LENGTH = 120;

type Props = { initialText: string; onFinish: (text: string) => void };

/** Closing the sheet keeps the text, which Undo can then remove. */
export function LabelSheet({ initialText, onFinish }: Props) {
  const { t } = useTranslation();
  // The sheet's content re-renders a frame late, so state could miss the last keystroke.
  const text = useRef(initialText);
  const finish = () => onFinish(text.current);
  return (
    <Sheet isOpen title={t('annotation.label.title')} onClose={finish}>
      <TextField
        autoFocus
        label={t('annotation.label.field')}
        placeholder={t('annotation.label.placeholder')}
        defaultValue={initialText}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onChangeText={(newText) => (text.current = newText)}
        onSubmitEditing={finish}
      />
      <Button label={t('common.done')} onPress={finish} />
    </Sheet>
  );
}
