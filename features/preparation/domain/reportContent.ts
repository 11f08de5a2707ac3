import { pick } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import {
  itemStateFields,
  translateItemName,
  translateKey,
  translateRoomName,
} from '@/features/catalog';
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

function copyRoom(room: SnapshotRoom, language: Language) {
  return { name: translateRoomName(room, language), roomType: room.roomType };
}

function copyItem(item: SnapshotItem, language: Language): NewItem {
  return {
    ...pick(item, ['catalogKey', 'category', 'quantity', 'materials']),
    name: translateItemName(item, language),
  };
}

function copyMeter(meter: Snapshot['meters'][number]) {
  return {
    ...pick(meter, ['kind', 'tariff', 'unit', 'meterNumber', 'location']),
    status: meter.status === 'none' ? meter.status : null,
  };
}

export function createMoveOutContent(moveIn: Snapshot, language: Language): ReportContent {
  return {
    rooms: moveIn.rooms.map((room) => ({
      ...copyRoom(room, language),
      previousRoomId: room.id,
      moveInMediaIds: listMediaIds(room, null),
      items: room.items.map((item) => ({
        ...copyItem(item, language),
        previousItemId: item.id,
        moveIn: {
          ...pick(item, itemStateFields),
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
    keyEntries: moveIn.keyEntries.map((keyEntry) => ({
      ...translateKey(keyEntry, language),
      count: 0,
      previousCount: keyEntry.count,
    })),
  };
}

export function createMoveInContent(moveOut: Snapshot, language: Language): ReportContent {
  return {
    rooms: moveOut.rooms.map((room) => ({
      ...copyRoom(room, language),
      items: room.items
        .filter((item) => !item.isMissing)
        .map((item) => ({
          ...copyItem(item, language),
          ...pick(item, ['description', 'defects']),
        })),
    })),
    meters: moveOut.meters.map(copyMeter),
    keyEntries: moveOut.keyEntries
      .filter(({ count }) => count > 0)
      .map((keyEntry) => ({ ...translateKey(keyEntry, language), count: keyEntry.count })),
  };
}
