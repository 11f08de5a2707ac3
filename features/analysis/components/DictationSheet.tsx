import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, Sheet, Typography } from '@/components/ui';
import { useIsOnline } from '@/features/sync';
import { useLiveQuery, useWrite } from '@/hooks';
import type { Room } from '@/services/database';

import { enqueueRequest, selectRoomItems } from '../data/requests';
import type { Dictation } from '../hooks/useDictation';
import { openProposalSheet } from '../hooks/useProposalSheet';
import { useSaveTranscript } from '../hooks/useSaveTranscript';
import { TranscriptInput } from './TranscriptInput';

type Props = { room: Room; dictation: Dictation; onClose: () => void };

export function DictationSheet({ room, dictation, onClose }: Props) {
  const { t } = useTranslation();
  const write = useWrite();
  const { saveRemark, saveDescription } = useSaveTranscript();
  const isOffline = !useIsOnline();
  const [isChoosingItem, setIsChoosingItem] = useState(false);
  const isSubmitting = useRef(false);
  const items = useLiveQuery(['dictationItems', room.id], (queries) =>
    selectRoomItems(queries, room.id),
  );
  const transcript = dictation.text.trim();

  async function submitTranscript(save: () => Promise<boolean>) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    dictation.abortListening();
    isSubmitting.current = await save();
    if (!isSubmitting.current) return;
    dictation.setText('');
    onClose();
  }

  async function requestProposals() {
    const { isSaved } = await write((transaction) =>
      enqueueRequest(transaction, room.id, { transcript }),
    );
    if (isSaved) openProposalSheet(room.id);
    return isSaved;
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('analysis.dictation.title')} subtitle={room.name}>
      <TranscriptInput dictation={dictation} example={t('analysis.dictation.example')} />
      <Button
        icon="sparkles-outline"
        label={t(isOffline ? 'analysis.dictation.proposeLater' : 'analysis.dictation.propose')}
        isDisabled={!transcript}
        onPress={() => submitTranscript(requestProposals)}
      />
      <Typography variant="label" color="secondary">
        {t(isOffline ? 'analysis.dictation.saveOffline' : 'analysis.dictation.save')}
      </Typography>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          isCompact
          className="grow"
          icon="chatbox-outline"
          label={t('analysis.dictation.asRemark')}
          isDisabled={!transcript}
          onPress={() => submitTranscript(() => saveRemark(room.id, transcript))}
        />
        <Button
          variant="outline"
          isCompact
          className="grow"
          trailingIcon={isChoosingItem ? 'chevron-up' : 'chevron-down'}
          label={t('analysis.dictation.asDescription')}
          isDisabled={!transcript || !items?.length}
          onPress={() => setIsChoosingItem(!isChoosingItem)}
        />
      </View>
      {isChoosingItem && (
        <View className="flex-row flex-wrap gap-x-2">
          {items?.map((item) => (
            <Chip
              key={item.id}
              role="button"
              label={item.name}
              isDisabled={!transcript}
              onPress={() => submitTranscript(() => saveDescription(item.id, transcript))}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
