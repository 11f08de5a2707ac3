import { type ReactNode, useEffect, useMemo } from 'react';

import { useWorkspace } from '@/context';
import { useFiles } from '@/features/media';
import { useWrite } from '@/hooks';
import { analysisRequests } from '@/services/database/schema/analysis';

import { deleteObsoleteRequests } from '../data/requests';
import { createDictationSource, createPhotoSource } from '../data/requestSources';
import { useRequestQueue } from '../hooks/useRequestQueue';

/** Sends requests whichever screen is open. Dictations do not wait behind photos. */
export function AnalysisProvider({ children }: { children: ReactNode }) {
  const { userId, teamId } = useWorkspace();
  const files = useFiles();
  const write = useWrite();
  const dictations = useMemo(() => createDictationSource({ userId, teamId }), [userId, teamId]);
  const photos = useMemo(
    () => createPhotoSource({ userId, teamId }, files),
    [userId, teamId, files],
  );

  useRequestQueue(analysisRequests, dictations);
  useRequestQueue(analysisRequests, photos);
  useEffect(() => void write(deleteObsoleteRequests), [write]);

  return children;
}
