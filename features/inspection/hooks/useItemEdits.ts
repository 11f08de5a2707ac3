import { useMemo } from 'react';

import { showUndoToast } from '@/components/ui';
import { useWrite } from '@/hooks';
import type { Item } from '@/services/database';
import { playSuccessHaptic } from '@/services/haptics';

import { applyItemChanges, editItem, revertItemChanges } from '../data/itemEdits';
import { listRoomItems } from '../data/queries';
import type { ItemChange, ItemValues } from '../domain/itemChanges';

export function useItemEdits(roomId: string) {
  const write = useWrite();
  return useMemo(
    () => ({
      updateItem: (itemId: string, getValues: (item: Item) => ItemValues) =>
        write((transaction) => editItem(transaction, itemId, getValues)),

      /** Plans from the stored items, so that a tap made just before is never overwritten. */
      async applyWithUndo(
        planChanges: (roomItems: Item[]) => ItemChange[],
        getMessage: (count: number) => string,
      ): Promise<void> {
        const result = await write(async (transaction) => {
          const changes = planChanges(await listRoomItems(transaction, roomId));
          await applyItemChanges(transaction, changes);
          return changes;
        });
        if (!result.isSaved || result.value.length === 0) return;
        playSuccessHaptic();
        showUndoToast(getMessage(result.value.length), () =>
          write((transaction) => revertItemChanges(transaction, roomId, result.value)),
        );
      },
    }),
    [write, roomId],
  );
}
