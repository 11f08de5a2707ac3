import { type ReactNode, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { LoadingState } from '@/components/ui';
import { type Workspace, WorkspaceProvider } from '@/context';
import { openDatabase } from '@/services/database/openDatabase';

type Props = { userId: string; teamId: string; children: ReactNode };

export function WorkspaceLoader({ userId, teamId, children }: Props) {
  const [workspace, setWorkspace] = useState<Workspace>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const opening = openDatabase(userId, teamId);
    opening.then((database) => setWorkspace({ database, userId, teamId }), showBoundary);
    return () => void opening.then((database) => database.close());
  }, [userId, teamId, showBoundary]);

  if (!workspace) return <LoadingState />;
  return <WorkspaceProvider workspace={workspace}>{children}</WorkspaceProvider>;
}
