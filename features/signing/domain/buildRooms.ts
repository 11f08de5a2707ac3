import { groupBy } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import { getConditionName } from '@/features/catalog';
import {
  describeItemDefects,
  describeItemDetails,
  hasMoveInBaseline,
  isItemChanged,
  isItemDefective,
} from '@/features/inspection';
import type { Item, MoveInState } from '@/services/database';

import type { MediaLayout } from './buildMedia';
import {
  getDocumentLabels,
  type SnapshotItem,
  type SnapshotItemState,
  type SnapshotRoom,
  type SnapshotSource,
} from './snapshot';

function buildItemState(
  state: MoveInState,
  language: Language,
  layout: MediaLayout,
): SnapshotItemState {
  const labels = getDocumentLabels(language);
  const { condition, materials, defects, cleanliness, workingOrder } = state;
  return {
    condition,
    conditionText: condition ? getConditionName(condition, language) : labels.value.notEntered,
    quantity: state.quantity,
    description: state.description.trim(),
    materials,
    defects,
    cleanliness,
    workingOrder,
    detailsText: describeItemDetails(state, language),
    defectsText: describeItemDefects(state, language),
    mediaNumbersText: layout.formatNumbers(state.mediaIds),
  };
}

export function buildRooms(source: SnapshotSource, layout: MediaLayout): SnapshotRoom[] {
  const { language, type } = source.report;
  const itemsByRoomId = groupBy(source.items, (item) => item.roomId);
  const mediaByItemId = groupBy(source.media, (media) => media.itemId ?? '');
  const isComparable = type === 'move_out' && hasMoveInBaseline(source.items);

  // What was entered about a missing item, such as its working order, no longer holds.
  const missingState = {
    condition: null,
    conditionText: getDocumentLabels(language).value.missing,
    detailsText: '',
    defectsText: '',
  };

  function buildItem(item: Item, roomName: string): SnapshotItem {
    const mediaIds = (mediaByItemId[item.id] ?? []).map((media) => media.id);
    const isChanged = isComparable && isItemChanged(item);
    return {
      id: item.id,
      name: item.name,
      roomName,
      catalogKey: item.catalogKey,
      category: item.category,
      ...buildItemState({ ...item, mediaIds }, language, layout),
      ...(item.isMissing && missingState),
      previousItemId: item.previousItemId,
      moveIn: item.moveIn && buildItemState(item.moveIn, language, layout),
      isMissing: item.isMissing,
      isChanged,
      isFlagged: isComparable ? isChanged : item.isMissing || isItemDefective(item),
    };
  }

  return source.rooms.map((room) => ({
    id: room.id,
    name: room.name,
    roomType: room.roomType,
    previousRoomId: room.previousRoomId,
    items: (itemsByRoomId[room.id] ?? []).map((item) => buildItem(item, room.name)),
    media: layout.listSectionMedia(room.id),
  }));
}
