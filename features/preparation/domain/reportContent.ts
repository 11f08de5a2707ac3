import { pick } from 'es-toolkit';

import { meterUnits, type NewItem, type NewRoom, requiredMeterKinds } from '@/features/reports';
import type { Schemas } from '@/services/api';
import type { EntityFields } from '@/services/database';

type Snapshot = Schemas['ReportSnapshot'];
type SnapshotRoom = Snapshot['rooms'][number];
type SnapshotItem = SnapshotRoom['items'][number];

/** What a new report starts with. No item has a condition: the inspector sets each one. */
export type ReportContent = {
  rooms: NewRoom[];
  meters: Omit<EntityFields<'meter_reading'>, 'reportId'>[];
  keyEntries: Omit<EntityFields<'key_entry'>, 'reportId'>[];
};

export function createBlankContent(rooms: NewRoom[]): ReportContent {
  const meters = requiredMeterKinds.map((kind) => ({ kind, unit: meterUnits[kind] }));
  return { rooms, meters, keyEntries: [] };
}

function listMediaIds(room: SnapshotRoom, itemId: string | null): string[] {
  return room.media.filter((media) => media.itemId === itemId).map((media) => media.id);
}

function copyItem(item: SnapshotItem): NewItem {
  return pick(item, ['name', 'catalogKey', 'category', 'quantity', 'materials']);
}

function copyMeter(meter: Snapshot['meters'][number]) {
  return {
    ...pick(meter, ['kind', 'tariff', 'unit', 'meterNumber', 'location']),
    status: meter.status === 'none' ? meter.status : null,
  };
}

export function createMoveOutContent(moveIn: Snapshot): ReportContent {
  return {
    rooms: moveIn.rooms.map((room) => ({
      ...pick(room, ['name', 'roomType']),
      previousRoomId: room.id,
      moveInMediaIds: listMediaIds(room, null),
      items: room.items.map((item) => ({
        ...copyItem(item),
        previousItemId: item.id,
        moveIn: {
          ...pick(item, [
            'condition',
            'quantity',
            'description',
            'materials',
            'defects',
            'cleanliness',
            'workingOrder',
          ]),
          mediaIds: listMediaIds(room, item.id),
        },
      })),
    })),
    meters: moveIn.meters.map((meter) => ({
      ...copyMeter(meter),
      previousValue: meter.status === 'read' ? meter.value : null,
      previousOffPeakValue: meter.status === 'read' ? meter.offPeakValue : null,
    })),
    // No key counts as returned until the inspector says so.
    keyEntries: moveIn.keyEntries.map(({ label, purpose, count }) => ({
      label,
      purpose,
      count: 0,
      previousCount: count,
    })),
  };
}

export function createMoveInContent(moveOut: Snapshot): ReportContent {
  return {
    rooms: moveOut.rooms.map((room) => ({
      ...pick(room, ['name', 'roomType']),
      items: room.items
        .filter((item) => !item.isMissing)
        .map((item) => ({ ...copyItem(item), ...pick(item, ['description', 'defects']) })),
    })),
    meters: moveOut.meters.map(copyMeter),
    keyEntries: moveOut.keyEntries
      .filter(({ count }) => count > 0)
      .map((keyEntry) => pick(keyEntry, ['label', 'purpose', 'count'])),
  };
}
