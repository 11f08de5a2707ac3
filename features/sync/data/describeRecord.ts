/** Names a record in the user's words, such as "Kitchen · Walls" at "14 rue des Lilas". */
import type { IconName } from '@/components/ui';
import { i18n } from '@/config/i18n';
import { getRoomIcon } from '@/features/catalog';
import {
  type FieldValues,
  findRecord,
  getParentReference,
  type Queries,
  type WritableEntity,
} from '@/services/database';
import { joinDetails } from '@/utils/format';

import { translateOption } from './describeValue';

export type RecordDescription = { title: string; subtitle: string; icon: IconName };

const entityIcons: Record<WritableEntity, IconName> = {
  property: 'business-outline',
  contact: 'person-outline',
  room_template: 'albums-outline',
  report: 'document-text-outline',
  report_party: 'people-outline',
  room: 'cube-outline',
  item: 'cube-outline',
  media: 'image-outline',
  meter_reading: 'speedometer-outline',
  key_entry: 'key-outline',
  snapshot: 'document-lock-outline',
  signature: 'create-outline',
};

async function getRecordName(
  queries: Queries,
  entity: WritableEntity,
  row: FieldValues,
): Promise<string> {
  const ownName = row.name ?? row.fullName ?? row.addressLine1 ?? row.label;
  if (ownName) return String(ownName);
  if (entity === 'report' && row.type) return translateOption(row.type);
  if (row.kind) return translateOption(row.kind);
  const contact = row.contactId
    ? await findRecord(queries, 'contact', String(row.contactId))
    : undefined;
  return joinDetails(
    i18n.t(`sync.entities.${entity}`),
    contact?.fullName ?? (row.signerName as string),
  );
}

/** `fallbackFields` stand in for a record that was never stored. */
export async function describeRecord(
  queries: Queries,
  entity: WritableEntity,
  id: string,
  fallbackFields: FieldValues = {},
): Promise<RecordDescription> {
  const row: FieldValues = (await findRecord(queries, entity, id)) ?? fallbackFields;
  const title = await getRecordName(queries, entity, row);
  const icon = entity === 'room' ? getRoomIcon(String(row.roomType)) : entityIcons[entity];
  const parent =
    getParentReference(entity, row) ??
    (row.reportId ? { entity: 'report' as const, id: String(row.reportId) } : undefined);
  if (!parent) return { title, subtitle: i18n.t(`sync.entities.${entity}`), icon };

  const owner = await describeRecord(queries, parent.entity, parent.id);
  if (parent.entity === 'property') return { title, subtitle: owner.title, icon };
  if (parent.entity === 'report') return { title, subtitle: owner.subtitle, icon };
  return {
    ...owner,
    title: joinDetails(owner.title, title),
    icon: entity === 'item' ? owner.icon : icon,
  };
}
