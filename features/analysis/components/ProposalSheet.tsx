import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';

import { closeProposalSheet, useProposalSheet } from '../hooks/useProposalSheet';
import { useRoomAnalysis } from '../hooks/useRoomAnalysis';
import { ProposalList } from './ProposalList';
import { RequestCard } from './RequestCard';
import { RequestSource } from './RequestSource';

export function ProposalSheet({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const isOpen = useProposalSheet((state) => state.roomId === roomId);
  const { reviews = [], unansweredRequests = [] } = useRoomAnalysis(roomId) ?? {};
  const firstRequest = reviews[0]?.request ?? unansweredRequests[0];
  const hasContent = Boolean(firstRequest);

  // The sheet opens just before its new request is read, so only a loss of content closes it.
  const hadContent = useRef(false);
  useEffect(() => {
    if (hadContent.current && !hasContent) closeProposalSheet();
    hadContent.current = hasContent;
  }, [hasContent]);

  if (!firstRequest) return null;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeProposalSheet}
      leading={<RequestSource request={firstRequest} />}
      title={
        reviews.length > 0 ? t('analysis.title', { count: reviews.length }) : t('analysis.analysis')
      }
      subtitle={t('analysis.subtitle')}
    >
      {unansweredRequests.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
      {reviews.length > 0 && <ProposalList reviews={reviews} />}
    </Sheet>
  );
}
