import { compact, groupBy, sortBy } from 'es-toolkit';

import { listSigningParties } from '@/features/sync';
import type { Signature } from '@/services/database';
import { joinDetails } from '@/utils/format';

import type { Snapshot, SnapshotParty } from './snapshot';

/** A person who signs once. An agent is one party for each party that it represents. */
export type Signer = {
  /** The first of `parties`. */
  party: SnapshotParty;
  parties: SnapshotParty[];
  /** The parties that an agent signs for. */
  principals: SnapshotParty[];
  /** The signature, or else the latest refusal. Undefined until all of `parties` have one. */
  signature: Signature | undefined;
};

export function isOnTenantSide({ party, principals }: Signer): boolean {
  return [party, ...principals].some(({ role }) => role === 'tenant');
}

/** In the snapshot's language. */
export function describeCapacity(party: SnapshotParty): string {
  return joinDetails(party.roleText, party.representationText);
}

function findSignature(parties: SnapshotParty[], signatures: Signature[]): Signature | undefined {
  const effectiveSignatures = parties.map((party) => {
    const ownSignatures = signatures.filter((signature) => signature.partyId === party.id);
    return ownSignatures.find(({ outcome }) => outcome === 'signed') ?? ownSignatures.at(-1);
  });
  if (effectiveSignatures.includes(undefined)) return undefined;
  return (
    effectiveSignatures.find((entry) => entry?.outcome === 'refused') ?? effectiveSignatures[0]
  );
}

/** The parties that no agent represents, with the tenants and their agents first. */
export function listSigners(snapshot: Snapshot, signatures: Signature[]): Signer[] {
  const findPrincipal = (party: SnapshotParty) =>
    snapshot.parties.find((other) => other.id === party.representedPartyId);
  // An agent of both sides signs once for each, since a reservation belongs to one side.
  const partiesBySigner = groupBy(listSigningParties(snapshot.parties), (party) =>
    party.role === 'representative' ? `${party.contactId}/${findPrincipal(party)?.role}` : party.id,
  );
  const signers = Object.values(partiesBySigner).map((parties) => ({
    party: parties[0]!,
    parties,
    principals: compact(parties.map(findPrincipal)),
    signature: findSignature(parties, signatures),
  }));
  return sortBy(signers, [(signer) => !isOnTenantSide(signer)]);
}
