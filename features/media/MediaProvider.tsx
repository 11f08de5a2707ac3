import { type ReactNode, useEffect } from 'react';

import { useWorkspace } from '@/context';
import { deletePlaintextCopies } from '@/services/storage';

import { scheduleUploads } from './data/scheduleUploads';
import { useMediaServices } from './hooks/useMediaServices';

/** Runs the capture and upload queues while an account is signed in. */
export function MediaProvider({ children }: { children: ReactNode }) {
  const { database } = useWorkspace();
  const { captures, uploads } = useMediaServices();

  useEffect(() => {
    deletePlaintextCopies()
      .finally(captures.resume)
      .catch((error) => console.warn('Preparing the media directories failed.', error));
    return scheduleUploads(uploads, database);
  }, [captures, uploads, database]);

  return children;
}
