import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCapturePhoto, useReportMedia } from '@/features/media';
import { useRecord, useWrite } from '@/hooks';
import type { Room } from '@/services/database';

import { enqueueRequest } from '../data/requests';
import { useDictationSheet } from '../hooks/useDictationSheet';
import { closeProposalSheet, openProposalSheet } from '../hooks/useProposalSheet';
import { DictationSheet } from './DictationSheet';
import { PhotoChoiceSheet } from './PhotoChoiceSheet';
import { ProposalSheet } from './ProposalSheet';

function AnalyzeButton({ room }: { room: Room }) {
  const { t } = useTranslation();
  const write = useWrite();
  const capturePhoto = useCapturePhoto();
  const [isChoosing, setIsChoosing] = useState(false);
  const photos = useReportMedia(room.reportId).filter(
    (media) => media.roomId === room.id && media.kind === 'photo',
  );

  async function analyzePhoto(mediaId: string) {
    setIsChoosing(false);
    const { isSaved } = await write((transaction) =>
      enqueueRequest(transaction, room.id, { mediaId }),
    );
    if (isSaved) openProposalSheet(room.id);
  }

  async function analyzeNewPhoto() {
    setIsChoosing(false);
    const mediaId = await capturePhoto({ reportId: room.reportId, roomId: room.id });
    if (mediaId) await analyzePhoto(mediaId);
  }

  return (
    <>
      <Button
        variant="outline"
        isCompact
        className="grow"
        icon="sparkles-outline"
        label={t('analysis.analyze')}
        accessibilityLabel={t('analysis.analyzePhoto')}
        onPress={photos.length > 0 ? () => setIsChoosing(true) : analyzeNewPhoto}
      />
      <PhotoChoiceSheet
        isOpen={isChoosing}
        photos={photos}
        onChoose={analyzePhoto}
        onCapture={analyzeNewPhoto}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

function DictateButton({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { dictation, isOpen, openSheet, closeSheet } = useDictationSheet();

  return (
    <>
      <Button
        variant="outline"
        isCompact
        className="grow"
        icon="mic-outline"
        label={t('analysis.dictate')}
        onPress={openSheet}
      />
      {isOpen && <DictationSheet room={room} dictation={dictation} onClose={closeSheet} />}
    </>
  );
}

/** The Analyse and Dictate buttons of a draft's room, with their sheets. */
export function AnalysisButtons({ roomId }: { roomId: string }) {
  const room = useRecord('room', roomId);
  const report = useRecord('report', room?.reportId);
  useEffect(() => closeProposalSheet, [roomId]);

  if (!room || report?.status !== 'draft') return null;
  return (
    <>
      <AnalyzeButton room={room} />
      <DictateButton key={room.id} room={room} />
      <ProposalSheet roomId={room.id} />
    </>
  );
}
