import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui';
import { useLiveQuery } from '@/hooks';

import { readSyncState } from '../data/syncState';
import { useSyncActivity } from '../hooks/useSync';
import { useSyncTriggers } from '../hooks/useSyncTriggers';

/** Keeps the workspace in sync. The app opens after the first page, or as soon as that fails. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  useSyncTriggers();
  const hasFailed = useSyncActivity((activity) => activity.failure !== null);
  const hasData = useLiveQuery(['hasPulledFirstPage'], async (queries) =>
    Boolean((await readSyncState(queries))?.syncEpoch),
  );
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (hasData || hasFailed)) setIsOpen(true);

  if (isOpen) return children;
  return <LoadingState message={hasData === false ? t('sync.firstSync.title') : undefined} />;
}
