/** Each function does nothing when the request's report is no longer a draft. */
import { classifyItemName } from '@/features/catalog';
import { createRecord, type Transaction, updateRecord } from '@/services/database';
import type { Proposal } from '@/services/database/schema/analysis';

import { type ProposalReview, reviewProposals } from '../domain/proposals';
import { findRequest, selectRoomItems, updateRequest } from './requests';

export async function updateProposal(
  transaction: Transaction,
  target: ProposalReview,
  values: Partial<Proposal>,
): Promise<void> {
  const context = await findRequest(transaction, target.request.id);
  if (!context) return;
  const proposals = context.request.proposals.map((proposal) =>
    proposal.id === target.proposal.id ? { ...proposal, ...values } : proposal,
  );
  await updateRequest(transaction, target.request.id, { proposals });
}

/** Matches again inside the transaction, since the room may have changed since `target`. */
async function acceptProposal(transaction: Transaction, target: ProposalReview): Promise<void> {
  const context = await findRequest(transaction, target.request.id);
  if (!context) return;
  const roomItems = await selectRoomItems(transaction, context.room.id);
  const review = reviewProposals(context.request, roomItems).find(
    ({ proposal }) => proposal.id === target.proposal.id,
  );
  if (!review) return;

  const { proposal, match, request } = review;
  if (match) await updateRecord(transaction, 'item', match.item.id, match.changes);
  const itemId =
    match?.item.id ??
    (await createRecord(transaction, 'item', {
      ...classifyItemName(proposal.name),
      roomId: request.roomId,
      order: (roomItems.at(-1)?.order ?? 0) + 1,
      quantity: proposal.quantity,
      condition: proposal.condition,
      description: proposal.description,
      source: request.mediaId ? 'ai_photo' : 'ai_voice',
      aiConfidence: proposal.confidence,
    }));
  await updateProposal(transaction, review, { status: 'accepted', itemId });
}

export async function acceptProposals(
  transaction: Transaction,
  reviews: ProposalReview[],
): Promise<void> {
  for (const review of reviews) await acceptProposal(transaction, review);
}

export async function setProposalStatus(
  transaction: Transaction,
  reviews: ProposalReview[],
  status: 'pending' | 'discarded',
): Promise<void> {
  for (const review of reviews) await updateProposal(transaction, review, { status });
}
