import type { WritableEntity } from '@/services/database';
import { useRootNavigation } from '@/services/navigation';

import { useDeleteWithUndo } from './useDeleteWithUndo';

/** Deletes the record of a detail view, with Undo. A screen then closes, and a pane stays. */
export function useDeleteAndGoBack(variant: 'screen' | 'pane') {
  const navigation = useRootNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  return async (entity: WritableEntity, id: string, message: string): Promise<void> => {
    const isDeleted = await deleteWithUndo(entity, id, message);
    if (isDeleted && variant === 'screen') navigation.goBack();
  };
}
