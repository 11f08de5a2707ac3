import type { metadataColumns } from './columns';
import { contacts, properties, roomTemplates } from './schema/directory';
import { issuedDocuments, payments, signatures, snapshots } from './schema/documents';
import { media } from './schema/media';
import { items, keyEntries, meterReadings, reportParties, reports, rooms } from './schema/reports';
import { memberships, teams } from './schema/teams';

const writableTables = {
  property: properties,
  contact: contacts,
  room_template: roomTemplates,
  report: reports,
  report_party: reportParties,
  room: rooms,
  item: items,
  media,
  meter_reading: meterReadings,
  key_entry: keyEntries,
  snapshot: snapshots,
  signature: signatures,
};

export const entityTables = {
  ...writableTables,
  team: teams,
  membership: memberships,
  payment: payments,
  issued_document: issuedDocuments,
};

type ServerOwnedField = keyof typeof metadataColumns | 'remoteKey';

export const serverOwnedFields: ServerOwnedField[] = [
  'id',
  'version',
  'deleted',
  'deletionId',
  'createdBy',
  'updatedAt',
  'remoteKey',
];

export type Entity = keyof typeof entityTables;
export type WritableEntity = keyof typeof writableTables;
export type EntityRow<Name extends Entity> = (typeof entityTables)[Name]['$inferSelect'];
export type EntityFields<Name extends WritableEntity> = Omit<
  (typeof entityTables)[Name]['$inferInsert'],
  ServerOwnedField
>;

export function isWritableEntity(name: string): name is WritableEntity {
  return name in writableTables;
}
