import type { PartyWithContact } from '@/features/parties';

import { getDocumentLabels, type SnapshotParty, type SnapshotSource } from './snapshot';

function describeRepresentation({ party }: PartyWithContact, source: SnapshotSource): string {
  const { represents, representedBy } = getDocumentLabels(source.report.language).value;
  const isAgent = party.role === 'representative';
  const names = source.parties
    .filter(({ party: other }) =>
      isAgent
        ? other.id === party.representedPartyId
        : other.role === 'representative' && other.representedPartyId === party.id,
    )
    .map(({ contact }) => contact?.fullName ?? '');
  if (names.length === 0) return '';
  // A replacer function keeps a `$` in a name literal.
  return (isAgent ? represents : representedBy).replace('{name}', () => names.join(', '));
}

export function buildParties(source: SnapshotSource): SnapshotParty[] {
  const labels = getDocumentLabels(source.report.language);
  return source.parties.map((row) => {
    const { party, contact } = row;
    const isAgent = party.role === 'representative';
    const isLeaving = party.role === 'tenant' && source.report.type === 'move_out';
    const isWithheld = isLeaving && party.isForwardingAddressWithheld;
    const forwardingAddress = (isLeaving && !isWithheld && party.forwardingAddress?.trim()) || null;
    return {
      id: party.id,
      contactId: party.contactId,
      role: party.role,
      roleText: labels.role[party.role],
      fullName: contact?.fullName ?? '',
      isCompany: contact?.isCompany ?? false,
      address: contact?.address?.trim() || (isAgent && source.team?.address) || null,
      email: contact?.email || null,
      phone: contact?.phone || null,
      representedPartyId: isAgent ? party.representedPartyId : null,
      representationText: describeRepresentation(row, source),
      forwardingAddress,
      isForwardingAddressWithheld: isWithheld,
      forwardingAddressText: isWithheld ? labels.value.addressWithheld : (forwardingAddress ?? ''),
    };
  });
}
