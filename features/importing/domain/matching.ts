import type { Item, Room } from '@/services/database';
import type { ProposedRoom } from '@/services/database/schema/importing';
import { normalizeSearchText } from '@/utils/search';

export type ExistingRoom = Room & { items: Item[] };

/** The report's rooms and items that the proposed ones complete, by proposed id. */
export type Matches = { rooms: Map<string, ExistingRoom>; items: Map<string, Item> };

type Named = { id: string; name: string };

export function matchRooms(proposedRooms: ProposedRoom[], existingRooms: ExistingRoom[]): Matches {
  const rooms = pairRows(proposedRooms, existingRooms, [haveSameName]);
  const itemPairs = proposedRooms.flatMap((room) => [
    ...pairRows(room.items, rooms.get(room.id)?.items ?? [], [
      haveSameName,
      (proposed, item) => item.catalogKey !== null && item.catalogKey === proposed.catalogKey,
    ]),
  ]);
  return { rooms, items: new Map(itemPairs) };
}

function haveSameName(first: Named, second: Named): boolean {
  return normalizeSearchText(first.name) === normalizeSearchText(second.name);
}

/** Pairs each existing row at most once, trying `criteria` in order. */
export function pairRows<Proposed extends { id: string }, Existing>(
  proposedRows: Proposed[],
  existingRows: Existing[],
  criteria: ((proposed: Proposed, existing: Existing) => boolean)[],
): Map<string, Existing> {
  const pairs = new Map<string, Existing>();
  const unpairedRows = new Set(existingRows);
  for (const isMatch of criteria) {
    for (const proposed of proposedRows.filter(({ id }) => !pairs.has(id))) {
      const existing = [...unpairedRows].find((row) => isMatch(proposed, row));
      if (existing === undefined) continue;
      pairs.set(proposed.id, existing);
      unpairedRows.delete(existing);
    }
  }
  return pairs;
}
