import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/context';
import { useIsOnline } from '@/features/sync';
import type { IssuedDocument } from '@/services/database';

import { verifyIssuedPdf } from '../data/issuedPdf';

/** Succeeds once the PDF is on this device and matches its checksum. A reconnection retries. */
export function useIssuedPdf(document: IssuedDocument | null | undefined) {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ['issuedPdf', document?.id, useIsOnline()],
    enabled: Boolean(document),
    staleTime: Infinity,
    queryFn: async () => {
      await verifyIssuedPdf(workspace, document!);
      return true;
    },
  });
}
