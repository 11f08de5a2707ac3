import { useCallback } from 'react';

import { showToast } from '@/components/ui/toast';
import { i18n } from '@/config/i18n';
import { useWorkspace } from '@/context';
import type { Transaction } from '@/services/database';

type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };
export type Write = <Value>(
  edit: (transaction: Transaction) => PromiseLike<Value>,
) => Promise<WriteResult<Value>>;

/** Returns a stable function that runs one transaction, and tells the user when it fails. */
export function useWrite(): Write {
  const { database } = useWorkspace();
  return useCallback(
    async (edit) => {
      try {
        return { isSaved: true, value: await database.write(edit) };
      } catch (error) {
        console.error('A local write failed.', error);
        showToast({ message: i18n.t('common.saveFailed'), tone: 'danger' });
        return { isSaved: false };
      }
    },
    [database],
  );
}
