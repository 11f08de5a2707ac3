import { findCatalogItemByName } from '@/features/catalog';
import type { Item } from '@/services/database';
import type { AnalysisRequest, Proposal } from '@/services/database/schema/analysis';
import { normalizeSearchText } from '@/utils/search';

import { appendSentence } from './text';

type ItemChanges = Partial<Pick<Item, 'quantity' | 'condition' | 'description'>>;

export type UnansweredRequest = AnalysisRequest & {
  status: Exclude<AnalysisRequest['status'], 'answered'>;
};

export type ProposalReview = {
  request: AnalysisRequest;
  proposal: Proposal;
  /** The existing item that accepting completes, with the fields that change. */
  match: { item: Item; changes: ItemChanges } | null;
};

export function listPendingProposals(request: AnalysisRequest): Proposal[] {
  return request.proposals.filter((proposal) => proposal.status === 'pending');
}

export function isWaiting(request: AnalysisRequest): boolean {
  return request.status === 'queued' || request.status === 'deferred';
}

export function isUnanswered(request: AnalysisRequest): request is UnansweredRequest {
  return request.status !== 'answered';
}

export function isReviewed(request: AnalysisRequest): boolean {
  return request.status === 'answered' && listPendingProposals(request).length === 0;
}

function findMatchingItem(proposal: Proposal, candidates: Item[]): Item | undefined {
  const name = normalizeSearchText(proposal.name);
  const catalogKey = findCatalogItemByName(proposal.name)?.key;
  return (
    candidates.find((item) => normalizeSearchText(item.name) === name) ??
    candidates.find((item) => item.catalogKey === catalogKey)
  );
}

/** Keeps a word that is more precise than the item's name, such as "Mitigeur" for "Robinetterie". */
function describeProposal(proposal: Proposal, item: Item): string {
  const catalogNames = Object.values(findCatalogItemByName(proposal.name)?.name ?? {});
  const knownNames = [item.name, ...catalogNames].map(normalizeSearchText);
  return knownNames.includes(normalizeSearchText(proposal.name))
    ? proposal.description
    : appendSentence(proposal.name, proposal.description);
}

/** A photo shows only part of a room, and a dictated quantity of 1 is also the default. */
function replacesQuantity(request: AnalysisRequest, proposal: Proposal, item: Item): boolean {
  if (proposal.isQuantityEdited) return true;
  return proposal.quantity > (request.mediaId ? item.quantity : 1);
}

function computeChanges(request: AnalysisRequest, proposal: Proposal, item: Item): ItemChanges {
  const { quantity, condition } = proposal;
  const description = appendSentence(item.description, describeProposal(proposal, item));
  return {
    ...(replacesQuantity(request, proposal, item) && quantity !== item.quantity && { quantity }),
    ...(condition && condition !== item.condition && { condition }),
    ...(description !== item.description && { description }),
  };
}

/** Two proposals of one request are different things, so an item matches at most one of them. */
export function reviewProposals(request: AnalysisRequest, items: Item[]): ProposalReview[] {
  const matchedIds = new Set(request.proposals.map((proposal) => proposal.itemId));
  return listPendingProposals(request).map((proposal) => {
    const candidates = items.filter((item) => !matchedIds.has(item.id));
    const item = findMatchingItem(proposal, candidates);
    if (!item) return { request, proposal, match: null };
    matchedIds.add(item.id);
    return { request, proposal, match: { item, changes: computeChanges(request, proposal, item) } };
  });
}

export function getLikelihood(confidence: number): 'veryLikely' | 'likely' | 'uncertain' {
  if (confidence >= 0.8) return 'veryLikely';
  return confidence >= 0.55 ? 'likely' : 'uncertain';
}
