import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';

import { isWaiting } from '../domain/proposals';
import { openProposalSheet } from '../hooks/useProposalSheet';
import { useRoomAnalysis } from '../hooks/useRoomAnalysis';
import { requestAppearances } from './RequestCard';

/** Tells that a room has results ready, waiting or failed, and opens them. */
export function AnalysisBanner({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const analysis = useRoomAnalysis(roomId);
  if (!analysis) return null;
  const { reviews, unansweredRequests } = analysis;
  const openSheet = () => openProposalSheet(roomId);

  if (reviews.length > 0) {
    return (
      <ListRow
        isSelected
        icon="sparkles"
        title={t('analysis.banner.ready')}
        subtitle={t('analysis.proposalsToReview', { count: reviews.length })}
        onPress={openSheet}
      />
    );
  }
  const request =
    unansweredRequests.find((request) => !isWaiting(request)) ?? unansweredRequests[0];
  if (!request) return null;
  const { icon, tone } = requestAppearances[request.status];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`analysis.request.${request.status}.title`)}
      subtitle={t(`analysis.request.${request.status}.hint`)}
      onPress={openSheet}
    />
  );
}
