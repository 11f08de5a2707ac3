/** Writes a field and its value in the user's words. */
import { getLanguage, i18n, type TranslationKey } from '@/config/i18n';
import {
  getCatalogItem,
  getConditionName,
  getDefectName,
  getMaterialName,
  getRoomType,
} from '@/features/catalog';
import { type Condition, type FieldValues, findRecord, type Queries } from '@/services/database';
import { formatDateTime, formatLongDate, formatNumber } from '@/utils/format';

const OPTION_FIELDS = new Set([
  'category',
  'cleanliness',
  'heatingEnergy',
  'heatingMode',
  'hotWaterEnergy',
  'hotWaterMode',
  'kind',
  'language',
  'outcome',
  'role',
  'smokeDetectorStatus',
  'source',
  'status',
  'tariff',
  'type',
  'workingOrder',
]);

/** Fields that only the app reads. A list of an edit's content leaves them out. */
const INTERNAL_FIELDS = new Set([
  'accepted',
  'aiConfidence',
  'catalogKey',
  'category',
  'order',
  'source',
]);

export function translateIfKnown(key: string): string | undefined {
  return i18n.exists(key) ? (i18n.t(key as TranslationKey) as string) : undefined;
}

export function translateOption(value: unknown): string {
  return translateIfKnown(`sync.options.${value}`) ?? i18n.t('sync.options.other');
}

export function getFieldLabel(field: string): string {
  return translateIfKnown(`sync.fields.${field}`) ?? i18n.t('sync.values.detail');
}

async function describeReference(
  queries: Queries,
  field: string,
  id: string,
): Promise<string | undefined> {
  switch (field) {
    case 'propertyId':
      return (await findRecord(queries, 'property', id))?.addressLine1;
    case 'contactId':
      return (await findRecord(queries, 'contact', id))?.fullName;
    case 'roomId':
      return (await findRecord(queries, 'room', id))?.name;
    case 'itemId':
      return (await findRecord(queries, 'item', id))?.name;
    case 'representedPartyId': {
      const party = await findRecord(queries, 'report_party', id);
      return party && describeReference(queries, 'contactId', party.contactId);
    }
    case 'mediaId': {
      const photo = await findRecord(queries, 'media', id);
      return photo && i18n.t('sync.values.photo', { date: formatDateTime(photo.capturedAt) });
    }
  }
}

function describeText(field: string, text: string): string {
  const language = getLanguage();
  switch (field) {
    case 'condition':
      return getConditionName(text as Condition, language);
    case 'materials':
      return getMaterialName(text, language);
    case 'defects':
      return getDefectName(text, language);
    case 'roomType':
      return getRoomType(text).name[language];
    case 'catalogKey':
      return getCatalogItem(text)?.name[language] ?? text;
    case 'inspectedAt':
    case 'signedAt':
      return formatDateTime(text);
    case 'moveInReportDate':
      return formatLongDate(text);
    default:
      return OPTION_FIELDS.has(field) ? translateOption(text) : text;
  }
}

function isEmptyValue(value: unknown): boolean {
  return value === null || value === undefined || (value as { length?: number }).length === 0;
}

export async function describeValue(
  queries: Queries,
  field: string,
  value: unknown,
): Promise<string> {
  if (isEmptyValue(value)) return i18n.t('sync.values.empty');
  if (field === 'order') return i18n.t('sync.values.order');
  if (typeof value === 'boolean') return i18n.t(value ? 'sync.values.yes' : 'sync.values.no');
  if (typeof value === 'number') return formatNumber(value);
  if (field.endsWith('Id')) {
    return (
      (await describeReference(queries, field, String(value))) ?? i18n.t('sync.values.changed')
    );
  }
  if (typeof value === 'string') return describeText(field, value);
  if (!Array.isArray(value) || field.endsWith('Ids')) return i18n.t('sync.values.changed');
  if (field !== 'annotations') return value.map((entry) => describeText(field, entry)).join(', ');
  return value.map(({ shape, text }) => text || translateOption(shape)).join(', ');
}

export function listReadableFields(payload: FieldValues): string[] {
  return Object.keys(payload).filter(
    (field) => i18n.exists(`sync.fields.${field}`) && !INTERNAL_FIELDS.has(field),
  );
}

/** One line per field that holds something: "Description: Scratched". */
export async function describePayload(queries: Queries, payload: FieldValues): Promise<string[]> {
  const fields = listReadableFields(payload);
  const lines = [];
  for (const field of fields) {
    if (fields.length > 1 && (isEmptyValue(payload[field]) || payload[field] === false)) continue;
    const value = await describeValue(queries, field, payload[field]);
    lines.push(i18n.t('sync.values.line', { label: getFieldLabel(field), value }));
  }
  return lines;
}
