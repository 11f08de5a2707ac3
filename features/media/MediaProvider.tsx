import { type ReactNode, useEffect, useMemo } from 'react';

import { useWorkspace } from '@/context';
import { UploadStatusContext } from '@/features/sync';
import { deletePlaintextCopies } from '@/services/storage';

import { UploadList } from './components/UploadList';
import { scheduleUploads } from './data/scheduleUploads';
import { enableBackgroundUploads } from './device/backgroundUploads';
import { useMediaServices } from './hooks/useMediaServices';
import { useUploadSummary } from './hooks/useUploads';

/** Runs the capture and upload queues while an account is signed in. */
export function MediaProvider({ children }: { children: ReactNode }) {
  const { database } = useWorkspace();
  const { captures, uploads } = useMediaServices();
  const { pendingCount, failedCount } = useUploadSummary();
  const status = useMemo(
    () => ({ pendingCount, failedCount, uploadList: <UploadList /> }),
    [pendingCount, failedCount],
  );

  useEffect(() => {
    Promise.all([
      deletePlaintextCopies().finally(captures.resume),
      enableBackgroundUploads(),
    ]).catch((error) => console.warn('Starting the media queues failed.', error));
    return scheduleUploads(uploads, database);
  }, [captures, uploads, database]);

  return <UploadStatusContext value={status}>{children}</UploadStatusContext>;
}
