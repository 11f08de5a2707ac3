import { sumBy } from 'es-toolkit';

import type { Schemas } from '@/services/api';
import type { ImportProposal, ProposedItem } from '@/services/database/schema/importing';

/** Blank rows of a filled form usually name things that the property lacks, so they start excluded. */
export function createProposal(
  report: Schemas['ImportedReport'],
  createId: () => string,
): ImportProposal {
  const isFilled = report.rooms.some((room) => room.items.some((item) => !item.isBlank));
  const include = <Value>(value: Value) => ({ ...value, id: createId(), isIncluded: true });
  return {
    isExact: report.isExact,
    inspectionDate: report.inspectionDate,
    rooms: report.rooms.map((room) => ({
      ...room,
      id: createId(),
      items: room.items.map(({ conditionAssessed, isBlank, ...item }) => ({
        ...item,
        id: createId(),
        isIncluded: !(isFilled && isBlank),
        condition: conditionAssessed ? item.condition : null,
      })),
    })),
    meters: report.meters.map(include),
    keys: report.keys.map(include),
  };
}

export function updateById<Row extends { id: string }>(
  rows: Row[],
  id: string,
  values: Partial<Row>,
): Row[] {
  return rows.map((row) => (row.id === id ? { ...row, ...values } : row));
}

export function updateItems(
  proposal: ImportProposal,
  itemIds: string[],
  values: Partial<ProposedItem>,
): ImportProposal {
  const rooms = proposal.rooms.map((room) => ({
    ...room,
    items: room.items.map((item) => (itemIds.includes(item.id) ? { ...item, ...values } : item)),
  }));
  return { ...proposal, rooms };
}

/** What accepting writes. A room with no included item is left out. */
export function getIncludedPart(proposal: ImportProposal): ImportProposal {
  const isIncluded = (row: { isIncluded: boolean }) => row.isIncluded;
  return {
    ...proposal,
    rooms: proposal.rooms
      .map((room) => ({ ...room, items: room.items.filter(isIncluded) }))
      .filter((room) => room.items.length > 0),
    meters: proposal.meters.filter(isIncluded),
    keys: proposal.keys.filter(isIncluded),
  };
}

export function countItems(proposal: ImportProposal): number {
  return sumBy(proposal.rooms, (room) => room.items.length);
}
