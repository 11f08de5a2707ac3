import { chunk, groupBy } from 'es-toolkit';

import type { Media } from '@/services/database';

type Named = { id: string; name: string };
export type GalleryTile = { media: Media; itemName?: string };

/** A title of null introduces the media that belong to no room. */
export type GalleryRow =
  | { id: string; type: 'heading'; title: string | null }
  | { id: string; type: 'tiles'; tiles: GalleryTile[] };

export function buildGalleryRows(
  mediaRows: Media[],
  rooms: (Named & { items: Named[] })[],
  columnCount: number,
): GalleryRow[] {
  const roomIds = new Set(rooms.map((room) => room.id));
  const mediaByRoomId = groupBy(mediaRows, ({ roomId }) =>
    roomId && roomIds.has(roomId) ? roomId : 'none',
  );
  return [...rooms, { id: 'none', name: null, items: [] }].flatMap((room): GalleryRow[] => {
    const tiles = (mediaByRoomId[room.id] ?? []).map((media) => ({
      media,
      itemName: room.items.find((item) => item.id === media.itemId)?.name,
    }));
    if (tiles.length === 0) return [];
    return [
      { id: room.id, type: 'heading', title: room.name },
      ...chunk(tiles, columnCount).map((row, index): GalleryRow => ({
        id: `${room.id}/${index}`,
        type: 'tiles',
        tiles: row,
      })),
    ];
  });
}
