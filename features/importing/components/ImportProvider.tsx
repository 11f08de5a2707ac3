import { getTableName } from 'drizzle-orm';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useWorkspace } from '@/context';
import { useRequestQueue } from '@/features/analysis';
import { useWrite } from '@/hooks';
import { reportImports } from '@/services/database/schema/importing';

import { createImportSource, deleteObsoleteImports, deleteUnusedFiles } from '../data/imports';

/** Sends waiting PDFs whichever screen is open, and deletes their files afterwards. */
export function ImportProvider({ children }: { children: ReactNode }) {
  const workspace = useWorkspace();
  const write = useWrite();
  const source = useMemo(() => createImportSource(workspace), [workspace]);
  useRequestQueue(reportImports, source);

  useEffect(() => {
    const unsubscribe = workspace.database.subscribe((changedTables) => {
      if (!changedTables.has(getTableName(reportImports))) return;
      deleteUnusedFiles(workspace).catch((error) =>
        console.error('Deleting imported files failed.', error),
      );
    });
    void write(deleteObsoleteImports);
    return unsubscribe;
  }, [workspace, write]);

  return children;
}
