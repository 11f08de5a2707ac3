import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useWorkspace } from '@/context';
import { useSynchronize } from '@/features/sync';
import { CONNECTION_NEEDED, getErrorCode } from '@/services/api';

import { useBilling } from '../data/billing';
import { deleteIssueRequest, saveIssueRequest } from '../data/issueRequests';

/** `outcome` is a `PaymentOutcome` or an error code. `IssuingProvider` continues an approval. */
export function usePayment(reportId: string, snapshot: { id: string; sha256: string }) {
  const { database } = useWorkspace();
  const billing = useBilling();
  const synchronize = useSynchronize();
  const isStarted = useRef(false);

  const payment = useMutation({
    mutationFn: async (): Promise<string> => {
      await database.write((transaction) => deleteIssueRequest(transaction, reportId));
      // The server approves only a report whose signatures it has.
      if (!(await synchronize())) return CONNECTION_NEEDED;
      const outcome = await billing.startPayment(reportId, { snapshotSha256: snapshot.sha256 });
      if (outcome === 'approved') {
        const request = { reportId, snapshotId: snapshot.id, errorCode: null };
        await database.write((transaction) => saveIssueRequest(transaction, request));
      }
      return outcome;
    },
    onSettled: () => {
      isStarted.current = false;
    },
  });

  return {
    isPending: payment.isPending,
    outcome: payment.error ? getErrorCode(payment.error) : payment.data,
    startPayment() {
      // A second tap can arrive before the button is disabled.
      if (isStarted.current) return;
      isStarted.current = true;
      payment.mutate();
    },
  };
}
