import { useQueryClient, useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Screen } from '@/components/ui';
import { LIVE_QUERY_KEY } from '@/context/WorkspaceProvider';
import { useRootNavigation } from '@/services/navigation';

function RootFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}

function ScreenFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
      {navigation.canGoBack() && (
        <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
      )}
    </Screen>
  );
}

/** Edits are already in SQLite, so rendering again resumes where the user was. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={RootFallback} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}

/** A retry also evicts cached server responses, since one of them may have caused the error. */
export function ScreenRecoveryBoundary({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const { reset } = useQueryErrorResetBoundary();

  function resetQueries() {
    reset();
    queryClient.removeQueries({
      type: 'inactive',
      predicate: ({ queryKey }) => queryKey[0] !== LIVE_QUERY_KEY,
    });
  }

  return (
    <ErrorBoundary FallbackComponent={ScreenFallback} onReset={resetQueries}>
      {children}
    </ErrorBoundary>
  );
}
