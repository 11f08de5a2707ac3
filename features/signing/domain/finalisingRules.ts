/** Mirrors server/palier/documents/finalising.py. Both are tested against the same cases. */
import { listMissingSurfaces } from '@/features/catalog';

import type { Snapshot, SnapshotMeter, SnapshotParty, SnapshotRoom } from './snapshot';

type FinalisingIssueCode =
  | 'property_address_missing'
  | 'move_in_date_missing'
  | 'tenant_missing'
  | 'landlord_missing'
  | 'party_name_missing'
  | 'landlord_address_missing'
  | 'represented_party_missing'
  | 'agent_address_missing'
  | 'forwarding_address_missing'
  | 'room_missing'
  | 'floor_missing'
  | 'walls_missing'
  | 'ceiling_missing'
  | 'item_condition_missing'
  | 'meter_missing'
  | 'meter_reading_missing'
  | 'key_purpose_missing';

export type FinalisingIssue = {
  code: FinalisingIssueCode;
  /** The id of the party, room, item, meter or key entry, or the kind of an absent meter. */
  target: string | null;
};

const REQUIRED_METER_KINDS = ['electricity', 'gas', 'water_cold'] as const;

function isBlank(text: string | null): boolean {
  return !text?.trim();
}

function listIssueIf(
  isViolated: boolean,
  code: FinalisingIssueCode,
  target: string | null = null,
): FinalisingIssue[] {
  return isViolated ? [{ code, target }] : [];
}

function findPartyIssues(party: SnapshotParty, snapshot: Snapshot): FinalisingIssue[] {
  const isAgent = party.role === 'representative';
  const hasPrincipal = snapshot.parties.some(
    (other) => other.id === party.representedPartyId && other.role !== 'representative',
  );
  const lacksAddress = isBlank(party.address);
  const lacksForwardingAddress =
    party.role === 'tenant' &&
    snapshot.type === 'move_out' &&
    isBlank(party.forwardingAddress) &&
    !party.isForwardingAddressWithheld;
  return [
    ...listIssueIf(isBlank(party.fullName), 'party_name_missing', party.id),
    ...listIssueIf(party.role === 'landlord' && lacksAddress, 'landlord_address_missing', party.id),
    ...listIssueIf(isAgent && !hasPrincipal, 'represented_party_missing', party.id),
    ...listIssueIf(
      isAgent && lacksAddress && isBlank(snapshot.team.address),
      'agent_address_missing',
      party.id,
    ),
    ...listIssueIf(lacksForwardingAddress, 'forwarding_address_missing', party.id),
  ];
}

function findRoomIssues({ id, roomType, items }: SnapshotRoom): FinalisingIssue[] {
  return [
    ...listMissingSurfaces(roomType, items).map((surface): FinalisingIssue => ({
      code: `${surface}_missing`,
      target: id,
    })),
    ...items.flatMap((item) =>
      listIssueIf(item.condition === null && !item.isMissing, 'item_condition_missing', item.id),
    ),
  ];
}

function isMeterComplete(meter: SnapshotMeter): boolean {
  if (meter.status !== 'read') return meter.status !== null;
  return meter.value !== null && (meter.tariff === 'base' || meter.offPeakValue !== null);
}

export function findFinalisingIssues(snapshot: Snapshot): FinalisingIssue[] {
  const { property, parties, rooms, meters, keyEntries } = snapshot;
  const address = [property.addressLine1, property.postcode, property.city];
  const isMoveInKnown = snapshot.moveInReportDate !== null || snapshot.hasNoMoveInReport;
  return [
    ...listIssueIf(address.some(isBlank), 'property_address_missing'),
    ...listIssueIf(snapshot.type === 'move_out' && !isMoveInKnown, 'move_in_date_missing'),
    ...(['tenant', 'landlord'] as const).flatMap((role) =>
      listIssueIf(!parties.some((party) => party.role === role), `${role}_missing`),
    ),
    ...parties.flatMap((party) => findPartyIssues(party, snapshot)),
    ...listIssueIf(rooms.length === 0, 'room_missing'),
    ...rooms.flatMap(findRoomIssues),
    ...REQUIRED_METER_KINDS.flatMap((kind) =>
      listIssueIf(!meters.some((meter) => meter.kind === kind), 'meter_missing', kind),
    ),
    ...meters.flatMap((meter) =>
      listIssueIf(!isMeterComplete(meter), 'meter_reading_missing', meter.id),
    ),
    ...keyEntries.flatMap((key) =>
      listIssueIf(isBlank(key.purpose), 'key_purpose_missing', key.id),
    ),
  ];
}
