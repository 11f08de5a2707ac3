import { useTranslation } from 'react-i18next';

import { Button, IconButton, Sheet } from '@/components/ui';

import { useDictationSheet } from '../hooks/useDictationSheet';
import { TranscriptInput } from './TranscriptInput';

type Props = { onText: (text: string) => void };

/** Dictates free text for a field. It needs no connection. */
export function DictateTextButton({ onText }: Props) {
  const { t } = useTranslation();
  const { dictation, isOpen, openSheet, closeSheet } = useDictationSheet();

  function insertText() {
    onText(dictation.text.trim());
    dictation.setText('');
    closeSheet();
  }

  return (
    <>
      <IconButton
        variant="plain"
        icon="mic-outline"
        label={t('analysis.dictation.dictateText')}
        onPress={openSheet}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t('analysis.dictation.title')}>
        <TranscriptInput dictation={dictation} />
        <Button
          label={t('analysis.dictation.insert')}
          isDisabled={!dictation.text.trim()}
          onPress={insertText}
        />
      </Sheet>
    </>
  );
}
