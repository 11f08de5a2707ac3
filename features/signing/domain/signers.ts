import { sortBy } from 'es-toolkit';

import { listSigningParties } from '@/features/sync';
import type { Signature } from '@/services/database';
import { joinDetails } from '@/utils/format';

import type { Snapshot, SnapshotParty } from './snapshot';

export type Signer = {
  party: SnapshotParty;
  /** The party that an agent signs for. */
  principal: SnapshotParty | undefined;
  /** In the snapshot's language. */
  capacityText: string;
  /** The signature, or else the latest refusal. */
  signature: Signature | undefined;
};

export function isOnTenantSide({ party, principal }: Signer): boolean {
  return (principal ?? party).role === 'tenant';
}

/** The parties that no agent represents, with the tenants and their agents first. */
export function listSigners(snapshot: Snapshot, signatures: Signature[]): Signer[] {
  const signers = listSigningParties(snapshot.parties).map((party) => {
    const ownSignatures = signatures.filter((signature) => signature.partyId === party.id);
    return {
      party,
      principal: snapshot.parties.find((other) => other.id === party.representedPartyId),
      capacityText: joinDetails(party.roleText, party.representationText),
      signature: ownSignatures.find(({ outcome }) => outcome === 'signed') ?? ownSignatures.at(-1),
    };
  });
  return sortBy(signers, [(signer) => !isOnTenantSide(signer)]);
}
