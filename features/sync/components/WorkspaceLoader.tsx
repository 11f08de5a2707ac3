import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState, Screen } from '@/components/ui';
import { type Workspace, WorkspaceProvider } from '@/context';
import { leaseDatabase } from '@/services/database/openDatabase';

type Props = { userId: string; teamId: string; children: ReactNode };

type LoaderState =
  { name: 'opening' | 'otherTab' } | { name: 'reset' | 'open'; workspace: Workspace };

export function WorkspaceLoader({ userId, teamId, children }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<LoaderState>({ name: 'opening' });
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const lease = leaseDatabase(userId, teamId, () => setState({ name: 'otherTab' })).then(
      ({ database, wasReset, release }) => {
        setState({ name: wasReset ? 'reset' : 'open', workspace: { database, userId, teamId } });
        return release;
      },
      showBoundary,
    );
    return () => void lease.then((release) => release?.());
  }, [userId, teamId, showBoundary]);

  switch (state.name) {
    case 'opening':
      return <LoadingState />;
    case 'otherTab':
      return (
        <Screen>
          <EmptyState
            icon="browsers-outline"
            title={t('sync.otherTab.title')}
            message={t('sync.otherTab.message')}
          />
        </Screen>
      );
    case 'reset':
      return (
        <Screen>
          <EmptyState
            icon="key-outline"
            title={t('sync.keyLost.title')}
            message={t('sync.keyLost.message')}
            action={{
              label: t('sync.keyLost.action'),
              icon: 'cloud-download-outline',
              onPress: () => setState({ ...state, name: 'open' }),
            }}
          />
        </Screen>
      );
    case 'open':
      return <WorkspaceProvider workspace={state.workspace}>{children}</WorkspaceProvider>;
  }
}
