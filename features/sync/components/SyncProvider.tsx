import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { useLiveQuery } from '@/hooks';

import { readSyncState } from '../data/syncState';
import { useSyncActivity } from '../hooks/useSync';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { PullProgressBar } from './PullProgressBar';

function FirstSyncScreen() {
  const { t } = useTranslation();
  const progress = useSyncActivity((activity) => activity.progress);
  if (!progress) return <LoadingState message={t('sync.firstSync.title')} />;
  return (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title={t('sync.firstSync.title')}
        message={t('sync.firstSync.message')}
      >
        <PullProgressBar {...progress} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps the workspace in sync. The app opens after the first page, or as soon as that fails. */
export function SyncProvider({ children }: { children: ReactNode }) {
  useSyncTriggers();
  const hasFailed = useSyncActivity((activity) => activity.failure !== null);
  const hasData = useLiveQuery(['hasPulledFirstPage'], async (queries) => Boolean((await readSyncState(queries))?.syncEpoch));
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (hasData || hasFailed)) setIsOpen(true);

  if (isOpen) return children;
  return hasData === undefined ? <LoadingState /> : <FirstSyncScreen />;
}
