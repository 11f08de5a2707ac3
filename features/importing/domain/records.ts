/** The fields that accepted proposals give a report. At move-out they are its move-in values. */
import { pick, pickBy } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import {
  classifyItemName,
  itemStateFields,
  listItemNames,
  listMissingSurfaces,
} from '@/features/catalog';
import { meterUnits, type NewItem } from '@/features/reports';
import type { Item, KeyEntry, MeterReading, MoveInState, Report } from '@/services/database';
import type {
  ProposedItem,
  ProposedKey,
  ProposedMeter,
} from '@/services/database/schema/importing';

type ReportType = Report['type'];

const unrecordedState: MoveInState = {
  condition: null,
  quantity: 1,
  description: '',
  materials: [],
  defects: [],
  cleanliness: null,
  workingOrder: null,
  mediaIds: [],
};

export function buildItem(item: ProposedItem, reportType: ReportType): NewItem {
  const state = pick(item, itemStateFields);
  const identity = {
    ...pick(item, ['name', 'catalogKey', 'category', 'quantity', 'materials']),
    source: 'import' as const,
    aiConfidence: item.confidence,
  };
  return reportType === 'move_out'
    ? { ...identity, moveIn: { ...state, mediaIds: [] } }
    : { ...identity, ...state };
}

/** The floor, walls and ceiling that an indoor room needs and that `items` lacks. */
export function buildMissingSurfaces(
  items: Pick<NewItem, 'category'>[],
  roomType: string,
  { type, language }: { type: ReportType; language: Language },
): NewItem[] {
  return listItemNames(listMissingSurfaces(roomType, items), language).map((name) => ({
    ...classifyItemName(name),
    moveIn: type === 'move_out' ? unrecordedState : null,
  }));
}

/** Nothing that the inspector entered is replaced. */
export function completeItem(existing: Item, item: ProposedItem, reportType: ReportType) {
  const values = pick(buildItem(item, reportType), [...itemStateFields, 'moveIn']);
  const isUntouched = existing.quantity === 1 && existing.condition === null;
  return {
    ...pickEmptyFields(existing, values),
    quantity: isUntouched ? item.quantity : undefined,
  };
}

/** An earlier reading is never today's reading, so a move-in takes only the meter's identity. */
export function buildMeterFields(
  meter: ProposedMeter,
  reportType: ReportType,
  existing?: MeterReading,
): Partial<MeterReading> {
  const values = {
    unit: meter.unit || meterUnits[meter.kind],
    meterNumber: meter.meterNumber,
    location: meter.location,
    status: meter.status === 'none' ? meter.status : null,
    ...(reportType === 'move_out' && {
      previousValue: meter.value,
      previousOffPeakValue: meter.offPeakValue,
    }),
  };
  const takesTariff = meter.offPeakValue !== null && !existing?.status;
  return {
    ...(existing ? pickEmptyFields(existing, values) : values),
    ...(takesTariff && { tariff: 'peak_off_peak' }),
  };
}

/** At move-out no key counts as returned until the inspector says so. */
export function buildKeyFields(
  key: ProposedKey,
  reportType: ReportType,
  existing?: KeyEntry,
): Partial<KeyEntry> {
  const counts =
    reportType === 'move_out' ? { count: 0, previousCount: key.count } : { count: key.count };
  const values = { purpose: key.purpose, ...counts };
  return existing ? pickEmptyFields(existing, values) : values;
}

function pickEmptyFields<Row extends object>(existing: Row, values: Partial<Row>): Partial<Row> {
  return pickBy(values, (_, field) => {
    const value = existing[field as keyof Row];
    return value === null || value === '' || (Array.isArray(value) && value.length === 0);
  });
}
