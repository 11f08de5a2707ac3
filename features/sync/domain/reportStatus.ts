import type { ReportParty, Signature } from '@/services/database';

type Party = Pick<ReportParty, 'id' | 'role' | 'representedPartyId'>;

/** The fields of a report that only finalising, signing and reopening change. */
export const LIFECYCLE_FIELDS = ['status', 'snapshotId'];

export function isPaidStatus(status: unknown): boolean {
  return status === 'paid' || status === 'issued';
}

/** The parties who must sign: an agent signs for the party that it represents. */
export function listSigningParties<Entry extends Party>(parties: Entry[]): Entry[] {
  const agents = parties.filter((party) => party.role === 'representative');
  return parties.filter((party) => !agents.some((agent) => agent.representedPartyId === party.id));
}

/** The server derives the same status from the same signatures. A refusal is no signature. */
export function deriveStatus(
  parties: Party[],
  signatures: Pick<Signature, 'partyId' | 'outcome'>[],
): 'ready' | 'signed' {
  const signingParties = listSigningParties(parties);
  const hasSigned = (party: Party) =>
    signatures.some(({ partyId, outcome }) => partyId === party.id && outcome === 'signed');
  return signingParties.length > 0 && signingParties.every(hasSigned) ? 'signed' : 'ready';
}
