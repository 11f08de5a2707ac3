import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, showUndoToast } from '@/components/ui';
import { useWrite } from '@/hooks';
import type { Proposal } from '@/services/database/schema/analysis';
import { playSelectionHaptic } from '@/services/haptics';

import { acceptProposals, setProposalStatus, updateProposal } from '../data/reviewing';
import type { ProposalReview } from '../domain/proposals';
import { ProposalCard } from './ProposalCard';
import { ProposalEditor } from './ProposalEditor';

export function ProposalList({ reviews }: { reviews: ProposalReview[] }) {
  const { t } = useTranslation();
  const write = useWrite();
  const [editedId, setEditedId] = useState<string | null>(null);

  function acceptReviews(targets: ProposalReview[]) {
    playSelectionHaptic();
    return write((transaction) => acceptProposals(transaction, targets));
  }

  async function discardReviews(targets: ProposalReview[]) {
    const writeStatus = (status: 'pending' | 'discarded') =>
      write((transaction) => setProposalStatus(transaction, targets, status));
    const { isSaved } = await writeStatus('discarded');
    if (!isSaved) return;
    showUndoToast(t('analysis.discarded', { count: targets.length }), () => writeStatus('pending'));
  }

  function editProposal(review: ProposalReview, values: Partial<Proposal>) {
    return write((transaction) => updateProposal(transaction, review, values));
  }

  return (
    <>
      {reviews.map((review) =>
        review.proposal.id === editedId ? (
          <ProposalEditor
            key={review.proposal.id}
            proposal={review.proposal}
            onChange={(values) => editProposal(review, values)}
            onDone={() => setEditedId(null)}
          />
        ) : (
          <ProposalCard
            key={review.proposal.id}
            review={review}
            onAccept={() => acceptReviews([review])}
            onDiscard={() => discardReviews([review])}
            onEdit={() => setEditedId(review.proposal.id)}
            onConditionChange={(condition) => editProposal(review, { condition })}
          />
        ),
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          className="grow"
          label={t('analysis.discardAll')}
          onPress={() => discardReviews(reviews)}
        />
        <Button
          className="grow"
          label={t('analysis.acceptAll')}
          onPress={() => acceptReviews(reviews)}
        />
      </View>
    </>
  );
}
