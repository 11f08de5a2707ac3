import type { Language } from '@/config/i18n';
import type { PartyWithContact } from '@/features/parties';
import documentLabels from '@/services/api/generated/documentLabels.json';
import type { components } from '@/services/api/generated/schema';
import type {
  Item,
  KeyEntry,
  Media,
  MeterReading,
  Property,
  Report,
  Room,
  Team,
} from '@/services/database';

type Schemas = components['schemas'];

export type Snapshot = Schemas['ReportSnapshot'];
export type SnapshotItem = Schemas['SnapshotItem'];
export type SnapshotItemState = Schemas['SnapshotItemState'];
export type SnapshotMedia = Schemas['SnapshotMedia'];
export type SnapshotMeter = Schemas['SnapshotMeter'];
export type SnapshotParty = Schemas['SnapshotParty'];
export type SnapshotProperty = Schemas['SnapshotProperty'];
export type SnapshotRoom = Schemas['SnapshotRoom'];

/** The rows that a snapshot is built from. Each list is in display order. */
export type SnapshotSource = {
  report: Report;
  team: Team | undefined;
  property: Property;
  parties: PartyWithContact[];
  rooms: Room[];
  items: Item[];
  meters: MeterReading[];
  keyEntries: KeyEntry[];
  media: Media[];
  moveInMedia: Media[];
};

export function getDocumentLabels(language: Language) {
  return documentLabels[language];
}

export function listSnapshotItems(snapshot: Pick<Snapshot, 'rooms'>): SnapshotItem[] {
  return snapshot.rooms.flatMap((room) => room.items);
}

export function listSnapshotMedia(
  snapshot: Pick<Snapshot, 'meterMedia' | 'rooms' | 'generalMedia'>,
): SnapshotMedia[] {
  const roomMedia = snapshot.rooms.flatMap((room) => room.media);
  return [...snapshot.meterMedia, ...roomMedia, ...snapshot.generalMedia];
}
