import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { ErrorState, Screen } from '@/components/ui';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Edits are already in SQLite, so rendering again resumes where the user was. */
export function RecoveryBoundary({ children }: { children: ReactNode }) {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}
