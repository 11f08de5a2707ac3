import { useCallback } from 'react';

import { showUndoToast } from '@/components/ui/toast';
import { deleteRecord, restoreRecord, type WritableEntity } from '@/services/database';

import { useWrite } from './useWrite';

/** Returns a function that deletes a record and shows `message` with an Undo action. */
export function useDeleteWithUndo() {
  const write = useWrite();
  return useCallback(
    async (entity: WritableEntity, id: string, message: string): Promise<boolean> => {
      const { isSaved } = await write((transaction) => deleteRecord(transaction, entity, id));
      if (isSaved) {
        showUndoToast(message, () =>
          write((transaction) => restoreRecord(transaction, entity, id)),
        );
      }
      return isSaved;
    },
    [write],
  );
}
