import type { Contact, ReportParty } from '@/services/database';

export type PartyRole = ReportParty['role'];
export type PartyDraft = Pick<ReportParty, 'id' | 'contactId' | 'role' | 'representedPartyId'>;

export const contactRolesByPartyRole: Record<PartyRole, Contact['role']> = {
  tenant: 'tenant',
  landlord: 'landlord',
  representative: 'agent',
};

/** The party and the representatives who act for it. */
export function listPartyWithRepresentatives(parties: PartyDraft[], partyId: string): string[] {
  return parties
    .filter((party) => party.id === partyId || party.representedPartyId === partyId)
    .map((party) => party.id);
}

export function listUnrepresentedParties(parties: PartyDraft[]): PartyDraft[] {
  return parties.filter(
    (party) =>
      party.role !== 'representative' &&
      !parties.some((other) => other.representedPartyId === party.id),
  );
}

/**
 * The parties of an earlier report that a new one starts with. Tenants stay only from a move-in
 * to its move-out. Representatives differ between visits, so they never stay.
 */
export function suggestParties(previousParties: PartyDraft[], keepsTenants: boolean): PartyDraft[] {
  return previousParties.filter(
    ({ role }) => role === 'landlord' || (role === 'tenant' && keepsTenants),
  );
}
